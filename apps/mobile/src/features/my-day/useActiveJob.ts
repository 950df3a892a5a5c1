import { getLocalTime, MINUTE_MS } from '@groundworks/domain/common/dates';
import { findActiveJob } from '@groundworks/domain/deviations/findActiveJob';
import type { Job } from '@groundworks/domain/planning/schemas';
import { useReferenceData } from '../../session/ReferenceData';
import { useCurrentTime, useToday } from '../../session/useCurrentTime';
import { useDayRecords } from './queries';

/** With `assetId`, only the user's jobs with that asset count. Returns undefined while loading. */
export function useActiveJob(assetId?: string): Job | null | undefined {
  const { company, currentUser } = useReferenceData();
  const today = useToday();
  const time = getLocalTime(useCurrentTime(MINUTE_MS), company.time_zone);
  const records = useDayRecords(currentUser.id, today);
  if (!records) return undefined;

  const jobs = records.jobs.filter((job) => assetId === undefined || job.asset_id === assetId);
  return findActiveJob(jobs, today, time);
}
