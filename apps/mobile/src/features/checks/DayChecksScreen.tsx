import { getDayChecks } from '@groundworks/domain/checks/getDayChecks';
import { addDaysToDate } from '@groundworks/domain/common/dates';
import { SYNC_WINDOW_DAYS } from '@groundworks/domain/sync/schemas';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { useHistory } from '../../sync/useHistory';
import { DayStepper } from '../../ui/DayStepper';
import { LoadingState } from '../../ui/EmptyState';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { contentWidth, spacing } from '../../ui/theme';
import { DayCheckList } from './DayCheckList';
import { getDayChecksSummary } from './getDayChecksSummary';
import { useDayCheckRecords } from './queries';

export function DayChecksScreen(): ReactNode {
  const { t } = useLingui();
  const { assets, company } = useReferenceData();
  const today = useToday();
  const [date, setDate] = useState(today);
  const records = useDayCheckRecords(date);

  const options = { isEnabled: date < addDaysToDate(today, -SYNC_WINDOW_DAYS), loadsAllPages: true };
  const histories = [
    useHistory({ ...options, table: 'jobs', path: '/jobs', parameters: { from: date, to: date } }),
    useHistory({
      ...options,
      table: 'checks',
      path: '/checks',
      parameters: { from: date, to: addDaysToDate(date, 1) },
    }),
  ];
  const isLoading = histories.some((history) => history.isLoading);
  const failedHistories = histories.filter((history) => history.error !== null);

  // With only part of an old day on the phone, a check that was done would be listed as missing.
  const isComplete = records !== undefined && !isLoading && failedHistories.length === 0;
  const dayChecks = isComplete ? getDayChecks(date, records, assets, company.time_zone) : undefined;

  return (
    <Screen title={t`The day's checks`} subtitle={dayChecks && t(getDayChecksSummary(dayChecks))} isScrollable={false}>
      <View style={styles.header}>
        <DayStepper value={date} onChange={setDate} maximumDate={today} />
        <ErrorNotice
          error={failedHistories[0]?.error ?? null}
          onRetry={() => failedHistories.forEach((history) => history.loadNextPage())}
        />
      </View>
      {isLoading && <LoadingState />}
      {dayChecks && <DayCheckList {...dayChecks} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { ...contentWidth, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
