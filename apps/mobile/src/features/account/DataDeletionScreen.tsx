import { canAdministerCompany } from '@groundworks/domain/users/canAdministerCompany';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { getErrorCodeMessage } from '../../api/errorMessages';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { useSession, useSessionManager } from '../../session/SessionContext';
import { useOutboxEntries } from '../../sync/OutboxEntriesContext';
import { useIsOnline } from '../../sync/useSyncStatus';
import { RowGroup } from '../../ui/Card';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useConfirmation } from '../../ui/useConfirmation';

function DeletionSteps(): ReactNode {
  const { t } = useLingui();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={LogOut} tone="warning" />}
        title={t`At once`}
        subtitle={t`You are signed out and can't sign in again. Your data is removed from this phone, and your admin is told.`}
      />
      <ListRow
        leading={<IconTile icon={Eraser} tone="danger" />}
        title={t`Within 30 days`}
        subtitle={t`Your account, name and e-mail address are erased, and so are the places and routes of your private trips.`}
      />
      <ListRow
        leading={<IconTile icon={Archive} />}
        title={t`What the company keeps`}
        subtitle={t`Your messages, photos, hours and other records stay under “Deleted user”. Reports already sent stay as they are.`}
      />
    </RowGroup>
  );
}

export function DataDeletionScreen(): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const sessionManager = useSessionManager();
  const session = useSession();
  const confirmAction = useConfirmation();
  const { currentUser, users } = useReferenceData();
  const isOnline = useIsOnline();
  const unsentCount = useOutboxEntries().length;
  const adminCount = users.filter(canAdministerCompany).length;
  const isLastAdmin = currentUser.role === 'admin' && adminCount === 1;

  const mutation = useMutation({
    mutationFn: () => sessionManager.requestDeletion(session),
    onSuccess: () => dialogs.showToast(t`Deletion requested`),
  });
  const warning = t`${plural(unsentCount, {
    0: "This can't be undone.",
    one: '# unsent item on this phone will be lost.',
    other: '# unsent items on this phone will be lost.',
  })}`;

  function confirmDeletion(): void {
    confirmAction(
      { title: t`Delete your data?`, message: warning, confirmLabel: t`Request deletion`, isDestructive: true },
      mutation.mutate,
    );
  }

  const footer = (
    <OnlineSubmitButton
      variant="destructive"
      label={t`Request deletion`}
      isDisabled={isLastAdmin}
      mutation={mutation}
      onPress={confirmDeletion}
    />
  );
  return (
    <Screen title={t`Request deletion`} footer={footer}>
      {isLastAdmin && (
        <Notice
          message={t(getErrorCodeMessage('last_admin'))}
          action={{ label: t`People`, onPress: () => router.navigate('/administration/users') }}
        />
      )}
      {unsentCount > 0 && (
        <Notice message={warning} action={{ label: t`Show`, onPress: () => router.navigate('/outbox') }} />
      )}
      {!isOnline && <Notice message={t`This needs a connection to the server.`} />}
      <DeletionSteps />
    </Screen>
  );
}
