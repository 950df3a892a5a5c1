import {
  type AssetInput,
  type AssetInputSchema,
  type AssetKind,
  AssetKindSchema,
} from '@groundworks/domain/assets/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type * as v from 'valibot';
import { useReferenceData } from '../../session/ReferenceData';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { DateTimeField } from '../../ui/forms/DateTimeField';
import { FieldRow } from '../../ui/forms/FieldRow';
import { OptionalSelectField } from '../../ui/forms/SelectField';
import { TextField } from '../../ui/forms/TextField';
import type { ValidatedForm } from '../../ui/forms/useValidatedForm';
import { assetKindLabels } from './assetKindLabels';

interface AssetFormFieldsProps {
  form: ValidatedForm<v.InferInput<typeof AssetInputSchema>, AssetInput>;
}

export function AssetFormFields({ form }: AssetFormFieldsProps): ReactNode {
  const { t } = useLingui();
  const { users, checklistTemplates } = useReferenceData();
  const { kind, checklist_id, default_driver_id } = form.values;
  const inspectionField = form.bindField('inspection_due_date');
  const kindChoices = AssetKindSchema.options.map((value) => ({ value, label: t(assetKindLabels[value]) }));

  function changeKind(newKind: AssetKind): void {
    form.bindField('kind').onChange(newKind);
    // A checklist is for one kind of asset.
    if (newKind !== kind) form.bindField('checklist_id').onChange(null);
    if (newKind === 'machine') form.bindField('default_driver_id').onChange(null);
  }

  return (
    <>
      <ChoiceField {...form.bindField('kind')} label={t`Type`} choices={kindChoices} onChange={changeKind} />
      <TextField {...form.bindField('name')} label={t`Name`} />
      <FieldRow>
        <TextField
          {...form.bindField('reg_no')}
          label={t`Registration number`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField {...form.bindField('tracker_id')} label={t`Tracker ID`} autoCapitalize="none" autoCorrect={false} />
      </FieldRow>
      <OptionalSelectField
        {...form.bindField('checklist_id')}
        label={t`Checklist`}
        noneLabel={kind === 'machine' ? t`The default checklist` : t`No pre-start check required`}
        options={checklistTemplates.filter((template) => template.asset_kind === kind || template.id === checklist_id)}
      />
      <DateTimeField
        {...inspectionField}
        mode="date"
        label={t`Inspection due`}
        onClear={() => inspectionField.onChange(null)}
      />
      {kind === 'vehicle' && (
        <OptionalSelectField
          {...form.bindField('default_driver_id')}
          label={t`Usual driver`}
          hint={t`Gets the trips on days when nobody has a job with this vehicle.`}
          noneLabel={t`Nobody`}
          options={users.filter((user) => user.is_active || user.id === default_driver_id)}
        />
      )}
    </>
  );
}
