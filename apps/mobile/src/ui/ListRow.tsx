import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps, BadgeRow } from './Badge';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { spacing, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  /** Shown last, and read by a screen reader. */
  badges?: BadgeProps[];
  /** Tells a screen reader what `trailing` and `children` show. */
  statusLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  badges = [],
  statusLabel,
  onPress,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <SplitRow trailing={trailing}>
          <Text variant="label">{title}</Text>
          {subtitle ? (
            <Text variant="detail" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
          {children}
          {badges.length > 0 && (
            <BadgeRow>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </BadgeRow>
          )}
        </SplitRow>
      </View>
      {trailing === undefined && onPress && <ChevronRight size={22} color={colors.textMuted} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, ...badges.map((badge) => badge.label), statusLabel].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
