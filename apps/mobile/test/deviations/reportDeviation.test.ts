import { DAY_MS } from '@groundworks/domain/common/dates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createWorkDay } from '../../../server/test/support/fixtures';
import { changeDeviationStatus, fetchDeviations, reportDeviation } from '../../../server/test/support/reportDeviation';
import { fillInDeviation } from '../support/checkInteractions';
import { enterText, pressButton } from '../support/interactions';
import { launchSignedIn, restartApp } from '../support/launchApp';
import { createPhone } from '../support/phones';
import { waitForStoredDraft } from '../support/waitForStoredDraft';

async function fillInNewDeviation(phone = createPhone()) {
  const workDay = await createWorkDay();
  await launchSignedIn(workDay.operator, '/deviations', phone);
  await pressButton('Report deviation');
  await fillInDeviation('Unmarked cable');
  return { ...workDay, phone };
}

async function resumeDraftWithoutLocation() {
  const phone = createPhone();
  phone.locationProvider.hasSignal = false;
  const workDay = await fillInNewDeviation(phone);
  await waitForStoredDraft(phone, workDay.operator, 'Unmarked cable');
  await waitForStoredDraft(phone, workDay.operator, '"lat":null');
  phone.locationProvider.hasSignal = true;
  restartApp(phone);
  await pressButton('Deviation not sent, Unmarked cable');
  await screen.findByText('No location is attached.');
  return workDay;
}

function waitForDeviations(user, expectedDeviations) {
  return waitFor(async () => expect(await fetchDeviations(user)).toMatchObject(expectedDeviations));
}

test("reports with today's project and machine, and the phone's location", async () => {
  const { foreman, project, asset, phone } = await fillInNewDeviation();
  await screen.findByText('Your location is attached.');

  await pressButton('Send deviation');

  await waitForDeviations(foreman, [
    {
      category: 'safety',
      text: 'Unmarked cable',
      project_id: project.id,
      asset_id: asset.id,
      ...phone.locationProvider.location,
    },
  ]);
});

test.each([
  ['location is denied', { location: null }],
  ['no fix has arrived', { hasSignal: false }],
])('flags the deviation "No location" when %s', async (_description, locationState) => {
  const phone = createPhone();
  Object.assign(phone.locationProvider, locationState);
  await fillInNewDeviation(phone);

  await pressButton('Send deviation');

  expect(await screen.findByText('No location')).toBeOnTheScreen();
});

test('asks for a category and a text', async () => {
  await launchSignedIn((await createWorkDay()).operator, '/deviations/new');

  await pressButton('Send deviation');

  expect(await screen.findByText('Make a choice.')).toBeOnTheScreen();
  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

test('reports once on a double tap', async () => {
  const { foreman } = await fillInNewDeviation();
  const sendButton = screen.getByRole('button', { name: 'Send deviation' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  await screen.findByLabelText(/^Unmarked cable, .*, Medium, Open$/);
  expect(screen.getAllByText('Unmarked cable').length).toBe(1);
  expect(await fetchDeviations(foreman)).toHaveLength(1);
});

test('keeps the project and the location of a draft that is sent days later', async () => {
  const { foreman, operator, project, phone } = await fillInNewDeviation();
  const siteLocation = phone.locationProvider.location;
  await waitForStoredDraft(phone, operator, 'Unmarked cable');
  await waitForStoredDraft(phone, operator, String(siteLocation.lat));
  phone.clock.setTime(new Date(Date.now() + 3 * DAY_MS).toISOString());
  phone.locationProvider.location = { lat: 57.7, lon: 11.9 };

  restartApp(phone);
  await pressButton('Deviation not sent, Unmarked cable');
  await pressButton('Send deviation');

  await waitForDeviations(foreman, [{ project_id: project.id, ...siteLocation }]);
});

test('does not attach the current location to a draft that was written without one', async () => {
  const { foreman } = await resumeDraftWithoutLocation();

  await pressButton('Send deviation');

  await waitForDeviations(foreman, [{ lat: null, lon: null }]);
});

test('adds the location to a resumed draft on request', async () => {
  await resumeDraftWithoutLocation();

  await pressButton('Add location');

  expect(await screen.findByText('Your location is attached.')).toBeOnTheScreen();
});

test('does not reopen a closed deviation with a queued edit', async () => {
  const { foreman, operator } = await createWorkDay();
  const { id } = await reportDeviation(operator);
  const phone = await launchSignedIn(operator, `/deviations/${id}/edit`);
  phone.network.setOnline(false);
  await enterText('What happened?', 'Cracked windscreen');
  await pressButton('Save');
  await screen.findByText('To do');
  await changeDeviationStatus(foreman, id, 'closed', 'Replaced');

  phone.network.setOnline(true);

  await waitForDeviations(foreman, [{ text: 'Cracked windscreen', status: 'closed', close_comment: 'Replaced' }]);
});
