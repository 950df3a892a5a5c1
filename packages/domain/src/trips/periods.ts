import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { formatIsoDate } from '../common/dates';

/** Returns `YYYY-MM`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getYear(date: string): string {
  return date.slice(0, 4);
}

export function shiftPeriod(period: string, periodCount: number): string {
  if (isYear(period)) return String(Number(period) + periodCount);
  return getMonth(formatIsoDate(addMonths(parseISO(period), periodCount)));
}

export function isYear(period: string): boolean {
  return period.length === 4;
}

/** Returns the first and last date of a year (`YYYY`) or a month (`YYYY-MM`). */
export function getPeriodDates(period: string): { from: string; to: string } {
  if (isYear(period)) return { from: `${period}-01-01`, to: `${period}-12-31` };
  return { from: `${period}-01`, to: formatIsoDate(endOfMonth(parseISO(period))) };
}
