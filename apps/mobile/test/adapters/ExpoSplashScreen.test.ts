import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { ExpoSplashScreen } from '../../src/adapters/ExpoSplashScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('keeps the splash screen past the first render', () => {
  new ExpoSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  new ExpoSplashScreen().hideScreen();

  expect(hide).toHaveBeenCalledTimes(1);
});
