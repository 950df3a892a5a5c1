import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { DeviceLocation, LocationProvider } from '../ports/LocationProvider';

// Without coverage there is no assisted GPS, and a first fix takes about half a minute.
const FIX_TIMEOUT_MS = 45_000;
const MAX_CACHED_FIX_AGE_MS = 60_000;
const MAX_CACHED_FIX_UNCERTAINTY_M = 50;

function requestFix(): Promise<LocationObject | null> {
  return new Promise((resolve, reject) => {
    // getCurrentPositionAsync has no timeout option.
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export class ExpoLocationProvider implements LocationProvider {
  async getCurrentLocation(): Promise<DeviceLocation | null> {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return null;

    try {
      const cachedFix = await getLastKnownPositionAsync({
        maxAge: MAX_CACHED_FIX_AGE_MS,
        requiredAccuracy: MAX_CACHED_FIX_UNCERTAINTY_M,
      });
      const fix = cachedFix ?? (await requestFix());
      return fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };
    } catch (error) {
      // The native module rejects with a coded error when location services are off or find no fix.
      if (error instanceof Error && 'code' in error) return null;
      throw error;
    }
  }
}
