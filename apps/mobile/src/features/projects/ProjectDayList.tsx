import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ShowOlderButton } from '../../ui/ShowOlderButton';
import { SyncRefreshControl } from '../../ui/SyncRefreshControl';
import { contentWidth, spacing } from '../../ui/theme';
import type { ProjectDays } from './useProjectDays';

interface ProjectDayListProps<Item> extends ProjectDays<Item> {
  renderDay: (date: string, records: Item[]) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

export function ProjectDayList<Item>({
  days,
  olderRecords,
  renderDay,
  emptyState,
  header,
}: ProjectDayListProps<Item>): ReactNode {
  if (!days) return null;
  return (
    <FlatList
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => renderDay(item.date, item.records)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.stack}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<ShowOlderButton olderRecords={olderRecords} />}
      ListFooterComponentStyle={styles.stack}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentWidth, padding: spacing.lg, paddingTop: spacing.md, gap: spacing.lg },
  stack: { gap: spacing.md },
});
