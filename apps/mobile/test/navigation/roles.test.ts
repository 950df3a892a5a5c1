import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { createCompanyAdmin, createCrew, createUser, updateUser } from '../../../server/test/support/fixtures';
import { ADMIN_ROUTES } from '../../src/features/navigation/restrictedRoutes';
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

test('closes Plan Day when the foreman is demoted', async () => {
  const { admin, foreman } = await createCrew();
  await launchSignedIn(foreman, '/plan');
  await screen.findByText('Add job');

  await updateUser(admin, foreman, { role: 'operator' });

  expect(await screen.findByRole('heading', { name: 'My Day' })).toBeOnTheScreen();
});

test('restricts every route under administration to admins', () => {
  const paths = readdirSync(join(__dirname, '../../src/app/(signed-in)/administration'), { recursive: true });

  const routes = paths
    .filter((path) => path.endsWith('.tsx'))
    .map((path) => `administration/${path.replace('.tsx', '')}`);

  expect(new Set(ADMIN_ROUTES)).toEqual(new Set(routes));
});
