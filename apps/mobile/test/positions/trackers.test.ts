import { screen, waitFor } from '@testing-library/react-native';
import { createRecord, createTrackedVehicle } from '../../../server/test/positions/trackerFixtures';
import { ingestPositions } from '../../../server/test/support/ingestPositions';
import { enterText, pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

test("a new key's address takes a phone's position", async () => {
  const { admin } = await createTrackedVehicle();
  const phone = await launchSignedIn(admin, '/administration/trackers');
  const copyText = jest.spyOn(phone.clipboard, 'copyText');

  await pressButton('New tracker key');
  await enterText('Name', 'Phone in Van 4');
  await pressButton('Create key');
  await pressButton('Copy address');

  await waitFor(() => expect(copyText).toHaveBeenCalled());
  const response = await fetch(`${copyText.mock.calls[0][0]}?id=TRK-1&lat=59&lon=18`);
  expect(await response.json()).toMatchObject({ accepted_count: 1 });
});

test('revoking a key stops its trackers', async () => {
  const { admin, token } = await createTrackedVehicle();
  await launchSignedIn(admin, '/administration/trackers');
  await pressButton('Tracker keys');

  await pressButton('Revoke Test trackers');

  await waitFor(() => expect(screen.queryAllByText('Test trackers').length).toBe(0));
  await expect(ingestPositions(token, createRecord())).rejects.toThrow('answered 401');
});

test('shows a tracker that has never sent a position', async () => {
  const { admin } = await createTrackedVehicle();

  await launchSignedIn(admin, '/administration/trackers');

  expect(await screen.findByRole('button', { name: 'Van 4, TRK-1, Never heard from' })).toBeOnTheScreen();
});

test('shows a tracker that sends without being linked', async () => {
  const { admin, token } = await createTrackedVehicle();
  await ingestPositions(token, createRecord({ tracker_id: 'TRK-9' }));

  await launchSignedIn(admin, '/administration/trackers');

  expect(await screen.findByRole('button', { name: /^TRK-9, Not linked.*Last heard/ })).toBeOnTheScreen();
});
