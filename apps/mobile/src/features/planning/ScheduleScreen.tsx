import type { Job } from '@groundworks/domain/planning/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SyncRefreshControl } from '../../ui/SyncRefreshControl';
import { Text } from '../../ui/Text';
import { contentWidth, spacing } from '../../ui/theme';
import { useDateParameter } from '../../ui/useDateParameter';
import { JobDetails } from './JobDetails';
import { useScheduledJobs } from './queries';

function ScheduleDay({ date, jobs }: { date: string; jobs: Job[] }): ReactNode {
  const { t } = useLingui();
  const { formatRelativeDate, formatDatePattern } = useFormatters();
  const weekNumber = formatDatePattern(date, 'I');
  return (
    <Section
      title={formatRelativeDate(date)}
      action={<Text variant="detail" color="textMuted">{t`Week ${weekNumber}`}</Text>}
    >
      {jobs.length === 0 && (
        <Card>
          <Text color="textMuted">{t`You have no job on this day.`}</Text>
        </Card>
      )}
      {jobs.map((job) => (
        <Card key={job.id}>
          <JobDetails job={job} />
        </Card>
      ))}
    </Section>
  );
}

/** The user's published days from `date` on. That day shows even when empty, since a push may be about a removed job. */
export function ScheduleScreen(): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const today = useToday();
  const firstDate = useDateParameter() ?? today;
  const jobs = useScheduledJobs(currentUser.id, firstDate < today ? firstDate : today);
  const jobDates = jobs?.map((job) => job.date) ?? [];

  return (
    <Screen title={t`My schedule`} isScrollable={false}>
      {jobs && (
        <FlatList
          data={[...new Set([firstDate, ...jobDates.filter((date) => date > firstDate)])]}
          keyExtractor={(date) => date}
          renderItem={({ item: date }) => <ScheduleDay date={date} jobs={jobs.filter((job) => job.date === date)} />}
          ListHeaderComponent={
            jobDates.some((date) => date < firstDate) ? (
              <Button label={t`Show from today`} onPress={() => router.setParams({ date: today })} />
            ) : null
          }
          ListFooterComponent={
            <Text variant="detail" color="textMuted">{t`Your jobs show here when the plan is published.`}</Text>
          }
          refreshControl={<SyncRefreshControl />}
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { ...contentWidth, padding: spacing.lg, gap: spacing.lg } });
