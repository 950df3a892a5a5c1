import { TRIP_TYPES, type TripType } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { TextField, type TextFieldProps } from '../../../ui/forms/TextField';
import { privateTripHint, tripTypeLabels } from '../tripTypeLabels';
import { PlaceField } from './PlaceField';

interface TripDetailFieldsProps {
  /** The prefilled purpose, which doesn't apply to a private trip. */
  suggestedPurpose: string | undefined;
  typeField: { value: TripType | undefined; onChange: (type: TripType) => void };
  bindTextField: (name: 'start_place' | 'end_place' | 'purpose' | 'contact_name') => Omit<TextFieldProps, 'label'>;
}

/** The fields that automatic and manual trips share. */
export function TripDetailFields({ suggestedPurpose, typeField, bindTextField }: TripDetailFieldsProps): ReactNode {
  const { t } = useLingui();
  const isPrivate = typeField.value === 'private';
  const purposeField = bindTextField('purpose');

  function changeType(type: TripType): void {
    typeField.onChange(type);
    if (type === 'private' && purposeField.value === suggestedPurpose) purposeField.onChange('');
    if (type === 'business' && !purposeField.value) purposeField.onChange(suggestedPurpose ?? '');
  }

  return (
    <>
      <ChoiceField
        value={typeField.value}
        onChange={changeType}
        label={t`Type of trip`}
        hint={isPrivate ? t(privateTripHint) : undefined}
        choices={TRIP_TYPES.map((type) => ({ value: type, label: t(tripTypeLabels[type]) }))}
      />
      <TextField {...purposeField} label={t`Purpose`} />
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
