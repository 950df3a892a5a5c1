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

async function prepareOperations(
  database: LocalDatabase,
  table: LocalTable,
  changes: RecordChange[],
): Promise<Model[]> {
  const collection = database.get(table);
  // The last change to an id wins.
  const recordsById = new Map(changes.map(({ id, record }) => [id, record]));
  const storedModels = await collection.query(Q.where('id', Q.oneOf([...recordsById.keys()]))).fetch();
  const modelsById = new Map(storedModels.map((model) => [model.id, model]));

  return [...recordsById].flatMap(([id, record]) => {
    const model = modelsById.get(id);
    if (record === null) return model?.prepareDestroyPermanently() ?? [];

    const row: Record<string, Value> = { ...record, data: JSON.stringify(record) };
    if (!model) return collection.prepareCreateFromDirtyRaw(row);
    return model.prepareUpdate(() => {
      // The setter behind the @field decorator, which Babel cannot apply to TypeScript's `declare` fields.
      for (const { name } of collection.schema.columnArray) model._setRaw(name, row[name] ?? null);
    });
  });
}

/** Stores what `computeChanges` returns in one transaction. No other write runs between its reads and the commit. */
export function writeChanges(
  database: LocalDatabase,
  computeChanges: () => RecordChange[] | Promise<RecordChange[]>,
): Promise<void> {
  return database.write(async () => {
    const changes = await computeChanges();
    const operations: Model[][] = [];
    for (const table of new Set(changes.map((change) => change.table))) {
      operations.push(
        await prepareOperations(
          database,
          table,
          changes.filter((change) => change.table === table),
        ),
      );
    }
    await database.batch(operations.flat());
  });
}
