import { parseDecimal } from '@groundworks/domain/common/parseDecimal';
import { MAX_HOURS } from '@groundworks/domain/work-book/schemas';
import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { TextField, type TextFieldProps } from '../../ui/forms/TextField';
import { IconButton } from '../../ui/IconButton';

const STEP_HOURS = 0.5;

/** A number field with half-hour buttons, so that a break or overtime needs no keyboard. */
export function HoursField(field: TextFieldProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();

  function addHours(change: number): void {
    const result = parseDecimal(field.value ?? '');
    const hours = (result.isValid ? result.value : 0) + change;
    field.onChange(formatNumber(Math.min(Math.max(hours, 0), MAX_HOURS)));
  }

  return (
    <TextField
      {...field}
      inputMode="decimal"
      selectTextOnFocus
      action={
        <>
          <IconButton
            variant="outlined"
            icon={Minus}
            label={t`Half an hour less`}
            onPress={() => addHours(-STEP_HOURS)}
          />
          <IconButton
            variant="outlined"
            icon={Plus}
            label={t`Half an hour more`}
            onPress={() => addHours(STEP_HOURS)}
          />
        </>
      }
    />
  );
}
