import type { ActorScope } from '../../database/transactions';
import {
  type Importer,
  type ImportRecord,
  type ImportRow,
  isRowError,
  type ResolvedRow,
  type RowError,
} from './Importer';

export interface ImportPlan<Item> {
  changes: (ResolvedRow<Item> & { changedFields: string[] })[];
  unchangedCount: number;
  errors: RowError[];
}

/** Compares the parsed rows with the stored records, and writes nothing. */
export async function planImport<Values, Item extends ImportRecord>(
  scope: ActorScope,
  importer: Importer<Values, Item>,
  { rows, errors }: { rows: ImportRow<Values>[]; errors: RowError[] },
): Promise<ImportPlan<Item>> {
  const plan: ImportPlan<Item> = { changes: [], unchangedCount: 0, errors: [...errors] };
  const seenKeys = new Set<string>();

  for (const result of await importer.resolveRows(scope, rows)) {
    if (isRowError(result)) {
      plan.errors.push(result);
      continue;
    }
    const { rowNumber, record, storedRecord } = result;
    const key = storedRecord?.id ?? result.key;
    const changedFields = importer.storedFields.filter((field) => record[field] !== storedRecord?.[field]);

    if (seenKeys.has(key)) plan.errors.push({ rowNumber, field: result.keyField, reason: 'duplicate_row' });
    else if (changedFields.length > 0) plan.changes.push({ ...result, changedFields });
    else plan.unchangedCount++;
    seenKeys.add(key);
  }
  return plan;
}
