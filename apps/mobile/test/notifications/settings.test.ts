import { screen, waitFor } from '@testing-library/react-native';
import { createCompanyAdmin } from '../../../server/test/support/fixtures';
import { pullChanges } from '../../../server/test/support/requests';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';
import { createPhone } from '../support/phones';

const BANNER_TEXT = 'Notifications are turned off on this phone.';

async function launchWithoutPermission() {
  const phone = createPhone();
  phone.pushReceiver.isPermitted = false;
  return launchSignedIn(await createCompanyAdmin(), '/account', phone);
}

test.each([
  ['Messages', 'notify_messages'],
  ["Next day's plan", 'notify_plan'],
  ['Deviations', 'notify_deviations'],
])('turning off "%s" offline reaches the server on reconnect', async (name, setting) => {
  const user = await createCompanyAdmin();
  const phone = await launchSignedIn(user, '/account');
  phone.network.setOnline(false);

  await pressButton(name, 'switch');
  await screen.findByRole('switch', { name, checked: false });
  phone.network.setOnline(true);

  const expected = { notify_messages: true, notify_plan: true, notify_deviations: true, [setting]: false };
  await waitFor(async () => expect((await pullChanges(user)).getRecords('users')).toMatchObject([expected]));
});

test('links to the system settings when permission is denied', async () => {
  const phone = await launchWithoutPermission();

  await pressButton('Settings');

  await waitFor(() => expect(phone.linkOpener.openSystemSettings).toHaveBeenCalled());
});

test('removes the banner when the user returns with permission', async () => {
  const phone = await launchWithoutPermission();
  await screen.findByText(BANNER_TEXT);

  phone.appLifecycle.setForeground(false);
  phone.pushReceiver.isPermitted = true;
  phone.appLifecycle.setForeground(true);

  await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen());
});
