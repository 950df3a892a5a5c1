import { screen } from '@testing-library/react-native';
import { createCompanyAdmin, createCrew, generateEmail } from '../../../server/test/support/fixtures';
import { enterText, pressButton } from '../support/interactions';
import { launchSignedIn, navigateTo, restartApp } from '../support/launchApp';

test('lists an invited person', async () => {
  await launchSignedIn(await createCompanyAdmin(), '/administration/users');

  await pressButton('Invite person');
  await enterText('Name', 'Åsa Öberg');
  await enterText('E-mail', generateEmail());
  await pressButton('Foreman', 'radio');
  await pressButton('Send invitation');

  expect(await screen.findByLabelText('Åsa Öberg, Foreman, Invited')).toBeOnTheScreen();
});

test('lists a deactivated person as deactivated', async () => {
  const { admin, operator } = await createCrew();
  await launchSignedIn(admin, '/administration/users');

  await pressButton(operator.name);
  await pressButton('Deactivate');

  expect(await screen.findByLabelText('Erik Operator, Operator, Deactivated')).toBeOnTheScreen();
});

test('explains why the last admin cannot be deactivated', async () => {
  const admin = await createCompanyAdmin();
  await launchSignedIn(admin, `/administration/users/${admin.id}`);

  await pressButton('Deactivate');

  expect(
    await screen.findByText('The company needs an admin. First give that role to someone who has signed in.'),
  ).toBeOnTheScreen();
});

test('is read-only offline, and says why', async () => {
  const phone = await launchSignedIn(await createCompanyAdmin(), '/administration/users/new');

  phone.network.setOnline(false);

  expect(await screen.findByText('This needs a connection to the server.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send invitation' })).toBeDisabled();
});

test('keeps typed text across a restart', async () => {
  const phone = await launchSignedIn(await createCompanyAdmin(), '/administration/users/new');
  await enterText('Name', 'Åsa Öberg');

  restartApp(phone);
  await screen.findAllByRole('tab');
  navigateTo('/administration/users/new');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Åsa Öberg');
});

test('opens an empty form after a successful submit', async () => {
  await launchSignedIn(await createCompanyAdmin(), '/administration/users');
  await pressButton('Invite person');
  await enterText('Name', 'Åsa Öberg');
  await enterText('E-mail', generateEmail());
  await pressButton('Send invitation');

  await pressButton('Invite person');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});
