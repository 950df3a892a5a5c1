import { addDaysToDate } from '../common/dates';
import { getTimestamp } from './getTimestamp';

/** Both timestamps are inclusive. */
export interface TimeRange {
  from: string;
  to: string;
}

export interface TripTimes {
  started_at: string;
  ended_at: string;
}

export function getElapsedMs(fromTimestamp: string, toTimestamp: string): number {
  return Date.parse(toTimestamp) - Date.parse(fromTimestamp);
}

export function shiftTimestamp(timestamp: string, durationMs: number): string {
  return new Date(Date.parse(timestamp) + durationMs).toISOString();
}

export function isInRange(timestamp: string, { from, to }: TimeRange): boolean {
  return timestamp >= from && timestamp <= to;
}

/** Trips that only share an end point don't overlap. */
export function areOverlapping(first: TripTimes, second: TripTimes): boolean {
  return first.started_at < second.ended_at && second.started_at < first.ended_at;
}

/** Returns the smallest range that holds `range` and every trip. */
export function extendRange(range: TimeRange, trips: TripTimes[]): TimeRange {
  return trips.reduce(
    ({ from, to }, trip) => ({
      from: trip.started_at < from ? trip.started_at : from,
      to: trip.ended_at > to ? trip.ended_at : to,
    }),
    range,
  );
}

export function getTripRange(trip: TripTimes): TimeRange {
  return { from: trip.started_at, to: trip.ended_at };
}

/** Returns the first millisecond of `fromDate` and the last of `toDate`. A day in `timeZone` has 23 to 25 hours. */
export function getTimeRange(fromDate: string, toDate: string, timeZone: string): TimeRange {
  const nextDayStart = getTimestamp(addDaysToDate(toDate, 1), '00:00', timeZone);
  return { from: getTimestamp(fromDate, '00:00', timeZone), to: shiftTimestamp(nextDayStart, -1) };
}
