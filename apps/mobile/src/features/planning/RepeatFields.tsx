import { addDaysToDate } from '@groundworks/domain/common/dates';
import { getRepeatDates, getWeekDates, getWeekday, WORK_WEEKDAYS } from '@groundworks/domain/planning/calendar';
import { MAX_REPEAT_DAY_COUNT } from '@groundworks/domain/planning/schemas';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../session/useCurrentTime';
import { DateTimeField } from '../../ui/forms/DateTimeField';
import { Field, type FieldProps, useControlStyle } from '../../ui/forms/Field';
import { Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { JobDraftForm } from './JobFormSchema';

interface WeekdaysFieldProps extends FieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

function WeekdaysField({ value, onChange, ...field }: WeekdaysFieldProps): ReactNode {
  const colors = useColors();
  const controlStyle = useControlStyle(field.error);
  const { formatDatePattern } = useFormatters();
  const weekDates = getWeekDates(useToday());

  function renderWeekday(date: string): ReactNode {
    const weekday = getWeekday(date);
    const isSelected = value.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={formatDatePattern(date, 'EEEE')}
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? value.filter((other) => other !== weekday) : [...value, weekday])}
        style={[controlStyle, styles.weekday, isSelected && { backgroundColor: colors.text, borderColor: colors.text }]}
      >
        <Text variant="detailLabel" color={isSelected ? 'surface' : 'text'}>
          {formatDatePattern(date, 'EEE')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field {...field}>
      <View style={styles.weekdays}>{weekDates.map(renderWeekday)}</View>
    </Field>
  );
}

export function RepeatFields({ form }: { form: JobDraftForm }): ReactNode {
  const { t } = useLingui();
  const { date, repeat_to, repeat_weekdays } = form.values;
  const lastDateField = form.bindField('repeat_to', t`Choose a date 1 to ${MAX_REPEAT_DAY_COUNT} days after the job.`);
  const weekdaysField = form.bindField('repeat_weekdays', t`Choose at least one day.`);
  const dayCount = getRepeatDates(date, repeat_to ?? date, repeat_weekdays).length;

  function clearRepeat(): void {
    lastDateField.onChange(null);
    weekdaysField.onChange(WORK_WEEKDAYS);
  }

  return (
    <>
      <DateTimeField
        {...lastDateField}
        mode="date"
        label={t`Repeat until`}
        minimumDate={addDaysToDate(date, 1)}
        maximumDate={addDaysToDate(date, MAX_REPEAT_DAY_COUNT)}
        onClear={clearRepeat}
      />
      {repeat_to !== null && (
        <WeekdaysField
          {...weekdaysField}
          label={t`Repeat on`}
          hint={t`${plural(dayCount, { one: 'Adds a draft on # more day, unless the person is already booked.', other: 'Adds drafts on # more days, except where the person is already booked.' })}`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  // Five in a row keep the full touch size on a small phone, and put the weekend on a row of its own.
  weekday: { flexGrow: 1, minWidth: '18%', alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0 },
});
