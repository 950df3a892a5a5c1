import { expect, test } from 'vitest';
import { createUser, getPastTimestamp, updateUser } from '../support/fixtures';
import { createRefusal, fetchBody, pullChanges, sendRequest } from '../support/requests';
import { confirmTrip, fetchTrips, saveTrip } from '../support/tripFixtures';
import { createDetectedTrip } from './detectRecords';

test("never changes an automatic trip's times and km", async () => {
  const { operator, trip } = await createDetectedTrip();

  const savedTrip = await confirmTrip(operator, trip, { km: 99, ended_at: getPastTimestamp(0) });

  expect(savedTrip).toEqual({ ...trip, state: 'confirmed', updated_at: expect.any(String) });
});

test('never takes a trip back to unconfirmed', async () => {
  const { operator, trip } = await createDetectedTrip();
  await confirmTrip(operator, trip);

  const savedTrip = await saveTrip(operator, trip, { state: 'unconfirmed', purpose: 'Fetch pipes' });

  expect(savedTrip).toMatchObject({ state: 'confirmed', purpose: 'Fetch pipes' });
});

test('keeps a correction when an earlier edit arrives late', async () => {
  const { operator, trip } = await createDetectedTrip();
  await confirmTrip(operator, trip, { purpose: 'Correction' });

  const savedTrip = await confirmTrip(operator, trip, { purpose: 'Typo', updated_at: getPastTimestamp(1) });

  expect(savedTrip.purpose).toBe('Correction');
});

test('hides a trip from other operators', async () => {
  const { admin } = await createDetectedTrip();
  const colleague = await createUser(admin);

  expect(await fetchTrips(colleague)).toEqual([]);
  expect((await pullChanges(colleague)).getRecords('trips')).toEqual([]);
});

test("answers 404 to an operator who edits a colleague's trip", async () => {
  const { admin, trip } = await createDetectedTrip();

  const response = await sendRequest(await createUser(admin), 'PUT', `/trips/${trip.id}`, trip);

  expect(response).toMatchObject(createRefusal(404, 'not_found'));
});

test("refuses a foreman's confirmation of a driver's trip", async () => {
  const { foreman, trip } = await createDetectedTrip();

  const response = await sendRequest(foreman, 'PUT', `/trips/${trip.id}`, { ...trip, state: 'confirmed' });

  expect(response).toMatchObject(createRefusal(403, 'forbidden'));
});

test("sends an assigned trip to its driver's phone", async () => {
  const { foreman, operator, trip } = await createDetectedTrip({ default_driver_id: null });
  const { cursor } = await pullChanges(operator);

  await fetchBody(foreman, 'PUT', `/trips/${trip.id}`, { user_id: operator.id });

  expect((await pullChanges(operator, cursor)).getRecords('trips')).toEqual([{ ...trip, user_id: operator.id }]);
});

test("removes a reassigned trip from the former driver's phone", async () => {
  const { admin, foreman, operator, trip } = await createDetectedTrip();
  const { cursor } = await pullChanges(operator);

  await saveTrip(foreman, trip, { user_id: admin.id });

  expect((await pullChanges(operator, cursor)).getDeletedIds('trips')).toEqual([trip.id]);
});

test('refuses to reassign a confirmed trip', async () => {
  const { foreman, operator, trip } = await createDetectedTrip();
  await confirmTrip(operator, trip);

  const response = await sendRequest(foreman, 'PUT', `/trips/${trip.id}`, { user_id: foreman.id });

  expect(response).toMatchObject(createRefusal(409, 'trip_confirmed'));
});

test("ignores an operator's change of driver", async () => {
  const { foreman, operator, trip } = await createDetectedTrip();

  expect(await saveTrip(operator, trip, { user_id: foreman.id })).toMatchObject({ user_id: operator.id });
});

test('refuses to assign a trip to a deactivated user', async () => {
  const { admin, operator, trip } = await createDetectedTrip({ default_driver_id: null });
  await updateUser(admin, operator, { is_active: false });

  const response = await sendRequest(admin, 'PUT', `/trips/${trip.id}`, { user_id: operator.id });

  expect(response).toMatchObject(createRefusal(409, 'user_inactive'));
});

test("keeps the driver's edit when an assignment is repeated", async () => {
  const { foreman, operator, trip } = await createDetectedTrip();
  const editedTrip = await saveTrip(operator, trip, { purpose: 'Fetch pipes' });

  expect(await fetchBody(foreman, 'PUT', `/trips/${trip.id}`, { user_id: operator.id })).toEqual(editedTrip);
});
