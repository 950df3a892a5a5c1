import { act, screen, waitFor } from '@testing-library/react-native';
import { createRecord } from '../../../server/test/positions/trackerFixtures';
import {
  createAsset,
  createCompanyAdmin,
  createJob,
  createProject,
  publishPlan,
} from '../../../server/test/support/fixtures';
import { createIngestToken, ingestPositions } from '../../../server/test/support/ingestPositions';
import { FakeMapView } from '../support/FakeMapView';
import { pressButton } from '../support/interactions';
import { launchSignedIn } from '../support/launchApp';
import { createPhone } from '../support/phones';

const trackerIds = Array.from({ length: 500 }, (_, index) => `TRK-${index}`);
let admin;
let token;

/** The first tracker is far from the others, so it has a marker of its own. */
function createRecords(speed_kmh: number) {
  return trackerIds.map((tracker_id, index) =>
    createRecord({ tracker_id, speed_kmh, lat: index === 0 ? 58 : 59 + index / 1000 }),
  );
}

beforeAll(async () => {
  admin = await createCompanyAdmin();
  token = await createIngestToken(admin);
  for (const tracker_id of trackerIds) await createAsset(admin, { name: tracker_id, tracker_id });
  const project = await createProject(admin, { lat: 59.2, lon: 18 });
  // A night shift is still current when midnight passes during the test.
  const shift = { start_time: '20:00', end_time: '06:00' };
  const job = await createJob(admin, { ...shift, project_id: project.id, user_id: admin.id });
  await publishPlan(admin, job.date);
});

/** Opens the map, and waits until the socket is connected and no request is in progress. */
async function launchMap() {
  await ingestPositions(token, createRecords(10));
  const phone = { ...createPhone(), MapView: jest.fn(FakeMapView) };
  const events = [];
  const openSocket = phone.network.openSocket.bind(phone.network);
  phone.network.openSocket = (url, handlers) =>
    openSocket(url, {
      ...handlers,
      onFrame(frame) {
        handlers.onFrame(frame);
        events.push(JSON.parse(frame));
      },
    });
  await launchSignedIn(admin, '/', phone);
  await waitFor(() => expect(events).toContainEqual({ channel: 'pong' }));
  await screen.findByText('Ängsvägen 14, Huddinge');
  await pressButton('Map', 'tab');
  await screen.findByText('TRK-0 · 10 km/h');
  await waitFor(() => expect(screen.getByTestId('map').props.styleUrl).not.toBeNull());

  /** Every tracker reports once in five seconds. */
  async function reportPositions(speed_kmh: number) {
    for (let secondIndex = 0; secondIndex < 5; secondIndex++) {
      events.length = 0;
      await ingestPositions(token, createRecords(speed_kmh).slice(secondIndex * 100, (secondIndex + 1) * 100));
      await waitFor(() => {
        const positions = events.flatMap((event) => event.positions ?? []);
        expect(positions.filter((position) => position.speed_kmh === speed_kmh)).toHaveLength(100);
      });
      act(() => phone.clock.advanceTime(1000));
    }
  }
  await reportPositions(20);
  return { phone, reportPositions };
}

/** A render of a screen gives its texts new props objects. */
function getTextProps(text: string) {
  return screen.getByText(text, { includeHiddenElements: true }).props;
}

test('500 assets that report every 5 seconds update the map once a second', async () => {
  const { phone, reportPositions } = await launchMap();
  phone.MapView.mockClear();

  await reportPositions(30);

  expect(screen.getByText('TRK-0 · 30 km/h')).toBeOnTheScreen();
  expect(phone.MapView).toHaveBeenCalledTimes(5);
});

test('their reports do not render My Day again', async () => {
  const { reportPositions } = await launchMap();
  const initialProps = getTextProps('Ängsvägen 14, Huddinge');

  await reportPositions(30);

  expect(getTextProps('Ängsvägen 14, Huddinge')).toBe(initialProps);
});

test('their reports do not render the map while another tab is open', async () => {
  const { phone, reportPositions } = await launchMap();
  await pressButton('More', 'tab');
  await screen.findByText('My account');
  phone.MapView.mockClear();

  await reportPositions(30);

  expect(phone.MapView).not.toHaveBeenCalled();
});
