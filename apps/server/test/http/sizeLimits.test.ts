import { describe, expect, test } from 'vitest';
import { accessMatrix, createValidRequest } from '../access/accessMatrix';
import { createPopulatedCompany } from '../access/createPopulatedCompany';
import { encodeRequest, getRoute } from '../access/encodeRequest';
import { listFields, replaceField } from '../access/requestFields';
import { changeDeviationStatus, reportDeviation } from '../support/reportDeviation';
import { anonymous, createRefusal, fetchBody, sendRequest } from '../support/requests';
import { server } from '../support/testServer';

const MEGABYTE = 1024 * 1024;
const FIXED_LENGTH_FORMATS = ['uuid', 'date', 'time', 'date-time'];
const UNBOUNDED_QUANTIFIER_PATTERN = /[*+]|,}/;

const company = await createPopulatedCompany();

function hasStatedLimit({ type, format, pattern, ...keywords }) {
  if (type === 'array') return 'maxItems' in keywords;
  if (type === 'number' || type === 'integer') return 'minimum' in keywords && 'maximum' in keywords;
  if (type !== 'string') return true;
  if (pattern && !UNBOUNDED_QUANTIFIER_PATTERN.test(pattern)) return true;
  return FIXED_LENGTH_FORMATS.includes(format) || ['maxLength', 'enum', 'const'].some((key) => key in keywords);
}

function findUnlimitedSchemas(node: unknown, location: string): string[] {
  if (typeof node !== 'object' || node === null) return [];
  const children = Object.entries(node).flatMap(([key, child]) => findUnlimitedSchemas(child, `${location}.${key}`));
  return hasStatedLimit(node) ? children : [location, ...children];
}

/** Uses no socket, because the server closes the connection while a client is still sending an oversized body. */
async function injectRequest(row, request) {
  const response = await server.app.inject(encodeRequest(row, request));
  return { status: response.statusCode, body: response.json() };
}

test('states a limit in OpenAPI for every string, array and number of a request', async () => {
  const { paths } = await fetchBody(anonymous, 'GET', '/openapi.json');

  const locations = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).flatMap(([method, { parameters, requestBody }]) =>
      findUnlimitedSchemas({ parameters, requestBody }, `${method} ${path}`),
    ),
  );

  expect(locations).toEqual([]);
});

// An upload's limit is its upload-length header, which uploads.test.ts covers.
const rowsWithBody = accessMatrix.filter((row) => {
  const { method, urlPattern } = getRoute(row);
  return method !== 'GET' && !urlPattern.startsWith('/uploads');
});

const oversizedFields = [];
for (const row of rowsWithBody.filter(({ name }) => !name.includes('/ingest/'))) {
  const request = await createValidRequest(row, company);
  for (const { path, value } of listFields({ body: request.body })) {
    const name = `${row.name} ${path.join('.')}`;
    if (typeof value === 'string') oversizedFields.push([name, row, replaceField(request, path, value.padEnd(10_001))]);
    if (Array.isArray(value)) oversizedFields.push([name, row, replaceField(request, path, Array(501).fill(value[0]))]);
  }
}

test.for(oversizedFields)('refuses an oversized value in %s', async ([, row, request]) => {
  expect(await injectRequest(row, request)).toMatchObject(createRefusal(400, 'invalid_request'));
});

describe.for(rowsWithBody.map((row) => [row.name, row] as const))('%s', ([name, row]) => {
  const maxMegabytes = name.includes('/imports/') ? 5 : 2;

  test(`refuses a body over ${maxMegabytes} MB`, async () => {
    const request = {
      ...(await createValidRequest(row, company)),
      headers: { 'content-type': 'application/json' },
      content: Buffer.alloc(maxMegabytes * MEGABYTE + 1, ' '),
    };

    expect(await injectRequest(row, request)).toMatchObject(createRefusal(413, 'payload_too_large'));
  });
});

test("refuses a deviation's 201st status change", async () => {
  const { foreman } = company;
  const { id } = await reportDeviation(foreman);
  for (let number = 1; number <= 200; number++) await changeDeviationStatus(foreman, id, 'open', `Comment ${number}`);

  const response = await sendRequest(foreman, 'POST', `/deviations/${id}/status`, { status: 'in_progress' });

  expect(response).toMatchObject(createRefusal(409, 'too_many_status_changes'));
});
