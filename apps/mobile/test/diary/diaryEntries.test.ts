import { DAY_MS } from '@groundworks/domain/common/dates';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createCrew, createProject, createWorkDay, getDate } from '../../../server/test/support/fixtures';
import { createDiaryEntry, fetchDiaryEntries } from '../../../server/test/support/siteFixtures';
import { takePhoto } from '../support/attachmentInteractions';
import { enterText, pickDateTime, pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

const FORECAST = 'Partly cloudy, 8 °C, 4 m/s';

async function openDiary() {
  const { admin, operator } = await createCrew();
  const project = await createProject(admin, { lat: 59.23, lon: 17.99 });
  const phone = await launchSignedIn(operator, `/projects/${project.id}?tab=diary`);
  return { operator, phone };
}

async function startEntry() {
  await pressButton('New diary entry');
  await enterText('What was done?', 'Laid pipe.');
}

test("saves today's forecast, credited to SMHI, as the weather", async () => {
  await openDiary();
  await startEntry();
  await screen.findByText('Forecast from SMHI (CC BY 4.0)');

  await pressButton('Save');

  expect(await screen.findByText(FORECAST)).toBeOnTheScreen();
});

test('saves the weather that the user typed over the forecast', async () => {
  await openDiary();
  await startEntry();
  await screen.findByDisplayValue(FORECAST);

  await enterText('Weather', 'Hail');
  await pressButton('Save');

  expect(await screen.findByText('Hail')).toBeOnTheScreen();
});

test("does not put today's forecast on an earlier day", async () => {
  await openDiary();
  await startEntry();
  await screen.findByDisplayValue(FORECAST);

  await pickDateTime('Date', getDate(-2));

  expect(screen.getByLabelText('Weather')).toHaveDisplayValue('');
});

test('saves while the weather request is unanswered', async () => {
  const { operator, phone } = await openDiary();
  phone.network.interceptRequests(/weather$/, () => new Promise(() => {}));
  await startEntry();

  await pressButton('Save');

  await waitFor(async () =>
    expect(await fetchDiaryEntries(operator)).toMatchObject([{ text: 'Laid pipe.', weather: '' }]),
  );
});

test('sends an entry written offline with its photo', async () => {
  const { operator, phone } = await openDiary();
  act(() => phone.network.setOnline(false));
  await startEntry();
  await pressButton('Add photo');
  await takePhoto();
  await screen.findByRole('button', { name: /^Photo 1 of 1/ });
  await pressButton('Save');
  await screen.findByText('Laid pipe.');

  act(() => phone.network.setOnline(true));

  await waitFor(async () =>
    expect(await fetchDiaryEntries(operator)).toMatchObject([{ photo_ids: [expect.any(String)] }]),
  );
});

test('keeps typed text after leaving the screen', async () => {
  await openDiary();
  await startEntry();

  act(() => router.back());
  await pressButton('New diary entry');

  expect(await screen.findByDisplayValue('Laid pipe.')).toBeOnTheScreen();
});

test('keeps the date of a draft that is saved days later', async () => {
  const { operator, phone } = await openDiary();
  await startEntry();
  act(() => router.back());
  phone.clock.setTime(new Date(Date.now() + 2 * DAY_MS).toISOString());

  await pressButton('New diary entry');
  await pressButton('Save');

  await waitFor(async () => expect(await fetchDiaryEntries(operator)).toMatchObject([{ date: getDate() }]));
});

test('leaves no draft when the keyboard commits an autocorrection after the save', async () => {
  const { phone } = await openDiary();
  await startEntry();
  // The toast is shown after the draft is deleted, and before the form unmounts.
  jest.spyOn(phone.dialogs, 'showToast').mockImplementation(() => {
    fireEvent.changeText(screen.getByLabelText('What was done?'), 'Laid pipes.');
  });

  await pressButton('Save');
  await pressButton('New diary entry');

  expect(await screen.findByLabelText('What was done?')).toHaveDisplayValue('');
});

test('says that the diary is empty when the server has no older entries', async () => {
  await openDiary();

  await pressButton('Show older');

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test("lets a foreman delete an operator's entry", async () => {
  const { operator, foreman, project } = await createWorkDay();
  await createDiaryEntry(operator, project);
  await launchSignedIn(foreman, `/projects/${project.id}?tab=diary`);

  await pressButton('Edit entry');
  await pressButton('Delete entry');

  await screen.findByText('Nothing in the last two weeks');
  await waitFor(async () => expect(await fetchDiaryEntries(operator)).toEqual([]));
});

test("shows a colleague's entry read-only to an operator", async () => {
  const { operator, foreman, project } = await createWorkDay();
  const entry = await createDiaryEntry(foreman, project);

  await launchSignedIn(operator, `/diary-entries/${entry.id}`);

  expect(await screen.findByText('Only its author or a foreman can change this.')).toBeOnTheScreen();
});
