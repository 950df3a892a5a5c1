import type { ImportErrorReason, ImportKind } from '@groundworks/domain/imports/schemas';
import type * as v from 'valibot';
import type { ActorScope } from '../../database/transactions';

export interface ImportRecord {
  id: string;
  name: string;
}

export interface ImportRow<Values> {
  rowNumber: number;
  /** Has no property for a missing column or an empty cell, so spreading it over a stored record erases nothing. */
  values: Values;
}

export interface RowError {
  rowNumber: number;
  /** Null when the whole row is at fault. */
  field: string | null;
  reason: ImportErrorReason;
}

/** The record that a row leads to. It may equal `storedRecord`. */
export interface ResolvedRow<Item> {
  rowNumber: number;
  /** Equal for rows that would create the same record. */
  key: string;
  /** The field that `key` comes from. */
  keyField: string;
  record: Item;
  storedRecord: (Item & { updated_at: string }) | undefined;
}

export type RowResult<Item> = ResolvedRow<Item> | RowError;

/** What differs between the imports of people, assets and projects. */
export interface Importer<Values, Item extends ImportRecord> {
  kind: ImportKind;
  rowSchema: v.GenericSchema<unknown, Values>;
  /** The table columns that an import compares and writes. */
  storedFields: readonly (keyof Item & string)[];
  /** Matches the rows with stored records, and writes nothing. */
  resolveRows(scope: ActorScope, rows: ImportRow<Values>[]): Promise<RowResult<Item>[]>;
  /** Writes in bulk, because the company lock is held. */
  writeChanges(scope: ActorScope, changes: ResolvedRow<Item>[]): Promise<void>;
}

export function isRowError<Item>(result: RowResult<Item>): result is RowError {
  return 'reason' in result;
}

export function isResolvedRow<Item>(result: RowResult<Item>): result is ResolvedRow<Item> {
  return !isRowError(result);
}

/** Returns the company's records as they will be after the import. */
export function getFinalRecords<Item extends ImportRecord>(storedRecords: Item[], rows: ResolvedRow<Item>[]): Item[] {
  const records = [...storedRecords, ...rows.map((row) => row.record)];
  return [...new Map(records.map((record) => [record.id, record])).values()];
}
