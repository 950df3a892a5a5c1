import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';

interface CheckProgressProps {
  answeredCount: number;
  itemCount: number;
}

export function CheckProgressBar({ answeredCount, itemCount }: CheckProgressProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t`${answeredCount} of ${itemCount} answered`}
      aria-valuemin={0}
      aria-valuemax={itemCount}
      aria-valuenow={answeredCount}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={{ width: `${(100 * answeredCount) / itemCount}%`, backgroundColor: colors.text }} />
    </View>
  );
}

/** Hidden from a screen reader, which gets the same from the bar. */
export function CheckProgressCount({ answeredCount, itemCount }: CheckProgressProps): ReactNode {
  return (
    <Text aria-hidden variant="label" allowFontScaling={false} style={styles.count}>
      {`${answeredCount}/${itemCount}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, flexDirection: 'row' },
  count: { minWidth: TOUCH_TARGET_SIZE, textAlign: 'center' },
});
