import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createAsset, getPastTimestamp } from '../support/fixtures';
import { ingestPositions } from '../support/ingestPositions';
import { openSocket } from '../support/openSocket';
import { fetchBody } from '../support/requests';
import { server } from '../support/testServer';
import { createFleet, injectRecords, queryStoredPositions } from './ingestFixtures';
import { createRecord, createTrackedVehicle, fetchLatestPositions } from './trackerFixtures';

const { database } = server.context;

test('commits a record before the reply', async () => {
  const { admin, vehicle, token } = await createTrackedVehicle();
  const { tracker_id, ...position } = createRecord();

  expect(await ingestPositions(token, { tracker_id, ...position })).toEqual({ accepted_count: 1, rejections: [] });

  expect(await fetchLatestPositions(admin)).toEqual([{ asset_id: vehicle.id, ...position }]);
});

test.each([
  [{ tracker_id: 'TRK-9' }, 'unknown_tracker'],
  [{ lat: 0, lon: 0 }, 'invalid_coordinates'],
  [{ lat: 90.1 }, 'invalid_coordinates'],
  [{ lon: '18.05' }, 'invalid_coordinates'],
  [{ at: getPastTimestamp(-60) }, 'timestamp_in_future'],
  [{ at: getPastTimestamp(90 * 24 * 60 + 1) }, 'timestamp_too_old'],
  [{ at: '2026-02-30T07:00:00Z' }, 'invalid_timestamp'],
  [{ at: '2026-05-12T07:00:00' }, 'invalid_timestamp'],
  [{ speed_kmh: 1e39 }, 'invalid_record'],
  [{ tracker_id: 'TRK\0' }, 'invalid_record'],
  [{ tracker_id: '\ud83d"{' }, 'unknown_tracker'],
  [null, 'invalid_record'],
])('rejects %j as %s, and stores the rest of the batch', async (overrides, code) => {
  const { admin, token } = await createTrackedVehicle();

  const result = await ingestPositions(token, [createRecord(), overrides && createRecord(overrides)]);

  expect(result).toEqual({ accepted_count: 1, rejections: [{ index: 1, code }] });
  expect(await queryStoredPositions(admin)).toHaveLength(1);
});

test.each([
  [{ ignition: undefined }, { ignition: null }],
  [{ speed_kmh: 1e-50 }, { speed_kmh: 0 }],
  [{ speed_kmh: 1693 }, { speed_kmh: 1693 }],
  [{ lat: 5e-324 }, { lat: 5e-324 }],
])('stores %j as %j', async (overrides, expectedPosition) => {
  const { admin, token } = await createTrackedVehicle();

  await ingestPositions(token, createRecord(overrides));

  expect(await queryStoredPositions(admin)).toMatchObject([expectedPosition]);
});

test("accepts a tracker's clock that is 4 minutes ahead", async () => {
  const { token } = await createTrackedVehicle();

  expect(await ingestPositions(token, createRecord({ at: getPastTimestamp(-4) }))).toMatchObject({ accepted_count: 1 });
});

test.each([
  [0, 200],
  [5000, 200],
  [5001, 400],
])('answers a batch of %d records with %d', async (length, expectedStatus) => {
  const { token } = await createTrackedVehicle();
  const records = Array.from({ length }, (_, index) => createRecord({ at: getPastTimestamp(index) }));

  expect((await injectRecords(server.app, token, records)).statusCode).toBe(expectedStatus);
});

test('keeps the latest position when an earlier one arrives late', async () => {
  const { admin, token } = await createTrackedVehicle();
  await ingestPositions(token, createRecord({ lat: 59.5 }));

  await ingestPositions(token, createRecord({ lat: 59.1, at: getPastTimestamp(30) }));

  expect(await fetchLatestPositions(admin)).toMatchObject([{ lat: 59.5 }]);
});

test.each([[[[true], [false]]], [[[false], [true]]], [[[true, null, false]]]])(
  'keeps the record with the ignition off of the duplicates %j',
  async (batches) => {
    const { admin, token } = await createTrackedVehicle();
    const record = createRecord();

    for (const batch of batches)
      await ingestPositions(
        token,
        batch.map((ignition) => ({ ...record, ignition })),
      );

    expect(await queryStoredPositions(admin)).toMatchObject([{ ignition: false }]);
    expect(await fetchLatestPositions(admin)).toMatchObject([{ ignition: false }]);
  },
);

test("stores nothing for another company's asset with the same tracker_id", async () => {
  const { token } = await createTrackedVehicle();
  const stranger = await createTrackedVehicle();

  await ingestPositions(token, createRecord());

  expect(await fetchLatestPositions(stranger.admin)).toEqual([]);
});

test.each([{ tracker_id: 'TRK-2' }, { is_active: false }])('applies %j to the next request', async (changes) => {
  const { admin, vehicle, token } = await createTrackedVehicle();
  await ingestPositions(token, createRecord());

  await fetchBody(admin, 'PUT', `/assets/${vehicle.id}`, { ...vehicle, ...changes, updated_at: undefined });

  expect((await ingestPositions(token, createRecord())).rejections).toEqual([{ index: 0, code: 'unknown_tracker' }]);
});

test('publishes more positions than one notification holds', async () => {
  const { admin, trackerIds, token } = await createFleet(60);
  const { events } = await openSocket(admin);
  const longestValues = {
    lat: -0.0000012345678901234567,
    lon: -0.0000012345678901234567,
    speed_kmh: 12345.678,
    ignition: false,
  };

  await ingestPositions(
    token,
    trackerIds.map((tracker_id) => createRecord({ tracker_id, ...longestValues })),
  );

  await expect.poll(() => events.flatMap((event) => event.positions ?? [])).toHaveLength(60);
});

test('does not publish a late position, which may belong to a private trip', async () => {
  const { admin, token } = await createFleet(2);
  const { events } = await openSocket(admin);
  const getLatitudes = () => events.flatMap((event) => event.positions ?? []).map((position) => position.lat);
  await ingestPositions(token, createRecord({ lat: 59.1 }));
  await expect.poll(getLatitudes).toEqual([59.1]);

  await ingestPositions(token, [
    createRecord({ lat: 59.2, at: getPastTimestamp(60) }),
    createRecord({ tracker_id: 'TRK-0', lat: 59.3 }),
  ]);

  await expect.poll(getLatitudes).toEqual([59.1, 59.3]);
});

test('keeps the contacts of at most 1000 unknown trackers, and of every known one', async () => {
  const { admin, token } = await createTrackedVehicle();
  await ingestPositions(token, createRecord());

  await ingestPositions(
    token,
    Array.from({ length: 1200 }, (_, index) => createRecord({ tracker_id: `UNKNOWN-${index}` })),
  );

  const { rows } = await sql`SELECT tracker_id FROM tracker_contacts WHERE company_id = ${admin.company_id}`.execute(
    database,
  );
  expect(rows).toHaveLength(1001);
  expect(rows).toContainEqual({ tracker_id: 'TRK-1' });
});

test("requests no trip detection for a machine's positions", async () => {
  const { admin, vehicle, token } = await createTrackedVehicle();
  await createAsset(admin, { kind: 'machine', tracker_id: 'TRK-2' });

  await ingestPositions(token, [createRecord(), createRecord({ tracker_id: 'TRK-2' })]);

  const { rows } =
    await sql`SELECT asset_id FROM trip_detection_requests WHERE company_id = ${admin.company_id}`.execute(database);
  expect(rows).toEqual([{ asset_id: vehicle.id }]);
});

test('leaves a deactivated asset out of the latest positions', async () => {
  const { admin, vehicle, token } = await createTrackedVehicle();
  await ingestPositions(token, createRecord());

  await fetchBody(admin, 'PUT', `/assets/${vehicle.id}`, { ...vehicle, is_active: false, updated_at: undefined });

  expect(await fetchLatestPositions(admin)).toEqual([]);
});
