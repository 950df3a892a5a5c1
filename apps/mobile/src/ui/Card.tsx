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

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  rowGroup: { padding: 0, gap: 0 },
});
