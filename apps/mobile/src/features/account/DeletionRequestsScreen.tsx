import { getErasureDate } from '@groundworks/domain/account/getErasureDate';
import type { User } from '@groundworks/domain/users/schemas';
import { useLingui } from '@lingui/react/macro';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NoContentSchema } from '../../api/HttpClient';
import { useFormatters } from '../../i18n/useFormatters';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { useServerMutation } from '../../sync/useServerMutation';
import { Badge, BadgeRow } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useConfirmation } from '../../ui/useConfirmation';

function ErasureCard({ user }: { user: User }): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const { company } = useReferenceData();
  const { formatDate } = useFormatters();
  const confirmAction = useConfirmation();
  const { name, deletion_requested_at: requestedAt } = user;
  const erasureDate = requestedAt ? formatDate(getErasureDate(requestedAt, company.time_zone)) : '';
  const mutation = useServerMutation(
    (api) => api.fetchJson({ method: 'POST', path: `/users/${user.id}/erasure` }, NoContentSchema),
    () => dialogs.showToast(t`Personal data erased`),
  );

  function confirmErasure(): void {
    confirmAction(
      {
        title: t`Erase the personal data of ${name}?`,
        message: t`This can't be undone. Their records stay under “Deleted user”.`,
        confirmLabel: t`Erase now`,
        isDestructive: true,
      },
      mutation.mutate,
    );
  }

  return (
    <Card>
      <View>
        <Text variant="heading">{name}</Text>
        <Text variant="detail" color="textMuted">
          {user.email}
        </Text>
        {erasureDate !== '' && (
          <BadgeRow>
            <Badge tone="warning" label={t`Will be erased on ${erasureDate}`} />
          </BadgeRow>
        )}
      </View>
      <OnlineSubmitButton variant="destructive" label={t`Erase now`} mutation={mutation} onPress={confirmErasure} />
    </Card>
  );
}

export function DeletionRequestsScreen(): ReactNode {
  const { t } = useLingui();
  const { users } = useReferenceData();
  const erasableUsers = users.filter((user) => !user.is_active && !user.is_erased);
  const requesters = erasableUsers.filter((user) => user.deletion_requested_at);
  const deactivatedUsers = erasableUsers.filter((user) => !user.deletion_requested_at);

  return (
    <Screen title={t`Deletion requests`} isRefreshable>
      {requesters.map((user) => (
        <ErasureCard key={user.id} user={user} />
      ))}
      {requesters.length === 0 && (
        <EmptyState
          icon={UserX}
          title={t`No requests waiting`}
          message={t`You get an e-mail when someone requests deletion in My account.`}
        />
      )}
      {deactivatedUsers.length > 0 && (
        <Section title={t`Deactivated people`}>
          <Text variant="detail" color="textMuted">
            {t`They can't sign in to request deletion. Erase their data here if they ask you.`}
          </Text>
          {deactivatedUsers.map((user) => (
            <ErasureCard key={user.id} user={user} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
