import type { DeviceLocation, LocationProvider } from '../../src/ports/LocationProvider';

export class FakeLocationProvider implements LocationProvider {
  /** Null stands for a denied permission. */
  location: DeviceLocation | null = { lat: 59.2329, lon: 17.9942 };
  /** When false, a request never settles. */
  hasSignal = true;

  getCurrentLocation() {
    return this.hasSignal ? Promise.resolve(this.location) : new Promise<never>(() => undefined);
  }
}
