import type { Content, ContentTable, TableCell } from 'pdfmake/interfaces';
import { pdfColors } from './pdfStyles';

export interface PdfColumn {
  header: string;
  /** The column's share of the table's width, relative to the other columns. */
  weight: number;
  isNumeric?: boolean;
}

/** Returns a full-width table whose header repeats on each page. */
export function createPdfTable(columns: PdfColumn[], rows: string[][], totalRow?: string[]): ContentTable {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  const headers = columns.map((column) => column.header);

  function createRow(texts: string[], style?: string): TableCell[] {
    return columns.map(({ isNumeric }, index) => ({
      text: texts[index] ?? '',
      alignment: isNumeric ? 'right' : 'left',
      style,
    }));
  }

  return {
    layout: 'rows',
    table: {
      headerRows: 1,
      keepWithHeaderRows: Math.min(rows.length, 1),
      dontBreakRows: true,
      // With `*` widths, one long word would push the table off the page.
      widths: columns.map((column) => `${(100 * column.weight) / totalWeight}%`),
      body: [
        createRow(headers, 'tableHeader'),
        ...rows.map((row) => createRow(row)),
        ...(totalRow ? [createRow(totalRow, 'tableTotal')] : []),
      ],
    },
  };
}

/** Returns the top of a first page: the company's name and the document's type, above a rule. */
export function createPdfLetterhead(companyName: string, documentType: string): Content {
  return {
    margin: [0, 0, 0, 16],
    layout: 'noBorders',
    table: {
      widths: ['60%', '40%'],
      body: [
        [
          { text: companyName, fontSize: 14, bold: true },
          { text: documentType, fontSize: 11, style: 'muted', alignment: 'right', margin: [0, 3, 0, 0] },
        ],
        [{ canvas: [], colSpan: 2, fillColor: pdfColors.accent }, {}],
      ],
    },
  };
}

/** Returns labelled values side by side, in columns of equal width. */
export function createPdfFields(fields: { label: string; value: string }[]): Content {
  return {
    margin: [0, 8, 0, 0],
    columns: fields.map(({ label, value }) => ({
      width: `${100 / fields.length}%`,
      margin: [0, 0, 10, 0],
      stack: [{ text: label, style: 'caption' }, { text: value === '' ? '–' : value }],
    })),
  };
}
