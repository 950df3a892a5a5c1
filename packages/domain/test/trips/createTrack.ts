// The server's and the app's tests build their tracks with this file too.

const TRACK_ORIGIN = { lat: 59.2, lon: 18 };
const KM_PER_DEGREE = 111.195;

export interface Leg {
  minutes: number;
  /** The real speed, due north. */
  speedKmh: number;
  reportedSpeedKmh?: number;
  ignition?: boolean | null;
  /** The tracker reports only the leg's first position. */
  isSilent?: boolean;
}

/** At 60 km/h, so the minutes are also the kilometres. */
export function createDrive(minutes: number, overrides: Partial<Leg> = {}): Leg {
  return { minutes, speedKmh: 60, ...overrides };
}

export function createStop(minutes: number, overrides: Partial<Leg> = {}): Leg {
  return { minutes, speedKmh: 0, ...overrides };
}

export function getPointAtKm(km: number) {
  return { lat: TRACK_ORIGIN.lat + km / KM_PER_DEGREE, lon: TRACK_ORIGIN.lon };
}

/** Returns a position every 30 seconds of each leg, from the leg's start. */
export function createTrack(startedAt: string, legs: Leg[]) {
  const positions = [];
  let elapsedMinutes = 0;
  let km = 0;
  for (const { minutes, speedKmh, reportedSpeedKmh = Math.abs(speedKmh), ignition = true, isSilent } of legs) {
    for (let minute = 0; minute < (isSilent ? 0.5 : minutes); minute += 0.5) {
      const at = new Date(Date.parse(startedAt) + (elapsedMinutes + minute) * 60_000).toISOString();
      positions.push({ at, ...getPointAtKm(km + (speedKmh * minute) / 60), speed_kmh: reportedSpeedKmh, ignition });
    }
    elapsedMinutes += minutes;
    km += (speedKmh * minutes) / 60;
  }
  return positions;
}

/** Returns `[start minute, end minute, km]` for each trip. */
export function summarizeTrips(startedAt: string, trips: { started_at: string; ended_at: string; km: number }[]) {
  const getMinute = (timestamp: string) => (Date.parse(timestamp) - Date.parse(startedAt)) / 60_000;
  return trips.map((trip) => [getMinute(trip.started_at), getMinute(trip.ended_at), trip.km]);
}
