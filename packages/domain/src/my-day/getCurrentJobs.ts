import { addDaysToDate } from '../common/dates';
import type { Job } from '../planning/schemas';
import { isNightShift, sortByShiftStart } from '../planning/shifts';

// Leaves time after a night shift to report its hours.
const NIGHT_SHIFT_VISIBLE_UNTIL = '12:00';

/** True when My Day shows `job` on `date` at `time`. */
export function isCurrentJob(job: Job, date: string, time: string): boolean {
  if (job.date === date) return true;
  if (job.date !== addDaysToDate(date, -1)) return false;
  return isNightShift(job) && (time < job.end_time || time < NIGHT_SHIFT_VISIBLE_UNTIL);
}

/** Returns the jobs that My Day shows at `time`, in order: last night's shift, then today's jobs. */
export function getCurrentJobs(recentJobs: Job[], today: string, time: string): Job[] {
  return sortByShiftStart(recentJobs).filter((job) => isCurrentJob(job, today, time));
}
