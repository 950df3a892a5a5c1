import type { StyleDictionary } from 'pdfmake/interfaces';

export const PAGE_MARGIN = 44;

export const pdfColors = {
  text: '#16191D',
  textMuted: '#505863',
  border: '#D9DCE1',
  surface: '#F3F4F6',
  accent: '#FFC400',
};

export const pdfStyles: StyleDictionary = {
  title: { fontSize: 22, bold: true },
  heading: { fontSize: 12, bold: true, margin: [0, 16, 0, 5] },
  caption: { fontSize: 8, color: pdfColors.textMuted },
  muted: { color: pdfColors.textMuted },
  tableHeader: { fontSize: 8.5, bold: true, color: pdfColors.textMuted, fillColor: pdfColors.surface },
  tableTotal: { bold: true },
};
