import type { DayCheckRecords } from '@groundworks/domain/checks/getDayChecks';
import type { Check } from '@groundworks/domain/checks/schemas';
import { addDaysToDate } from '@groundworks/domain/common/dates';
import { Q } from '@nozbe/watermelondb';
import { useRecords } from '../../database/useRecords';
import { useRecordsByDate } from '../../database/useRecordsByDate';
import { usePublishedJobs } from '../planning/queries';

/** Returns the latest `maxCount` that the phone holds, newest first. */
export function useAssetChecks(assetId: string, maxCount: number): Check[] | undefined {
  const clauses = [Q.where('asset_id', assetId)];
  const checks = useRecordsByDate('checks', { clauses, order: Q.desc, targetCount: maxCount });
  if (!checks) return undefined;
  return [...checks]
    .sort((first, second) => Date.parse(second.submitted_at) - Date.parse(first.submitted_at))
    .slice(0, maxCount);
}

export function useUserCheck(userId: string, assetId: string, date: string): Check | undefined {
  return useRecords('checks', [Q.where('asset_id', assetId), Q.where('date', date), Q.where('user_id', userId)])?.[0];
}

export function useDayCheckRecords(date: string): DayCheckRecords | undefined {
  const jobs = usePublishedJobs(date);
  const checks = useRecords('checks', [Q.where('date', Q.oneOf([date, addDaysToDate(date, 1)]))]);
  return jobs && checks && { jobs, checks };
}
