import { addDaysToDate } from '@groundworks/domain/common/dates';
import type { SyncRecords } from '@groundworks/domain/sync/records';
import { type OlderRecords, useOlderRecords } from '../../ui/useOlderRecords';
import { useProjectRecords, useWindowStartDate } from './queries';

const EARLIEST_DATE = '1970-01-01';

const listPaths = { work_lines: '/work-lines', diary_entries: '/diary-entries' };

export interface ProjectDays<Item> {
  /** Newest first. Undefined while loading. */
  days: { date: string; records: Item[] }[] | undefined;
  olderRecords: OlderRecords;
}

/** A page of history can end in the middle of a day, so that day waits for the next page. */
function getFirstCompleteDate({ hasMore, lastRecord }: OlderRecords, windowStartDate: string): string {
  if (!hasMore) return EARLIEST_DATE;
  return lastRecord && 'date' in lastRecord ? addDaysToDate(lastRecord.date, 1) : windowStartDate;
}

/** Groups a project's records by day. It returns only days that the phone holds completely, so their sums are right. */
export function useProjectDays<Table extends keyof typeof listPaths>(
  table: Table,
  projectId: string,
): ProjectDays<SyncRecords[Table]> {
  const windowStartDate = useWindowStartDate();
  const parameters = { project_id: projectId, to: addDaysToDate(windowStartDate, -1) };
  const olderRecords = useOlderRecords(table, listPaths[table], parameters);
  const records = useProjectRecords(table, projectId, getFirstCompleteDate(olderRecords, windowStartDate));
  if (!records) return { days: undefined, olderRecords };

  const days: ProjectDays<SyncRecords[Table]>['days'] = [];
  for (const record of records) {
    const day = days.at(-1);
    if (day?.date === record.date) day.records.push(record);
    else days.push({ date: record.date, records: [record] });
  }
  return { days, olderRecords };
}
