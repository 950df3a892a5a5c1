import { getWeekDates, isWorkWeekday } from '@groundworks/domain/planning/calendar';
import type { Job } from '@groundworks/domain/planning/schemas';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { contentWidth, spacing } from '../../ui/theme';
import { WeekStepper } from './WeekStepper';
import { WeekStripDay } from './WeekStripDay';

interface WeekStripProps {
  selectedDate: string;
  weekJobs: Job[];
  onSelect: (date: string) => void;
}

/** Seven full-size touch targets are wider than a small phone, where the days scroll to reveal the weekend. */
export function WeekStrip({ selectedDate, weekJobs, onSelect }: WeekStripProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [weekWidth, setWeekWidth] = useState(0);
  const scrollOffset = isWorkWeekday(selectedDate) ? 0 : weekWidth;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <View style={styles.strip}>
      <View style={styles.stepper}>
        <WeekStepper value={selectedDate} onChange={onSelect} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        role="radiogroup"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.days}
        onContentSizeChange={(width) => setWeekWidth(width)}
      >
        {getWeekDates(selectedDate).map((date) => (
          <WeekStripDay
            key={date}
            date={date}
            jobs={weekJobs.filter((job) => job.date === date)}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...contentWidth, gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  stepper: { paddingHorizontal: spacing.lg },
  days: { flexGrow: 1 },
});
