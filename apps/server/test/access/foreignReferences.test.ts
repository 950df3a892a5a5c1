import * as v from 'valibot';
import { expect, test } from 'vitest';
import { accessMatrix, createValidRequest, sendRowRequest } from './accessMatrix';
import { createPopulatedCompany } from './createPopulatedCompany';
import { listFields, replaceField } from './requestFields';

// A stored record keeps these fields, so the request succeeds without reading them.
const IGNORED_FIELDS = [
  'POST /conversations (stored group) body.user_ids.0',
  'POST /conversations (stored group) body.user_ids.1',
  'PUT /messages/:client_id (stored) body.conversation_id',
  'PUT /checks/:id (stored) body.asset_id',
  'PUT /trips/:id (confirmation) body.asset_id',
  'PUT /trips/:id (confirmation) body.user_id',
];

const company = await createPopulatedCompany();
const otherCompany = await createPopulatedCompany();

/** Each case is a valid request in which one id is the other company's. */
async function createCases() {
  const cases = [];
  for (const row of accessMatrix) {
    const request = await createValidRequest(row, company);
    if (request.body === undefined) continue;
    const foreignRequest = await createValidRequest(row, otherCompany);
    // Makes the id of a new record a stored one.
    await sendRowRequest(row, foreignRequest);

    for (const { path, value } of listFields(foreignRequest)) {
      if (typeof value !== 'string' || !v.UUID_REGEX.test(value)) continue;
      const name = `${row.name} ${path.join('.')}`;
      cases.push([name, { row, foreignId: value, request: replaceField(request, path, value) }] as const);
    }
  }
  return cases;
}

const cases = await createCases();

test.for(cases.filter(([name]) => !IGNORED_FIELDS.includes(name)))(
  "answers 404 to another company's id in %s",
  async ([, { row, request }]) => {
    expect(await sendRowRequest(row, request)).toMatchObject({ status: 404 });
  },
);

test.for(cases.filter(([name]) => IGNORED_FIELDS.includes(name)))(
  "doesn't store another company's id from %s",
  async ([, { row, request, foreignId }]) => {
    const response = await sendRowRequest(row, request);

    expect(response).toMatchObject({ status: 200, text: expect.not.stringContaining(foreignId) });
  },
);
