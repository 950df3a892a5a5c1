import { compareCodeUnits } from '../common/compareCodeUnits';
import { addDaysToDate } from '../common/dates';
import type { Job } from './schemas';

export const DAY_MINUTES = 24 * 60;

/** When a job takes place, in the company's time zone. */
export type Shift = Pick<Job, 'date' | 'start_time' | 'end_time'>;

export function isNightShift({ start_time, end_time }: Shift): boolean {
  return end_time < start_time;
}

/** `time` is `HH:mm`. */
export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function getDurationMinutes({ start_time, end_time }: Shift): number {
  return (getMinuteOfDay(end_time) - getMinuteOfDay(start_time) + DAY_MINUTES) % DAY_MINUTES;
}

function getEndDate(shift: Shift): string {
  return isNightShift(shift) ? addDaysToDate(shift.date, 1) : shift.date;
}

/** Returns the last date on which work is done. A shift that ends at midnight has none on the next day. */
export function getLastWorkDate(shift: Shift): string {
  return shift.end_time === '00:00' ? shift.date : getEndDate(shift);
}

function startsBeforeEnd(shift: Shift, otherShift: Shift): boolean {
  return `${shift.date} ${shift.start_time}` < `${getEndDate(otherShift)} ${otherShift.end_time}`;
}

/** A shift that starts when the other ends does not overlap it. */
export function doShiftsOverlap(first: Shift, second: Shift): boolean {
  return startsBeforeEnd(first, second) && startsBeforeEnd(second, first);
}

export function formatShiftTimes({ start_time, end_time }: Shift): string {
  return `${start_time}–${end_time}`;
}

export function sortByShiftStart<Item extends Shift>(shifts: Item[]): Item[] {
  return [...shifts].sort(
    (first, second) =>
      compareCodeUnits(first.date, second.date) || compareCodeUnits(first.start_time, second.start_time),
  );
}
