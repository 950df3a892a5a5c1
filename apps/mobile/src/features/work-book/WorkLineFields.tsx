import { hasRole } from '@groundworks/domain/users/hasRole';
import { QuantityUnitSchema } from '@groundworks/domain/work-book/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { DateTimeField } from '../../ui/forms/DateTimeField';
import { OptionalSelectField, SelectField } from '../../ui/forms/SelectField';
import { TextField } from '../../ui/forms/TextField';
import type { ValidatedForm } from '../../ui/forms/useValidatedForm';
import type { WorkLineFormInput, WorkLineFormOutput } from './formSchemas';
import { HoursField } from './HoursField';
import { MaterialField } from './MaterialField';
import { unitLabels } from './useWorkFormatters';
import type { Prefill } from './useWorkLineDefaults';

type WorkLineForm = ValidatedForm<WorkLineFormInput, WorkLineFormOutput>;

interface TimeFieldsProps {
  form: WorkLineForm;
  /** Set for a new line, whose person can still be chosen. */
  getPrefill?: (userId: string, date: string) => Prefill;
}

export function TimeFields({ form, getPrefill }: TimeFieldsProps): ReactNode {
  const { t } = useLingui();
  const { currentUser, users, assets } = useReferenceData();
  const today = useToday();
  const { values } = form;

  /** The hours and the machine follow the person and the date, unless the user has changed them. */
  function selectUserDay(userId: string, date: string): void {
    const previousPrefill = getPrefill?.(values.user_id, values.date);
    const prefill = getPrefill?.(userId, date);
    if (prefill && values.hours === previousPrefill?.hours) form.bindField('hours').onChange(prefill.hours);
    if (prefill && values.asset_id === previousPrefill?.asset_id) form.bindField('asset_id').onChange(prefill.asset_id);
    form.bindField('user_id').onChange(userId);
    form.bindField('date').onChange(date);
  }

  return (
    <>
      {getPrefill && hasRole(currentUser, 'foreman') && (
        <SelectField
          {...form.bindField('user_id')}
          label={t`Person`}
          options={users.filter((user) => user.is_active)}
          onChange={(userId) => selectUserDay(userId, values.date)}
        />
      )}
      <DateTimeField
        {...form.bindField('date')}
        mode="date"
        label={t`Date`}
        maximumDate={today}
        onChange={(date) => selectUserDay(values.user_id, date)}
      />
      <HoursField
        {...form.bindField('hours', values.hours === '' ? t`Enter hours or a material.` : undefined)}
        label={t`Hours`}
      />
      <OptionalSelectField
        {...form.bindField('asset_id')}
        label={t`Machine or vehicle`}
        noneLabel={t`No machine`}
        options={assets.filter((asset) => asset.is_active || asset.id === values.asset_id)}
      />
    </>
  );
}

export function MaterialFields({ form, projectId }: { form: WorkLineForm; projectId: string }): ReactNode {
  const { t } = useLingui();
  const unitField = form.bindField('quantity_unit');
  return (
    <>
      <MaterialField
        {...form.bindField('material')}
        projectId={projectId}
        onSuggestionPress={(suggestion) => unitField.onChange(suggestion.quantity_unit)}
      />
      <TextField {...form.bindField('quantity')} label={t`Quantity`} inputMode="decimal" />
      <ChoiceField
        {...unitField}
        label={t`Unit`}
        choices={QuantityUnitSchema.options.map((unit) => ({ value: unit, label: t(unitLabels[unit]) }))}
      />
    </>
  );
}
