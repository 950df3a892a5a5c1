import { Stack } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { contentWidth, spacing } from './theme';

// A native header has a fixed height, and does not shrink a custom title to fit between its buttons.
const MAX_HEADER_FONT_SCALE = 1.1;
const HEADER_BUTTONS_WIDTH = 140;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** An `IconButton` with the `header` variant. */
  headerAction?: ReactNode;
}

/** Configures the native stack header. It is memoized because each of its renders also renders the whole stack. */
export const StackHeader = memo(function StackHeader({ title, subtitle, headerAction }: ScreenHeaderProps): ReactNode {
  const { width } = useWindowDimensions();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };
  const headerTitle = (
    <View style={[styles.stackTitle, { maxWidth: width - HEADER_BUTTONS_WIDTH }]}>
      <Text {...textProps} role="heading" variant="heading">
        {title}
      </Text>
      {subtitle ? (
        <Text {...textProps} variant="detail" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  return (
    <Stack.Screen
      options={{ title, headerTitle: () => headerTitle, headerRight: headerAction ? () => headerAction : undefined }}
    />
  );
});

/** The large title of a tab's first screen. */
export function TabHeader({
  title,
  subtitle,
  headerAction,
  isFullWidth,
}: ScreenHeaderProps & { isFullWidth: boolean }): ReactNode {
  return (
    <View style={[styles.tabHeader, !isFullWidth && contentWidth]}>
      <View style={styles.tabTitle}>
        {subtitle ? (
          <Text variant="detail" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
      </View>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  stackTitle: { alignItems: Platform.OS === 'ios' ? 'center' : 'stretch' },
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  tabTitle: { flex: 1 },
});
