import { setItemAsync } from 'expo-secure-store';
import { ExpoSecureStore } from '../../src/adapters/ExpoSecureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  setItemAsync: jest.fn(),
}));

test('stores an item that is readable on a locked screen, on this device only', async () => {
  await new ExpoSecureStore().setItem('credentials', '{}');

  expect(setItemAsync).toHaveBeenCalledWith('credentials', '{}', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});
