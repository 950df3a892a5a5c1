import { expect, test } from 'vitest';
import { getShortcutPeriods } from '../../src/reports/periods';

test('computes each shortcut on a Sunday just after New Year', () => {
  expect(getShortcutPeriods('2027-01-03')).toEqual({
    last_7_days: { from: '2026-12-28', to: '2027-01-03' },
    this_week: { from: '2026-12-28', to: '2027-01-03' },
    last_week: { from: '2026-12-21', to: '2026-12-27' },
    this_month: { from: '2027-01-01', to: '2027-01-03' },
    last_month: { from: '2026-12-01', to: '2026-12-31' },
  });
});

test('makes this week one day long on a Monday', () => {
  expect(getShortcutPeriods('2026-05-11').this_week).toEqual({ from: '2026-05-11', to: '2026-05-11' });
});
