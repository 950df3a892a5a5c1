import type { LocalDatabase } from '../database/openDatabase';
import { queryRecords } from '../database/queryRecords';
import { createUpsert, type RecordChange, writeChanges } from '../database/writeChanges';

/** A change to a record that has an outbox entry replaces the entry's server copy, and leaves the local edit alone. */
export function storeServerChanges(database: LocalDatabase, changes: RecordChange[]): Promise<void> {
  return writeChanges(database, async () => {
    const entries = await queryRecords(database, 'outbox_entries');
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    return changes.map((change) => {
      const entry = entriesById.get(change.id);
      if (entry?.table_name !== change.table) return change;
      return createUpsert('outbox_entries', { ...entry, server_copy: change.record });
    });
  });
}
