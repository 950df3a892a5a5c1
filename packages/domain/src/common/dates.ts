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
    // Swedish has the fields in ISO order. The locale has no region, so that it never is the one that a user customizes.
    new Intl.DateTimeFormat('sv', {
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

/** Returns the year, month, day, hour and minute. On Hermes, separators and padding vary, and `formatToParts` is faulty. */
function getLocalFields(instant: Date | string, timeZone: string): string[] {
  const text = getFormatter(timeZone).format(new Date(instant));
  return (text.match(/\d+/g) ?? []).map((field) => field.padStart(2, '0'));
}

/** Returns `YYYY-MM-DD`. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  return getLocalFields(instant, timeZone).slice(0, 3).join('-');
}

/** Returns `HH:mm`. */
export function getLocalTime(instant: Date | string, timeZone: string): string {
  // On Android, Hermes requests hours from 1 to 24 for the hour cycle h23.
  return getLocalFields(instant, timeZone).slice(3).join(':').replace(/^24/, '00');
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
