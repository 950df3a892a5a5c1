import { getNextUpdatedAt } from '@groundworks/domain/sync/getNextUpdatedAt';
import { Q } from '@nozbe/watermelondb';
import * as v from 'valibot';
import type { LocalDatabase } from '../database/openDatabase';
import { queryRecord, queryRecords } from '../database/queryRecords';
import { type LocalRecords, localSchemas, type OutboxEntry, parseRecord, type QueuedTable } from '../database/tables';
import { createDeletion, createUpsert, writeChanges } from '../database/writeChanges';
import type { Clock } from '../ports/Clock';

const VersionedSchema = v.object({ updated_at: v.string() });

/** The writes that work offline. Each stores the record and its outbox entry in one transaction. */
export class Outbox {
  constructor(
    private readonly database: LocalDatabase,
    private readonly clock: Clock,
    private readonly requestFlush: () => void,
  ) {}

  /** Creates or replaces a record. A record with `updated_at` gets the value that beats its stored version. */
  saveRecord<Table extends QueuedTable>(table: Table, record: LocalRecords[Table]): Promise<void> {
    return this.queueChange(table, record.id, () => record);
  }

  /** Changes the stored version of a record, so that concurrent updates all apply. Throws when there is none. */
  updateRecord<Table extends QueuedTable>(
    table: Table,
    id: string,
    getNextRecord: (record: LocalRecords[Table], now: Date) => LocalRecords[Table],
  ): Promise<void> {
    return this.queueChange(table, id, (storedRecord) => {
      if (!storedRecord) throw new Error(`${table} record ${id} is not in the local database`);
      return getNextRecord(storedRecord, this.clock.getCurrentTime());
    });
  }

  /** Always sends the `DELETE`: an earlier `PUT` may have reached the server although its response was lost. */
  deleteRecord(table: QueuedTable, id: string): Promise<void> {
    return this.queueChange(table, id, () => null);
  }

  async retryEntry(id: string): Promise<void> {
    await writeChanges(this.database, async () => {
      const entry = await queryRecord(this.database, 'outbox_entries', id);
      return entry ? [createUpsert('outbox_entries', { ...entry, rejection_code: null })] : [];
    });
    this.requestFlush();
  }

  /** Abandons the local change, and restores the server's version of the record. */
  discardEntry(id: string): Promise<void> {
    return writeChanges(this.database, async () => {
      const entry = await queryRecord(this.database, 'outbox_entries', id);
      if (!entry) return [];
      const record = v.parse(v.nullable(localSchemas[entry.table_name]), entry.server_copy);
      return [createDeletion('outbox_entries', id), { table: entry.table_name, id, record }];
    });
  }

  private async queueChange<Table extends QueuedTable>(
    table: Table,
    id: string,
    getNextRecord: (storedRecord: LocalRecords[Table] | null) => LocalRecords[Table] | null,
  ): Promise<void> {
    await writeChanges(this.database, async () => {
      const storedRecord = await queryRecord(this.database, table, id);
      const nextRecord = getNextRecord(storedRecord);
      // A stored record that doesn't parse would fail every query that reads it, and with that every flush.
      const record = this.stampRecord(nextRecord && parseRecord(table, nextRecord), storedRecord);
      const entry =
        (await queryRecord(this.database, 'outbox_entries', id)) ?? (await this.createEntry(table, id, storedRecord));
      const operation = record ? 'save' : 'delete';
      return [
        { table, id, record },
        createUpsert('outbox_entries', { ...entry, operation, revision: entry.revision + 1, rejection_code: null }),
      ];
    });
    this.requestFlush();
  }

  private stampRecord(record: object | null, storedRecord: object | null): object | null {
    if (!v.is(VersionedSchema, record)) return record;
    const editedVersion = v.parse(v.nullable(VersionedSchema), storedRecord);
    return { ...record, updated_at: getNextUpdatedAt(editedVersion, this.clock.getCurrentTime()) };
  }

  private async createEntry(table: QueuedTable, id: string, serverCopy: object | null): Promise<OutboxEntry> {
    const [lastEntry] = await queryRecords(this.database, 'outbox_entries', [
      Q.sortBy('queue_index', Q.desc),
      Q.take(1),
    ]);
    return {
      id,
      table_name: table,
      operation: 'save',
      server_copy: serverCopy,
      revision: 0,
      queue_index: (lastEntry?.queue_index ?? 0) + 1,
      queued_at: this.clock.getCurrentTime().toISOString(),
      rejection_code: null,
    };
  }
}
