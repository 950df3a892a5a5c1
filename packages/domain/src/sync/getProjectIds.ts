import type { SyncRecord } from './records';

/** Returns the distinct ids of the projects that `records` belong to. */
export function getProjectIds(records: SyncRecord[]): string[] {
  return [...new Set(records.flatMap((record) => ('project_id' in record ? (record.project_id ?? []) : [])))];
}
