import { isInspectionOverdue } from '@groundworks/domain/assets/isInspectionOverdue';
import type { Asset } from '@groundworks/domain/assets/schemas';
import type { Job } from '@groundworks/domain/planning/schemas';
import { formatShiftTimes } from '@groundworks/domain/planning/shifts';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Avatar, IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { RecentChecksSection } from '../checks/RecentChecksSection';
import { OpenDeviationsSection } from '../deviations/OpenDeviationsSection';
import { ReportDeviationButton } from '../deviations/ReportDeviationButton';
import { LastPositionRow } from '../positions/LastPositionRow';
import { AssetDocumentsSection } from './AssetDocumentsSection';
import { assetKindLabels } from './assetKindLabels';
import { OutOfServiceBanner } from './AssetWarnings';
import { OutOfServiceButton } from './OutOfServiceButton';
import { usePublishedJobs } from './queries';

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

function AssetDetails({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  const jobs = usePublishedJobs(useToday())?.filter((job) => job.asset_id === asset.id);
  return (
    <>
      {!asset.is_active && <Notice message={t`This machine or vehicle is deactivated.`} />}
      <OutOfServiceBanner asset={asset} />
      <RowGroup>
        {jobs?.map((job) => (
          <AssignedUserRow key={job.id} job={job} />
        ))}
        {jobs?.length === 0 && <UnassignedRow asset={asset} />}
        <LastPositionRow assetId={asset.id} />
        <InspectionRow asset={asset} />
      </RowGroup>
      <OutOfServiceButton asset={asset} />
      <OpenDeviationsSection assetId={asset.id} />
      <ReportDeviationButton assetId={asset.id} />
      <AssetDocumentsSection assetId={asset.id} />
      <RecentChecksSection assetId={asset.id} />
    </>
  );
}

export function AssetScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { assetsById, currentUser } = useReferenceData();
  const asset = assetsById.get(id);
  if (!asset) return <MissingRecordScreen title={t`Machines and vehicles`} />;

  const editButton = (
    <IconButton
      variant="header"
      icon={Pencil}
      label={t`Edit`}
      onPress={() => router.navigate(`/administration/assets/${id}`)}
    />
  );
  return (
    <Screen
      title={asset.name}
      subtitle={[t(assetKindLabels[asset.kind]), asset.reg_no].filter(Boolean).join(' · ')}
      isRefreshable
      headerAction={currentUser.role === 'admin' && editButton}
      footer={
        <Button
          variant="primary"
          icon={ClipboardCheck}
          label={t`Do the pre-start check`}
          onPress={() => router.navigate(`/checks/new?assetId=${id}`)}
        />
      }
    >
      <AssetDetails key={id} asset={asset} />
    </Screen>
  );
}
