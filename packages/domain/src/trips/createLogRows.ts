import type { OdometerReading, Trip } from './schemas';

// An odometer shows whole kilometres, so a smaller difference is rounding.
const MIN_UNEXPLAINED_KM = 1;

export interface OdometerValue {
  km: number;
  isComputed: boolean;
}

export interface LogRow {
  /** Null for the distance between two readings that no trip explains. It is negative when the trips exceed it. */
  trip: Trip | null;
  /** The trip's start, or the time of the reading that revealed the distance. */
  at: string;
  km: number;
  /** Null when the vehicle has no reading. */
  odometerStart: OdometerValue | null;
  odometerEnd: OdometerValue | null;
}

export function roundKm(km: number): number {
  return Math.round(km * 10) / 10;
}

/** Sums distances as they are shown, to 0.1 km each, so that a column adds up. */
export function sumKm(items: { km: number }[]): number {
  return roundKm(items.reduce((sum, item) => sum + roundKm(item.km), 0));
}

function createValue(km: number | undefined, reading?: OdometerReading): OdometerValue | null {
  if (reading) return { km: reading.odometer_km, isComputed: false };
  return km === undefined ? null : { km: roundKm(km), isComputed: true };
}

/** Counts up from `opening`, or without one down from `closing`. */
function createIntervalRows(trips: Trip[], opening?: OdometerReading, closing?: OdometerReading): LogRow[] {
  const unexplainedKm = opening && closing ? roundKm(closing.odometer_km - opening.odometer_km - sumKm(trips)) : 0;
  const isExplained = Math.abs(unexplainedKm) < MIN_UNEXPLAINED_KM;
  let odometerStart = createValue(closing && closing.odometer_km - sumKm(trips), opening);

  const rows: LogRow[] = [];
  for (const trip of trips) {
    const km = roundKm(trip.km);
    const endReading = isExplained && trip === trips.at(-1) ? closing : undefined;
    const odometerEnd = odometerStart && createValue(odometerStart.km + km, endReading);
    rows.push({ trip, at: trip.started_at, km, odometerStart, odometerEnd });
    odometerStart = odometerEnd;
  }

  if (closing && !isExplained) {
    const odometerEnd = createValue(undefined, closing);
    rows.push({ trip: null, at: closing.at, km: unexplainedKm, odometerStart, odometerEnd });
  }
  return rows;
}

/** Returns the rows of one vehicle's driver's log. `trips` and `readings` are ascending. */
export function createLogRows(trips: Trip[], readings: OdometerReading[]): LogRow[] {
  const readingTimesMs = readings.map((reading) => Date.parse(reading.at));
  const earlierReadingCounts = trips.map((trip) => {
    // A reading that is timed during a trip belongs to the trip's nearer end.
    const midpointMs = (Date.parse(trip.started_at) + Date.parse(trip.ended_at)) / 2;
    return readingTimesMs.filter((timeMs) => timeMs <= midpointMs).length;
  });

  return [undefined, ...readings].flatMap((opening, readingCount) => {
    const intervalTrips = trips.filter((_, index) => earlierReadingCounts[index] === readingCount);
    return createIntervalRows(intervalTrips, opening, readings[readingCount]);
  });
}
