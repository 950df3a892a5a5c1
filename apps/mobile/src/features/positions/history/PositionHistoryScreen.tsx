import { addDaysToDate } from '@groundworks/domain/common/dates';
import { createListSchema } from '@groundworks/domain/common/lists';
import { POSITION_RETENTION_DAYS, PositionSchema } from '@groundworks/domain/positions/schemas';
import { useLingui } from '@lingui/react/macro';
import { Stack, useLocalSearchParams } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReferenceData } from '../../../session/ReferenceData';
import { useToday } from '../../../session/useCurrentTime';
import { useServerQuery } from '../../../sync/useServerQuery';
import { DayStepper } from '../../../ui/DayStepper';
import { EmptyState, LoadingState } from '../../../ui/EmptyState';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { contentWidth, spacing } from '../../../ui/theme';
import { useDateParameter } from '../../../ui/useDateParameter';
import { TrackMap } from './TrackMap';

function DayTrack({ assetId, date }: { assetId: string; date: string }): ReactNode {
  const { t } = useLingui();
  const path = `/assets/${assetId}/positions?date=${date}`;
  const { data, error, refetch } = useServerQuery(path, createListSchema(PositionSchema));

  if (error) {
    return (
      <View style={styles.section}>
        <ErrorNotice error={error} onRetry={() => void refetch()} />
      </View>
    );
  }
  if (!data) return <LoadingState />;
  if (data.items.length > 0) return <TrackMap positions={data.items} />;
  return (
    <EmptyState
      icon={RouteOff}
      title={t`No positions on this day`}
      message={t`Try another day. Positions are kept for 90 days, and private trips are shown only to their driver.`}
    />
  );
}

export function PositionHistoryScreen(): ReactNode {
  const { t } = useLingui();
  const { assetId } = useLocalSearchParams<{ assetId: string }>();
  const asset = useReferenceData().assetsById.get(assetId);
  const today = useToday();
  const [date, setDate] = useState(useDateParameter() ?? today);
  if (!asset) return <MissingRecordScreen title={t`History`} />;

  const earliestDate = addDaysToDate(today, -POSITION_RETENTION_DAYS);
  return (
    <Screen title={t`History`} subtitle={asset.name} isScrollable={false}>
      {/* From iOS 26, a swipe anywhere on a screen goes back by default, which competes with panning the map. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View style={styles.section}>
        <DayStepper value={date} onChange={setDate} minimumDate={earliestDate} maximumDate={today} />
      </View>
      <DayTrack key={`${asset.id} ${date}`} assetId={asset.id} date={date} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { ...contentWidth, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
