import type { Job } from '../planning/schemas';
import { getCurrentJobs } from './getCurrentJobs';

/** Returns the job that a report made at `time` is prefilled from: the one that started last, else the next one. */
export function findActiveJob(recentJobs: Job[], today: string, time: string): Job | null {
  const jobs = getCurrentJobs(recentJobs, today, time);
  const startedJobs = jobs.filter((job) => job.date < today || job.start_time <= time);
  return startedJobs.at(-1) ?? jobs[0] ?? null;
}
