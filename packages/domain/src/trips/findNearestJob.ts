import { countDaysBetween, getLocalDate, getLocalTime } from '../common/dates';
import type { Job } from '../planning/schemas';

const DAY_MINUTES = 24 * 60;

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns the job on the day of `timestamp` that is nearest to it in time. A night shift counts while it lasts. */
export function findNearestJob(jobs: Job[], timestamp: string, timeZone: string): Job | undefined {
  const date = getLocalDate(timestamp, timeZone);
  const minute = parseMinutes(getLocalTime(timestamp, timeZone));

  const candidates = jobs.flatMap((job) => {
    const dayOffset = countDaysBetween(date, job.date) * DAY_MINUTES;
    const startMinute = dayOffset + parseMinutes(job.start_time);
    const endMinute = dayOffset + parseMinutes(job.end_time) + (job.end_time < job.start_time ? DAY_MINUTES : 0);
    const distance = Math.max(startMinute - minute, minute - endMinute, 0);
    return job.date === date || distance === 0 ? { job, distance, startMinute } : [];
  });
  // At a handover, the job that is starting wins.
  candidates.sort((first, second) => first.distance - second.distance || second.startMinute - first.startMinute);
  return candidates[0]?.job;
}
