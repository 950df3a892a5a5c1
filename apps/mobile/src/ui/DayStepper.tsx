import { addDaysToDate } from '@groundworks/domain/common/dates';
import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { DateTimeField } from './forms/DateTimeField';
import { Stepper } from './Stepper';

interface DayStepperProps {
  value: string;
  onChange: (date: string) => void;
  minimumDate?: string;
  maximumDate: string;
}

export function DayStepper(props: DayStepperProps): ReactNode {
  const { value, onChange, minimumDate = '', maximumDate } = props;
  const { t } = useLingui();
  const previousDate = value > minimumDate ? addDaysToDate(value, -1) : undefined;
  const nextDate = value < maximumDate ? addDaysToDate(value, 1) : undefined;
  return (
    <Stepper
      previous={{ label: t`Previous day`, icon: ChevronLeft, value: previousDate }}
      next={{ label: t`Next day`, icon: ChevronRight, value: nextDate }}
      onChange={onChange}
    >
      <DateTimeField {...props} isLabelHidden mode="date" label={t`Date`} />
    </Stepper>
  );
}
