import { getCurrentPositionAsync, getLastKnownPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { ExpoLocationProvider } from '../../src/adapters/ExpoLocationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const locationProvider = new ExpoLocationProvider();

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(null);
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({ coords: { latitude: 59.2, longitude: 18.1 } });
});

afterEach(() => jest.useRealTimers());

test('returns the coordinates of a new fix', async () => {
  expect(await locationProvider.getCurrentLocation()).toEqual({ lat: 59.2, lon: 18.1 });
});

test('prefers a recent cached fix', async () => {
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue({ coords: { latitude: 57.7, longitude: 11.9 } });

  expect(await locationProvider.getCurrentLocation()).toEqual({ lat: 57.7, lon: 11.9 });
});

test('returns null when the permission is denied', async () => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await locationProvider.getCurrentLocation()).toBeNull();
});

test('returns null when the native module finds no fix', async () => {
  const error = Object.assign(new Error('Current location is unavailable'), {
    code: 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE',
  });
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(error);

  expect(await locationProvider.getCurrentLocation()).toBeNull();
});

test('returns null when the fix times out', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

  const location = locationProvider.getCurrentLocation();
  await jest.runAllTimersAsync();

  expect(await location).toBeNull();
});
