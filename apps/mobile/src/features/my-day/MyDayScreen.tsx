import { useDeviationTodos } from '../deviations/useDeviationTodos';
import { LinkRow } from '../../ui/LinkRow';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { GettingStartedSection } from '../planning/GettingStartedSection';
import { NextPlanRow } from '../planning/NextPlanRow';
import { UpcomingJobsSection } from '../planning/UpcomingJobsSection';
import { getLocalTime, MINUTE_MS } from '@groundworks/domain/common/dates';
import { getCurrentJobs } from '@groundworks/domain/my-day/getCurrentJobs';
import { getTodos } from '@groundworks/domain/my-day/getTodos';
import { useLingui } from '@lingui/react/macro';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useCurrentTime, useToday } from '../../session/useCurrentTime';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { ReportDeviationButton } from '../deviations/ReportDeviationButton';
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
  const deviationTodos = useDeviationTodos();
  if (!records) return null;

  const jobs = getCurrentJobs(records.jobs, today, time);
  const todos = getTodos({ ...records, jobs }, assets);
  return (
    <>
      {hasRole(currentUser, 'admin') && <GettingStartedSection />}
      {hasRole(currentUser, 'foreman') && (
        <RowGroup>
          <NextPlanRow />
        </RowGroup>
      )}
      {jobs.length === 0 && <NoJobsCard />}
      {jobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
      {todos.length + deviationTodos.length > 0 && (
        <Section title={t`To do`}>
          <RowGroup>
            {deviationTodos.map(({ id, ...row }) => (
              <LinkRow key={id} {...row} />
            ))}
            {todos.map((todo) => (
              <TodoRow key={todo.id} todo={todo} />
            ))}
          </RowGroup>
        </Section>
      )}
      <UpcomingJobsSection />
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
      footer={<ReportDeviationButton variant="primary" />}
    >
      <DayContent today={today} />
    </Screen>
  );
}
