import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { contentWidth, spacing, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export const PROJECT_TABS = ['overview', 'work-book', 'diary', 'chat'] as const;
export type ProjectTab = (typeof PROJECT_TABS)[number];

const tabLabels: Record<ProjectTab, MessageDescriptor> = {
  overview: msg`Overview`,
  'work-book': msg`Work book`,
  diary: msg`Site diary`,
  chat: msg`Chat`,
};

interface ProjectTabBarProps {
  selectedTab: ProjectTab;
  onSelect: (tab: ProjectTab) => void;
}

/** It scrolls sideways when large text makes the labels too wide. */
export function ProjectTabBar({ selectedTab, onSelect }: ProjectTabBarProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.border }]}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={contentWidth}
        contentContainerStyle={styles.tabs}
      >
        {PROJECT_TABS.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-label={t(tabLabels[tab])}
            aria-selected={tab === selectedTab}
            onPress={() => onSelect(tab)}
            style={[styles.tab, { borderColor: tab === selectedTab ? colors.text : colors.background }]}
          >
            <Text variant="detailLabel" color={tab === selectedTab ? 'text' : 'textMuted'}>
              {t(tabLabels[tab])}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
  },
});
