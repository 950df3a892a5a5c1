import { type DayChecks, getDayChecks } from '@groundworks/domain/checks/getDayChecks';
import type { Check } from '@groundworks/domain/checks/schemas';
import { addDaysToDate } from '@groundworks/domain/common/dates';
import type { Job } from '@groundworks/domain/planning/schemas';
import { SYNC_WINDOW_DAYS } from '@groundworks/domain/sync/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { useHistory } from '../../sync/useHistory';
import { Badge } from '../../ui/Badge';
import { CardList } from '../../ui/CardList';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { contentWidth, spacing } from '../../ui/theme';
import { CheckRow } from './CheckRow';
import { DayStepper } from './DayStepper';
import { useDayCheckRecords } from './queries';

function DayCheckList({ failedChecks, uncheckedJobs, passedChecks }: DayChecks): ReactNode {
  const { t } = useLingui();
  const { assetsById, usersById } = useReferenceData();
  const { formatTime } = useFormatters();

  function getNames(record: Check | Job): [assetName: string, userName: string] {
    return [assetsById.get(record.asset_id)?.name ?? '', usersById.get(record.user_id)?.name ?? ''];
  }

  function renderRecord(record: Check | Job): ReactNode {
    const [assetName, userName] = getNames(record);
    if ('results' in record) {
      return (
        <CheckRow check={record} title={assetName} subtitle={`${userName} · ${formatTime(record.submitted_at)}`} />
      );
    }
    const missingLabel = t({ message: 'Missing', context: 'check' });
    return (
      <ListRow
        title={assetName}
        subtitle={userName}
        leading={<IconTile icon={ClipboardX} tone="warning" />}
        trailing={<Badge label={missingLabel} tone="warning" />}
        statusLabel={missingLabel}
        onPress={() => router.navigate(`/fleet/${record.asset_id}`)}
      />
    );
  }

  return (
    <CardList
      items={[...failedChecks, ...uncheckedJobs, ...passedChecks]}
      renderItem={renderRecord}
      getSearchText={(record) => getNames(record).join(' ')}
      emptyState={
        <EmptyState
          icon={ClipboardCheck}
          title={t`No checks this day`}
          message={t`A check is expected for each published job with a machine.`}
        />
      }
    />
  );
}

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

  function formatSummary({ failedChecks, uncheckedJobs, passedChecks }: DayChecks): string {
    const [failedCount, missingCount, passedCount] = [failedChecks.length, uncheckedJobs.length, passedChecks.length];
    return t`${failedCount} not OK · ${missingCount} missing · ${passedCount} OK`;
  }

  return (
    <Screen title={t`The day's checks`} subtitle={dayChecks && formatSummary(dayChecks)} isScrollable={false}>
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
