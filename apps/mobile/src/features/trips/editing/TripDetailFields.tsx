import { TRIP_TYPES, type TripType } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { TextField, type TextFieldProps } from '../../../ui/forms/TextField';
import { tripTypeLabels } from '../tripTypeLabels';
import { PlaceField } from './PlaceField';

interface TripDetailFieldsProps {
  typeField: { value: TripType | undefined; onChange: (type: TripType) => void };
  bindTextField: (name: 'start_place' | 'end_place' | 'purpose' | 'contact_name') => Omit<TextFieldProps, 'label'>;
}

/** The fields that automatic and manual trips share. */
export function TripDetailFields({ typeField, bindTextField }: TripDetailFieldsProps): ReactNode {
  const { t } = useLingui();
  const isPrivate = typeField.value === 'private';
  return (
    <>
      <ChoiceField
        {...typeField}
        label={t`Type of trip`}
        hint={isPrivate ? t`Others see only the times and the distance.` : undefined}
        choices={TRIP_TYPES.map((type) => ({ value: type, label: t(tripTypeLabels[type]) }))}
      />
      <TextField {...bindTextField('purpose')} label={t`Purpose`} />
      <PlaceField {...bindTextField('start_place')} label={t`From`} pickerLabel={t`Choose where the trip started`} />
      <PlaceField {...bindTextField('end_place')} label={t`To`} pickerLabel={t`Choose where the trip ended`} />
      <TextField
        {...bindTextField('contact_name')}
        label={t`Contact`}
        placeholder={t`Whom you visited`}
        autoCapitalize="words"
      />
    </>
  );
}
