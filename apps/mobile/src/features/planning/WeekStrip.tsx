import { getWeekDates } from '@groundworks/domain/planning/calendar';
import type { Job } from '@groundworks/domain/planning/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentWidth, spacing } from '../../ui/theme';
import { WeekStepper } from './WeekStepper';
import { WeekStripDay } from './WeekStripDay';

interface WeekStripProps {
  selectedDate: string;
  weekJobs: Job[];
  onSelect: (date: string) => void;
}

/** The days share the full width, so that a small phone shows the whole week without scrolling. */
export function WeekStrip({ selectedDate, weekJobs, onSelect }: WeekStripProps): ReactNode {
  return (
    <View style={styles.strip}>
      <View style={styles.stepper}>
        <WeekStepper value={selectedDate} onChange={onSelect} />
      </View>
      <View role="radiogroup" style={styles.days}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...contentWidth, gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  stepper: { paddingHorizontal: spacing.lg },
  days: { flexDirection: 'row' },
});
