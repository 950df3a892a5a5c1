import { addDaysToDate } from '../common/dates';
import type { Job } from '../planning/schemas';
import { isNightShift, sortByShiftStart } from '../planning/shifts';

/** Takes one user's jobs, and returns the date and the machine that work done at `time` belongs to. */
export function getCurrentShift(jobs: Job[], today: string, time: string): Pick<Job, 'date' | 'asset_id'> {
  const yesterday = addDaysToDate(today, -1);
  const nightJob = jobs.find((job) => job.date === yesterday && isNightShift(job) && time <= job.end_time);
  const todaysJobs = sortByShiftStart(jobs.filter((job) => job.date === today));
  const currentJob = nightJob ?? todaysJobs.filter((job) => job.start_time <= time).at(-1) ?? todaysJobs[0];
  return { date: currentJob?.date ?? today, asset_id: currentJob?.asset_id ?? null };
}
