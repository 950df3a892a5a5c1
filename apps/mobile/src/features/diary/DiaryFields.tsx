import { useLingui } from '@lingui/react/macro';
import type { ComponentProps, ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../ui/forms/TextField';
import { PhotoField } from '../attachments/PhotoField';

interface DiaryFieldsProps {
  textField: Omit<TextFieldProps, 'label'>;
  photoField: Omit<ComponentProps<typeof PhotoField>, 'label'>;
  /** Its value is null until the user edits it, so a late forecast never replaces typed text. */
  weatherField: Omit<TextFieldProps, 'label'>;
  forecast: string;
}

export function DiaryFields({ textField, photoField, weatherField, forecast }: DiaryFieldsProps): ReactNode {
  const { t } = useLingui();
  const showsForecast = weatherField.value === null && forecast !== '';
  return (
    <>
      <TextField
        {...textField}
        multiline
        label={t`What was done?`}
        placeholder={t`Work, obstacles, visits and agreements`}
        hint={t`The customer reads this in the report.`}
      />
      <TextField
        {...weatherField}
        value={weatherField.value ?? forecast}
        label={t`Weather`}
        hint={showsForecast ? t`Forecast from SMHI (CC BY 4.0)` : undefined}
      />
      <PhotoField {...photoField} label={t`Photos`} />
    </>
  );
}
