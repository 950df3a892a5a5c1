import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecureStore } from '../ports/SecureStore';

// A token refresh can finish after the screen locks, and a restored backup must not clone a token family.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export class ExpoSecureStore implements SecureStore {
  getItem(key: string): Promise<string | null> {
    return getItemAsync(key, options);
  }

  setItem(key: string, value: string): Promise<void> {
    return setItemAsync(key, value, options);
  }
}
