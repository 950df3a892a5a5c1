import { getPeriodDates, isYear, shiftPeriod } from '@groundworks/domain/trips/periods';
import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../session/useCurrentTime';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';

/** Steps through months (`YYYY-MM`) or years (`YYYY`), up to the current one. */
export function PeriodStepper({ value, onChange }: { value: string; onChange: (period: string) => void }): ReactNode {
  const { t } = useLingui();
  const { formatDatePattern } = useFormatters();
  const today = useToday();
  const nextPeriod = getPeriodDates(value).to < today ? shiftPeriod(value, 1) : undefined;
  const labels = isYear(value)
    ? { previous: t`Previous year`, current: value, next: t`Next year` }
    : { previous: t`Previous month`, current: formatDatePattern(value, 'LLLL yyyy'), next: t`Next month` };

  return (
    <Stepper
      previous={{ label: labels.previous, icon: ChevronLeft, value: shiftPeriod(value, -1) }}
      next={{ label: labels.next, icon: ChevronRight, value: nextPeriod }}
      onChange={onChange}
    >
      <Text variant="label" style={styles.label}>
        {labels.current}
      </Text>
    </Stepper>
  );
}

const styles = StyleSheet.create({ label: { textAlign: 'center' } });
