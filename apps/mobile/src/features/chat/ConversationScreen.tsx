import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReferenceData } from '../../session/ReferenceData';
import { IconButton } from '../../ui/IconButton';
import { StackHeader } from '../../ui/ScreenHeader';
import { SyncBanner } from '../../ui/SyncBanner';
import { useColors } from '../../ui/theme';
import { roleLabels } from '../users/roleLabels';
import { ConversationLoader } from './ConversationLoader';
import { ConversationMenu } from './ConversationMenu';
import { findOtherUser, getConversationTitle } from './getConversationTitle';
import { ConversationView } from './messages/ConversationView';
import type { ConversationDetails } from './queries';
import { useMemberUsers } from './useMemberUsers';

function useMembersDescription({ conversation, members }: ConversationDetails): string {
  const { t } = useLingui();
  const otherUser = findOtherUser(conversation, useReferenceData());
  const memberCount = useMemberUsers(members).filter((user) => user.is_active).length;
  if (!otherUser) return t`${plural(memberCount, { one: '# member', other: '# members' })}`;
  return otherUser.is_active ? t(roleLabels[otherUser.role]) : t`Deactivated`;
}

/** It doesn't use `Screen`, whose sync banner would be below the composer. */
function ConversationContent({ details }: { details: ConversationDetails }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const title = getConversationTitle(details.conversation, useReferenceData());
  const description = useMembersDescription(details);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.surface }]}>
      <StackHeader
        title={title}
        subtitle={details.ownMember.muted ? `${description} · ${t`Muted`}` : description}
        headerAction={<IconButton variant="header" icon={EllipsisVertical} label={t`Chat menu`} onPress={openMenu} />}
      />
      <ConversationView details={details} banner={<SyncBanner />} />
      <ConversationMenu details={details} title={title} isVisible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </View>
  );
}

export function ConversationScreen(): ReactNode {
  return <ConversationLoader content={ConversationContent} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
