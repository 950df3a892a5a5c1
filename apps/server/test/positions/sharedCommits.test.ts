import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createServer } from '../../src/createServer';
import { runReadTransaction } from '../../src/database/transactions';
import { createAsset, getPastTimestamp } from '../support/fixtures';
import { createIngestToken } from '../support/ingestPositions';
import { openSocket } from '../support/openSocket';
import { createRefusal, sendRequest } from '../support/requests';
import { errorReporter, server } from '../support/testServer';
import { createFleet, injectRecords, queryStoredPositions } from './ingestFixtures';
import { createRecord, createTrackedVehicle } from './trackerFixtures';

const { database } = server.context;

/** Sends each pair of a token and a body in the same event loop iteration. */
function ingestTogether(...requests) {
  return Promise.all(requests.map(([token, body]) => injectRecords(server.app, token, body)));
}

test('stores concurrent requests in shared transactions', async () => {
  const { vehicle, token } = await createTrackedVehicle();
  const records = Array.from({ length: 100 }, (_, index) => createRecord({ at: getPastTimestamp(index) }));

  await Promise.all(records.map((record) => injectRecords(server.app, token, record)));

  const { rows } = await sql`SELECT xmin FROM positions WHERE asset_id = ${vehicle.id}`.execute(database);
  expect(rows).toHaveLength(100);
  expect(new Set(rows.map((row) => row.xmin)).size).toBeLessThan(10);
});

test('does not deadlock when two servers store the same records in opposite orders', async () => {
  const { admin, trackerIds, token } = await createFleet(10);
  const otherServer = await createServer(server.context);
  onTestFinished(() => otherServer.close());

  for (let roundIndex = 0; roundIndex < 10; roundIndex++) {
    const timestamps = Array.from({ length: 50 }, (_, index) => getPastTimestamp(600 - roundIndex * 50 - index));
    const records = timestamps.flatMap((at) => trackerIds.map((tracker_id) => createRecord({ tracker_id, at })));
    const responses = await Promise.all([
      injectRecords(server.app, token, records),
      injectRecords(otherServer.app, token, records.toReversed()),
    ]);
    expect(responses.map((response) => response.statusCode)).toEqual([200, 200]);
  }
  expect(await queryStoredPositions(admin)).toHaveLength(5000);
});

test('answers 503 with Retry-After when the commit fails', async () => {
  const { token } = await createTrackedVehicle();
  await sql`ALTER TABLE positions ADD CONSTRAINT refuse_all CHECK (false) NOT VALID`.execute(database);
  onTestFinished(() => sql`ALTER TABLE positions DROP CONSTRAINT refuse_all`.execute(database));

  const response = await sendRequest({ accessToken: token }, 'POST', '/ingest/positions', createRecord());

  expect(response).toMatchObject(createRefusal(503, 'unavailable'));
  expect(response.headers.get('retry-after')).toBe('2');
  expect(errorReporter.reports.splice(0)).toHaveLength(1);
});

test("stores two companies' requests in one transaction", async () => {
  const [first, second] = [await createTrackedVehicle(), await createTrackedVehicle()];

  await ingestTogether([first.token, createRecord()], [second.token, createRecord()]);

  const { rows } = await sql`
    SELECT count(*) AS row_count FROM positions WHERE asset_id IN (${first.vehicle.id}, ${second.vehicle.id}) GROUP BY xmin
  `.execute(database);
  expect(rows).toEqual([{ row_count: 2 }]);
});

test('gives each company of a commit its own positions, when both have the same tracker_id', async () => {
  const [first, second] = [await createTrackedVehicle(), await createTrackedVehicle()];

  await ingestTogether([first.token, createRecord({ lat: 59.1 })], [second.token, createRecord({ lat: 59.2 })]);

  expect(await queryStoredPositions(first.admin)).toMatchObject([{ lat: 59.1 }]);
  expect(await queryStoredPositions(second.admin)).toMatchObject([{ lat: 59.2 }]);
});

test('rejects a tracker_id that only another company of the commit has', async () => {
  const [owner, stranger] = [await createTrackedVehicle(), await createTrackedVehicle()];
  await createAsset(owner.admin, { tracker_id: 'TRK-2' });
  const record = createRecord({ tracker_id: 'TRK-2' });

  const responses = await ingestTogether([owner.token, record], [stranger.token, record]);

  expect(responses.map((response) => response.json().rejections)).toEqual([
    [],
    [{ index: 0, code: 'unknown_tracker' }],
  ]);
});

test("stores one position when two of a company's tokens send the same record in a commit", async () => {
  const { admin, token } = await createTrackedVehicle();
  const record = createRecord();

  await ingestTogether([token, record], [await createIngestToken(admin), record]);

  expect(await queryStoredPositions(admin)).toHaveLength(1);
});

test('refuses an invalid token without failing the other requests of its commit', async () => {
  const { token } = await createTrackedVehicle();

  const responses = await ingestTogether(['invalid', createRecord()], [token, createRecord()]);

  expect(responses.map((response) => response.statusCode)).toEqual([401, 200]);
});

test('publishes to a company only its own positions of a commit', async () => {
  const [first, second] = [await createTrackedVehicle(), await createTrackedVehicle()];
  const { events } = await openSocket(second.admin);

  await ingestTogether([first.token, createRecord()], [second.token, createRecord()]);

  await expect
    .poll(() => events.flatMap((event) => event.positions ?? []))
    .toMatchObject([{ asset_id: second.vehicle.id }]);
});

test('enqueues trip detection for each company of a commit', async () => {
  const [first, second] = [await createTrackedVehicle(), await createTrackedVehicle()];

  await ingestTogether([first.token, createRecord()], [second.token, createRecord()]);

  const { rows } = await sql`
    SELECT split_part(key, ':', 2) AS company_id FROM graphile_worker.jobs WHERE task_identifier = 'detect_trips'
  `.execute(database);
  expect(rows).toEqual(
    expect.arrayContaining([{ company_id: first.admin.company_id }, { company_id: second.admin.company_id }]),
  );
});

test('stores positions under row-level security', async () => {
  const { admin, token } = await createTrackedVehicle();
  await sql`CREATE POLICY refuse_all ON positions AS RESTRICTIVE TO groundworks_tenant USING (false)`.execute(database);
  onTestFinished(() => sql`DROP POLICY refuse_all ON positions`.execute(database));

  await sendRequest({ accessToken: token }, 'POST', '/ingest/positions', createRecord());

  expect(await queryStoredPositions(admin)).toEqual([]);
  expect(errorReporter.reports.splice(0)).toHaveLength(1);
});

test('hides every other company from a transaction that is restricted to a list of companies', async () => {
  const [first, second] = [await createTrackedVehicle(), await createTrackedVehicle()];
  await createTrackedVehicle();
  const tenant = { companyId: `${first.admin.company_id},${second.admin.company_id}` };

  const assets = await runReadTransaction(server.context, tenant, ({ transaction }) =>
    transaction.selectFrom('assets').select('id').execute(),
  );

  expect(assets.map((asset) => asset.id).sort()).toEqual([first.vehicle.id, second.vehicle.id].sort());
});
