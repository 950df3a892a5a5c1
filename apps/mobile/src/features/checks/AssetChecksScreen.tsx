import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ShowOlderButton } from '../../ui/ShowOlderButton';
import { useOlderRecords } from '../../ui/useOlderRecords';
import { AssetCheckRow } from './AssetCheckRow';
import { useAssetChecks } from './queries';

export function AssetChecksScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { assetsById, usersById } = useReferenceData();
  const { formatLongDate } = useFormatters();
  const olderRecords = useOlderRecords('checks', '/checks', { asset_id: id });
  const checks = useAssetChecks(id, olderRecords.maxCount);

  return (
    <Screen title={t`Check history`} subtitle={assetsById.get(id)?.name} isScrollable={false}>
      {checks && (
        <CardList
          items={checks}
          renderItem={(check) => <AssetCheckRow check={check} />}
          getSearchText={(check) => `${usersById.get(check.user_id)?.name ?? ''} ${formatLongDate(check.date)}`}
          emptyState={
            <EmptyState icon={ClipboardCheck} title={olderRecords.hasMore ? t`No recent checks` : t`No checks`} />
          }
          footer={<ShowOlderButton olderRecords={olderRecords} />}
        />
      )}
    </Screen>
  );
}
