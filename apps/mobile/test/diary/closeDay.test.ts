import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createWorkDay, getDate } from '../../../server/test/support/fixtures';
import {
  createDiaryEntry,
  createWorkLine,
  fetchDiaryEntries,
  fetchWorkLines,
} from '../../../server/test/support/siteFixtures';
import { enterText, pressButton } from '../support/interactions';
import { launchSignedIn, navigateTo } from '../support/launchApp';

async function openCloseDay() {
  const workDay = await createWorkDay();
  const phone = await launchSignedIn(workDay.operator);
  await pressButton('Hours missing');
  return { ...workDay, phone };
}

/** Leaves text unsaved in the form of `draftDate`, then opens the form of `date`. */
async function openAfterDraft(draftDate: string, date: string) {
  const { operator, project } = await createWorkDay();
  await launchSignedIn(operator, `/close-day?projectId=${project.id}&date=${draftDate}`);
  await enterText('What was done?', 'Laid pipe.');
  act(() => router.back());
  await screen.findByText('Pre-start check missing');
  navigateTo(`/close-day?projectId=${project.id}&date=${date}`);
}

test('clears both to-dos offline with one sentence and two taps', async () => {
  const { operator } = await createWorkDay();
  const phone = await launchSignedIn(operator);
  act(() => phone.network.setOnline(false));

  await pressButton('Diary entry missing');
  await enterText('What was done?', 'Laid 24 m of pipe.');
  await pressButton('Save');

  await screen.findByText('Pre-start check missing');
  await waitFor(() => expect(screen.queryAllByText(/^(Diary entry|Hours) missing$/)).toHaveLength(0));
});

test("sends the entry and the job's hours on reconnect", async () => {
  const { operator, asset, phone } = await openCloseDay();
  act(() => phone.network.setOnline(false));
  await enterText('What was done?', 'Laid 24 m of pipe.');
  await pressButton('Save');
  await screen.findByText('Pre-start check missing');

  act(() => phone.network.setOnline(true));

  await waitFor(async () =>
    expect(await fetchWorkLines(operator)).toMatchObject([{ date: getDate(), hours: 9, asset_id: asset.id }]),
  );
  expect(await fetchDiaryEntries(operator)).toMatchObject([{ date: getDate(), text: 'Laid 24 m of pipe.' }]);
});

test('subtracts a break without the keyboard', async () => {
  const { operator } = await openCloseDay();

  await pressButton('Half an hour less');
  await pressButton('Save');

  await waitFor(async () => expect(await fetchWorkLines(operator)).toMatchObject([{ hours: 8.5 }]));
});

test('saves the hours once on a double tap', async () => {
  const { operator, phone } = await openCloseDay();
  const saveButton = await screen.findByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await waitFor(() => expect(phone.dialogs.toasts).toContain('Saved'));
  await pressButton('More', 'tab');
  await screen.findByText('Everything is sent');
  expect(await fetchWorkLines(operator)).toHaveLength(1);
});

test("shows yesterday's unsaved text again today", async () => {
  await openAfterDraft(getDate(-1), getDate());

  expect(await screen.findByLabelText('What was done?')).toHaveDisplayValue('Laid pipe.');
});

test("keeps today's unsaved text out of yesterday's form", async () => {
  await openAfterDraft(getDate(), getDate(-1));

  expect(await screen.findByLabelText('What was done?')).toHaveDisplayValue('');
});

test('says offline that the day is waiting to be sent', async () => {
  const { phone } = await openCloseDay();
  act(() => phone.network.setOnline(false));

  await pressButton('Save');

  await waitFor(() => expect(phone.dialogs.toasts).toEqual(['Will be sent when you have coverage']));
});

test('refuses more than 24 hours', async () => {
  await openCloseDay();

  await enterText('Hours · Excavator 22 t', '75');
  await pressButton('Save');

  expect(await screen.findByText('This is too large.')).toBeOnTheScreen();
});

test('does not offer hours that are already reported', async () => {
  const { operator, project } = await createWorkDay();
  await createWorkLine(operator, project);

  await launchSignedIn(operator, `/close-day?projectId=${project.id}`);

  await screen.findByText('Your hours are already reported.');
  expect(screen.queryByLabelText('Hours · Excavator 22 t')).toBeNull();
});

test("shows a colleague's entry for the day", async () => {
  const { operator, foreman, project } = await createWorkDay();
  await createDiaryEntry(foreman, project, { text: 'The customer visited.' });

  await launchSignedIn(operator, `/close-day?projectId=${project.id}`);

  expect(await screen.findByText('The customer visited.')).toBeOnTheScreen();
});
