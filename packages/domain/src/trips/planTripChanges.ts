import { type DetectedTrip, detectTrips, hasTripEnded, type TrackPosition } from './detectTrips';
import type { Trip } from './schemas';
import { areOverlapping, isInRange, type TimeRange } from './timeRanges';

export interface TripUpsert<StoredTrip> {
  /** The id of the stored trip that is updated in place. Undefined for a new trip. */
  id: string | undefined;
  detectedTrip: DetectedTrip;
  /** The stored trips that it overlaps, oldest first. */
  predecessors: StoredTrip[];
}

export interface TripChanges<StoredTrip> {
  upserts: TripUpsert<StoredTrip>[];
  removedTrips: StoredTrip[];
  /** Trips whose stop timeout has not passed. A stored version of one stays as it is until then. */
  ongoingTrips: DetectedTrip[];
}

function hasSameMeasurements(first: DetectedTrip, second: DetectedTrip): boolean {
  return first.started_at === second.started_at && first.ended_at === second.ended_at && first.km === second.km;
}

/** The position before a trip's first can name its start. */
function hasNewDeparture(trip: DetectedTrip, positions: TrackPosition[], changedRange: TimeRange): boolean {
  const previous = positions[positions.findIndex(({ at }) => at === trip.started_at) - 1];
  return previous !== undefined && isInRange(previous.at, changedRange);
}

/** Compares the trips in `positions` with `storedTrips`. Both are ascending. `changedRange` holds the new positions. */
export function planTripChanges<StoredTrip extends Trip>(
  positions: TrackPosition[],
  storedTrips: StoredTrip[],
  changedRange: TimeRange,
  now: Date,
): TripChanges<StoredTrip> {
  const firstTimestamp = positions[0]?.at ?? '';
  const lastTimestamp = positions.at(-1)?.at ?? '';
  // A trip can't be measured again when some of its positions are outside `positions`, or have expired.
  const revisableTrips = storedTrips
    .filter((trip) => trip.source === 'auto' && trip.state === 'unconfirmed')
    .filter((trip) => trip.started_at >= firstTimestamp && trip.ended_at <= lastTimestamp);
  const finalTrips = storedTrips.filter((trip) => !revisableTrips.includes(trip));

  const unmatchedTrips = new Set(revisableTrips);
  const upserts: TripUpsert<StoredTrip>[] = [];
  const ongoingTrips: DetectedTrip[] = [];

  for (const detectedTrip of detectTrips(positions, finalTrips)) {
    const predecessors = revisableTrips.filter((trip) => areOverlapping(trip, detectedTrip));
    if (!hasTripEnded(detectedTrip, now)) {
      ongoingTrips.push(detectedTrip);
      for (const trip of predecessors) unmatchedTrips.delete(trip);
      continue;
    }

    const storedTrip = predecessors.find((trip) => unmatchedTrips.has(trip));
    if (storedTrip) unmatchedTrips.delete(storedTrip);
    const isSameTrip = storedTrip !== undefined && hasSameMeasurements(storedTrip, detectedTrip);
    if (isSameTrip && !hasNewDeparture(detectedTrip, positions, changedRange)) continue;
    upserts.push({ id: storedTrip?.id, detectedTrip, predecessors });
  }
  return { upserts, removedTrips: [...unmatchedTrips], ongoingTrips };
}
