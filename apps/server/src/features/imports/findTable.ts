import type { Cell } from '@groundworks/domain/imports/cellSchemas';
import { importColumns } from '@groundworks/domain/imports/importColumns';
import { normalizeSpelling } from '@groundworks/domain/imports/normalizeSpelling';
import { type ImportKind, MAX_IMPORT_ROW_COUNT } from '@groundworks/domain/imports/schemas';
import { HttpError } from '../../http/HttpError';
import { LEADING_ROW_COUNT, type Sheet, type SheetRow } from './SpreadsheetReader';

const TOTAL_LABEL_PATTERN = /^(total|totalt|sum|summa|antal)(:.*)?$/i;

export interface Table {
  header: SheetRow;
  /** The field of each column, or undefined for a column that is ignored. */
  fields: (string | undefined)[];
  rows: SheetRow[];
  malformedRowNumbers: number[];
  ignoredSheetNames: string[];
}

function createFieldFinder(kind: ImportKind): (header: Cell) => string | undefined {
  const fieldsBySpelling = new Map(
    Object.entries(importColumns[kind]).flatMap(([field, { en, sv }]) =>
      [field, ...en, ...sv].map((spelling) => [normalizeSpelling(spelling), field]),
    ),
  );
  // A header may end with a unit or a format, as in "Besiktning (ÅÅÅÅ-MM-DD)".
  return (header) => fieldsBySpelling.get(normalizeSpelling(String(header).replace(/[([].*/, '')));
}

function countFields(fields: Table['fields']): number {
  return new Set(fields.filter((field) => field !== undefined)).size;
}

/** A printed list repeats its header on each page, and ends with a total. */
function isDataRow({ cells }: SheetRow, header: SheetRow): boolean {
  const isHeader = cells.every((cell, index) => cell === header.cells[index]);
  return !isHeader && !TOTAL_LABEL_PATTERN.test(String(cells.find((cell) => cell !== '')));
}

/** The header is the first row, on any sheet, that names the most columns of `kind`. */
export function findTable(sheets: Sheet[], kind: ImportKind): Table {
  const findField = createFieldFinder(kind);
  const [candidate] = sheets
    .flatMap((sheet) =>
      sheet.rows.slice(0, LEADING_ROW_COUNT).map((header) => ({ sheet, header, fields: header.cells.map(findField) })),
    )
    .filter(({ fields }) => countFields(fields) > 0)
    .sort((first, second) => countFields(second.fields) - countFields(first.fields));
  if (!candidate) {
    const names = Object.values(importColumns[kind]).map(({ en }) => en[0]);
    throw new HttpError(400, 'header_not_found', `body must be CSV or XLSX with a header row of: ${names.join(', ')}`);
  }

  const { sheet, header, fields } = candidate;
  const rows = sheet.rows.filter((row) => row.rowNumber > header.rowNumber && isDataRow(row, header));
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    const message = `file must have at most ${MAX_IMPORT_ROW_COUNT} rows, received ${rows.length}`;
    throw new HttpError(413, 'spreadsheet_too_large', message);
  }

  const otherSheets = sheets.filter((otherSheet) => otherSheet !== sheet && otherSheet.rows.length > 0);
  return {
    header,
    fields,
    rows,
    malformedRowNumbers: sheet.malformedRowNumbers.filter((rowNumber) => rowNumber >= header.rowNumber),
    ignoredSheetNames: otherSheets.flatMap(({ name }) => name ?? []),
  };
}
