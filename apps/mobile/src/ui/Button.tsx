import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { type ColorName, radius, spacing, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive';

const variantColors: Record<ButtonVariant, Record<'foreground' | 'background' | 'border', ColorName>> = {
  primary: { foreground: 'onPrimary', background: 'primary', border: 'primary' },
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  destructive: { foreground: 'danger', background: 'surface', border: 'border' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one primary button, at the bottom. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background, border } = variantColors[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background], borderColor: colors[border] }, style]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && Icon && <Icon size={20} color={colors[foreground]} />}
      <Text variant={variant === 'primary' ? 'heading' : 'label'} color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
});
