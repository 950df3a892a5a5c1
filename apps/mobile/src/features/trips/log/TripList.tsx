import type { Trip } from '@groundworks/domain/trips/schemas';
import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSession } from '../../../session/SessionContext';
import { SyncRefreshControl } from '../../../ui/SyncRefreshControl';
import { Text } from '../../../ui/Text';
import { contentWidth, spacing } from '../../../ui/theme';
import { usePurposeSuggestion } from '../usePurposeSuggestion';
import { TripCard } from './TripCard';

const ESTIMATED_ROW_HEIGHT = 190;

interface TripItem {
  trip: Trip;
  suggestedPurpose: string;
  isFirstOfDay: boolean;
}

function TripRow({ trip, suggestedPurpose, isFirstOfDay }: TripItem): ReactNode {
  const { formatRelativeDate } = useFormatters();
  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <Text role="heading" variant="heading" style={styles.date}>
          {formatRelativeDate(trip.date)}
        </Text>
      )}
      <TripCard trip={trip} suggestedPurpose={suggestedPurpose} />
    </View>
  );
}

interface TripListProps {
  /** Newest first. */
  trips: Trip[];
  emptyState: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
}

export function TripList({ trips, emptyState, header, footer }: TripListProps): ReactNode {
  const { userId } = useSession();
  const tripsToConfirm = new Set(trips.filter((trip) => trip.user_id === userId && trip.state === 'unconfirmed'));
  const getSuggestedPurpose = usePurposeSuggestion([...tripsToConfirm].map((trip) => trip.date));
  if (!getSuggestedPurpose) return null;

  const items = trips.map((trip, index) => ({
    trip,
    suggestedPurpose: tripsToConfirm.has(trip) ? getSuggestedPurpose(trip) : '',
    isFirstOfDay: trip.date !== trips[index - 1]?.date,
  }));

  return (
    <LegendList
      data={items}
      keyExtractor={(item) => item.trip.id}
      renderItem={({ item }) => <TripRow {...item} />}
      recycleItems={false}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : null}
      ListFooterComponent={<View style={[styles.row, styles.footer]}>{footer}</View>}
      ListEmptyComponent={<View style={styles.row}>{emptyState}</View>}
      refreshControl={<SyncRefreshControl />}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // In a browser, the list's header and footer are not in a flex container, so they need the automatic margins.
  row: {
    ...contentWidth,
    marginHorizontal: 'auto',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  date: { marginTop: spacing.xs },
  footer: { paddingBottom: spacing.lg },
});
