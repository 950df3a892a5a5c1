import { type Model, Q } from '@nozbe/watermelondb';
import type { Value } from '@nozbe/watermelondb/QueryDescription';
import type { LocalDatabase } from './openDatabase';
import type { LocalRecords, LocalTable } from './tables';

export interface RecordChange {
  table: LocalTable;
  id: string;
  /** Null deletes the record. */
  record: object | null;
}

export function createUpsert<Table extends LocalTable>(table: Table, record: LocalRecords[Table]): RecordChange {
  return { table, id: record.id, record };
}

export function createDeletion(table: LocalTable, id: string): RecordChange {
  return { table, id, record: null };
}

/** Keeps the last change to each record. */
export function getFinalChanges(changes: RecordChange[]): RecordChange[] {
  return [...new Map(changes.map((change) => [getRecordKey(change), change])).values()];
}

function getRecordKey({ table, id }: { table: string; id: string }): string {
  return `${table}/${id}`;
}

async function queryModels(database: LocalDatabase, changes: RecordChange[]): Promise<Model[]> {
  const queries = [...new Set(changes.map((change) => change.table))].map((table) => {
    const ids = changes.filter((change) => change.table === table).map((change) => change.id);
    return database.get(table).query(Q.where('id', Q.oneOf(ids)));
  });
  return (await Promise.all(queries.map((query) => query.fetch()))).flat();
}

function prepareOperation(database: LocalDatabase, { table, record }: RecordChange, model?: Model): Model | null {
  if (record === null) return model?.prepareDestroyPermanently() ?? null;

  const collection = database.get(table);
  const row: Record<string, Value> = { ...record, data: JSON.stringify(record) };
  if (!model) return collection.prepareCreateFromDirtyRaw(row);
  // A deletion whose batch failed leaves the cached model marked as deleted, and such a model refuses every update.
  model._raw._status = 'updated';
  return model.prepareUpdate(() => {
    // The setter behind the @field decorator, which Babel cannot apply to TypeScript's `declare` fields.
    for (const { name } of collection.schema.columnArray) model._setRaw(name, row[name] ?? null);
  });
}

/** Stores what `computeChanges` returns in one transaction. No other write runs between its reads and the commit. */
export function writeChanges(
  database: LocalDatabase,
  computeChanges: () => RecordChange[] | Promise<RecordChange[]>,
): Promise<void> {
  return database.write(async () => {
    const changes = getFinalChanges(await computeChanges());
    const modelsByKey = new Map((await queryModels(database, changes)).map((model) => [getRecordKey(model), model]));
    // WatermelonDB requires that nothing is awaited between preparing an operation and its batch.
    const operations = changes.flatMap(
      (change) => prepareOperation(database, change, modelsByKey.get(getRecordKey(change))) ?? [],
    );
    await database.batch(operations);
  });
}
