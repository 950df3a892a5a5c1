import { screen } from '@testing-library/react-native';
import { createCompanyAdmin, createCrew, createUser, updateUser } from '../../../server/test/support/fixtures';
import { launchSignedIn } from '../support/launchApp';

test("leaves the office's screens out of an operator's More tab", async () => {
  await launchSignedIn((await createCrew()).operator, '/more');

  await screen.findByText('My account');

  expect(screen.queryByText('Office')).toBeNull();
});

test('closes Administration when the admin is demoted', async () => {
  const admin = await createCompanyAdmin();
  const secondAdmin = await createUser(admin, { role: 'admin' });
  await launchSignedIn(secondAdmin, '/administration');
  await screen.findByText('Invitations and roles');

  await updateUser(admin, secondAdmin, { role: 'operator' });

  expect(await screen.findByRole('heading', { name: 'My Day' })).toBeOnTheScreen();
});
