import readXlsxFile from 'read-excel-file/node';
import { downloadFile } from '../support/downloadFile';
import { extractPdfText } from '../support/extractPdfPages';
import type { TestUser } from '../support/fixtures';

export async function downloadLogPdf(user: TestUser, assetId: string, query: string) {
  const { content } = await downloadFile(user, `/assets/${assetId}/drivers-log.pdf?${query}`);
  return extractPdfText(content);
}

/** Returns each sheet's rows, without the header, by the sheet's name. */
export async function downloadLogSheets(user: TestUser, assetId: string, query: string) {
  const { content } = await downloadFile(user, `/assets/${assetId}/drivers-log.xlsx?${query}`);
  const sheets = await readXlsxFile(content);
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data.slice(1)]));
}
