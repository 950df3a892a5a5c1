import { getIssueReason } from '@groundworks/domain/imports/cellSchemas';
import * as v from 'valibot';
import type { Table } from './findTable';
import type { ImportRow, RowError } from './Importer';

// What people and programs write in place of a value, such as a dash or a question mark.
const EMPTY_CELL_PATTERN = /^([^\p{Letter}\p{Number}]*|#?n\/a|null|#?saknas!?)$/iu;

function findStructureErrors({ header, fields, rows, malformedRowNumbers }: Table): RowError[] {
  const knownFields = fields.filter((field) => field !== undefined);
  const duplicateFields = knownFields.filter((field, index) => knownFields.indexOf(field) !== index);
  // An unquoted delimiter inside a value moves the later values to the wrong columns.
  const overlongRows = rows.filter(({ cells }) => cells.slice(fields.length).some((cell) => cell !== ''));
  return [
    ...duplicateFields.map((field): RowError => ({ rowNumber: header.rowNumber, field, reason: 'duplicate_column' })),
    ...malformedRowNumbers.map((rowNumber): RowError => ({ rowNumber, field: null, reason: 'malformed_quotes' })),
    ...overlongRows.map(({ rowNumber }): RowError => ({ rowNumber, field: null, reason: 'extra_cells' })),
  ];
}

/** Returns the rows whose cells are all valid, and an error for every cell that is not. */
export function parseRows<Values>(
  table: Table,
  rowSchema: v.GenericSchema<unknown, Values>,
): { rows: ImportRow<Values>[]; errors: RowError[] } {
  const errors = findStructureErrors(table);
  const malformedRowNumbers = new Set(errors.map((error) => error.rowNumber));
  const rows: ImportRow<Values>[] = [];

  for (const { rowNumber, cells } of table.rows.filter((row) => !malformedRowNumbers.has(row.rowNumber))) {
    const entries = cells.flatMap((cell, index) => {
      const field = table.fields[index];
      return field === undefined || EMPTY_CELL_PATTERN.test(String(cell)) ? [] : [[field, cell] as const];
    });
    const result = v.safeParse(rowSchema, Object.fromEntries(entries), { abortPipeEarly: true });
    if (!result.success) {
      errors.push(
        ...result.issues.map((issue) => ({ rowNumber, field: v.getDotPath(issue), reason: getIssueReason(issue) })),
      );
    } else if (entries.length > 0) {
      rows.push({ rowNumber, values: result.output });
    }
  }
  return { rows, errors };
}
