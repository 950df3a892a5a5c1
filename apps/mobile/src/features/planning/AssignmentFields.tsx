import { addDaysToDate } from '@groundworks/domain/common/dates';
import {
  getAssetWarnings,
  getProjectWarnings,
  getUserWarnings,
  type PlanWarning,
} from '@groundworks/domain/planning/warnings';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { OptionalSelectField, SelectField, type SelectOption } from '../../ui/forms/SelectField';
import { getWarningTexts } from './getWarningTexts';
import type { JobDraftForm } from './JobFormSchema';
import { useJobsBetween } from './queries';
import { WarningNotices } from './WarningNotices';

function sortByAvailability(options: Required<SelectOption>[]): SelectOption[] {
  return [
    ...options.filter((option) => option.warnings.length === 0),
    ...options.filter((option) => option.warnings.length > 0),
  ];
}

/** The project, person and asset of a job. Warnings show on each option, and below the chosen one. */
export function AssignmentFields({ jobId, form }: { jobId: string; form: JobDraftForm }): ReactNode {
  const { t } = useLingui();
  const { projects, users, assets, projectsById, usersById, assetsById } = useReferenceData();
  const { date, project_id, user_id, asset_id = null } = form.values;
  const shift = { ...form.values, id: jobId };
  const jobs = useJobsBetween(addDaysToDate(date, -1), addDaysToDate(date, 1)) ?? [];

  function createOption({ id, name }: SelectOption, subtitle: string, warnings: PlanWarning[]): Required<SelectOption> {
    const labels = warnings.map((warning) => t(getWarningTexts(warning).label));
    return { id, name, subtitle, warnings: [...new Set(labels)] };
  }

  const projectOptions = projects
    .filter((project) => project.status === 'active' || project.id === project_id)
    .map((project) => createOption(project, project.site_address, getProjectWarnings(project, shift)));
  const userOptions = users
    .filter((user) => user.is_active || user.id === user_id)
    .map((user) => createOption(user, '', getUserWarnings(user, shift, jobs)));
  const assetOptions = assets
    .filter((asset) => asset.is_active || asset.id === asset_id)
    .map((asset) => createOption(asset, asset.reg_no ?? '', getAssetWarnings(asset, shift, jobs)));

  return (
    <>
      <SelectField {...form.bindField('project_id')} label={t`Project`} options={projectOptions} />
      <WarningNotices warnings={getProjectWarnings(projectsById.get(project_id), shift)} />
      <SelectField {...form.bindField('user_id')} label={t`Person`} options={sortByAvailability(userOptions)} />
      <WarningNotices warnings={getUserWarnings(usersById.get(user_id), shift, jobs)} />
      <OptionalSelectField
        {...form.bindField('asset_id')}
        label={t`Machine or vehicle`}
        noneLabel={t`No machine`}
        options={sortByAvailability(assetOptions)}
      />
      <WarningNotices warnings={getAssetWarnings(assetsById.get(asset_id), shift, jobs)} />
    </>
  );
}
