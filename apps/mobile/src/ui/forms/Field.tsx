import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { radius, spacing, TOUCH_TARGET_SIZE, useColors } from '../theme';

export interface FieldProps {
  label: string;
  /** The control keeps `label` as its accessibility label. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="detailLabel" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" accessibilityLiveRegion="polite" variant="detailLabel" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Returns the box that text inputs and pickers share. */
export function useControlStyle(
  error: string | undefined,
): typeof styles.control & { backgroundColor: string; borderColor: string } {
  const colors = useColors();
  return { ...styles.control, backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.border };
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  control: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
