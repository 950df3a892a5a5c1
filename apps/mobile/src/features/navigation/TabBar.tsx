import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MapIcon from 'lucide-react-native/icons/map';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { contentWidth, radius, spacing, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useTotalUnreadCount } from '../chat/queries';
import { UnreadBadge } from '../chat/UnreadBadge';

interface Tab {
  routeName: string;
  label: string;
  icon: LucideIcon;
  unreadCount?: number;
}

function TabButton({ tab, isSelected, onPress }: { tab: Tab; isSelected: boolean; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { label, icon: Icon, unreadCount = 0 } = tab;
  return (
    <Touchable
      role="tab"
      aria-label={unreadCount > 0 ? t`${label}, ${unreadCount} unread` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, { backgroundColor: isSelected ? colors.primary : colors.surface }]}>
        <Icon size={24} color={isSelected ? colors.onPrimary : colors.textMuted} />
        <View style={styles.badge}>
          <UnreadBadge count={unreadCount} />
        </View>
      </View>
      <Text variant="caption" color={isSelected ? 'text' : 'textMuted'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const unreadCount = useTotalUnreadCount();
  const tabs: Tab[] = [
    { routeName: 'index', label: t`My Day`, icon: Sun },
    { routeName: 'chat', label: t`Chat`, icon: MessageCircle, unreadCount },
    { routeName: 'map', label: t`Map`, icon: MapIcon },
    { routeName: 'projects', label: t`Projects`, icon: HardHat },
    { routeName: 'more', label: t`More`, icon: Menu },
  ];
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={tab.routeName === state.routes[state.index]?.name}
            onPress={() => navigation.navigate(tab.routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...contentWidth, flexDirection: 'row' },
  tab: { flex: 1, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  icon: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: { position: 'absolute', top: -5, left: 32, width: 40, alignItems: 'flex-start' },
});
