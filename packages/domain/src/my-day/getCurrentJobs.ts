import type { Job } from '../planning/schemas';
import { sortByShiftStart } from '../planning/shifts';

// Leaves time after a night shift to report its hours.
const NIGHT_SHIFT_VISIBLE_UNTIL = '12:00';

/** Returns the jobs that My Day shows at `time`, in order: last night's shift, then today's jobs. */
export function getCurrentJobs(yesterdaysAndTodaysJobs: Job[], today: string, time: string): Job[] {
  return sortByShiftStart(yesterdaysAndTodaysJobs).filter((job) => {
    if (job.date === today) return true;
    const isNightShift = job.end_time < job.start_time;
    return isNightShift && (time < job.end_time || time < NIGHT_SHIFT_VISIBLE_UNTIL);
  });
}
