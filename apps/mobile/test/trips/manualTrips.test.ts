import { screen } from '@testing-library/react-native';
import {
  createKnownPlace,
  createManualTrip,
  createTrackedVehicle,
  getPointAtKm,
  TRACK_DATE,
} from '../../../server/test/support/tripFixtures';
import { enterText, pickDateTime, pressButton, selectOption } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';
import { layOutLists } from '../support/layOutLists';
import { createDetectedTrip, launchOnTrackDate, waitForTrips } from './tripFixtures';

beforeEach(layOutLists);

test('sends a trip that was added offline', async () => {
  const { foreman, operator, vehicle } = await createTrackedVehicle();
  await createKnownPlace(foreman, 'Yard', getPointAtKm(0));
  const phone = await launchOnTrackDate(operator, '/trips');
  phone.network.setOnline(false);

  await pressButton('Add trip');
  await enterText('Distance (km)', '23,4');
  await pickDateTime('Departure', '06:02');
  await pickDateTime('Arrival', '06:31');
  await selectOption('Choose where the trip started', 'Yard');
  await pressButton('Save trip');
  await screen.findByText('Pending');
  phone.network.setOnline(true);

  await waitForTrips(operator, [{ asset_id: vehicle.id, date: TRACK_DATE, km: 23.4, start_place: 'Yard' }]);
});

test('ends a manual trip on the next day when it arrives after midnight', async () => {
  const { operator } = await createTrackedVehicle();
  await launchSignedIn(operator, '/trips/new');

  await pickDateTime('Date', '2026-05-12');
  await enterText('Distance (km)', '40');
  await pickDateTime('Departure', '23:40');
  await pickDateTime('Arrival', '00:20');
  await pressButton('Save trip');

  await waitForTrips(operator, [{ started_at: '2026-05-12T21:40:00.000Z', ended_at: '2026-05-12T22:20:00.000Z' }]);
});

test('warns about a manual trip that overlaps another trip', async () => {
  const { operator } = await createDetectedTrip();
  await launchSignedIn(operator, '/trips/new');

  await pickDateTime('Date', TRACK_DATE);
  await pickDateTime('Departure', '06:30');
  await pickDateTime('Arrival', '09:00');

  expect(await screen.findByText(/^This vehicle already has a trip at/)).toBeOnTheScreen();
});

test('deletes a manual trip', async () => {
  const { operator, vehicle } = await createTrackedVehicle();
  const trip = await createManualTrip(operator, vehicle.id);
  await launchSignedIn(operator, `/trips/${trip.id}`);

  await pressButton('Delete trip');

  await waitForTrips(operator, []);
});
