import { screen, waitFor } from '@testing-library/react-native';
import {
  createCompanyAdmin,
  createCrew,
  extractPasswordCode,
  inviteUser,
  updateUser,
} from '../../../server/test/support/fixtures';
import { callControlRoute } from '../../../server/test/support/requests';
import { enterText, pressButton, submitSignIn } from '../support/interactions';
import { launchApp, launchSignedIn, restartApp } from '../support/launchApp';
import { createPhone } from '../support/phones';

async function submitEmailedCode(recipient) {
  await waitFor(async () => expect(await callControlRoute('/mails', { recipient })).toHaveLength(1));
  const [mail] = await callControlRoute('/mails', { recipient });
  await enterText('Code', extractPasswordCode(mail));
  await enterText('New password', 'a new password');
  await pressButton('Save and sign in');
}

test('an invited user sets a password and reaches My Day', async () => {
  const { email } = await inviteUser(await createCompanyAdmin());
  launchApp(createPhone());

  await enterText('E-mail', email);
  await pressButton('I have a code');
  await submitEmailedCode(email);

  expect(await screen.findByText('No work planned today.')).toBeOnTheScreen();
});

test('a user who forgot the password resets it and reaches My Day', async () => {
  const { email } = await createCompanyAdmin();
  launchApp(createPhone());

  await enterText('E-mail', email);
  await pressButton('Forgot password');
  await pressButton('Send code');
  await submitEmailedCode(email);

  expect(await screen.findByRole('heading', { name: 'My Day' })).toBeOnTheScreen();
});

test('explains an incorrect password', async () => {
  const admin = await createCompanyAdmin();
  launchApp(createPhone());

  await submitSignIn({ ...admin, password: 'incorrect' });

  expect(await screen.findByText('The e-mail address or the password is wrong.')).toBeOnTheScreen();
});

test('shows a malformed address beside its field', async () => {
  launchApp(createPhone());

  await submitSignIn({ email: 'erik', password: 'password' });

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
});

test('stays signed out after a restart', async () => {
  const phone = await launchSignedIn(await createCompanyAdmin(), '/account');
  await pressButton('Sign out');
  await screen.findByLabelText('Password');

  restartApp(phone);

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('returns to sign-in when the user is deactivated', async () => {
  const { admin, operator } = await createCrew();
  await launchSignedIn(operator);

  await updateUser(admin, operator, { is_active: false });

  expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
});
