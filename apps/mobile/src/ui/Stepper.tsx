import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { spacing } from './theme';

interface Step<Value> {
  label: string;
  icon: LucideIcon;
  /** Undefined disables the button. */
  value: Value | undefined;
}

interface StepperProps<Value> {
  previous: Step<Value>;
  next: Step<Value>;
  onChange: (value: Value) => void;
  /** Shows the current value. */
  children: ReactNode;
}

/** A value between two buttons, which are easier than a slider in gloves. */
export function Stepper<Value>({ previous, next, onChange, children }: StepperProps<Value>): ReactNode {
  function renderButton({ value, ...button }: Step<Value>): ReactNode {
    function selectValue(): void {
      if (value !== undefined) onChange(value);
    }
    return <IconButton {...button} variant="outlined" isDisabled={value === undefined} onPress={selectValue} />;
  }

  return (
    <View style={styles.row}>
      {renderButton(previous)}
      <View aria-live="polite" style={styles.value}>
        {children}
      </View>
      {renderButton(next)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
