import type { ImportResult } from '@groundworks/domain/imports/schemas';
import {
  type Actor,
  runReadTransaction,
  runWriteTransaction,
  type TransactionContext,
} from '../../database/transactions';
import { countImport } from '../auth/usageLimits';
import { describeImport } from './describeImport';
import { findTable } from './findTable';
import type { Importer, ImportRecord } from './Importer';
import { parseRows } from './parseRows';
import { planImport } from './planImport';
import type { SpreadsheetReader } from './SpreadsheetReader';

interface ImportRequest {
  actor: Actor;
  body: Uint8Array;
  query: { dry_run: boolean };
}

/** Imports all of the file or none of it. The file is read and parsed before the company lock is taken. */
export async function runImport<Values, Item extends ImportRecord>(
  context: TransactionContext,
  reader: SpreadsheetReader,
  importer: Importer<Values, Item>,
  { actor, body, query }: ImportRequest,
): Promise<ImportResult> {
  await countImport(context, actor);
  const table = findTable(await reader.readSheets(body), importer.kind);
  const parsedRows = parseRows(table, importer.rowSchema);

  const plan = query.dry_run
    ? await runReadTransaction(context, actor, (scope) => planImport(scope, importer, parsedRows))
    : await runWriteTransaction(context, actor, async (scope) => {
        const lockedPlan = await planImport(scope, importer, parsedRows);
        if (lockedPlan.errors.length > 0) return { ...lockedPlan, changes: [] };
        await importer.writeChanges(scope, lockedPlan.changes);
        return lockedPlan;
      });
  return describeImport(importer.kind, table, plan);
}
