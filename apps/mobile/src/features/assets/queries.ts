import type { AssetDocument } from '@groundworks/domain/assets/schemas';
import type { Job } from '@groundworks/domain/planning/schemas';
import { sortByShiftStart } from '@groundworks/domain/planning/shifts';
import { Q } from '@nozbe/watermelondb';
import { useRecords } from '../../database/useRecords';

/** Newest first. */
export function useAssetDocuments(assetId: string): AssetDocument[] {
  const documents = useRecords('asset_documents', [Q.where('asset_id', assetId)]) ?? [];
  return [...documents].sort((first, second) => Date.parse(second.created_at) - Date.parse(first.created_at));
}

/** In the order of their start times. */
export function usePublishedJobs(date: string): Job[] | undefined {
  const jobs = useRecords('jobs', [Q.where('date', date), Q.where('published', true)]);
  return jobs && sortByShiftStart(jobs);
}
