import { getLocalTime, MINUTE_MS } from '@groundworks/domain/common/dates';
import { getCurrentJobs } from '@groundworks/domain/my-day/getCurrentJobs';
import { getTodos } from '@groundworks/domain/my-day/getTodos';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Coffee from 'lucide-react-native/icons/coffee';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useCurrentTime, useToday } from '../../session/useCurrentTime';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { JobCard } from './JobCard';
import { useDayRecords } from './queries';
import { TodoRow } from './TodoRow';

function NoJobsCard(): ReactNode {
  const { t } = useLingui();
  const hasSynced = useSyncStatus((status) => status.lastSyncedAt !== null);
  if (!hasSynced) return <LoadingState message={t`Getting your day…`} />;
  return (
    <Card>
      <EmptyState
        icon={Coffee}
        title={t`No work planned today.`}
        message={t`Jobs show here when the plan is published.`}
      />
    </Card>
  );
}

function DayContent({ today }: { today: string }): ReactNode {
  const { t } = useLingui();
  const { company, currentUser, assets } = useReferenceData();
  const time = getLocalTime(useCurrentTime(MINUTE_MS), company.time_zone);
  const records = useDayRecords(currentUser.id, today);
  if (!records) return null;

  const jobs = getCurrentJobs(records.jobs, today, time);
  const todos = getTodos({ ...records, jobs }, assets);
  return (
    <>
      {jobs.length === 0 && <NoJobsCard />}
      {jobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
      {todos.length > 0 && (
        <Section title={t`To do`}>
          <RowGroup>
            {todos.map((todo) => (
              <TodoRow key={todo.id} todo={todo} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function MyDayScreen(): ReactNode {
  const { t } = useLingui();
  const { formatLongDate, formatDatePattern } = useFormatters();
  const today = useToday();
  const weekNumber = formatDatePattern(today, 'I');

  return (
    <Screen
      isTabRoot
      isRefreshable
      title={t`My Day`}
      subtitle={`${formatLongDate(today)} · ${t`Week ${weekNumber}`}`}
      footer={
        <Button
          variant="primary"
          icon={TriangleAlert}
          label={t`Report deviation`}
          onPress={() => router.navigate('/deviations/new')}
        />
      }
    >
      <DayContent today={today} />
    </Screen>
  );
}
