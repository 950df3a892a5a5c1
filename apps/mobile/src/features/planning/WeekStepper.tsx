import { addDaysToDate } from '@groundworks/domain/common/dates';
import { useLingui } from '@lingui/react/macro';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { DateTimeField } from '../../ui/forms/DateTimeField';
import { Stepper } from '../../ui/Stepper';

export function WeekStepper({ value, onChange }: { value: string; onChange: (date: string) => void }): ReactNode {
  const { t } = useLingui();
  return (
    <Stepper
      previous={{ label: t`Previous week`, icon: ChevronsLeft, value: addDaysToDate(value, -7) }}
      next={{ label: t`Next week`, icon: ChevronsRight, value: addDaysToDate(value, 7) }}
      onChange={onChange}
    >
      <DateTimeField isLabelHidden mode="date" label={t`Choose a date`} value={value} onChange={onChange} />
    </Stepper>
  );
}
