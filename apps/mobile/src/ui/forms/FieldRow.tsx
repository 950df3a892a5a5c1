import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../fontScale';
import { spacing } from '../theme';

const MIN_FIELD_WIDTH = 130;

/** Fields of equal width side by side. They stack at large text sizes. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const fontScale = useFontScale();
  const cellStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <View style={styles.row}>{Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}</View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });
