import {
  getShortcutPeriods,
  isValidPeriod,
  MAX_PERIOD_DAYS,
  type Period,
  type PeriodShortcut,
} from '@groundworks/domain/reports/periods';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../session/useCurrentTime';
import { type Choice, ChoiceField } from '../../ui/forms/ChoiceField';
import { DateTimeField } from '../../ui/forms/DateTimeField';
import { Field } from '../../ui/forms/Field';
import { FieldRow } from '../../ui/forms/FieldRow';

export function PeriodFields({ period, onChange }: { period: Period; onChange: (period: Period) => void }): ReactNode {
  const { t } = useLingui();
  const shortcutPeriods = getShortcutPeriods(useToday());
  const [pressedShortcut, setPressedShortcut] = useState<PeriodShortcut>();
  const { from, to } = period;

  const choices: Choice<PeriodShortcut>[] = [
    { value: 'last_7_days', label: t`Last 7 days` },
    { value: 'last_week', label: t`Last week` },
    { value: 'this_month', label: t`This month` },
    { value: 'last_month', label: t`Last month` },
  ];
  // On some days two shortcuts give the same dates.
  const matches = choices
    .map((choice) => choice.value)
    .filter((name) => shortcutPeriods[name].from === from && shortcutPeriods[name].to === to);

  function selectShortcut(shortcut: PeriodShortcut): void {
    setPressedShortcut(shortcut);
    onChange(shortcutPeriods[shortcut]);
  }

  return (
    <>
      <ChoiceField
        label={t`Period`}
        choices={choices}
        value={matches.find((name) => name === pressedShortcut) ?? matches[0]}
        onChange={selectShortcut}
      />
      <Field
        isLabelHidden
        label={t`Period`}
        error={isValidPeriod(period) ? undefined : t`Choose a period of 1 to ${MAX_PERIOD_DAYS} days.`}
      >
        <FieldRow>
          <DateTimeField
            mode="date"
            label={t`First day`}
            value={from}
            onChange={(date) => onChange({ from: date, to })}
          />
          <DateTimeField mode="date" label={t`Last day`} value={to} onChange={(date) => onChange({ from, to: date })} />
        </FieldRow>
      </Field>
    </>
  );
}
