import { screen, within } from '@testing-library/react-native';
import { createRecord, createTrackedVehicle } from '../../../server/test/positions/trackerFixtures';
import { createUser, getPastTimestamp } from '../../../server/test/support/fixtures';
import { ingestPositions } from '../../../server/test/support/ingestPositions';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

test('the marker of a tracker that stopped 20 minutes ago is grey and labelled offline', async () => {
  const { admin, token } = await createTrackedVehicle();
  await ingestPositions(token, createRecord({ at: getPastTimestamp(20) }));
  await launchSignedIn(await createUser(admin));

  await pressButton('Map', 'tab');

  const marker = within(await screen.findByRole('button', { name: /Van 4/ }));
  expect(marker.getByText('Van 4 · offline')).toBeOnTheScreen();
  expect(marker.getByTestId('marker-symbol')).toHaveStyle({ backgroundColor: '#5F6773' });
});
