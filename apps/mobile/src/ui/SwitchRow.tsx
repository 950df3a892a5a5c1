import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { ListRow } from './ListRow';
import { useColors } from './theme';
import { Touchable } from './Touchable';

const THUMB_COLOR = '#FFFFFF';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the switch alone is too small for a gloved thumb. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        thumbColor={THUMB_COLOR}
        trackColor={{ false: colors.textMuted, true: colors.success }}
        ios_backgroundColor={colors.textMuted}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.subtitle}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
