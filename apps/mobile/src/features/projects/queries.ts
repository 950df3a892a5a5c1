import { addDaysToDate } from '@groundworks/domain/common/dates';
import type { Job } from '@groundworks/domain/planning/schemas';
import type { SyncRecords } from '@groundworks/domain/sync/records';
import { SYNC_WINDOW_DAYS } from '@groundworks/domain/sync/schemas';
import type { WorkLine } from '@groundworks/domain/work-book/schemas';
import { Q } from '@nozbe/watermelondb';
import { useRecords } from '../../database/useRecords';
import { useToday } from '../../session/useCurrentTime';

/** Returns the first date from which the phone is sure to hold every record. */
export function useWindowStartDate(): string {
  return addDaysToDate(useToday(), -SYNC_WINDOW_DAYS);
}

/** Returns a project's records from `fromDate` on, newest day first. */
export function useProjectRecords<Table extends 'jobs' | 'work_lines' | 'diary_entries'>(
  table: Table,
  projectId: string,
  fromDate: string,
): SyncRecords[Table][] | undefined {
  const clauses = [Q.where('project_id', projectId), Q.where('date', Q.gte(fromDate)), Q.sortBy('date', Q.desc)];
  return useRecords(table, clauses, { keepsPreviousResult: true });
}

/** A project's published jobs and work lines within the local window. */
export interface RecentWork {
  jobs: Job[];
  lines: WorkLine[];
}

export function useRecentWork(projectId: string): RecentWork | undefined {
  const windowStartDate = useWindowStartDate();
  const jobs = useProjectRecords('jobs', projectId, windowStartDate);
  const lines = useProjectRecords('work_lines', projectId, windowStartDate);
  return jobs && lines && { jobs: jobs.filter((job) => job.published), lines };
}

export function filterByUserDay({ jobs, lines }: RecentWork, userId: string, date: string): RecentWork {
  return {
    jobs: jobs.filter((job) => job.user_id === userId && job.date === date),
    lines: lines.filter((line) => line.user_id === userId && line.date === date),
  };
}
