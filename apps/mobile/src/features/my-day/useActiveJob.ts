import { getLocalTime, MINUTE_MS } from '@groundworks/domain/common/dates';
import { findActiveJob } from '@groundworks/domain/my-day/findActiveJob';
import type { Job } from '@groundworks/domain/planning/schemas';
import { useReferenceData } from '../../session/ReferenceData';
import { useCurrentTime, useToday } from '../../session/useCurrentTime';
import { useRecentJobs } from './queries';

/** With `assetId`, only the user's jobs with that asset count. Returns undefined while loading. */
export function useActiveJob(assetId?: string): Job | null | undefined {
  const { company, currentUser } = useReferenceData();
  const today = useToday();
  const time = getLocalTime(useCurrentTime(MINUTE_MS), company.time_zone);
  const jobs = useRecentJobs(currentUser.id, today)?.filter((job) => assetId === undefined || job.asset_id === assetId);
  return jobs && findActiveJob(jobs, today, time);
}
