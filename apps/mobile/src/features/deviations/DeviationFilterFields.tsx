import {
  DEVIATION_CATEGORIES,
  DEVIATION_SEVERITIES,
  type DeviationFilter,
  DeviationFilterSchema,
} from '@groundworks/domain/deviations/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useReferenceData } from '../../session/ReferenceData';
import { FieldRow } from '../../ui/forms/FieldRow';
import { OptionalSelectField, type SelectOption } from '../../ui/forms/SelectField';
import { useAllProjects } from '../projects/useAllProjects';
import { categoryLabels, severityLabels } from './deviationLabels';

interface DeviationFilterFieldsProps {
  filter: DeviationFilter;
  onChange: (filter: DeviationFilter) => void;
}

export function DeviationFilterFields({ filter, onChange }: DeviationFilterFieldsProps): ReactNode {
  const { t } = useLingui();
  const { assets } = useReferenceData();
  const projects = useAllProjects();
  const severityOptions = DEVIATION_SEVERITIES.map((id) => ({ id, name: t(severityLabels[id].message) }));
  const categoryOptions = DEVIATION_CATEGORIES.map((id) => ({ id, name: t(categoryLabels[id].message) }));

  function renderField(field: keyof DeviationFilter, label: string, options: SelectOption[]): ReactNode {
    return (
      <OptionalSelectField
        label={label}
        noneLabel={t`All`}
        options={options}
        value={filter[field]}
        onChange={(value) => onChange(v.parse(DeviationFilterSchema, { ...filter, [field]: value ?? undefined }))}
      />
    );
  }

  return (
    <FieldRow>
      {renderField('severity', t`Severity`, severityOptions)}
      {renderField('category', t`Category`, categoryOptions)}
      {renderField('project_id', t`Project`, projects)}
      {renderField('asset_id', t`Machine or vehicle`, assets)}
    </FieldRow>
  );
}
