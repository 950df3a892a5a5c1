import { getTimestamp } from '@groundworks/domain/trips/getTimestamp';
import { screen } from '@testing-library/react-native';
import { createRecord, createTrackedVehicle } from '../../../server/test/positions/trackerFixtures';
import { getDate } from '../../../server/test/support/fixtures';
import { ingestPositions } from '../../../server/test/support/ingestPositions';
import { pickDateTime, pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';

const driveDate = getDate(-3);

async function createDrive() {
  const { admin, vehicle, token } = await createTrackedVehicle();
  const rows = [
    ['07:00', 59, 60],
    ['07:05', 59.05, 72],
    ['07:10', 59.1, 0],
    ['07:18', 59.1, 0],
  ];
  await ingestPositions(
    token,
    rows.map(([time, lat, speed_kmh]) =>
      createRecord({ at: getTimestamp(driveDate, time, 'Europe/Stockholm'), lat, speed_kmh }),
    ),
  );
  return { admin, vehicle };
}

async function openHistory() {
  const { admin } = await createDrive();
  const phone = await launchSignedIn(admin, '/map');
  await pressButton('Van 4 · offline');
  await pressButton('History');
  await screen.findByText('No positions on this day');
  return phone;
}

test("draws the chosen day's track with timed points", async () => {
  await openHistory();

  await pickDateTime('Date', driveDate);

  expect(await screen.findByRole('button', { name: '07:10–07:18' })).toBeOnTheScreen();
  expect(screen.getByText('11.1 km · 1 stop')).toBeOnTheScreen();
  expect(screen.getByTestId('map').props.track.lines[0].map(({ lat }) => lat)).toEqual([59, 59.05, 59.1, 59.1]);
});

test("opens on a link's date", async () => {
  const { admin, vehicle } = await createDrive();

  await launchSignedIn(admin, `/position-history?assetId=${vehicle.id}&date=${driveDate}`);

  expect(await screen.findByText('11.1 km · 1 stop')).toBeOnTheScreen();
});

test('steps to the next timed point', async () => {
  await openHistory();
  await pickDateTime('Date', driveDate);

  await pressButton('Later point');

  expect(screen.getByRole('heading', { name: '07:05' })).toBeOnTheScreen();
  expect(screen.getByText('72 km/h')).toBeOnTheScreen();
});

test('offers a retry when the track does not load', async () => {
  const phone = await openHistory();
  phone.network.dropNextResponse(/assets\/.*\/positions/);
  await pickDateTime('Date', driveDate);

  await pressButton('Retry');

  expect(await screen.findByText('11.1 km · 1 stop')).toBeOnTheScreen();
});
