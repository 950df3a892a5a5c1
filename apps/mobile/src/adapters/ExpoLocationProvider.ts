import {
  Accuracy,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationOptions,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import type { DeviceLocation, LocationProvider } from '../ports/LocationProvider';

// Without coverage there is no assisted GPS, and a first fix takes about half a minute.
const FIX_TIMEOUT_MS = 45_000;
const MAX_CACHED_FIX_AGE_MS = 60_000;
const MAX_UNCERTAINTY_M = 100;

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  // Android's default of 50 m would withhold the better fixes of a user who stands still.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** An approximate location is kilometres off, so it counts as denied. */
async function requestPrecisePermission(): Promise<boolean> {
  const { granted, ios, android } = await requestForegroundPermissionsAsync();
  return granted && ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
}

/** Not getCurrentPositionAsync, which has no timeout option and returns a single fix, however inaccurate. */
async function waitForAccurateFix(): Promise<LocationObject | null> {
  let resolveFix: (fix: LocationObject | null) => void;
  const fixPromise = new Promise<LocationObject | null>((resolve) => (resolveFix = resolve));
  const subscription = await watchPositionAsync(WATCH_OPTIONS, (fix) => {
    if ((fix.coords.accuracy ?? Infinity) <= MAX_UNCERTAINTY_M) resolveFix(fix);
  });
  const timer = setTimeout(() => resolveFix(null), FIX_TIMEOUT_MS);

  const accurateFix = await fixPromise;
  clearTimeout(timer);
  subscription.remove();
  return accurateFix;
}

export class ExpoLocationProvider implements LocationProvider {
  async getCurrentLocation(): Promise<DeviceLocation | null> {
    if (!(await hasServicesEnabledAsync()) || !(await requestPrecisePermission())) return null;

    const cachedFix = await getLastKnownPositionAsync({
      maxAge: MAX_CACHED_FIX_AGE_MS,
      requiredAccuracy: MAX_UNCERTAINTY_M,
    });
    const fix = cachedFix ?? (await waitForAccurateFix());
    return fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };
  }
}
