import { screen } from '@testing-library/react-native';
import { getPastTimestamp } from '../../../server/test/support/fixtures';
import { createTrackedVehicle, ingestDrive } from '../../../server/test/support/tripFixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';
import { layOutLists } from '../support/layOutLists';

test('lists one unconfirmed trip after a 10-minute drive and a 6-minute stop', async () => {
  const { operator, token } = await createTrackedVehicle();
  await ingestDrive(token, getPastTimestamp(16));
  layOutLists();
  await launchSignedIn(operator);

  await pressButton('Unconfirmed trips (1)');

  expect(await screen.findAllByLabelText(/ · Van 4, 10 km, .*, Unconfirmed$/)).toHaveLength(1);
});
