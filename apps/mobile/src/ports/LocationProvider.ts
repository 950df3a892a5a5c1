export interface DeviceLocation {
  lat: number;
  lon: number;
}

export interface LocationProvider {
  /** Asks for permission when needed. Resolves to null when it is denied, or when no accurate fix arrives in time. */
  getCurrentLocation(): Promise<DeviceLocation | null>;
}
