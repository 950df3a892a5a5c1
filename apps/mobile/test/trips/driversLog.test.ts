import { getMonth, getYear, shiftPeriod } from '@groundworks/domain/trips/periods';
import { screen, waitFor } from '@testing-library/react-native';
import { createJob, createProject, getDate, publishPlan } from '../../../server/test/support/fixtures';
import { ingestPositions } from '../../../server/test/support/ingestPositions';
import {
  createDrive,
  createManualTrip,
  createStop,
  createTrackedVehicle,
  createTrackRecords,
  ingestDrive,
  TRACK_DATE,
} from '../../../server/test/support/tripFixtures';
import { enterText, pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';
import { layOutLists } from '../support/layOutLists';
import { createDetectedTrip, launchOnTrackDate, waitForTrips } from './tripFixtures';

beforeEach(layOutLists);

async function publishJobOnTrackDate(admin, operator) {
  await createJob(admin, { project_id: (await createProject(admin)).id, user_id: operator.id, date: TRACK_DATE });
  await publishPlan(admin, TRACK_DATE);
}

test.each([
  ['Business', { type: 'business', purpose: 'Storängen sewer' }],
  ['Private', { type: 'private', purpose: '' }],
])('confirms a trip with one tap on %s, on a day with a job', async (buttonName, expected) => {
  const { admin, operator } = await createDetectedTrip();
  await publishJobOnTrackDate(admin, operator);
  await launchSignedIn(operator, '/trips');

  await pressButton(buttonName);

  await waitForTrips(operator, [{ ...expected, state: 'confirmed' }]);
});

test('suggests the purpose again when a trip is changed back to business', async () => {
  const { admin, operator, trip } = await createDetectedTrip();
  await publishJobOnTrackDate(admin, operator);
  await launchSignedIn(operator, `/trips/${trip.id}`);
  await pressButton('Private', 'radio');

  await pressButton('Business', 'radio');

  expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Storängen sewer');
});

test('tells the driver of a private trip that the live map still shows the vehicle', async () => {
  const { operator, vehicle } = await createTrackedVehicle();
  await createManualTrip(operator, vehicle.id, { type: 'private' });

  await launchOnTrackDate(operator, '/trips');

  expect(await screen.findByText(/The live map always shows the vehicle/)).toBeOnTheScreen();
});

test('lists an unconfirmed trip of an earlier month', async () => {
  const { operator, token } = await createTrackedVehicle();
  await ingestDrive(token, `${getDate(-45)}T06:00:00Z`);

  await launchSignedIn(operator, '/trips');

  expect(await screen.findByText('Unconfirmed')).toBeOnTheScreen();
});

test('confirms a trip with a corrected place, a purpose and a contact', async () => {
  const { operator, trip } = await createDetectedTrip();
  await launchSignedIn(operator, `/trips/${trip.id}`);

  await enterText('To', 'Pipe depot');
  await enterText('Purpose', 'Fetch pipes');
  await enterText('Contact', 'Maria Ek');
  await pressButton('Confirm trip');

  await waitForTrips(operator, [
    { end_place: 'Pipe depot', purpose: 'Fetch pipes', contact_name: 'Maria Ek', state: 'confirmed' },
  ]);
});

test("opens a trip's day on the map", async () => {
  const { operator, trip } = await createDetectedTrip();
  await launchSignedIn(operator, `/trips/${trip.id}`);

  await pressButton('Show the day on the map');

  expect(await screen.findByText('10 km · 1 stop')).toBeOnTheScreen();
});

test('keeps a purpose that was typed offline on a trip that late positions then merged', async () => {
  const { operator, token } = await createTrackedVehicle();
  const records = createTrackRecords([
    createDrive(9),
    createDrive(4, { speedKmh: -60 }),
    createDrive(3),
    createStop(6),
  ]);
  await ingestPositions(token, [...records.slice(0, 11), ...records.slice(26)]);
  const [, secondTrip] = await waitForTrips(operator, [{ km: 5 }, { km: 3 }]);
  const phone = await launchSignedIn(operator, `/trips/${secondTrip.id}`);
  phone.network.setOnline(false);
  await enterText('Purpose', 'Site meeting');
  await pressButton('Confirm trip');
  await ingestPositions(token, records);
  await waitForTrips(operator, [{ km: 16 }]);

  phone.network.setOnline(true);

  await waitForTrips(operator, [{ km: 16, purpose: 'Site meeting' }]);
});

test("loads an earlier month's trips and their total", async () => {
  const { operator, vehicle } = await createTrackedVehicle();
  const month = shiftPeriod(getMonth(TRACK_DATE), -2);
  await createManualTrip(operator, vehicle.id, {
    started_at: `${month}-10T06:00:00Z`,
    ended_at: `${month}-10T07:00:00Z`,
  });
  await launchOnTrackDate(operator, '/trips');

  await pressButton('Previous month');
  await pressButton('Previous month');

  expect(await screen.findByText(/\d{4} · 23.4 km$/)).toBeOnTheScreen();
});

test("shares a year's log as a Swedish spreadsheet", async () => {
  const { operator } = await createTrackedVehicle();
  const { fileSharer } = await launchOnTrackDate(operator, '/trips');

  await pressButton('Export');
  for (const choice of ['Year', 'Excel', 'Svenska']) await pressButton(choice, 'radio');
  await pressButton('Export and share');

  const fileName = `Körjournal-MLB-735-${getYear(TRACK_DATE)}.xlsx`;
  await waitFor(() => expect(fileSharer.sharedFiles).toMatchObject([{ fileName }]));
});
