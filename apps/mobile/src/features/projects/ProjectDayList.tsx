import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Section } from '../../ui/Section';
import { ShowOlderButton } from '../../ui/ShowOlderButton';
import { SyncRefreshControl } from '../../ui/SyncRefreshControl';
import { contentWidth, spacing } from '../../ui/theme';
import type { ProjectDays } from './useProjectDays';

interface ProjectDayListProps<Item> extends ProjectDays<Item> {
  /** `index` and `recordCount` are within the record's day. */
  renderRecord: (record: Item, index: number, recordCount: number) => ReactElement;
  /** Shown beside the date. */
  renderDayTotal?: (records: readonly Item[]) => ReactNode;
  emptyState: ReactElement;
  header?: ReactElement;
}

/** It is virtualized by record, because one day can have a hundred. */
export function ProjectDayList<Item extends { id: string }>({
  days,
  olderRecords,
  renderRecord,
  renderDayTotal,
  emptyState,
  header,
}: ProjectDayListProps<Item>): ReactNode {
  const { formatRelativeDate } = useFormatters();
  if (!days) return null;
  return (
    <SectionList
      sections={days.map(({ date, records }) => ({ key: date, data: records }))}
      keyExtractor={(record) => record.id}
      renderSectionHeader={({ section }) => (
        <View style={styles.dayHeader}>
          <Section title={formatRelativeDate(section.key)} action={renderDayTotal?.(section.data)} />
        </View>
      )}
      renderItem={({ item, index, section }) => renderRecord(item, index, section.data.length)}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.stack}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<ShowOlderButton olderRecords={olderRecords} />}
      ListFooterComponentStyle={styles.stack}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
      initialNumToRender={14}
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentWidth, padding: spacing.lg, paddingTop: 0 },
  stack: { gap: spacing.md, paddingTop: spacing.md },
  dayHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
