import { getReaders } from '@groundworks/domain/chat/getReaders';
import type { Member, Message } from '@groundworks/domain/chat/schemas';
import type { User } from '@groundworks/domain/users/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { getErrorCodeMessage } from '../../../api/errorMessages';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDependencies } from '../../../ports/Dependencies';
import { useReferenceData } from '../../../session/ReferenceData';
import { useOutboxEntry } from '../../../sync/OutboxEntriesContext';
import { RowGroup } from '../../../ui/Card';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { Avatar } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useMemberUsers } from '../useMemberUsers';

function UserSection({ title, users }: { title: string; users: User[] }): ReactNode {
  if (users.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {users.map((user) => (
          <ListRow key={user.id} title={user.name} leading={<Avatar name={user.name} />} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ReaderSections({ message, members }: { message: Message; members: Member[] }): ReactNode {
  const { t } = useLingui();
  const readers = useMemberUsers(getReaders(message, members));
  const recipients = useMemberUsers(members).filter((user) => user.is_active && user.id !== message.sender_id);
  return (
    <>
      <UserSection title={t`Read by`} users={readers} />
      <UserSection title={t`Not read yet`} users={recipients.filter((user) => !readers.includes(user))} />
    </>
  );
}

interface MessageSheetProps {
  message: Message;
  members: Member[];
  onClose: () => void;
}

export function MessageSheet({ message, members, onClose }: MessageSheetProps): ReactNode {
  const { t } = useLingui();
  const { clipboard, dialogs } = useDependencies();
  const { currentUser, usersById } = useReferenceData();
  const { formatTimestamp } = useFormatters();
  const entry = useOutboxEntry(message.id);
  const copyMutation = useMutation({
    mutationFn: () => clipboard.copyText(message.body),
    onSuccess(): void {
      onClose();
      dialogs.showToast(t`Copied`);
    },
  });

  function openOutbox(): void {
    onClose();
    router.navigate('/outbox');
  }

  return (
    <Sheet title={t`Message`} isVisible onClose={onClose}>
      <Text variant="detail" color="textMuted">
        {[usersById.get(message.sender_id)?.name, formatTimestamp(message.created_at)].join(' · ')}
      </Text>
      {message.body !== '' && <Text numberOfLines={3}>{message.body}</Text>}
      {entry?.rejection_code && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          message={t(getErrorCodeMessage(entry.rejection_code))}
          action={{ label: t`Unsent items`, onPress: openOutbox }}
        />
      )}
      {message.body !== '' && (
        <SubmitButton
          variant="secondary"
          icon={Copy}
          label={t`Copy text`}
          mutation={copyMutation}
          onPress={copyMutation.mutate}
        />
      )}
      {message.sender_id === currentUser.id && !entry && <ReaderSections message={message} members={members} />}
    </Sheet>
  );
}
