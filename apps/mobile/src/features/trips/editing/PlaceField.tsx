import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useRecords } from '../../../database/useRecords';
import { sortByName } from '../../../i18n/sortByName';
import { useReferenceData } from '../../../session/ReferenceData';
import { OptionSheet } from '../../../ui/forms/SelectField';
import { TextField, type TextFieldProps } from '../../../ui/forms/TextField';
import { IconButton } from '../../../ui/IconButton';

/** A place that is typed, or chosen among the known places and project sites. */
export function PlaceField({ pickerLabel, ...field }: TextFieldProps & { pickerLabel: string }): ReactNode {
  const { t } = useLingui();
  const { projects } = useReferenceData();
  const knownPlaces = useRecords('gazetteer_entries') ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const places = [...knownPlaces, ...projects.filter((project) => project.status === 'active')];
  const names = new Set(sortByName(places).map((place) => place.name));

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <TextField
        {...field}
        placeholder={t`Place or address`}
        action={
          names.size > 0 && <IconButton variant="outlined" icon={MapPin} label={pickerLabel} onPress={openPicker} />
        }
      />
      <OptionSheet
        title={field.label}
        options={[...names].map((name) => ({ id: name, name }))}
        selectedId={field.value}
        isVisible={isOpen}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
