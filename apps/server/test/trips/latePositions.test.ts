import { expect, test } from 'vitest';
import { createRefusal, fetchBody, pullChanges, sendRequest } from '../support/requests';
import {
  confirmTrip,
  createDrive,
  createStop,
  createTrackedVehicle,
  createTrackRecords,
  fetchTrips,
  saveTrip,
  summarizeTrips,
  TRACK_START,
} from '../support/tripFixtures';
import { detectRecords } from './detectRecords';

/** Detects the first 5 km of a 10 km drive. */
async function createPartialTrip() {
  const { admin, operator, vehicle, token } = await createTrackedVehicle();
  const records = createTrackRecords([createDrive(10), createStop(6)]);
  await detectRecords(token, records.slice(0, 11));
  const [trip] = await fetchTrips(operator);
  return { admin, operator, vehicle, trip, detectLateRecords: () => detectRecords(token, records.slice(11)) };
}

/** Detects one drive of 16 km as two trips, because the positions of an 8-minute loop are missing. */
async function createSplitTrip() {
  const { foreman, operator, token } = await createTrackedVehicle();
  const records = createTrackRecords([
    createDrive(9),
    createDrive(4, { speedKmh: -60 }),
    createDrive(3),
    createStop(6),
  ]);
  await detectRecords(token, [...records.slice(0, 11), ...records.slice(26)]);
  const [firstTrip, secondTrip] = await fetchTrips(operator);
  const detectLateRecords = () => detectRecords(token, records.slice(11, 26));
  return { foreman, operator, firstTrip, secondTrip, detectLateRecords };
}

test('extends an unconfirmed trip in place, keeping its id and what the driver typed', async () => {
  const { operator, trip, detectLateRecords } = await createPartialTrip();
  const editedTrip = await saveTrip(operator, trip, { purpose: 'Fetch pipes', end_place: 'Pipe depot' });

  await detectLateRecords();

  expect(await fetchTrips(operator)).toEqual([{ ...editedTrip, km: 10, ended_at: expect.stringContaining('T06:10') }]);
});

test('leaves a confirmed trip alone, and makes the driving after it a new trip', async () => {
  const { operator, trip, detectLateRecords } = await createPartialTrip();
  const confirmedTrip = await confirmTrip(operator, trip);

  await detectLateRecords();

  expect(await fetchTrips(operator)).toMatchObject([confirmedTrip, { started_at: trip.ended_at, km: 5 }]);
});

test('keeps the new end of a trip whose confirmation was queued before it was extended', async () => {
  const { operator, trip, detectLateRecords } = await createPartialTrip();
  const updated_at = new Date().toISOString();
  await detectLateRecords();

  const confirmedTrip = await confirmTrip(operator, trip, { purpose: 'Fetch pipes', updated_at });

  expect(confirmedTrip).toMatchObject({ purpose: 'Fetch pipes', km: 10, end_place: '59.28993, 18.00000' });
});

test('merges two trips into the first, with what the driver typed on both', async () => {
  const { operator, firstTrip, secondTrip, detectLateRecords } = await createSplitTrip();
  await saveTrip(operator, firstTrip, { purpose: 'Fetch pipes' });
  await saveTrip(operator, secondTrip, { purpose: 'Site meeting', contact_name: 'Åsa' });

  await detectLateRecords();

  expect(await fetchTrips(operator)).toMatchObject([
    { id: firstTrip.id, km: 16, purpose: 'Fetch pipes; Site meeting', contact_name: 'Åsa' },
  ]);
});

test.each([
  ['first', [0, 1]],
  ['last', [1, 0]],
])('keeps the text of both queued confirmations when the surviving trip is sent %s', async (_name, order) => {
  const { operator, firstTrip, secondTrip, detectLateRecords } = await createSplitTrip();
  const queuedTrips = [
    { ...firstTrip, purpose: 'Fetch pipes' },
    { ...secondTrip, purpose: 'Site meeting', end_place: 'Site office' },
  ];
  await detectLateRecords();

  for (const index of order) await confirmTrip(operator, queuedTrips[index]);

  expect(await fetchTrips(operator)).toMatchObject([
    { km: 16, state: 'confirmed', purpose: 'Fetch pipes; Site meeting', end_place: 'Site office' },
  ]);
});

test('deletes a merged trip from the phone again after its queued confirmation', async () => {
  const { operator, secondTrip, detectLateRecords } = await createSplitTrip();
  await detectLateRecords();
  const { cursor } = await pullChanges(operator);

  await confirmTrip(operator, secondTrip);

  expect((await pullChanges(operator, cursor)).getDeletedIds('trips')).toEqual([secondTrip.id]);
});

test("answers 410 when someone else writes to a driver's merged trip", async () => {
  const { foreman, secondTrip, detectLateRecords } = await createSplitTrip();
  await detectLateRecords();

  const response = await sendRequest(foreman, 'PUT', `/trips/${secondTrip.id}`, secondTrip);

  expect(response).toMatchObject(createRefusal(410, 'record_deleted'));
});

test('restores a removed trip when its queued confirmation arrives', async () => {
  const { operator, token } = await createTrackedVehicle();
  const towLegs = [createDrive(0.5, { speedKmh: 12 }), createDrive(10, { ignition: false }), createStop(0.5)];
  const records = createTrackRecords(towLegs);
  await detectRecords(token, [records[0], records.at(-1)]);
  const [trip] = await fetchTrips(operator);
  await detectRecords(token, records);
  expect(await fetchTrips(operator)).toEqual([]);

  await confirmTrip(operator, trip, { purpose: 'To the workshop' });

  expect(await fetchTrips(operator)).toMatchObject([{ id: trip.id, km: trip.km, purpose: 'To the workshop' }]);
});

test('splits a trip when late positions show a stop in it', async () => {
  const { operator, token } = await createTrackedVehicle();
  const records = createTrackRecords([createDrive(5), createStop(7), createDrive(5), createStop(6)]);
  await detectRecords(token, [...records.slice(0, 4), ...records.slice(30)]);

  await detectRecords(token, records.slice(4, 30));

  expect(summarizeTrips(TRACK_START, await fetchTrips(operator))).toEqual([
    [0, 5, 5],
    [12, 17, 5],
  ]);
});

test('keeps each typed place with its part of a split trip', async () => {
  const { operator, token } = await createTrackedVehicle();
  const records = createTrackRecords([createDrive(5), createStop(7), createDrive(5), createStop(6)]);
  await detectRecords(token, [...records.slice(0, 4), ...records.slice(30)]);
  const [trip] = await fetchTrips(operator);
  await saveTrip(operator, trip, { start_place: 'Yard', end_place: 'Quarry' });

  await detectRecords(token, records.slice(4, 30));

  const coordinates = expect.stringMatching(/^\d+\.\d+, \d+\.\d+$/);
  expect(await fetchTrips(operator)).toMatchObject([
    { start_place: 'Yard', end_place: coordinates },
    { start_place: coordinates, end_place: 'Quarry' },
  ]);
});

test('keeps the assigned driver of a trip that is extended', async () => {
  const { admin, trip, detectLateRecords } = await createPartialTrip();
  await saveTrip(admin, trip, { user_id: admin.id });

  await detectLateRecords();

  expect(await fetchTrips(admin)).toMatchObject([{ km: 10, user_id: admin.id }]);
});

test('keeps an edited trip with its driver after the default driver has changed', async () => {
  const { admin, operator, vehicle, trip, detectLateRecords } = await createPartialTrip();
  await saveTrip(operator, trip, { purpose: 'Fetch pipes' });
  await fetchBody(admin, 'PUT', `/assets/${vehicle.id}`, { ...vehicle, default_driver_id: admin.id });

  await detectLateRecords();

  expect(await fetchTrips(operator)).toMatchObject([{ km: 10, purpose: 'Fetch pipes' }]);
});

test("removes a trip from the former driver's phone when detection finds another driver", async () => {
  const { admin, operator, vehicle, trip, detectLateRecords } = await createPartialTrip();
  await fetchBody(admin, 'PUT', `/assets/${vehicle.id}`, { ...vehicle, default_driver_id: admin.id });
  const { cursor } = await pullChanges(operator);

  await detectLateRecords();

  expect((await pullChanges(operator, cursor)).getDeletedIds('trips')).toEqual([trip.id]);
});

test('makes a merged trip private when one of its parts was', async () => {
  const { foreman, operator, firstTrip, secondTrip, detectLateRecords } = await createSplitTrip();
  await saveTrip(operator, firstTrip, { purpose: 'Fetch pipes' });
  await saveTrip(operator, secondTrip, { type: 'private' });

  await detectLateRecords();

  expect(await fetchTrips(foreman)).toMatchObject([{ km: 16, type: 'private', end_place: '' }]);
});

test("answers 410 to a queued edit of a trip that was merged into a colleague's", async () => {
  const { foreman, operator, firstTrip, secondTrip, detectLateRecords } = await createSplitTrip();
  await saveTrip(foreman, firstTrip, { user_id: foreman.id });
  await detectLateRecords();

  const response = await sendRequest(operator, 'PUT', `/trips/${secondTrip.id}`, { ...secondTrip, purpose: 'Dentist' });

  expect(response).toMatchObject(createRefusal(410, 'record_deleted'));
});
