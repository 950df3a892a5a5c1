import type { Q } from '@nozbe/watermelondb';
import { replaceEqualDeep } from '@tanstack/react-query';
import { queryRecord, queryRecords } from './queryRecords';
import type { LocalRecords, LocalTable } from './tables';
import { useLocalQuery } from './useLocalQuery';

/** Keeps the identity of each unchanged record, wherever it moved, so that memoized rows don't render again. */
export function shareRecordsById<Item extends { id: string }>(previousRecords: Item[], nextRecords: Item[]): Item[] {
  const previousById = new Map(previousRecords.map((record) => [record.id, record]));
  const records = nextRecords.map((record) => replaceEqualDeep(previousById.get(record.id), record));
  const isUnchanged =
    records.length === previousRecords.length && records.every((record, index) => record === previousRecords[index]);
  return isUnchanged ? previousRecords : records;
}

/** Returns undefined while loading. */
export function useRecords<Table extends LocalTable>(
  table: Table,
  clauses: Q.Clause[] = [],
  { keepsPreviousResult = false } = {},
): LocalRecords[Table][] | undefined {
  return useLocalQuery({
    key: clauses,
    tables: [table],
    runQuery: (database) => queryRecords(database, table, clauses),
    keepsPreviousResult,
    shareStructure: shareRecordsById,
  });
}

/** Returns undefined while loading, and null when the phone has no such record. */
export function useRecord<Table extends LocalTable>(table: Table, id: string): LocalRecords[Table] | null | undefined {
  return useLocalQuery({ key: id, tables: [table], runQuery: (database) => queryRecord(database, table, id) });
}
