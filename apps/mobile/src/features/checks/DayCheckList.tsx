import type { DayChecks } from '@groundworks/domain/checks/getDayChecks';
import type { Check } from '@groundworks/domain/checks/schemas';
import type { Job } from '@groundworks/domain/planning/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import type { ReactNode } from 'react';
import { sortByName } from '../../i18n/sortByName';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { Badge } from '../../ui/Badge';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { CheckRow } from './CheckRow';

export function DayCheckList({ failedChecks, uncheckedJobs, passedChecks }: DayChecks): ReactNode {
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
        <CheckRow check={record} title={assetName} subtitle={`${formatTime(record.submitted_at)} · ${userName}`} />
      );
    }
    const missingLabel = t({ message: 'Missing', context: 'check' });
    return (
      <ListRow
        title={assetName}
        subtitle={userName}
        trailing={<Badge label={missingLabel} icon={ClipboardX} tone="warning" />}
        statusLabel={missingLabel}
        onPress={() => router.navigate(`/fleet/${record.asset_id}`)}
      />
    );
  }

  const sortedJobs = sortByName(uncheckedJobs.map((job) => ({ ...job, name: getNames(job).join(' ') })));
  return (
    <CardList
      items={[...failedChecks, ...sortedJobs, ...passedChecks]}
      renderItem={renderRecord}
      getSearchText={(record) => getNames(record).join(' ')}
      emptyState={
        <EmptyState
          icon={ClipboardCheck}
          title={t`No checks on this day`}
          message={t`A check is expected for each published job with a machine.`}
        />
      }
    />
  );
}
