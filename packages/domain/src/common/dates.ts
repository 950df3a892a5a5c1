import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Constructing a formatter is far slower than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns `YYYY-MM-DD`. Swedish formatting is `YYYY-MM-DD HH:mm`, which avoids Hermes' faulty `formatToParts`. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  return getFormatter(timeZone).format(new Date(instant)).slice(0, 10);
}

/** Returns `HH:mm`. */
export function getLocalTime(instant: Date | string, timeZone: string): string {
  return getFormatter(timeZone).format(new Date(instant)).slice(-5);
}

/** Formats a `Date` from date-fns or a date picker, whose calendar day is in the system's time zone. */
export function formatIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

/** Returns a positive number when `toDate` is after `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}
