import { getLocalDate, getLocalTime } from '../common/dates';

function getOffsetMs(instantMs: number, timeZone: string): number {
  const instant = new Date(instantMs);
  return Date.parse(`${getLocalDate(instant, timeZone)}T${getLocalTime(instant, timeZone)}:00Z`) - instantMs;
}

/** Returns the instant at which clocks in `timeZone` show `date` and `time`. */
export function getTimestamp(date: string, time: string, timeZone: string): string {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  // Near a daylight-saving change, the first estimate can have the wrong offset.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
  return new Date(wallClockMs - getOffsetMs(estimateMs, timeZone)).toISOString();
}
