import type { Asset } from '../assets/schemas';
import { isCheckRequired } from '../checks/isCheckRequired';
import type { Check } from '../checks/schemas';
import type { DiaryEntry } from '../diary/schemas';
import type { Job } from '../planning/schemas';
import type { Trip } from '../trips/schemas';
import type { WorkLine } from '../work-book/schemas';

/** One user's own records, unless a field says otherwise. */
export interface DayRecords {
  jobs: Job[];
  checks: Check[];
  workLines: WorkLine[];
  unconfirmedTrips: Trip[];
  /** Trips without a driver, which only foremen can read. */
  unassignedTrips: Trip[];
  /** Everyone's. */
  diaryEntries: DiaryEntry[];
}

export type Todo =
  | { id: string; kind: 'check_missing'; assetId: string }
  | { id: string; kind: 'unconfirmed_trips' | 'unassigned_trips'; tripCount: number; assetIds: string[] }
  | { id: string; kind: 'diary_missing' | 'hours_missing'; projectId: string; date: string };

function getCheckTodos({ jobs, checks }: DayRecords, assets: Asset[]): Todo[] {
  return jobs.flatMap((job) => {
    const asset = assets.find(({ id }) => id === job.asset_id);
    if (!asset || !isCheckRequired(asset)) return [];
    // A night shift's check may be dated the day after its job.
    if (checks.some((check) => check.asset_id === asset.id && check.date >= job.date)) return [];
    return { id: `check_missing:${asset.id}`, kind: 'check_missing', assetId: asset.id };
  });
}

function getTripTodos(kind: 'unconfirmed_trips' | 'unassigned_trips', trips: Trip[]): Todo[] {
  if (trips.length === 0) return [];
  const assetIds = [...new Set(trips.map((trip) => trip.asset_id))];
  return [{ id: kind, kind, tripCount: trips.length, assetIds }];
}

function getReportingTodos(
  kind: 'diary_missing' | 'hours_missing',
  jobs: Job[],
  reports: (DiaryEntry | WorkLine)[],
): Todo[] {
  return jobs
    .filter((job) => !reports.some((report) => report.project_id === job.project_id && report.date === job.date))
    .map((job) => ({ id: `${kind}:${job.project_id}:${job.date}`, kind, projectId: job.project_id, date: job.date }));
}

/** Returns each to-do once, however many jobs lead to it. `earlierJobs` lead only to missing hours. */
export function getTodos(records: DayRecords, assets: Asset[], earlierJobs: Job[] = []): Todo[] {
  const hourLines = records.workLines.filter((line) => line.hours > 0);
  const todos = [
    ...getCheckTodos(records, assets),
    ...getTripTodos('unconfirmed_trips', records.unconfirmedTrips),
    ...getTripTodos('unassigned_trips', records.unassignedTrips),
    ...getReportingTodos('diary_missing', records.jobs, records.diaryEntries),
    ...getReportingTodos('hours_missing', [...records.jobs, ...earlierJobs], hourLines),
  ];
  return [...new Map(todos.map((todo) => [todo.id, todo])).values()];
}
