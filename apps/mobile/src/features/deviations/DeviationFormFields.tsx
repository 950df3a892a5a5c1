import {
  DEVIATION_CATEGORIES,
  DEVIATION_SEVERITIES,
  type DeviationFields,
  type DeviationInput,
} from '@groundworks/domain/deviations/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { OptionalSelectField } from '../../ui/forms/SelectField';
import { TextField } from '../../ui/forms/TextField';
import type { ValidatedForm } from '../../ui/forms/useValidatedForm';
import { toneColors } from '../../ui/theme';
import { PhotoField } from '../attachments/PhotoField';
import { categoryLabels, severityLabels } from './deviationLabels';

interface DeviationFormFieldsProps {
  form: ValidatedForm<DeviationFields, DeviationInput>;
  isAssetLocked?: boolean;
}

export function DeviationFormFields({ form, isAssetLocked = false }: DeviationFormFieldsProps): ReactNode {
  const { t } = useLingui();
  const { assets, projects } = useReferenceData();
  const assetOptions = assets
    .filter((asset) => asset.is_active || asset.id === form.values.asset_id)
    .map(({ id, name, reg_no }) => ({ id, name, subtitle: reg_no ?? undefined }));
  const readersHint = form.values.asset_id
    ? t`Everyone sees a deviation on a machine or vehicle, so the next user knows.`
    : t`Only you, foremen and admins see this deviation.`;

  return (
    <>
      <ChoiceField
        {...form.bindField('category', t`Make a choice.`)}
        label={t`Category`}
        choices={DEVIATION_CATEGORIES.map((value) => ({ value, label: t(categoryLabels[value].message) }))}
      />
      <ChoiceField
        {...form.bindField('severity')}
        label={t`Severity`}
        choices={DEVIATION_SEVERITIES.map((value) => {
          const { message, tone } = severityLabels[value];
          return { value, label: t(message), selectedColor: toneColors[tone].foreground };
        })}
      />
      <TextField {...form.bindField('text')} label={t`What happened?`} multiline />
      <PhotoField {...form.bindField('photo_ids')} label={t`Photos`} />
      <OptionalSelectField
        {...form.bindField('project_id')}
        label={t`Project`}
        noneLabel={t`No project`}
        options={projects.filter((project) => project.status === 'active' || project.id === form.values.project_id)}
      />
      <OptionalSelectField
        {...form.bindField('asset_id')}
        label={t`Machine or vehicle`}
        noneLabel={t`No machine or vehicle`}
        options={assetOptions}
        isDisabled={isAssetLocked}
        hint={isAssetLocked ? t`This can't be changed after the deviation is reported.` : readersHint}
      />
    </>
  );
}
