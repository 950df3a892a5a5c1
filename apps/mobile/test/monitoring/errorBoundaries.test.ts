import { screen, waitFor } from '@testing-library/react-native';
import { createDirectConversation } from '../../../server/test/support/chatFixtures';
import { createCompanyAdmin } from '../../../server/test/support/fixtures';
import { pressButton } from '../support/interactions';
import { launchApp, launchSignedIn, navigateTo } from '../support/launchApp';
import { createPhone } from '../support/phones';

const error = new Error('native module failed');

// React prints every error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

/** Opens My account, whose first attempt throws. Returns the errors that the app reported. */
async function openFailingScreen() {
  const phone = await launchSignedIn(await createCompanyAdmin(), '/outbox');
  await screen.findByText('No work planned today.', { includeHiddenElements: true });
  const subscription = jest.spyOn(phone.appLifecycle, 'subscribeToForeground').mockImplementation(() => {
    throw error;
  });

  navigateTo('/account');
  subscription.mockRestore();

  await screen.findByText('Something went wrong');
  return phone.errorReporter.reportError.mock.calls.splice(0).flat();
}

test("reports a screen's error", async () => {
  expect(await openFailingScreen()).toEqual([error]);
});

test('shows a failed screen on the next attempt', async () => {
  await openFailingScreen();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('leaves a failed screen', async () => {
  await openFailingScreen();

  await pressButton('Go back');

  await waitFor(() => expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen());
});

test("removes a failed screen's header button", async () => {
  const { sender, conversation } = await createDirectConversation();
  const phone = await launchSignedIn(sender);
  jest.spyOn(phone.pushReceiver, 'suppressConversation').mockImplementation(() => {
    throw error;
  });

  navigateTo(`/conversations/${conversation.id}`);
  await screen.findByText('Something went wrong');

  expect(screen.queryByRole('button', { name: 'Chat menu' })).not.toBeOnTheScreen();
  phone.errorReporter.reportError.mockClear();
});

test('recovers from a failed start', async () => {
  const phone = createPhone();
  const getItem = jest.spyOn(phone.secureStore, 'getItem').mockRejectedValue(error);
  launchApp(phone);
  await screen.findByText('Something went wrong');
  getItem.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  phone.errorReporter.reportError.mockClear();
});

test('hides the splash screen after a failed start', async () => {
  const phone = createPhone();
  jest.spyOn(phone.secureStore, 'getItem').mockRejectedValue(error);

  launchApp(phone);

  await waitFor(() => expect(phone.splashScreen.hideScreen).toHaveBeenCalled());
  phone.errorReporter.reportError.mockClear();
});

test('tags reports with the company until sign-out', async () => {
  const user = await createCompanyAdmin();
  const phone = await launchSignedIn(user, '/account');

  await pressButton('Sign out');

  await waitFor(() => expect(phone.errorReporter.setCompanyId.mock.calls).toEqual([[user.company_id], [null]]));
});
