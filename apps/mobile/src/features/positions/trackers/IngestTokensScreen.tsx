import { createListSchema } from '@groundworks/domain/common/lists';
import { type IngestToken, IngestTokenSchema } from '@groundworks/domain/positions/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { NoContentSchema } from '../../../api/HttpClient';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDependencies } from '../../../ports/Dependencies';
import { useSession } from '../../../session/SessionContext';
import { useServerQuery } from '../../../sync/useServerQuery';
import { RowGroup } from '../../../ui/Card';
import { EmptyState, LoadingState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useConfirmation } from '../../../ui/useConfirmation';
import { NewIngestTokenButton } from './NewIngestTokenButton';

function IngestTokenRow({ token: { id, name, created_at } }: { token: IngestToken }): ReactNode {
  const { t } = useLingui();
  const { api } = useSession();
  const { dialogs } = useDependencies();
  const queryClient = useQueryClient();
  const confirmAction = useConfirmation();
  const time = useFormatters().formatTimestamp(created_at);
  const revokeMutation = useMutation({
    mutationFn: () => api.fetchJson({ method: 'DELETE', path: `/ingest-tokens/${id}` }, NoContentSchema),
    async onSuccess(): Promise<void> {
      dialogs.showToast(t`Key revoked`);
      await queryClient.invalidateQueries({ queryKey: ['/ingest-tokens'] });
    },
  });

  function confirmRevocation(): void {
    const message = t`Trackers that use this key stop updating the map and the driver's log.`;
    confirmAction(
      { title: t`Revoke ${name}?`, message, confirmLabel: t`Revoke`, isDestructive: true },
      revokeMutation.mutate,
    );
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={t`Created ${time}`}
        leading={<IconTile icon={KeyRound} />}
        trailing={
          <IconButton
            label={t`Revoke ${name}`}
            icon={Trash}
            isDisabled={revokeMutation.isPending}
            onPress={confirmRevocation}
          />
        }
      />
      <ErrorNotice error={revokeMutation.error} />
    </>
  );
}

export function IngestTokensScreen(): ReactNode {
  const { t } = useLingui();
  const { data, error, isPending, refetch } = useServerQuery('/ingest-tokens', createListSchema(IngestTokenSchema));

  return (
    <Screen title={t`Tracker keys`} footer={<NewIngestTokenButton />}>
      <ErrorNotice error={error} onRetry={() => void refetch()} />
      {isPending && <LoadingState />}
      {data?.items.length === 0 && (
        <EmptyState
          icon={KeyRound}
          title={t`No keys yet`}
          message={t`A tracker needs a key to send positions. Many can share one key.`}
        />
      )}
      {data && data.items.length > 0 && (
        <RowGroup>
          {data.items.map((token) => (
            <IngestTokenRow key={token.id} token={token} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
