import { formatShiftTimes } from '@groundworks/domain/planning/shifts';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { sortByName } from '../../i18n/sortByName';
import { useReferenceData } from '../../session/ReferenceData';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Avatar } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { usePublishedJobs } from '../planning/queries';

const COLLAPSED_JOB_COUNT = 8;

export function CrewSection({ projectId, date }: { projectId: string; date: string }): ReactNode {
  const { t } = useLingui();
  const { usersById, assetsById } = useReferenceData();
  const [maxCount, setMaxCount] = useState(COLLAPSED_JOB_COUNT);
  const jobs = usePublishedJobs(date)?.filter((job) => job.project_id === projectId);
  if (!jobs) return null;

  const rows = sortByName(jobs.map((job) => ({ ...job, name: usersById.get(job.user_id)?.name ?? '' })))
    .slice(0, maxCount)
    .map((job) => (
      <ListRow
        key={job.id}
        title={job.name}
        subtitle={[formatShiftTimes(job), assetsById.get(job.asset_id)?.name].filter(Boolean).join(' · ')}
        leading={<Avatar name={job.name} />}
      />
    ));

  return (
    <Section title={t`On site today`}>
      {rows.length > 0 ? <RowGroup>{rows}</RowGroup> : <Text color="textMuted">{t`Nobody has a job here today.`}</Text>}
      {jobs.length > maxCount && <Button label={t`Show the whole crew`} onPress={() => setMaxCount(Infinity)} />}
    </Section>
  );
}
