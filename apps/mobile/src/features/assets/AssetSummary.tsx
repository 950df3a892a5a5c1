import { isInspectionOverdue } from '@groundworks/domain/assets/isInspectionOverdue';
import type { Asset } from '@groundworks/domain/assets/schemas';
import type { Job } from '@groundworks/domain/planning/schemas';
import { formatShiftTimes } from '@groundworks/domain/planning/shifts';
import { useLingui } from '@lingui/react/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { RowGroup } from '../../ui/Card';
import { Avatar, IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { usePublishedJobs } from '../planning/queries';
import { LastPositionRow } from '../positions/LastPositionRow';

function AssignedUserRow({ job }: { job: Job }): ReactNode {
  const { t } = useLingui();
  const { projectsById, usersById } = useReferenceData();
  const userName = usersById.get(job.user_id)?.name ?? '';
  const projectName = projectsById.get(job.project_id)?.name ?? '';
  return (
    <ListRow
      title={userName}
      subtitle={`${t`Today`} ${formatShiftTimes(job)} · ${projectName}`}
      leading={<Avatar name={userName} />}
    />
  );
}

function UnassignedRow({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  const driverName = useReferenceData().usersById.get(asset.default_driver_id)?.name;
  return (
    <ListRow
      title={t`Not planned today`}
      subtitle={driverName && t`Usually driven by ${driverName}`}
      leading={<IconTile icon={User} />}
    />
  );
}

function InspectionRow({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  const { formatDatePattern } = useFormatters();
  const isOverdue = isInspectionOverdue(asset, useToday());
  const dueDate = asset.inspection_due_date && formatDatePattern(asset.inspection_due_date, 'd MMMM yyyy');
  return (
    <ListRow
      title={isOverdue ? t`Inspection overdue` : t`Next inspection`}
      subtitle={dueDate ? t`Due by ${dueDate}` : t`No date set`}
      leading={isOverdue ? <IconTile icon={CalendarX} tone="warning" /> : <IconTile icon={CalendarCheck} />}
    />
  );
}

/** Who has the asset today, where it is, and when its inspection is due. */
export function AssetSummary({ asset }: { asset: Asset }): ReactNode {
  const jobs = usePublishedJobs(useToday())?.filter((job) => job.asset_id === asset.id);
  return (
    <RowGroup>
      {jobs?.map((job) => (
        <AssignedUserRow key={job.id} job={job} />
      ))}
      {jobs?.length === 0 && <UnassignedRow asset={asset} />}
      <LastPositionRow assetId={asset.id} />
      <InspectionRow asset={asset} />
    </RowGroup>
  );
}
