import { pullChanges } from '../support/requests';

/** `content` is a file's bytes, or the lines of a UTF-8 CSV file. */
export async function sendImport(admin, path: string, content: Uint8Array | string[], mime = 'text/csv') {
  const response = await fetch(`${process.env.TEST_SERVER_URL}/imports/${path}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${admin.accessToken}`, 'content-type': mime },
    body: Array.isArray(content) ? content.join('\r\n') : content,
  });
  return { status: response.status, body: await response.json() };
}

export async function importFile(admin, path: string, content: Uint8Array | string[], mime?: string) {
  const { status, body } = await sendImport(admin, path, content, mime);
  if (status !== 200) throw new Error(`import of ${path} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Returns each error as `[row, column, reason]`. */
export async function fetchImportErrors(admin, kind: string, content: Uint8Array | string[]) {
  const { errors } = await importFile(admin, kind, content);
  return errors.map(({ row, column, reason }) => [row, column, reason]);
}

/** Returns the company's records of `table` by name, without the admin's own. */
export async function fetchRecords(admin, table: string) {
  const records = (await pullChanges(admin)).getRecords(table).filter((record) => record.id !== admin.id);
  return records.sort((first, second) => first.name.localeCompare(second.name, 'sv'));
}
