import { compareCodeUnits } from '@groundworks/domain/common/compareCodeUnits';
import { filterByPeriod, type Period } from '@groundworks/domain/reports/periods';
import type { ReportSend } from '@groundworks/domain/reports/schemas';
import { Q } from '@nozbe/watermelondb';
import type { LocalDatabase } from '../../database/openDatabase';
import { queryRecord, queryRecords } from '../../database/queryRecords';
import { parseRecord } from '../../database/tables';
import { useLocalQuery } from '../../database/useLocalQuery';
import { useRecords } from '../../database/useRecords';

/** Returns a project's sends, newest first. */
export function useReportSends(projectId: string): ReportSend[] | undefined {
  const sends = useRecords('report_sends', [Q.where('project_id', projectId)]);
  return sends && [...sends].sort((first, second) => compareCodeUnits(second.created_at, first.created_at));
}

async function queryUnsentRecords(database: LocalDatabase): Promise<{ project_id: string; date: string }[]> {
  const records = [];
  for (const { id, table_name: table, server_copy } of await queryRecords(database, 'outbox_entries')) {
    if (table !== 'diary_entries' && table !== 'work_lines') continue;
    // A queued deletion has only the server's copy.
    const record = (await queryRecord(database, table, id)) ?? server_copy;
    if (record) records.push(parseRecord(table, record));
  }
  return records;
}

/** Counts this phone's changes within `period` that the server doesn't have. A null `projectId` means all projects. */
export function useUnsentCount(projectId: string | null, period: Period): number | undefined {
  const records = useLocalQuery({ key: null, tables: ['outbox_entries'], runQuery: queryUnsentRecords });
  return (
    records &&
    filterByPeriod(records, period).filter((record) => projectId === null || record.project_id === projectId).length
  );
}
