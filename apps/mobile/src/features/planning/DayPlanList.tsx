import type { Job } from '@groundworks/domain/planning/schemas';
import { useLingui } from '@lingui/react/macro';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useReferenceData } from '../../session/ReferenceData';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SyncRefreshControl } from '../../ui/SyncRefreshControl';
import { contentWidth, spacing } from '../../ui/theme';
import { AvailabilityRows } from './AvailabilityRows';
import { openNewJob } from './openNewJob';
import { ProjectJobsSection } from './ProjectJobsSection';

/** The jobs of `date` by project, and then what is left to plan. */
export function DayPlanList({ date, nearbyJobs }: { date: string; nearbyJobs: Job[] }): ReactNode {
  const { t } = useLingui();
  const { projects } = useReferenceData();
  const dayJobs = nearbyJobs.filter((job) => job.date === date);
  const projectIds = new Set(dayJobs.map((job) => job.project_id));

  return (
    <FlatList
      data={projects.filter((project) => projectIds.has(project.id))}
      renderItem={({ item }) => <ProjectJobsSection project={item} date={date} nearbyJobs={nearbyJobs} />}
      ListEmptyComponent={
        <EmptyState
          icon={CalendarPlus}
          title={t`Nothing planned yet`}
          message={t`Add a job, or copy an earlier day.`}
        />
      }
      ListFooterComponent={
        <>
          <Button icon={Plus} label={t`Add job`} onPress={() => openNewJob(date)} />
          <AvailabilityRows date={date} dayJobs={dayJobs} />
        </>
      }
      ListFooterComponentStyle={styles.footer}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentWidth, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.xs },
  footer: { marginTop: spacing.md, gap: spacing.md },
});
