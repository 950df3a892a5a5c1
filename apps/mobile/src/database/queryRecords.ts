import { Q } from '@nozbe/watermelondb';
import type { LocalDatabase } from './openDatabase';
import { type LocalRecords, parseRecord, type LocalTable } from './tables';

export async function queryRecords<Table extends LocalTable>(
  database: LocalDatabase,
  table: Table,
  clauses: Q.Clause[] = [],
): Promise<LocalRecords[Table][]> {
  // Raw rows bypass WatermelonDB's model cache, which keeps the changes of a batch that failed.
  const rows = await database.get(table).query(clauses).unsafeFetchRaw();
  return rows.map((row: { data: string }) => parseRecord(table, JSON.parse(row.data)));
}

export async function queryRecord<Table extends LocalTable>(
  database: LocalDatabase,
  table: Table,
  id: string,
): Promise<LocalRecords[Table] | null> {
  const [record] = await queryRecords(database, table, [Q.where('id', id)]);
  return record ?? null;
}
