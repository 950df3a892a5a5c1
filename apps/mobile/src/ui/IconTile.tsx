import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, type Tone, toneColors, useColors } from './theme';

export function IconTile({ icon: Icon, tone = 'neutral' }: { icon: LucideIcon; tone?: Tone }): ReactNode {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon size={22} color={tone === 'neutral' ? colors.text : colors[foreground]} />
    </View>
  );
}

/** The tile of a person: the first letter of the name. */
export function Avatar({ name }: { name: string }): ReactNode {
  const colors = useColors();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.tile, { borderRadius: radius.pill, backgroundColor: colors.background }]}>
      <Text variant="label" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
