import { addDaysToDate } from '@groundworks/domain/common/dates';
import { getWeekDates } from '@groundworks/domain/planning/calendar';
import type { Job } from '@groundworks/domain/planning/schemas';
import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useDependencies } from '../../ports/Dependencies';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { contentWidth, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { WeekStripDay } from './WeekStripDay';

interface WeekStripProps {
  selectedDate: string;
  weekJobs: Job[];
  onSelect: (date: string) => void;
}

export function WeekStrip({ selectedDate, weekJobs, onSelect }: WeekStripProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { DateTimePicker } = useDependencies();
  const { formatLongDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <IconButton
          label={t`Previous week`}
          icon={ChevronLeft}
          onPress={() => onSelect(addDaysToDate(selectedDate, -7))}
        />
        <Touchable aria-label={t`Choose a date`} onPress={() => setIsPickerOpen(true)} style={styles.dateButton}>
          <Text variant="label">{formatLongDate(selectedDate)}</Text>
          <ChevronDown size={18} color={colors.textMuted} />
        </Touchable>
        <IconButton label={t`Next week`} icon={ChevronRight} onPress={() => onSelect(addDaysToDate(selectedDate, 7))} />
      </View>
      <View role="radiogroup" style={styles.row}>
        {getWeekDates(selectedDate).map((date) => (
          <WeekStripDay
            key={date}
            date={date}
            jobs={weekJobs.filter((job) => job.date === date)}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t`Choose a date`}
          value={selectedDate}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onSelect(date);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...contentWidth, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  row: { flexDirection: 'row' },
  dateButton: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
