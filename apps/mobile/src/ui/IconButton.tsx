import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

// The height of an iOS navigation bar.
const HEADER_BUTTON_SIZE = 44;

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: 'plain' | 'header' | 'outlined' | 'primary';
  isDisabled?: boolean;
}

export function IconButton({ label, icon: Icon, onPress, variant = 'plain', isDisabled }: IconButtonProps): ReactNode {
  const colors = useColors();
  const variantStyles = {
    plain: null,
    header: { width: HEADER_BUTTON_SIZE, height: HEADER_BUTTON_SIZE },
    outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    primary: { backgroundColor: colors.primary },
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={variant === 'header' ? (TOUCH_TARGET_SIZE - HEADER_BUTTON_SIZE) / 2 : 0}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant]]}
    >
      <Icon size={24} color={variant === 'primary' ? colors.onPrimary : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
