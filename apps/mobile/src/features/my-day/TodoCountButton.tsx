import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, spacing, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

// The button shares a row with the screen's title.
const MAX_FONT_SCALE = 1.3;

export function TodoCountButton({ todoCount, onPress }: { todoCount: number; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const label = t`${todoCount} to do`;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={[styles.badge, { backgroundColor: colors.warningSurface }]}>
        <Text variant="detailLabel" color="warning" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
        <ArrowDown size={18} color={colors.warning} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'flex-end' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
});
