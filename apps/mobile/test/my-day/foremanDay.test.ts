import { screen, waitFor } from '@testing-library/react-native';
import { createCrew, createWorkDay } from '../../../server/test/support/fixtures';
import { reportDeviation } from '../../../server/test/support/reportDeviation';
import { submitCheck } from '../../../server/test/support/submitCheck';
import { createTrackedVehicle, fetchTrips, ingestDrive } from '../../../server/test/support/tripFixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

async function createUnassignedTrip() {
  const { token, ...crew } = await createTrackedVehicle({ default_driver_id: null });
  await ingestDrive(token);
  await waitFor(async () => expect(await fetchTrips(crew.foreman)).toHaveLength(1));
  return crew;
}

test('leads a foreman to the trips without a driver', async () => {
  await launchSignedIn((await createUnassignedTrip()).foreman);

  await pressButton('Trips without a driver (1), Van 4');

  await waitFor(() => expect(screen).toHavePathname('/trips/review/unassigned'));
});

test('gives an operator no to-do for a trip without a driver', async () => {
  await launchSignedIn((await createUnassignedTrip()).operator);

  await screen.findByText('No work planned today.');
  expect(screen.queryByText('To do')).toBeNull();
});

test('opens the only deviation to review without the list', async () => {
  const { foreman, operator } = await createCrew();
  const deviation = await reportDeviation(operator);
  await launchSignedIn(foreman);

  await pressButton('Deviations to review (1)');

  await waitFor(() => expect(screen).toHavePathname(`/deviations/${deviation.id}`));
});

test('leads a foreman to a failed check whose deviation was never sent', async () => {
  const { foreman, operator, asset } = await createWorkDay();
  await submitCheck(operator, asset.id, { results: [{ item_id: 'hydraulics', result: 'not_ok' }] });
  await launchSignedIn(foreman);

  await pressButton("The day's checks, 1 not OK · 0 missing · 0 OK");

  expect(await screen.findByText('Hydraulic hoses and leaks')).toBeOnTheScreen();
});

test("removes the day's checks once all have passed", async () => {
  const { foreman, operator, asset } = await createWorkDay();
  await launchSignedIn(foreman);
  await screen.findByText('0 not OK · 1 missing · 0 OK');

  await submitCheck(operator, asset.id);

  await waitFor(() => expect(screen.queryAllByText("The day's checks").length).toBe(0));
});

test("leads a foreman without a job to the crew's plan for today", async () => {
  await launchSignedIn((await createWorkDay()).foreman);

  await pressButton("Show the crew's jobs");

  expect(await screen.findByLabelText('Erik Operator, 07:00–16:00 · Excavator 22 t, Published')).toBeOnTheScreen();
});
