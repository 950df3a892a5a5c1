import type { Job } from '../planning/schemas';
import { getDurationMinutes } from '../planning/shifts';
import { MAX_HOURS, type WorkLine } from './schemas';

export type PlannedHours = Pick<WorkLine, 'asset_id' | 'hours'>;

/**
 * Takes one user's jobs and lines of one project and day, and returns the planned hours per machine.
 * Returns nothing once the user has reported hours, so that a prefilled form never doubles them.
 */
export function getUnreportedHours(jobs: Job[], lines: WorkLine[]): PlannedHours[] {
  if (lines.some((line) => line.hours > 0)) return [];

  const minutesByAssetId = new Map<string | null, number>();
  for (const job of jobs) {
    minutesByAssetId.set(job.asset_id, (minutesByAssetId.get(job.asset_id) ?? 0) + getDurationMinutes(job));
  }
  return [...minutesByAssetId].map(([asset_id, minutes]) => ({
    asset_id,
    hours: Math.min(Number((minutes / 60).toFixed(2)), MAX_HOURS),
  }));
}
