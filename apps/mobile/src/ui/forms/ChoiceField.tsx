import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useFontScale } from '../fontScale';
import { Text } from '../Text';
import { type ColorName, radius, spacing, TOUCH_TARGET_SIZE, useColors } from '../theme';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

const ICON_SIZE = 16;
const ICON_GAP = 6;
const PADDING = 6;

export interface Choice<Value> {
  value: Value;
  label: string;
  selectedColor?: ColorName;
  selectedIcon?: LucideIcon;
}

interface ChoiceFieldProps<Value> extends FieldProps {
  choices: Choice<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** Four or six choices form equal columns, fewer at large text sizes. Other counts are sized by their labels. */
function getWidthStyle(choiceCount: number, fontScale: number): ViewStyle {
  if (choiceCount === 4) return { flexBasis: `${45 * fontScale}%` };
  if (choiceCount === 6) return { flexBasis: `${30 * fontScale}%` };
  return { minWidth: '28%' };
}

/** One of a few choices, each a large button. */
export function ChoiceField<Value extends string>({
  choices,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactNode {
  const colors = useColors();
  const widthStyle = getWidthStyle(choices.length, useFontScale());

  function renderChoice({ selectedColor = 'text', selectedIcon: Icon = Check, ...choice }: Choice<Value>): ReactNode {
    const isSelected = choice.value === value;
    const stateStyle = isSelected
      ? { backgroundColor: colors[selectedColor], borderColor: colors[selectedColor] }
      : { backgroundColor: colors.surface, borderColor: field.error ? colors.danger : colors.border };
    return (
      <Touchable
        key={choice.value}
        role="radio"
        aria-label={choice.label}
        aria-checked={isSelected}
        onPress={() => onChange(choice.value)}
        style={[styles.choice, widthStyle, !isSelected && styles.unselectedChoice, stateStyle]}
      >
        {isSelected && <Icon size={ICON_SIZE} strokeWidth={2.5} color={colors.surface} />}
        <Text variant="label" color={isSelected ? 'surface' : 'text'}>
          {choice.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.choices}>
        {choices.map(renderChoice)}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: ICON_GAP,
    padding: PADDING,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // Reserves the icon's width, so that the buttons don't move under the user's thumb.
  unselectedChoice: { paddingHorizontal: PADDING + (ICON_SIZE + ICON_GAP) / 2 },
});
