import { countDaysBetween, getLocalDate, getLocalTime } from '../common/dates';
import type { Job } from '../planning/schemas';
import { DAY_MINUTES, getDurationMinutes, getMinuteOfDay } from '../planning/shifts';

/** Returns the job on the day of `timestamp` that is nearest to it in time. A night shift counts while it lasts. */
export function findNearestJob(jobs: Job[], timestamp: string, timeZone: string): Job | undefined {
  const date = getLocalDate(timestamp, timeZone);
  const minute = getMinuteOfDay(getLocalTime(timestamp, timeZone));

  const candidates = jobs.flatMap((job) => {
    const offsetMinutes = countDaysBetween(date, job.date) * DAY_MINUTES;
    const startMinute = offsetMinutes + getMinuteOfDay(job.start_time);
    const endMinute = startMinute + getDurationMinutes(job);
    const gapMinutes = Math.max(startMinute - minute, minute - endMinute, 0);
    return job.date === date || gapMinutes === 0 ? { job, gapMinutes, startMinute } : [];
  });
  // At a handover, the job that is starting wins.
  candidates.sort((first, second) => first.gapMinutes - second.gapMinutes || second.startMinute - first.startMinute);
  return candidates[0]?.job;
}
