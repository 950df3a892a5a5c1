import type { Job } from '@groundworks/domain/planning/schemas';
import { useLingui } from '@lingui/react/macro';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReferenceData } from '../../session/ReferenceData';
import { Button } from '../../ui/Button';
import { MAX_COUNT_WITHOUT_SEARCH } from '../../ui/CardList';
import { EmptyState, NoMatchesState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { matchesSearch } from '../../ui/matchesSearch';
import { SearchField } from '../../ui/SearchField';
import { SyncRefreshControl } from '../../ui/SyncRefreshControl';
import { contentWidth, spacing } from '../../ui/theme';
import { AvailabilityRows } from './AvailabilityRows';
import { openNewJob } from './openNewJob';
import { ProjectJobsSection } from './ProjectJobsSection';

function NoJobsState({ isSearching }: { isSearching: boolean }): ReactNode {
  const { t } = useLingui();
  if (isSearching) return <NoMatchesState />;
  return (
    <EmptyState icon={CalendarPlus} title={t`Nothing planned yet`} message={t`Add a job, or copy an earlier day.`} />
  );
}

/** The jobs of `date` by project. A long plan has a search, and shows what is left to plan first rather than last. */
export function DayPlanList({ date, nearbyJobs }: { date: string; nearbyJobs: Job[] }): ReactNode {
  const { t } = useLingui();
  const { projects, projectsById, usersById, assetsById } = useReferenceData();
  const [searchText, setSearchText] = useState('');
  const dayJobs = nearbyJobs.filter((job) => job.date === date);
  const isSearching = searchText !== '';
  const hasSearch = isSearching || dayJobs.length > MAX_COUNT_WITHOUT_SEARCH;

  const matchingJobs = dayJobs.filter((job) => {
    const records = [projectsById.get(job.project_id), usersById.get(job.user_id), assetsById.get(job.asset_id)];
    return matchesSearch(records.map((record) => record?.name).join(' '), searchText);
  });
  const projectIds = new Set(matchingJobs.map((job) => job.project_id));

  const addButtonProps = { icon: Plus, label: t`Add job`, onPress: (): void => openNewJob(date) };
  const controls = (
    <View style={styles.controls}>
      {hasSearch ? (
        <View style={styles.searchRow}>
          <View style={styles.search}>
            <SearchField value={searchText} onChange={setSearchText} />
          </View>
          <IconButton {...addButtonProps} variant="outlined" />
        </View>
      ) : (
        <Button {...addButtonProps} />
      )}
      {!isSearching && <AvailabilityRows date={date} dayJobs={dayJobs} />}
    </View>
  );

  return (
    <FlatList
      data={projects.filter((project) => projectIds.has(project.id))}
      renderItem={({ item }) => <ProjectJobsSection project={item} date={date} nearbyJobs={nearbyJobs} />}
      ListEmptyComponent={<NoJobsState isSearching={isSearching} />}
      ListHeaderComponent={hasSearch ? controls : null}
      ListFooterComponent={hasSearch ? null : controls}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentWidth, padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  controls: { marginTop: spacing.xs, gap: spacing.md },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
