import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCompanyAdmin } from '../support/fixtures';
import { anonymous, createRefusal, fetchBody, sendRequest } from '../support/requests';

test('answers the health route without a token', async () => {
  expect(await fetchBody(anonymous, 'GET', '/health')).toEqual({ status: 'ok' });
});

test("describes a route's body in OpenAPI", async () => {
  const { paths } = await fetchBody(anonymous, 'GET', '/openapi.json');

  expect(paths['/assets/{id}'].put.requestBody.content['application/json'].schema.required).toEqual(['kind', 'name']);
});

test('names the invalid field and its value', async () => {
  const { body } = await sendRequest(await createCompanyAdmin(), 'PUT', `/assets/${randomUUID()}`, {
    kind: 'boat',
    name: 'Boat',
  });

  expect(body.error.message).toMatch(/^kind: .*"boat"/);
});

test('forbids storing a response in an HTTP cache', async () => {
  const { headers } = await sendRequest(await createCompanyAdmin(), 'GET', '/sync');

  expect(headers.get('cache-control')).toBe('no-store');
});

test('answers an unknown route in the error format', async () => {
  expect(await sendRequest(anonymous, 'GET', '/unknown')).toMatchObject(createRefusal(404, 'route_not_found'));
});
