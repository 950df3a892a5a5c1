import * as v from 'valibot';
import { addDaysToDate, countDaysBetween } from '../common/dates';
import { getWeekStartDate } from '../planning/calendar';

export const MAX_PERIOD_DAYS = 62;

/** Both dates are inclusive. */
export interface Period {
  from: string;
  to: string;
}

export function countPeriodDays({ from, to }: Period): number {
  return countDaysBetween(from, to) + 1;
}

export function isValidPeriod(period: Period): boolean {
  const dayCount = countPeriodDays(period);
  return dayCount >= 1 && dayCount <= MAX_PERIOD_DAYS;
}

export function filterByPeriod<Item extends { date: string }>(records: Item[], { from, to }: Period): Item[] {
  return records.filter(({ date }) => date >= from && date <= to);
}

export function createPeriodCheck<Input extends Period>(): v.GenericValidation<Input> {
  return v.check(
    (period: Input) => isValidPeriod(period),
    ({ input }) => `date range must be 1 to ${MAX_PERIOD_DAYS} days, received ${countPeriodDays(input)}`,
  );
}

export type PeriodShortcut = 'last_7_days' | 'this_week' | 'last_week' | 'this_month' | 'last_month';

/** Weeks start on Monday, and no period ends after `today`. */
export function getShortcutPeriods(today: string): Record<PeriodShortcut, Period> {
  const monday = getWeekStartDate(today);
  const monthStart = `${today.slice(0, 7)}-01`;
  const lastMonthEnd = addDaysToDate(monthStart, -1);
  return {
    last_7_days: { from: addDaysToDate(today, -6), to: today },
    this_week: { from: monday, to: today },
    last_week: { from: addDaysToDate(monday, -7), to: addDaysToDate(monday, -1) },
    this_month: { from: monthStart, to: today },
    last_month: { from: `${lastMonthEnd.slice(0, 7)}-01`, to: lastMonthEnd },
  };
}
