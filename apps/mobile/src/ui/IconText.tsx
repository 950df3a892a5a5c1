import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from './fontScale';
import { Text } from './Text';
import { spacing, typography, useColors } from './theme';

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  variant?: 'body' | 'label';
}

export function IconText({ icon: Icon, text, variant = 'body' }: IconTextProps): ReactNode {
  const colors = useColors();
  const lineHeight = typography[variant].lineHeight * useFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon size={20} color={variant === 'label' ? colors.text : colors.textMuted} />
      </View>
      <Text variant={variant}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
});
