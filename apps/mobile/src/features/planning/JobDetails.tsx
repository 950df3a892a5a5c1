import type { Asset } from '@groundworks/domain/assets/schemas';
import type { Job } from '@groundworks/domain/planning/schemas';
import { formatShiftTimes, getLastWorkDate } from '@groundworks/domain/planning/shifts';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReferenceData } from '../../session/ReferenceData';
import { IconText } from '../../ui/IconText';
import { Text } from '../../ui/Text';
import { assetIcons } from '../assets/assetIcons';
import { UtilityMarkingNotice } from '../projects/UtilityMarkingNotice';

interface JobDetailsProps {
  job: Job;
  /** Shown before the hours. */
  dayName?: string;
  renderAsset?: (asset: Asset) => ReactNode;
}

function renderAssetName(asset: Asset): ReactNode {
  return <IconText variant="label" icon={assetIcons[asset.kind]} text={asset.name} />;
}

/** What a person needs to know about their job, as the content of a card. */
export function JobDetails({ job, dayName, renderAsset = renderAssetName }: JobDetailsProps): ReactNode {
  const { projectsById, assetsById } = useReferenceData();
  const project = projectsById.get(job.project_id);
  const asset = assetsById.get(job.asset_id);
  if (!project) return null;

  return (
    <>
      <View>
        <Text variant="detail" color="textMuted">
          {[dayName, formatShiftTimes(job)].filter(Boolean).join(' ')}
        </Text>
        <Text variant="title">{project.name}</Text>
        {project.site_address !== '' && (
          <Text variant="detail" color="textMuted">
            {project.site_address}
          </Text>
        )}
      </View>
      {asset && renderAsset(asset)}
      {job.notes !== '' && <IconText icon={StickyNote} text={job.notes} />}
      <UtilityMarkingNotice project={project} date={getLastWorkDate(job)} />
    </>
  );
}
