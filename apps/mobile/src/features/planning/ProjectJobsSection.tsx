import type { Job } from '@groundworks/domain/planning/schemas';
import { formatShiftTimes, sortByShiftStart } from '@groundworks/domain/planning/shifts';
import { getAssetWarnings, getProjectWarnings, getUserWarnings } from '@groundworks/domain/planning/warnings';
import type { Project } from '@groundworks/domain/projects/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { sortByName } from '../../i18n/sortByName';
import { useReferenceData } from '../../session/ReferenceData';
import { Badge } from '../../ui/Badge';
import { RowGroup } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Avatar } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { openNewJob } from './openNewJob';
import { WarningNotices } from './WarningNotices';

function JobRow({ job, nearbyJobs }: { job: Job; nearbyJobs: Job[] }): ReactNode {
  const { t } = useLingui();
  const { usersById, assetsById } = useReferenceData();
  const user = usersById.get(job.user_id);
  const asset = assetsById.get(job.asset_id);
  const userName = user?.name ?? '';
  const statusLabel = job.published ? t`Published` : t`Draft`;

  return (
    <>
      <ListRow
        title={userName}
        subtitle={[formatShiftTimes(job), asset?.name].filter(Boolean).join(' · ')}
        leading={<Avatar name={userName} />}
        trailing={<Badge label={statusLabel} tone={job.published ? 'success' : 'neutral'} />}
        statusLabel={statusLabel}
        onPress={() => router.navigate(`/jobs/${job.id}`)}
      />
      <WarningNotices
        isFullWidth
        warnings={[...getUserWarnings(user, job, nearbyJobs), ...getAssetWarnings(asset, job, nearbyJobs)]}
      />
    </>
  );
}

interface ProjectJobsSectionProps {
  project: Project;
  date: string;
  /** Everyone's jobs on `date` and the days around it. */
  nearbyJobs: Job[];
}

export function ProjectJobsSection({ project, date, nearbyJobs }: ProjectJobsSectionProps): ReactNode {
  const { t } = useLingui();
  const { usersById } = useReferenceData();
  const projectName = project.name;
  const jobs = nearbyJobs
    .filter((job) => job.date === date && job.project_id === project.id)
    .map((job) => ({ ...job, name: usersById.get(job.user_id)?.name ?? '' }));

  return (
    <Section
      title={projectName}
      action={
        project.status === 'active' && (
          <IconButton
            variant="header"
            label={t`Add a job to ${projectName}`}
            icon={Plus}
            onPress={() => openNewJob(date, { projectId: project.id })}
          />
        )
      }
    >
      <WarningNotices warnings={jobs.flatMap((job) => getProjectWarnings(project, job))} />
      <RowGroup>
        {sortByShiftStart(sortByName(jobs)).map((job) => (
          <JobRow key={job.id} job={job} nearbyJobs={nearbyJobs} />
        ))}
      </RowGroup>
    </Section>
  );
}
