import type { User } from '@groundworks/domain/users/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { Avatar } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { roleLabels } from './roleLabels';

function UserRow({ user }: { user: User }): ReactNode {
  const { t } = useLingui();
  const invitationLabel = user.is_invitation_accepted ? undefined : t`Invited`;
  const statusLabel = user.is_active ? invitationLabel : t`Deactivated`;
  return (
    <ListRow
      title={user.name}
      subtitle={t(roleLabels[user.role])}
      leading={<Avatar name={user.name} />}
      trailing={statusLabel && <Badge label={statusLabel} tone={user.is_active ? 'warning' : 'neutral'} />}
      statusLabel={statusLabel}
      onPress={() => router.navigate(`/administration/users/${user.id}`)}
    />
  );
}

export function UserAdminScreen(): ReactNode {
  const { t } = useLingui();
  const users = useReferenceData().users.filter((user) => !user.deletion_requested_at && !user.is_erased);
  return (
    <Screen
      title={t`People`}
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          icon={UserPlus}
          label={t`Invite person`}
          onPress={() => router.navigate('/administration/users/new')}
        />
      }
    >
      <CardList
        items={[...users.filter((user) => user.is_active), ...users.filter((user) => !user.is_active)]}
        renderItem={(user) => <UserRow user={user} />}
        getSearchText={(user) => `${user.name} ${user.email ?? ''}`}
        emptyState={<EmptyState icon={Users} title={t`No people yet`} />}
      />
    </Screen>
  );
}
