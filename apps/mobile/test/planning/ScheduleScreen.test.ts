import { screen } from '@testing-library/react-native';
import { createJob, createWorkDay, getDate, publishPlan } from '../../../server/test/support/fixtures';
import { pressButton } from '../support/interactions';
import { launchSignedIn, restartApp } from '../support/launchApp';

test("opens tomorrow's job from My Day offline", async () => {
  const { foreman, operator, job } = await createWorkDay();
  await createJob(foreman, { ...job, date: getDate(1), notes: 'Use the east gate.' });
  await publishPlan(foreman, getDate(1));
  const phone = await launchSignedIn(operator);
  phone.network.setOnline(false);
  restartApp(phone);

  await pressButton('Tomorrow, 07:00–16:00 · Storängen sewer');

  expect(await screen.findByText('Use the east gate.')).toBeOnTheScreen();
});

test("says that a day has no job when it has only a draft and a colleague's job", async () => {
  const { foreman, job } = await createWorkDay();
  await createJob(foreman, { ...job, user_id: foreman.id });

  await launchSignedIn(foreman, `/schedule?date=${getDate()}`);

  expect(await screen.findByText('You have no job on this day.')).toBeOnTheScreen();
});

test('starts from today when the link has a malformed date', async () => {
  await launchSignedIn((await createWorkDay()).operator, '/schedule?date=soon');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
