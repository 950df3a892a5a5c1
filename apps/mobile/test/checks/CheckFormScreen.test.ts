import { HOUR_MS } from '@groundworks/domain/common/dates';
import { screen, waitFor } from '@testing-library/react-native';
import { createAsset, createCrew, createWorkDay } from '../../../server/test/support/fixtures';
import { fetchDeviations } from '../../../server/test/support/reportDeviation';
import { fetchChecks, submitCheck } from '../../../server/test/support/submitCheck';
import { takePhoto } from '../support/attachmentInteractions';
import { answerAllItemsOk, answerItem, fillInFailedCheck, HOSE_ITEM_LABEL } from '../support/checkInteractions';
import { enterText, pressButton } from '../support/interactions';
import { launchSignedIn, restartApp } from '../support/launchApp';
import { waitForStoredDraft } from '../support/waitForStoredDraft';

async function openCheckForm() {
  const workDay = await createWorkDay();
  const phone = await launchSignedIn(workDay.operator, `/checks/new?assetId=${workDay.asset.id}`);
  return { ...workDay, phone };
}

test('keeps the answers and notes of an unfinished check across a restart', async () => {
  const { phone, operator } = await openCheckForm();
  await answerItem('Greasing done', 'OK');
  await pressButton('Add a note or photo to Greasing done');
  await enterText('Note on Greasing done', 'New cartridge');
  await waitForStoredDraft(phone, operator, 'New cartridge');

  restartApp(phone);
  await pressButton(/^Pre-start check missing/);

  expect(await screen.findByText('1/9', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('New cartridge')).toBeOnTheScreen();
});

test('sends a check that was submitted offline once, after a restart', async () => {
  const { phone, foreman } = await openCheckForm();
  phone.network.setOnline(false);
  await answerAllItemsOk();
  await pressButton('Submit check');
  await screen.findByText('To do');
  restartApp(phone);
  await screen.findByText('To do');

  phone.network.setOnline(true);

  await waitFor(async () => expect(await fetchChecks(foreman)).toHaveLength(1));
});

test.each([
  ['Check submitted', true],
  ['Will be sent when you have coverage', false],
])('confirms with "%s" when online is %s', async (expectedToast, isOnline) => {
  const { phone } = await openCheckForm();
  phone.network.setOnline(isOnline);
  await answerAllItemsOk();

  await pressButton('Submit check');

  await waitFor(() => expect(phone.dialogs.toasts).toEqual([expectedToast]));
});

test('shows how many items are answered', async () => {
  await openCheckForm();

  await answerItem('Engine oil and coolant', 'OK');
  await answerItem('Greasing done', 'N/A');

  expect(await screen.findByRole('progressbar', { name: '2 of 9 answered' })).toBeOnTheScreen();
});

test('marks the unanswered items instead of submitting', async () => {
  await openCheckForm();
  await answerItem('Engine oil and coolant', 'OK');

  await pressButton('Submit check');

  expect((await screen.findAllByText('Answer this item.')).length).toBe(8);
});

test("clears the answers of an earlier shift's draft, but not its note", async () => {
  const { phone } = await openCheckForm();
  await fillInFailedCheck();

  phone.clock.advanceTime(9 * HOUR_MS);

  await screen.findByRole('progressbar', { name: '0 of 9 answered' });
  expect(screen.getByDisplayValue('Drip at the boom')).toBeOnTheScreen();
});

test("says when today's check is already done", async () => {
  const { operator, asset } = await openCheckForm();

  await submitCheck(operator, asset.id);

  expect(await screen.findByText(/^You did this check today at/)).toBeOnTheScreen();
});

test('checks an asset without a job, and returns to My Day', async () => {
  const { admin, operator } = await createCrew();
  const van = await createAsset(admin, { kind: 'vehicle', name: 'Van 4' });
  await launchSignedIn(operator, '/more');
  await pressButton('Machines and vehicles');
  await pressButton('Van 4');
  await pressButton('Do the pre-start check');

  await answerAllItemsOk();
  await pressButton('Submit check');

  await screen.findByText('No work planned today.');
  await waitFor(async () => expect(await fetchChecks(admin)).toMatchObject([{ asset_id: van.id }]));
});

test("sends a failed item's photo with both the check and its deviation", async () => {
  const { foreman } = await openCheckForm();
  await fillInFailedCheck();
  await pressButton(`Add a photo of ${HOSE_ITEM_LABEL}`);
  await takePhoto();
  await screen.findByLabelText(/^Photo 1 of 1/);

  await pressButton('Submit check');
  await pressButton('Send deviation');

  await waitFor(async () => expect(await fetchDeviations(foreman)).toHaveLength(1));
  const [{ results }] = await fetchChecks(foreman);
  const { photo_id } = results.find((result) => result.result === 'not_ok');
  expect(await fetchDeviations(foreman)).toMatchObject([{ photo_ids: [photo_id] }]);
});

test("attaches the phone's location to the deviation draft", async () => {
  await openCheckForm();
  await fillInFailedCheck();

  await pressButton('Submit check');

  expect(await screen.findByText('Your location is attached.')).toBeOnTheScreen();
});

test('keeps the deviation draft as a to-do across a restart', async () => {
  const { phone, operator } = await openCheckForm();
  await fillInFailedCheck();
  await pressButton('Submit check');
  await waitForStoredDraft(phone, operator, HOSE_ITEM_LABEL);

  restartApp(phone);
  await pressButton(/^Deviation not sent/);

  expect(await screen.findByDisplayValue(`${HOSE_ITEM_LABEL}: Drip at the boom`)).toBeOnTheScreen();
});

test.each(['Send deviation', 'Discard'])("clears the draft's to-do on %s", async (buttonLabel) => {
  await openCheckForm();
  await fillInFailedCheck();
  await pressButton('Submit check');

  await pressButton(buttonLabel);

  await screen.findByText('To do');
  expect(screen.queryByText('Deviation not sent')).toBeNull();
});
