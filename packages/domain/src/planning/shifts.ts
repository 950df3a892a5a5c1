import { compareCodeUnits } from '../common/compareCodeUnits';
import { addDaysToDate } from '../common/dates';
import type { Job } from './schemas';

/** When a job takes place, in the company's time zone. */
export type Shift = Pick<Job, 'date' | 'start_time' | 'end_time'>;

function getEndDate({ date, start_time, end_time }: Shift): string {
  return end_time < start_time ? addDaysToDate(date, 1) : date;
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
