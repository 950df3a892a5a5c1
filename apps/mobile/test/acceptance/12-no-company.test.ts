import { screen } from '@testing-library/react-native';
import { createCrew, updateUser } from '../../../server/test/support/fixtures';
import { submitSignIn } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createPhone } from '../support/phones';

test('an account without a company sees the "not set up" message, and no data loads', async () => {
  const { admin, operator } = await createCrew();
  await updateUser(admin, operator, { is_active: false });
  const phone = createPhone();
  launchApp(phone);

  await submitSignIn(operator);

  expect(await screen.findByText('Your company has not set up access.')).toBeOnTheScreen();
  expect(phone.network.requestLines).toEqual(['POST /auth/sign-in']);
});
