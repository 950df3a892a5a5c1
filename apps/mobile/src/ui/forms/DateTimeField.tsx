import { useLingui } from '@lingui/react/macro';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useDependencies } from '../../ports/Dependencies';
import { useToday } from '../../session/useCurrentTime';
import { IconButton } from '../IconButton';
import type { FieldProps } from './Field';
import { PickerButton } from './PickerButton';

const DEFAULT_TIME = '07:00';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Adds a button that clears the value. */
  onClear?: () => void;
  minimumDate?: string;
  maximumDate?: string;
  isDisabled?: boolean;
}

/** On iOS the picker shows the nearest allowed date in place of one out of range, without reporting a change. */
function clampDate(date: string, minimumDate = date, maximumDate = date): string {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  ...field
}: DateTimeFieldProps): ReactNode {
  const { t } = useLingui();
  const { DateTimePicker } = useDependencies();
  const { formatDate, formatDatePattern } = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value && mode === 'date' ? `${formatDatePattern(value, 'EEE')} ${formatDate(value)}` : value;

  return (
    <>
      <PickerButton
        {...field}
        valueText={valueText ?? undefined}
        placeholder={t`Choose`}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={() => setIsOpen(true)}
        action={onClear && value ? <IconButton variant="outlined" label={t`Clear`} icon={X} onPress={onClear} /> : null}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={field.label}
          value={mode === 'date' ? clampDate(value ?? today, minimumDate, maximumDate) : (value ?? DEFAULT_TIME)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      )}
    </>
  );
}
