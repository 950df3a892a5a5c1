import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { spacing, useColors } from '../theme';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useControlStyle } from './Field';

interface PickerButtonProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  onPress: () => void;
  isDisabled?: boolean;
  /** An outlined `IconButton` beside the control. */
  action?: ReactNode;
}

/** A field that shows its value and opens a picker. */
export function PickerButton({
  valueText,
  placeholder,
  icon: Icon,
  onPress,
  isDisabled,
  action,
  ...field
}: PickerButtonProps): ReactNode {
  const colors = useColors();
  const controlStyle = useControlStyle(field.error);

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <View style={styles.row}>
        <Touchable
          aria-label={field.label}
          aria-valuetext={valueText ?? placeholder}
          disabled={isDisabled}
          onPress={openPicker}
          style={[controlStyle, styles.control]}
        >
          <Text color={valueText === undefined ? 'textMuted' : 'text'} style={styles.value}>
            {valueText ?? placeholder}
          </Text>
          <Icon size={20} color={colors.textMuted} />
        </Touchable>
        {action}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  control: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
