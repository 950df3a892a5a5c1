import { expect, test } from 'vitest';
import { createCrew } from '../support/fixtures';
import { fetchBody, pullChanges } from '../support/requests';
import { confirmTrip, createKnownPlace, getPointAtKm, fetchTrips } from '../support/tripFixtures';
import { createDetectedTrip } from './detectRecords';

test("names an unconfirmed trip's end when it is saved as a known place", async () => {
  const { foreman, trip } = await createDetectedTrip();

  await createKnownPlace(foreman, 'Gravel pit', await fetchBody(foreman, 'GET', `/trips/${trip.id}/end-position`));

  expect(await fetchTrips(foreman)).toEqual([{ ...trip, end_place: 'Gravel pit' }]);
});

test("leaves a confirmed trip's places alone", async () => {
  const { foreman, operator, trip } = await createDetectedTrip();
  const confirmedTrip = await confirmTrip(operator, trip);

  await createKnownPlace(foreman, 'Gravel pit', getPointAtKm(10));

  expect(await fetchTrips(operator)).toEqual([confirmedTrip]);
});

test('removes a deleted place from phones', async () => {
  const { foreman, operator } = await createCrew();
  const place = await createKnownPlace(foreman, 'Yard', getPointAtKm(0));
  const { cursor } = await pullChanges(operator);

  await fetchBody(foreman, 'DELETE', `/gazetteer-entries/${place.id}`);

  expect((await pullChanges(operator, cursor)).getDeletedIds('gazetteer_entries')).toEqual([place.id]);
});
