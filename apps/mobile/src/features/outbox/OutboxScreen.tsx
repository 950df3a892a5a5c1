import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useSession } from '../../session/SessionContext';
import { useOutboxEntries } from '../../sync/OutboxEntriesContext';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { Screen } from '../../ui/Screen';
import { OutboxEntryRow } from './OutboxEntryRow';

export function OutboxScreen(): ReactNode {
  const { t } = useLingui();
  const { sync } = useSession();
  const { formatTimestamp } = useFormatters();
  const entries = useOutboxEntries();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const mutation = useMutation({ mutationFn: () => sync.runner.requestRetry() });

  const time = lastSyncedAt && formatTimestamp(lastSyncedAt);
  const rejectedEntries = entries.filter((entry) => entry.rejection_code !== null);
  const pendingEntries = entries.filter((entry) => entry.rejection_code === null);

  return (
    <Screen
      title={t`Unsent items`}
      subtitle={time ? t`Last synced ${time}` : undefined}
      isScrollable={false}
      footer={<SubmitButton icon={RefreshCw} label={t`Sync now`} mutation={mutation} onPress={mutation.mutate} />}
    >
      <CardList
        items={[...rejectedEntries, ...pendingEntries]}
        renderItem={(entry) => <OutboxEntryRow entry={entry} />}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title={t`Everything is sent`}
            message={t`What you report without coverage waits here until it can be sent.`}
          />
        }
      />
    </Screen>
  );
}
