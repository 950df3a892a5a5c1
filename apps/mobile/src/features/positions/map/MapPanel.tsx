import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { contentWidth, radius, spacing, useColors } from '../../../ui/theme';

/** How far the panel reaches over the map, which then shows behind its corners. */
export const PANEL_OVERLAP = radius.card;

/** A sheet below a map. Unlike a modal sheet, it leaves the map usable. */
export function MapPanel({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '60%',
    marginTop: -PANEL_OVERLAP,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  content: { ...contentWidth, padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
});
