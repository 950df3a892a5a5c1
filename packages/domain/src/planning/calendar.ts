import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, countDaysBetween } from '../common/dates';

/** Monday to Friday, as ISO weekdays. */
export const WORK_WEEKDAYS = [1, 2, 3, 4, 5];

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return getISODay(parseISO(date));
}

export function isWorkWeekday(date: string): boolean {
  return WORK_WEEKDAYS.includes(getWeekday(date));
}

export function getWeekStartDate(date: string): string {
  return addDaysToDate(date, 1 - getWeekday(date));
}

/** Returns Monday to Sunday of the week of `date`. */
export function getWeekDates(date: string): string[] {
  const weekStartDate = getWeekStartDate(date);
  return Array.from({ length: 7 }, (_, index) => addDaysToDate(weekStartDate, index));
}

/** Returns the first work day after `date`. A Saturday or Sunday counts when it is one of `plannedDates`. */
export function getNextWorkDate(date: string, plannedDates: string[]): string {
  const nextDate = addDaysToDate(date, 1);
  const isWorkDate = isWorkWeekday(nextDate) || plannedDates.includes(nextDate);
  return isWorkDate ? nextDate : getNextWorkDate(nextDate, plannedDates);
}

/** Returns the dates after `jobDate`, through `lastDate`, that fall on one of `weekdays`. */
export function getRepeatDates(jobDate: string, lastDate: string, weekdays: number[]): string[] {
  const dayCount = countDaysBetween(jobDate, lastDate);
  const dates = Array.from({ length: dayCount }, (_, index) => addDaysToDate(jobDate, index + 1));
  return dates.filter((date) => weekdays.includes(getWeekday(date)));
}
