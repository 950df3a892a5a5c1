import type { DayCheckRecords } from '@groundworks/domain/checks/getDayChecks';
import type { Check } from '@groundworks/domain/checks/schemas';
import { addDaysToDate } from '@groundworks/domain/common/dates';
import { Q } from '@nozbe/watermelondb';
import { useRecords } from '../../database/useRecords';
import { usePublishedJobs } from '../planning/queries';

/** Returns the latest `maxCount` that the phone holds, newest first. */
export function useAssetChecks(assetId: string, maxCount: number): Check[] | undefined {
  const checks = useRecords('checks', [Q.where('asset_id', assetId), Q.sortBy('date', Q.desc), Q.take(maxCount)], {
    keepsPreviousResult: true,
  });
  return (
    checks && [...checks].sort((first, second) => Date.parse(second.submitted_at) - Date.parse(first.submitted_at))
  );
}

export function useUserCheck(userId: string, assetId: string, date: string): Check | undefined {
  return useRecords('checks', [Q.where('asset_id', assetId), Q.where('date', date), Q.where('user_id', userId)])?.[0];
}

export function useDayCheckRecords(date: string): DayCheckRecords | undefined {
  const jobs = usePublishedJobs(date);
  const checks = useRecords('checks', [Q.where('date', Q.oneOf([date, addDaysToDate(date, 1)]))]);
  return jobs && checks && { jobs, checks };
}
