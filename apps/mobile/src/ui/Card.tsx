import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, spacing, useColors } from './theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}>
      {children}
    </View>
  );
}

/** A card without padding, with a separator between its children. For long lists, use `CardList`. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Card style={styles.rowGroup}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && { borderTopWidth: 1, borderTopColor: colors.border }}>{child}</View>
      ))}
    </Card>
  );
}

/** One row of a card in a virtualized list, where no parent view can draw the card. */
export function CardRow({
  index,
  rowCount,
  children,
}: {
  index: number;
  rowCount: number;
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  const edgeStyles = [index === 0 && styles.firstRow, index === rowCount - 1 && styles.lastRow];
  return (
    <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.border }, edgeStyles]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  rowGroup: { padding: 0, gap: 0 },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
