import type { Job } from '../planning/schemas';
import { MAX_HOURS, type WorkLine } from './schemas';

const DAY_MINUTES = 24 * 60;

export type PlannedHours = Pick<WorkLine, 'asset_id' | 'hours'>;

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

function getDurationMinutes({ start_time, end_time }: Job): number {
  return (getMinuteOfDay(end_time) - getMinuteOfDay(start_time) + DAY_MINUTES) % DAY_MINUTES;
}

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
