import readXlsxFile from 'read-excel-file/node';
import { extractText } from 'unpdf';
import type { TestUser } from '../support/fixtures';

async function downloadLog(user: TestUser, assetId: string, extension: string, query: string) {
  const url = `${process.env.TEST_SERVER_URL}/assets/${assetId}/drivers-log.${extension}?${query}`;
  const response = await fetch(url, { headers: { authorization: `Bearer ${user.accessToken}` } });
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return response.arrayBuffer();
}

/** Returns the text of every page, with single spaces. */
export async function downloadLogPdf(user: TestUser, assetId: string, query: string) {
  const { text } = await extractText(new Uint8Array(await downloadLog(user, assetId, 'pdf', query)));
  return text.join(' ').replace(/\s+/g, ' ');
}

/** Returns each sheet's rows, without the header, by the sheet's name. */
export async function downloadLogSheets(user: TestUser, assetId: string, query: string) {
  const sheets = await readXlsxFile(Buffer.from(await downloadLog(user, assetId, 'xlsx', query)));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data.slice(1)]));
}
