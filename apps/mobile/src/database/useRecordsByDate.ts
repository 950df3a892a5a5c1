import { Q } from '@nozbe/watermelondb';
import type { LocalDatabase } from './openDatabase';
import { queryRecords } from './queryRecords';
import type { LocalRecords } from './tables';
import { useLocalQuery } from './useLocalQuery';
import { shareRecordsById } from './useRecords';

type DatedTable = 'checks' | 'deviations' | 'jobs';

interface DateQuery {
  clauses: Q.Clause[];
  order: Q.SortOrder;
  targetCount: number;
}

async function queryRecordsByDate<Table extends DatedTable>(
  database: LocalDatabase,
  table: Table,
  { clauses, order, targetCount }: DateQuery,
): Promise<LocalRecords[Table][]> {
  const records = await queryRecords(database, table, [...clauses, Q.sortBy('date', order), Q.take(targetCount)]);
  const lastDate = records[targetCount - 1]?.date;
  if (lastDate === undefined) return records;

  const lastDateRecords = await queryRecords(database, table, [...clauses, Q.where('date', lastDate)]);
  return [...records.filter((record) => record.date !== lastDate), ...lastDateRecords];
}

/**
 * Returns the first `targetCount` records by `date`, and every other record of the last one's date. These tables have
 * no column for the time of day, so a plain limit would keep arbitrary records of that date.
 */
export function useRecordsByDate<Table extends DatedTable>(
  table: Table,
  query: DateQuery,
): LocalRecords[Table][] | undefined {
  return useLocalQuery({
    key: query,
    tables: [table],
    runQuery: (database) => queryRecordsByDate(database, table, query),
    keepsPreviousResult: true,
    shareStructure: shareRecordsById,
  });
}
