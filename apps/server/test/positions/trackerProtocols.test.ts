import { expect, test } from 'vitest';
import { anonymous, fetchBody } from '../support/requests';
import { testServer } from '../support/testServer';
import { createTrackedVehicle, fetchLatestPositions } from './trackerFixtures';

const epochSeconds = Math.floor(Date.now() / 1000) - 60;
const at = new Date(epochSeconds * 1000).toISOString();
const atWithOffset = new Date((epochSeconds + 7200) * 1000).toISOString().replace('Z', '+02:00');

function createTraccarBody(overrides = {}) {
  const position = {
    fixTime: atWithOffset,
    valid: true,
    latitude: 59.3,
    longitude: 18.1,
    speed: 10,
    attributes: { ignition: true },
  };
  return { device: { id: 7, uniqueId: 'TRK-1' }, position: { ...position, ...overrides } };
}

test("converts Traccar's forwarded position from knots", async () => {
  const { admin, token } = await createTrackedVehicle();

  await fetchBody({ accessToken: token }, 'POST', '/ingest/traccar', createTraccarBody());

  expect(await fetchLatestPositions(admin)).toMatchObject([
    { at, lat: 59.3, lon: 18.1, speed_kmh: 18.52, ignition: true },
  ]);
});

test('answers 200 to an invalid fix, so that Traccar does not retry it', async () => {
  const { token } = await createTrackedVehicle();

  const result = await fetchBody(
    { accessToken: token },
    'POST',
    '/ingest/traccar',
    createTraccarBody({ valid: false }),
  );

  expect(result).toEqual({ accepted_count: 0, rejections: [{ index: 0, code: 'invalid_coordinates' }] });
});

test.each([
  ['GET', `id=TRK-1&timestamp=${epochSeconds}&speed=10`, { at, speed_kmh: 18.52, ignition: null }],
  ['GET', `deviceid=TRK-1&timestamp=${epochSeconds}000&ignition=false`, { at, speed_kmh: 0, ignition: false }],
  ['POST', `id=TRK-1&timestamp=${atWithOffset}&ignition=1`, { at, ignition: true }],
  ['GET', 'id=TRK-1&speed=-1', { speed_kmh: 0 }],
])('reads the OsmAnd request %s ?%s', async (method, query, expectedPosition) => {
  const { admin, token } = await createTrackedVehicle();

  await fetchBody(anonymous, method, `/ingest/osmand/${token}?lat=59.3&lon=18.1&${query}`);

  expect(await fetchLatestPositions(admin)).toMatchObject([{ lat: 59.3, lon: 18.1, ...expectedPosition }]);
});

test.each([
  ['id=TRK-1', 'invalid_coordinates'],
  ['id=TRK-1&lat=&lon=18.1', 'invalid_coordinates'],
  ['id=TRK-1&lat=59.3&lon=18.1&valid=false', 'invalid_coordinates'],
  ['id=TRK-1&lat=59.3&lon=18.1&timestamp=1e30', 'invalid_timestamp'],
  ['id=TRK-1&id=TRK-2&lat=59.3&lon=18.1', 'invalid_record'],
  ['', 'invalid_record'],
])('rejects the OsmAnd query "%s" as %s', async (query, code) => {
  const { token } = await createTrackedVehicle();

  const { rejections } = await fetchBody(anonymous, 'GET', `/ingest/osmand/${token}?${query}`);

  expect(rejections).toEqual([{ index: 0, code }]);
});

test('reads an OsmAnd form body', async () => {
  const { admin, token } = await createTrackedVehicle();
  const body = new URLSearchParams({ id: 'TRK-1', lat: '59.3', lon: '18.1', timestamp: at });

  await fetch(`${testServer.serverUrl}/ingest/osmand/${token}`, { method: 'POST', body });

  expect(await fetchLatestPositions(admin)).toMatchObject([{ at, lat: 59.3, lon: 18.1 }]);
});

test("converts Traccar Client's JSON from metres per second", async () => {
  const { admin, token } = await createTrackedVehicle();
  const location = { timestamp: at, coords: { latitude: 59.3, longitude: 18.1, speed: 10 } };

  await fetchBody(anonymous, 'POST', `/ingest/osmand/${token}`, { device_id: 'TRK-1', location });

  expect(await fetchLatestPositions(admin)).toMatchObject([{ at, lat: 59.3, lon: 18.1, speed_kmh: 36 }]);
});
