import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useRoute } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useFormatters } from '../i18n/useFormatters';
import { useOutboxEntries } from '../sync/OutboxEntriesContext';
import { useIsOnline, useSyncStatus } from '../sync/useSyncStatus';
import { Notice } from './Notice';

function OfflineNotice(): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useFormatters();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const time = lastSyncedAt && formatTimestamp(lastSyncedAt);
  return (
    <Notice
      isFullWidth
      icon={CloudOff}
      message={time ? t`Offline · last synced ${time}` : t`Offline · not synced yet`}
    />
  );
}

export function SyncBanner(): ReactNode {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const isOutboxScreen = useRoute().name === 'outbox';
  const rejectedCount = useOutboxEntries().filter((entry) => entry.rejection_code !== null).length;
  return (
    <>
      {rejectedCount > 0 && !isOutboxScreen && (
        <Notice
          isFullWidth
          tone="danger"
          icon={CircleAlert}
          message={t`${plural(rejectedCount, { one: '# item was not accepted', other: '# items were not accepted' })}`}
          action={{ label: t`Show`, onPress: () => router.navigate('/outbox') }}
        />
      )}
      {!isOnline && <OfflineNotice />}
    </>
  );
}
