import {
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { ExpoLocationProvider } from '../../src/adapters/ExpoLocationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const gpsFix = { coords: { latitude: 59.2, longitude: 18.1, accuracy: 8 } };
const cellTowerFix = { coords: { latitude: 59.3, longitude: 18, accuracy: 2400 } };
const locationProvider = new ExpoLocationProvider();

/** Makes the next watch deliver `fixes`, and returns its subscription. */
function mockWatch(fixes) {
  const subscription = { remove: jest.fn() };
  jest.mocked(watchPositionAsync).mockImplementation(async (_options, onFix) => {
    for (const fix of fixes) onFix(fix);
    return subscription;
  });
  return subscription;
}

async function getLocationWithinTimeout() {
  const location = locationProvider.getCurrentLocation();
  await jest.runAllTimersAsync();
  return location;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(hasServicesEnabledAsync).mockResolvedValue(true);
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(null);
  mockWatch([gpsFix]);
});

afterEach(() => jest.useRealTimers());

test('returns the coordinates of the first accurate fix', async () => {
  mockWatch([cellTowerFix, gpsFix]);

  expect(await locationProvider.getCurrentLocation()).toEqual({ lat: 59.2, lon: 18.1 });
});

test('prefers a recent cached fix', async () => {
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue({ coords: { latitude: 57.7, longitude: 11.9 } });

  expect(await locationProvider.getCurrentLocation()).toEqual({ lat: 57.7, lon: 11.9 });
});

test.each([
  { granted: false },
  { granted: true, ios: { accuracy: 'reduced' } },
  { granted: true, android: { accuracy: 'coarse' } },
])('returns null when the permission is %j', async (permission) => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue(permission);

  expect(await locationProvider.getCurrentLocation()).toBeNull();
});

test('returns null when location services are off', async () => {
  jest.mocked(hasServicesEnabledAsync).mockResolvedValue(false);

  expect(await locationProvider.getCurrentLocation()).toBeNull();
});

test('returns null when no accurate fix arrives before the timeout', async () => {
  mockWatch([cellTowerFix]);

  expect(await getLocationWithinTimeout()).toBeNull();
});

test.each([
  ['a fix', [gpsFix]],
  ['the timeout', []],
])('stops the GPS after %s', async (_description, fixes) => {
  const subscription = mockWatch(fixes);

  await getLocationWithinTimeout();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
