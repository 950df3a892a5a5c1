import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../ui/theme';

export function CheckProgressBar({
  answeredCount,
  itemCount,
}: {
  answeredCount: number;
  itemCount: number;
}): ReactNode {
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

const styles = StyleSheet.create({ track: { height: 4, flexDirection: 'row' } });
