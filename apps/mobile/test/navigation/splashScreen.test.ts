import { screen, waitFor } from '@testing-library/react-native';
import { createCompanyAdmin } from '../../../server/test/support/fixtures';
import { launchApp, launchSignedIn } from '../support/launchApp';
import { createPhone } from '../support/phones';

test('keeps the splash screen until the sign-in screen shows', async () => {
  const phone = createPhone();

  launchApp(phone);

  expect(phone.splashScreen.hideScreen).not.toHaveBeenCalled();
  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() => expect(phone.splashScreen.hideScreen).toHaveBeenCalled());
});

test('hides the splash screen when a session is restored', async () => {
  const phone = await launchSignedIn(await createCompanyAdmin());

  await waitFor(() => expect(phone.splashScreen.hideScreen).toHaveBeenCalled());
});
