import { screen } from '@testing-library/react-native';
import { createCrew } from '../../../server/test/support/fixtures';
import {
  createKnownPlace,
  createManualTrip,
  createTrackedVehicle,
  getPointAtKm,
} from '../../../server/test/support/tripFixtures';
import { enterText, pressButton, selectOption } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';
import { layOutLists } from '../support/layOutLists';
import { createDetectedTrip, launchOnTrackDate, waitForTrips } from './tripFixtures';

beforeEach(layOutLists);

test("opens a person's log from their count of unconfirmed trips", async () => {
  const { foreman } = await createDetectedTrip();
  await launchSignedIn(foreman, '/trips/review');

  await pressButton('Erik Operator, 1 unconfirmed');

  expect(await screen.findByLabelText(/Van 4, 10 km, Erik Operator/)).toBeOnTheScreen();
});

test('lists people with unconfirmed trips first', async () => {
  const { foreman } = await createDetectedTrip();

  await launchSignedIn(foreman, '/trips/review');

  await screen.findByText('1 unconfirmed');
  expect(screen.getAllByText(/^(Anna Admin|Erik Operator)$/)[0]).toHaveTextContent('Erik Operator');
});

test("shows only the times, km and driver of a private trip in a vehicle's log", async () => {
  const { foreman, operator, vehicle } = await createTrackedVehicle();
  await createManualTrip(operator, vehicle.id, { type: 'private', purpose: 'Dentist' });
  await launchOnTrackDate(foreman, '/trips/review');

  await pressButton('By vehicle', 'radio');
  await pressButton('Van 4');

  expect(await screen.findByLabelText(/ · Van 4, 23.4 km, Erik Operator, Private$/)).toBeOnTheScreen();
});

test('assigns a trip that has no driver', async () => {
  const { foreman, operator } = await createDetectedTrip({ default_driver_id: null });
  await launchSignedIn(foreman, '/trips/review');

  await pressButton('Trips without a driver (1)');
  await selectOption('Assign driver', operator.name);

  expect(await screen.findByText('Every trip has a driver')).toBeOnTheScreen();
  await waitForTrips(operator, [{ user_id: operator.id }]);
});

test("saves a trip's end as a known place", async () => {
  const { foreman, trip } = await createDetectedTrip();
  await launchSignedIn(foreman, `/trips/${trip.id}`);

  await pressButton('Save destination as known place');
  await enterText('Name', 'Gravel pit');
  await pressButton('Save place');

  expect(await screen.findByText('Gravel pit')).toBeOnTheScreen();
});

test("takes the pin from a trip's coordinates when its end position does not load", async () => {
  const { foreman, trip } = await createDetectedTrip();
  const phone = await launchSignedIn(foreman, `/trips/${trip.id}`);
  phone.network.dropNextResponse(/end-position/);

  await pressButton('Save destination as known place');

  expect(await screen.findByText('Radius 200 m')).toBeOnTheScreen();
});

test('asks for the location of a known place that has none', async () => {
  await launchSignedIn((await createCrew()).foreman, '/known-places/new');

  await enterText('Name', 'Yard');
  await pressButton('Save place');

  expect(await screen.findByText('Choose where the place is.')).toBeOnTheScreen();
});

test('deletes a known place', async () => {
  const { foreman } = await createCrew();
  await createKnownPlace(foreman, 'Yard', getPointAtKm(0));
  await launchSignedIn(foreman, '/known-places');

  await pressButton('Yard');
  await pressButton('Delete place');

  expect(await screen.findByText('No known places yet')).toBeOnTheScreen();
});
