import type { Asset } from '../assets/schemas';
import { getLocalTime } from '../common/dates';
import { isCurrentJob } from '../my-day/getCurrentJobs';
import type { Job } from '../planning/schemas';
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

/** A check that clears the user's to-do on My Day counts here too. */
function isCheckOfJob(check: Check, job: Job, timeZone: string): boolean {
  if (check.user_id !== job.user_id || check.asset_id !== job.asset_id) return false;
  return isCurrentJob(job, check.date, getLocalTime(check.submitted_at, timeZone));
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
