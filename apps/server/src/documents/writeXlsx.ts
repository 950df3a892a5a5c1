import writeXlsxFile, { type Cell } from 'write-excel-file/node';

/** A string is always stored as text, so `=1+1` never becomes a formula. `{ date }` takes `YYYY-MM-DD`. */
export type XlsxValue = string | number | { date: string } | null;

export interface XlsxSheet {
  /** At most 31 characters, and none of `[]:*?/\`, so never users' text. */
  name: string;
  /** `width` is in characters. */
  columns: { header: string; width: number }[];
  rows: XlsxValue[][];
}

function createCell(value: XlsxValue): Cell {
  if (value === null || typeof value === 'number') return value;
  // The text format keeps the value text when someone edits the cell.
  if (typeof value === 'string') return { type: String, value, format: '@' };
  return { type: Date, value: new Date(`${value.date}T00:00:00Z`), format: 'yyyy-mm-dd' };
}

/** Returns a workbook in which each sheet has a frozen header row. */
export function writeXlsx(sheets: XlsxSheet[]): Promise<Buffer> {
  return writeXlsxFile(
    sheets.map(({ name, columns, rows }) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: columns.map(({ width }) => ({ width })),
      data: [
        columns.map(({ header }): Cell => ({ value: header, fontWeight: 'bold' })),
        ...rows.map((row) => row.map(createCell)),
      ],
    })),
  ).toBuffer();
}
