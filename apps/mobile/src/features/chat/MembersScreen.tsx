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
import { Text } from '../../ui/Text';
import { roleLabels } from '../users/roleLabels';
import { ConversationLoader } from './ConversationLoader';
import { getConversationTitle } from './getConversationTitle';
import type { ConversationDetails } from './queries';
import { RenameGroupButton } from './RenameGroupButton';
import { useMemberUsers } from './useMemberUsers';

function MembersContent({ details }: { details: ConversationDetails }): ReactNode {
  const { t } = useLingui();
  const { conversation, members, ownMember } = details;
  const title = getConversationTitle(conversation, useReferenceData());
  const users = useMemberUsers(members).filter((user) => user.is_active);
  const headersByKind = {
    direct: undefined,
    group: <RenameGroupButton group={conversation} />,
    project: <Text color="textMuted">{t`The project's foreman and everyone with a job on it are members.`}</Text>,
  };

  return (
    <Screen
      title={t`Members`}
      subtitle={title}
      isScrollable={false}
      footer={
        conversation.kind === 'group' && (
          <Button
            variant="primary"
            icon={UserPlus}
            label={t`Add people`}
            onPress={() => router.navigate(`/conversations/${conversation.id}/add-members`)}
          />
        )
      }
    >
      <CardList
        items={users}
        header={headersByKind[conversation.kind]}
        renderItem={(user) => (
          <ListRow
            title={user.name}
            subtitle={t(roleLabels[user.role])}
            leading={<Avatar name={user.name} />}
            trailing={user.id === ownMember.user_id && <Badge label={t`You`} />}
          />
        )}
        getSearchText={(user) => user.name}
        emptyState={<EmptyState icon={Users} title={t`No people yet`} />}
      />
    </Screen>
  );
}

export function MembersScreen(): ReactNode {
  return <ConversationLoader content={MembersContent} />;
}
