import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from './fontScale';
import { spacing } from './theme';

const MIN_TEXT_WIDTH = 100;

/** Text, with `trailing` beside it. `trailing` moves below the text when it would leave the text too narrow to read. */
export function SplitRow({ children, trailing }: { children: ReactNode; trailing: ReactNode }): ReactNode {
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, rowGap: spacing.xs },
  // No flexShrink: Yoga ignores the flexBasis of a row's only child that both grows and shrinks.
  text: { flexGrow: 1, maxWidth: '100%' },
});
