import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { MAX_FONT_SCALE } from '../fontScale';
import { spacing, typography, useColors } from '../theme';
import { Field, type FieldProps, useControlStyle } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'value' | 'onChange'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  /** An outlined `IconButton` beside the input. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  value,
  onChange,
  action,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const controlStyle = useControlStyle(error);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View style={styles.row}>
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            controlStyle,
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: inputProps.readOnly ? colors.textMuted : colors.text },
            style,
          ]}
        />
        {action}
      </View>
    </Field>
  );
}

export function EmailField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1, minWidth: 0, fontSize: typography.body.fontSize },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
