import type { Asset } from '../assets/schemas';
import { addDaysToDate, getLocalTime } from '../common/dates';
import type { Job } from '../planning/schemas';
import { isNightShift } from '../planning/shifts';
import { getFailedResults } from './getFailedResults';
import { isCheckRequired } from './isCheckRequired';
import type { Check } from './schemas';

/** A day's published jobs, and the checks of that day and the next. */
export interface DayCheckRecords {
  jobs: Job[];
  checks: Check[];
}

export interface DayChecks {
  failedChecks: Check[];
  /** One job for each user and asset that lacks a required check. */
  uncheckedJobs: Job[];
  passedChecks: Check[];
}

function isCheckOfJob(check: Check, job: Job, timeZone: string): boolean {
  if (check.user_id !== job.user_id || check.asset_id !== job.asset_id) return false;
  if (check.date === job.date) return true;
  return (
    isNightShift(job) &&
    check.date === addDaysToDate(job.date, 1) &&
    getLocalTime(check.submitted_at, timeZone) <= job.end_time
  );
}

export function getDayChecks(
  date: string,
  { jobs, checks }: DayCheckRecords,
  assets: Asset[],
  timeZone: string,
): DayChecks {
  const requiredAssetIds = new Set<string | null>(assets.filter(isCheckRequired).map((asset) => asset.id));
  const uncheckedJobs = jobs.filter(
    (job) => requiredAssetIds.has(job.asset_id) && !checks.some((check) => isCheckOfJob(check, job, timeZone)),
  );
  const dayChecks = checks
    .filter((check) => check.date === date)
    .sort((first, second) => Date.parse(first.submitted_at) - Date.parse(second.submitted_at));

  return {
    failedChecks: dayChecks.filter((check) => getFailedResults(check).length > 0),
    uncheckedJobs: [...new Map(uncheckedJobs.map((job) => [`${job.user_id}:${job.asset_id}`, job])).values()],
    passedChecks: dayChecks.filter((check) => getFailedResults(check).length === 0),
  };
}
