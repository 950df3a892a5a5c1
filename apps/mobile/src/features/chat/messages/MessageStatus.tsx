import { getReaders } from '@groundworks/domain/chat/getReaders';
import type { Member, Message } from '@groundworks/domain/chat/schemas';
import { getLocalTime } from '@groundworks/domain/common/dates';
import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { useReferenceData } from '../../../session/ReferenceData';
import { useOutboxEntry } from '../../../sync/OutboxEntriesContext';
import { Text } from '../../../ui/Text';
import { type ColorName, spacing, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** A context rather than a prop, so that a moved read cursor renders the statuses again and not the rows. */
export const MembersContext = createContext<Member[]>([]);

interface StatusButtonProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
  isOwn: boolean;
  onPress: () => void;
}

function StatusButton({ label, icon: Icon, color = 'textMuted', isOwn, onPress }: StatusButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.status, isOwn && styles.ownStatus]}>
      <Text variant="detail" color={color}>
        {label}
      </Text>
      {Icon && <Icon size={17} color={colors[color]} />}
    </Touchable>
  );
}

interface MessageStatusProps {
  message: Message;
  isOwn: boolean;
  isDirect: boolean;
  onPress: () => void;
}

function UnsentStatus({ message, onPress }: MessageStatusProps): ReactNode {
  const { t } = useLingui();
  const entry = useOutboxEntry(message.id);
  if (!entry?.rejection_code) return <StatusButton isOwn label={t`Pending`} icon={Clock} onPress={onPress} />;
  return <StatusButton isOwn label={t`Not accepted`} icon={CircleAlert} color="danger" onPress={onPress} />;
}

function ReadStatus({ message, isDirect, onPress, time }: MessageStatusProps & { time: string }): ReactNode {
  const { t } = useLingui();
  const readerCount = getReaders(message, use(MembersContext)).length;
  const readText = isDirect ? t({ message: 'Read', context: 'message status' }) : t`Read by ${readerCount}`;
  const statusText = readerCount > 0 ? readText : t({ message: 'Sent', context: 'message status' });
  return (
    <StatusButton
      isOwn
      label={`${time} · ${statusText}`}
      icon={readerCount > 0 ? CheckCheck : Check}
      onPress={onPress}
    />
  );
}

/** The last line of a message: its time and, on an own message, its delivery status. */
export function MessageStatus(props: MessageStatusProps): ReactNode {
  const { message, isOwn, onPress } = props;
  const { company } = useReferenceData();
  if (message.sequence_number === null) return <UnsentStatus {...props} />;

  const time = getLocalTime(message.created_at, company.time_zone);
  return isOwn ? <ReadStatus {...props} time={time} /> : <StatusButton isOwn={false} label={time} onPress={onPress} />;
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  ownStatus: { justifyContent: 'flex-end' },
});
