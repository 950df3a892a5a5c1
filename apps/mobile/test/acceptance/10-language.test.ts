import { screen, waitFor } from '@testing-library/react-native';
import { createCrew } from '../../../server/test/support/fixtures';
import { pullChanges } from '../../../server/test/support/requests';
import { pressButton, submitSignIn } from '../support/interactions';
import { launchSignedIn, restartApp } from '../support/launchApp';
import { createPhone } from '../support/phones';

test('switching to Swedish changes the labels at once, also on the screens beneath', async () => {
  const { operator } = await createCrew();
  await launchSignedIn(operator, '/account');

  await pressButton('Svenska', 'radio');

  expect(await screen.findByText('Logga ut')).toBeOnTheScreen();
  expect(screen.getByText('Inget arbete planerat i dag.', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Swedish persists after signing in again on another phone', async () => {
  const { operator } = await createCrew();
  await launchSignedIn(operator, '/account');
  await pressButton('Svenska', 'radio');
  await waitFor(async () => {
    expect((await pullChanges(operator)).getRecords('users')).toContainEqual(
      expect.objectContaining({ language: 'sv' }),
    );
  });

  restartApp(createPhone());
  await submitSignIn(operator);

  expect(await screen.findByRole('heading', { name: 'Min dag' })).toBeOnTheScreen();
});
