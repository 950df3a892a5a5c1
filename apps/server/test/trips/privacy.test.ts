import { expect, test } from 'vitest';
import { createRefusal, fetchBody, pullChanges, sendRequest } from '../support/requests';
import {
  confirmTrip,
  createDrive,
  createManualTrip,
  createStop,
  createTrackedVehicle,
  createTrackRecords,
  fetchTrips,
  saveTrip,
  TRACK_DATE,
} from '../support/tripFixtures';
import { createDetectedTrip, detectRecords } from './detectRecords';
import { downloadLogPdf, downloadLogSheets } from './downloadLog';

const PRIVATE_END = '59.28993, 18.00000';
const PRIVATE_DETAILS = { type: 'private', start_place: 'Cottage', purpose: 'Dentist', contact_name: 'Dr Ek' };
const PRIVATE_TEXTS = ['Cottage', '59.28993', 'Dentist', 'Dr Ek'];
const EXPORT_QUERY = `period=${TRACK_DATE.slice(0, 7)}`;

const records = createTrackRecords([createDrive(10), createStop(30), createDrive(5), createStop(6)]);

/** Creates a private trip, and an unconfirmed trip from where it ended. */
async function createPrivateTrip() {
  const setup = await createTrackedVehicle();
  await detectRecords(setup.token, records);
  const [trip, nextTrip] = await fetchTrips(setup.operator);
  return { ...setup, nextTrip, trip: await confirmTrip(setup.operator, trip, PRIVATE_DETAILS) };
}

async function fetchHistoryTimes(user, vehicle) {
  const { items } = await fetchBody(user, 'GET', `/assets/${vehicle.id}/positions?date=${TRACK_DATE}`);
  return items.map((position) => position.at);
}

test.each([
  ['sync', async (user) => (await pullChanges(user)).pages],
  ['the list', fetchTrips],
  ['the PDF', (user, assetId) => downloadLogPdf(user, assetId, EXPORT_QUERY)],
  ['the XLSX', (user, assetId) => downloadLogSheets(user, assetId, EXPORT_QUERY)],
])("shows a private trip's places, purpose and contact only to its driver in %s", async (_name, readContent) => {
  const { admin, operator, vehicle } = await createPrivateTrip();

  const driverContent = JSON.stringify(await readContent(operator, vehicle.id));
  const adminContent = JSON.stringify(await readContent(admin, vehicle.id));

  expect(PRIVATE_TEXTS.filter((text) => driverContent.includes(text))).toEqual(PRIVATE_TEXTS);
  expect(PRIVATE_TEXTS.filter((text) => adminContent.includes(text))).toEqual([]);
});

test("shows a private trip's times and km to a foreman", async () => {
  const { foreman, trip } = await createPrivateTrip();

  const [listedTrip] = await fetchTrips(foreman);

  expect(listedTrip).toEqual({ ...trip, start_place: '', end_place: '', purpose: '', contact_name: null });
});

test("replaces the places that a foreman's phone held before the trip became private", async () => {
  const { foreman, operator, token } = await createTrackedVehicle();
  await detectRecords(token, records);
  const { cursor } = await pullChanges(foreman);

  await confirmTrip(operator, (await fetchTrips(operator))[0], PRIVATE_DETAILS);

  const changedTrips = (await pullChanges(foreman, cursor)).getRecords('trips');
  expect(changedTrips).toMatchObject([{ start_place: '' }, { start_place: '' }]);
});

test('hides the start of a trip that is detected after a private trip', async () => {
  const { foreman, operator, token, trip } = await createDetectedTrip();
  await confirmTrip(operator, trip, PRIVATE_DETAILS);

  await detectRecords(token, records.slice(70));

  expect((await fetchTrips(foreman))[1]).toMatchObject({ km: 5, start_place: '' });
});

test("hides the next trip's start from a foreman who becomes its driver and confirms it", async () => {
  const { foreman, nextTrip } = await createPrivateTrip();

  const assignedTrip = await fetchBody(foreman, 'PUT', `/trips/${nextTrip.id}`, { user_id: foreman.id });
  const confirmedTrip = await confirmTrip(foreman, assignedTrip);

  expect([assignedTrip.start_place, confirmedTrip.start_place]).toEqual(['', '']);
});

test("shows the next trip's start once the driver has named it and confirmed a business trip", async () => {
  const { foreman, operator, nextTrip } = await createPrivateTrip();

  await confirmTrip(operator, nextTrip, { start_place: 'Huddinge' });

  expect((await fetchTrips(foreman))[1].start_place).toBe('Huddinge');
});

test("shows the next trip's start again when the private trip becomes a business trip", async () => {
  const { foreman, operator, trip } = await createPrivateTrip();

  await saveTrip(operator, trip, { type: 'business' });

  expect((await fetchTrips(foreman))[1].start_place).toBe(PRIVATE_END);
});

test('refuses to reassign an unconfirmed private trip', async () => {
  const { foreman, operator, trip } = await createDetectedTrip();
  await saveTrip(operator, trip, PRIVATE_DETAILS);

  const response = await sendRequest(foreman, 'PUT', `/trips/${trip.id}`, { user_id: foreman.id });

  expect(response).toMatchObject(createRefusal(409, 'trip_confirmed'));
});

test("leaves a private trip and the stop after it out of a foreman's history", async () => {
  const { foreman, vehicle, nextTrip } = await createPrivateTrip();

  expect((await fetchHistoryTimes(foreman, vehicle))[0]).toBe(nextTrip.started_at);
});

test("keeps a private trip in its driver's history", async () => {
  const { operator, vehicle, trip } = await createPrivateTrip();

  expect((await fetchHistoryTimes(operator, vehicle))[0]).toBe(trip.started_at);
});

test('keeps the stop hidden when a colleague adds a manual trip during it', async () => {
  const { foreman, vehicle, nextTrip } = await createPrivateTrip();

  await createManualTrip(foreman, vehicle.id, { started_at: records[30].at, ended_at: records[40].at });

  expect((await fetchHistoryTimes(foreman, vehicle))[0]).toBe(nextTrip.started_at);
});

test("answers 404 to a foreman who asks for a private trip's end position", async () => {
  const { foreman, trip } = await createPrivateTrip();

  const response = await sendRequest(foreman, 'GET', `/trips/${trip.id}/end-position`);

  expect(response).toMatchObject(createRefusal(404, 'not_found'));
});

test("hides the next trip's named start while that trip is unconfirmed", async () => {
  const { foreman, operator, nextTrip } = await createPrivateTrip();

  await saveTrip(operator, nextTrip, { start_place: 'Dental clinic' });

  expect((await fetchTrips(foreman))[1].start_place).toBe('');
});

test('hides the start of a trip when a private manual trip is added before it', async () => {
  const { foreman, operator, vehicle } = await createDetectedTrip();
  const times = { started_at: `${TRACK_DATE}T05:00:00Z`, ended_at: `${TRACK_DATE}T05:30:00Z` };

  await createManualTrip(operator, vehicle.id, { ...times, type: 'private' });

  expect((await fetchTrips(foreman))[1]).toMatchObject({ source: 'auto', start_place: '' });
});

test("keeps the next trip's start hidden when a colleague adds a manual trip before it", async () => {
  const { foreman, vehicle, nextTrip } = await createPrivateTrip();

  await createManualTrip(foreman, vehicle.id, { started_at: records[30].at, ended_at: records[40].at });

  expect((await fetchTrips(foreman))[2]).toMatchObject({ id: nextTrip.id, start_place: '' });
});
