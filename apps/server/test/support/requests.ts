// The app's tests import this file and fixtures.ts too, so neither imports the server.

interface Caller {
  accessToken?: string;
  headers?: Record<string, string>;
}

export const anonymous: Caller = {};

export async function sendRequest(caller: Caller, method: string, path: string, body?: unknown) {
  const response = await fetch(`${process.env.TEST_SERVER_URL}${path}`, {
    method,
    headers: {
      ...(caller.accessToken && { authorization: `Bearer ${caller.accessToken}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...caller.headers,
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text === '' ? null : JSON.parse(text) };
}

/** Returns the response body, and throws unless the request succeeded. */
export async function fetchBody(caller: Caller, method: string, path: string, body?: unknown) {
  const response = await sendRequest(caller, method, path, body);
  if (response.status >= 300) {
    throw new Error(`${method} ${path} answered ${response.status}: ${JSON.stringify(response.body)}`);
  }
  return response.body;
}

/** The expected value for `toMatchObject` on a refused request. */
export function createRefusal(status: number, code: string) {
  return { status, body: { error: { code } } };
}

export async function callControlRoute(path: string, body: object) {
  const response = await fetch(`${process.env.TEST_CONTROL_URL}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`control route ${path} answered ${response.status}: ${text}`);
  return JSON.parse(text);
}

/** Reads every page of `GET /sync` after `cursor`. */
export async function pullChanges(caller: Caller, cursor = '') {
  const pages = [await fetchBody(caller, 'GET', `/sync?cursor=${cursor}`)];
  while (pages.at(-1).has_more) pages.push(await fetchBody(caller, 'GET', `/sync?cursor=${pages.at(-1).cursor}`));
  return {
    pages,
    cursor: pages.at(-1).cursor,
    getRecords: (table: string) => pages.flatMap((page) => page.changes[table]?.records ?? []),
    getDeletedIds: (table: string) => pages.flatMap((page) => page.changes[table]?.deleted_ids ?? []),
  };
}
