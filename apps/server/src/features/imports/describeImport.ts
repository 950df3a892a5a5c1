import { importColumns } from '@groundworks/domain/imports/importColumns';
import type { ImportChange, ImportError, ImportKind, ImportResult } from '@groundworks/domain/imports/schemas';
import type { Table } from './findTable';
import type { ImportRecord, RowError } from './Importer';
import type { ImportPlan } from './planImport';

const MAX_LISTED_COUNT = 100;
const MAX_QUOTED_LENGTH = 80;

function quoteCell(cell: string | number = ''): string {
  return String(cell).slice(0, MAX_QUOTED_LENGTH);
}

/** A value that is missing because its whole column is gives one error, on the header row. */
function describeErrors(kind: ImportKind, { header, fields, rows }: Table, rowErrors: RowError[]): ImportError[] {
  const cellsByRowNumber = new Map(rows.map((row) => [row.rowNumber, row.cells]));

  function describeError({ rowNumber: row, field, reason }: RowError): ImportError {
    if (field === null) return { row, column: null, field, value: '', reason };
    const index = fields.lastIndexOf(field);
    if (index === -1) {
      const column = importColumns[kind][field]?.en[0] ?? field;
      return { row: header.rowNumber, column, field, value: '', reason: 'missing_column' };
    }
    const value = quoteCell(cellsByRowNumber.get(row)?.[index]);
    return { row, column: quoteCell(header.cells[index]), field, value, reason };
  }

  const errorsByCell = new Map(rowErrors.map(describeError).map((error) => [`${error.row}:${error.field}`, error]));
  return [...errorsByCell.values()].sort((first, second) => first.row - second.row);
}

export function describeImport(kind: ImportKind, table: Table, plan: ImportPlan<ImportRecord>): ImportResult {
  const errors = describeErrors(kind, table, plan.errors);
  const changes = plan.changes.map(({ rowNumber, record, storedRecord, changedFields }): ImportChange => ({
    row: rowNumber,
    name: record.name,
    action: storedRecord ? 'update' : 'create',
    fields: storedRecord ? changedFields : [],
  }));
  const updates = changes.filter((change) => change.action === 'update');
  const creations = changes.filter((change) => change.action === 'create');
  const ignoredHeaders = table.header.cells.filter((cell, index) => cell !== '' && table.fields[index] === undefined);

  return {
    created_count: creations.length,
    updated_count: updates.length,
    unchanged_count: plan.unchangedCount,
    error_count: errors.length,
    errors: errors.slice(0, MAX_LISTED_COUNT),
    changes: [...updates.slice(0, MAX_LISTED_COUNT), ...creations.slice(0, MAX_LISTED_COUNT)],
    ignored_columns: ignoredHeaders.slice(0, MAX_LISTED_COUNT).map((cell) => quoteCell(cell)),
    ignored_sheets: table.ignoredSheetNames.slice(0, MAX_LISTED_COUNT).map((name) => quoteCell(name)),
  };
}
