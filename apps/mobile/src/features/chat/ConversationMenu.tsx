import type { Conversation } from '@groundworks/domain/chat/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import HardHat from 'lucide-react-native/icons/hard-hat';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { NoContentSchema } from '../../api/HttpClient';
import { useSession } from '../../session/SessionContext';
import { queueMute } from '../../sync/queuePreferences';
import { useServerMutation } from '../../sync/useServerMutation';
import { RowGroup } from '../../ui/Card';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { useConfirmation } from '../../ui/useConfirmation';
import { useFinishScreen } from '../../ui/useFinishScreen';
import type { ConversationDetails } from './queries';

function LeaveButton({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useLingui();
  const confirmAction = useConfirmation();
  const finishScreen = useFinishScreen();
  const mutation = useServerMutation(
    (api) => api.fetchJson({ method: 'DELETE', path: `/conversations/${conversation.id}/membership` }, NoContentSchema),
    () => finishScreen(t`You left the chat`),
  );

  function confirmLeaving(): void {
    const message =
      conversation.kind === 'direct'
        ? t`The chat is removed from your phone until one of you writes again.`
        : t`The chat is removed from your phone. Any member can add you again.`;
    confirmAction(
      { title: t`Leave this chat?`, message, confirmLabel: t`Leave`, isDestructive: true },
      mutation.mutate,
    );
  }

  return (
    <OnlineSubmitButton
      variant="destructive"
      icon={LogOut}
      label={t`Leave chat`}
      mutation={mutation}
      onPress={confirmLeaving}
    />
  );
}

interface ConversationMenuProps {
  details: ConversationDetails;
  title: string;
  isVisible: boolean;
  onClose: () => void;
}

export function ConversationMenu({ details, title, isVisible, onClose }: ConversationMenuProps): ReactNode {
  const { t } = useLingui();
  const session = useSession();
  const { conversation, ownMember } = details;
  const muteMutation = useMutation({
    mutationFn: (muted: boolean) => queueMute(session, ownMember.id, muted),
    onSuccess: onClose,
  });

  function openScreen(href: string): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose}>
      <ErrorNotice error={muteMutation.error} />
      <RowGroup>
        <ListRow
          title={ownMember.muted ? t`Unmute` : t`Mute`}
          subtitle={
            ownMember.muted ? t`Get notifications from this chat again` : t`Get no notifications from this chat`
          }
          leading={<IconTile icon={ownMember.muted ? Bell : BellOff} />}
          trailing={false}
          onPress={() => muteMutation.mutate(!ownMember.muted)}
        />
        <ListRow
          title={t`Members`}
          leading={<IconTile icon={Users} />}
          onPress={() => openScreen(`/conversations/${conversation.id}/members`)}
        />
        {conversation.project_id !== null && (
          <ListRow
            title={t`Show project`}
            leading={<IconTile icon={HardHat} />}
            onPress={() => openScreen(`/projects/${conversation.project_id}`)}
          />
        )}
      </RowGroup>
      {conversation.kind !== 'project' && <LeaveButton conversation={conversation} />}
    </Sheet>
  );
}
