import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAsset, createCompanyAdmin, createCrew } from '../support/fixtures';
import { createIngestToken, ingestPositions } from '../support/ingestPositions';
import { anonymous, createRefusal, fetchBody, sendRequest } from '../support/requests';
import { server, testServer } from '../support/testServer';
import { createRecord, createTrackedVehicle } from './trackerFixtures';

async function fetchTokenId(admin) {
  return (await fetchBody(admin, 'GET', '/ingest-tokens')).items[0].id;
}

test('refuses a revoked token on its next request', async () => {
  const { admin, token } = await createTrackedVehicle();
  await ingestPositions(token, createRecord());

  await fetchBody(admin, 'DELETE', `/ingest-tokens/${await fetchTokenId(admin)}`);

  await expect(ingestPositions(token, createRecord())).rejects.toThrow('answered 401');
});

test('refuses a request without a token', async () => {
  expect(await sendRequest(anonymous, 'POST', '/ingest/positions', createRecord())).toMatchObject(
    createRefusal(401, 'unauthorized'),
  );
});

test('does not let an ingest token read positions', async () => {
  const { token } = await createTrackedVehicle();

  expect(await sendRequest({ accessToken: token }, 'GET', '/positions/latest')).toMatchObject(
    createRefusal(401, 'unauthorized'),
  );
});

test('stores only the hash of a token', async () => {
  const { token } = await createTrackedVehicle();

  const rows = await server.context.database.selectFrom('ingest_tokens').selectAll().execute();

  expect(JSON.stringify(rows)).not.toContain(token);
});

test.each(['', '/', '%zz'])('keeps the token of the URL /ingest/osmand/:token%s out of the log', async (suffix) => {
  const { token } = await createTrackedVehicle();

  await sendRequest(anonymous, 'GET', `/ingest/osmand/${token}${suffix}?id=TRK-1&lat=59&lon=18`);

  expect(testServer.logLines.join('')).not.toContain(token);
});

test.each([
  ['POST', '/ingest-tokens'],
  ['GET', '/ingest-tokens'],
  ['DELETE', `/ingest-tokens/${randomUUID()}`],
  ['GET', '/trackers'],
])('refuses %s %s to a foreman', async (method, path) => {
  const { foreman } = await createCrew();

  expect(await sendRequest(foreman, method, path)).toMatchObject(createRefusal(403, 'forbidden'));
});

test("answers 404 to revoking another company's token", async () => {
  const { admin } = await createTrackedVehicle();

  const response = await sendRequest(
    await createCompanyAdmin(),
    'DELETE',
    `/ingest-tokens/${await fetchTokenId(admin)}`,
  );

  expect(response).toMatchObject(createRefusal(404, 'not_found'));
});

test('lists the last contact of known, silent and unknown trackers', async () => {
  const { admin, vehicle, token } = await createTrackedVehicle();
  const silentAsset = await createAsset(admin, { tracker_id: 'TRK-2' });

  await ingestPositions(token, [createRecord({ lat: 0, lon: 0 }), createRecord({ tracker_id: 'TRK-9' })]);

  expect((await fetchBody(admin, 'GET', '/trackers')).items).toEqual([
    { tracker_id: 'TRK-1', asset_id: vehicle.id, last_contact_at: expect.any(String) },
    { tracker_id: 'TRK-2', asset_id: silentAsset.id, last_contact_at: null },
    { tracker_id: 'TRK-9', asset_id: null, last_contact_at: expect.any(String) },
  ]);
});

test('lists only the other tokens after one is revoked', async () => {
  const admin = await createCompanyAdmin();
  await createIngestToken(admin);
  const { id } = await fetchBody(admin, 'POST', '/ingest-tokens', { name: 'Former supplier' });

  await fetchBody(admin, 'DELETE', `/ingest-tokens/${id}`);

  expect((await fetchBody(admin, 'GET', '/ingest-tokens')).items).toMatchObject([{ name: 'Test trackers' }]);
});

test('refuses more than 200 tokens', async () => {
  const admin = await createCompanyAdmin();
  for (let tokenCount = 0; tokenCount < 200; tokenCount++) await createIngestToken(admin);

  const response = await sendRequest(admin, 'POST', '/ingest-tokens', { name: 'Trackers' });

  expect(response).toMatchObject(createRefusal(409, 'too_many_tokens'));
});
