import { compareCodeUnits } from '../common/compareCodeUnits';
import { MINUTE_MS } from '../common/dates';
import { MOVING_SPEED_KMH } from '../positions/getAssetStatus';
import { getDistanceMeters } from '../positions/getDistanceMeters';
import type { Position } from '../positions/schemas';
import { getElapsedMs, type TripTimes } from './timeRanges';

export const STOP_TIMEOUT_MS = 5 * MINUTE_MS;
const MIN_TRIP_METERS = 500;
const DRIFT_RADIUS_METERS = 100;
// A tracker that reports every other minute, or wakes from sleep, can send its first position this far into a drive.
const MAX_DEPARTURE_METERS = 2000;

export type TrackPosition = Omit<Position, 'asset_id'>;

export interface DetectedTrip extends TripTimes {
  km: number;
}

/** The positions between two stop timeouts. A position after `lastDrivenIndex` belongs to the final stop. */
interface Run {
  firstIndex: number;
  lastDrivenIndex: number;
}

function isMoving(position: TrackPosition): boolean {
  return position.ignition !== false && position.speed_kmh > MOVING_SPEED_KMH;
}

function impliesDriving(previous: TrackPosition, position: TrackPosition): boolean {
  const speedKmh = (getDistanceMeters(previous, position) / getElapsedMs(previous.at, position.at)) * 3600;
  return speedKmh > MOVING_SPEED_KMH;
}

/** The speeds at the ends of a gap don't show what happened in it: both may be from red lights. */
function isGap(previous: TrackPosition, position: TrackPosition): boolean {
  const elapsedMs = getElapsedMs(previous.at, position.at);
  if (elapsedMs > STOP_TIMEOUT_MS) return true;
  return elapsedMs >= MINUTE_MS && getDistanceMeters(previous, position) >= MIN_TRIP_METERS;
}

export function isDrivenSegment(previous: TrackPosition, position: TrackPosition): boolean {
  if (isGap(previous, position)) {
    const isTransported = previous.ignition === false && position.ignition === false;
    return !isTransported && impliesDriving(previous, position);
  }
  return isMoving(previous) || (isMoving(position) && impliesDriving(previous, position));
}

/** True when the vehicle stood at `previous`, and left it shortly before the next position, `position`. */
export function isDeparture(previous: TrackPosition, position: TrackPosition): boolean {
  const hasStood = !isMoving(previous) || !isDrivenSegment(previous, position);
  return hasStood && getDistanceMeters(previous, position) <= MAX_DEPARTURE_METERS;
}

/**
 * Splits ascending positions wherever a stop has exceeded the timeout. No trip crosses such a split, whatever
 * positions precede or follow `positions`, so detection can start and end at one.
 */
export function splitAtStops(positions: TrackPosition[]): Run[] {
  const runs: Run[] = [];
  let stoppedAt = '';

  for (const [index, position] of positions.entries()) {
    const previous = positions[index - 1];
    const run = runs.at(-1);
    const isDriven = previous !== undefined && isDrivenSegment(previous, position);

    if (!run || (!isDriven && getElapsedMs(stoppedAt, position.at) > STOP_TIMEOUT_MS)) {
      runs.push({ firstIndex: index, lastDrivenIndex: index });
      stoppedAt = position.at;
    } else if (isDriven || isMoving(position)) {
      run.lastDrivenIndex = index;
      stoppedAt = position.at;
    }
  }
  return runs;
}

/** Returns null when the vehicle never moves, moves too little, or only drifts. */
function measureTrip(positions: TrackPosition[]): DetectedTrip | null {
  const start = positions.find(isMoving);
  if (!start) return null;

  const track = positions.slice(positions.indexOf(start));
  let end = start;
  let meters = 0;
  for (const position of track) {
    meters += getDistanceMeters(end, position);
    end = position;
  }

  const isDrift = track.every((position) => getDistanceMeters(start, position) < DRIFT_RADIUS_METERS);
  if (meters < MIN_TRIP_METERS || isDrift) return null;
  return { started_at: start.at, ended_at: end.at, km: Math.round(meters / 10) / 100 };
}

/** Returns the tracks before, between and after `excludedTrips`. A position at a trip's start or end is kept. */
function splitAroundTrips(positions: TrackPosition[], excludedTrips: TripTimes[]): TrackPosition[][] {
  let tracks = [positions];
  for (const { started_at, ended_at } of excludedTrips) {
    tracks = tracks
      .flatMap((track) => [track.filter(({ at }) => at <= started_at), track.filter(({ at }) => at >= ended_at)])
      .filter((track) => track.length > 1);
  }
  return tracks;
}

/**
 * Finds one vehicle's trips outside the times of `excludedTrips`, oldest first. `positions` may be in any order and
 * hold duplicates. The last trip may still be in progress: see `hasTripEnded`.
 */
export function detectTrips(positions: TrackPosition[], excludedTrips: TripTimes[] = []): DetectedTrip[] {
  const uniquePositions = [...new Map(positions.map((position) => [position.at, position])).values()];
  uniquePositions.sort((first, second) => compareCodeUnits(first.at, second.at));

  return splitAroundTrips(uniquePositions, excludedTrips).flatMap((track) =>
    splitAtStops(track).flatMap((run) => measureTrip(track.slice(run.firstIndex, run.lastDrivenIndex + 1)) ?? []),
  );
}

export function hasTripEnded(trip: DetectedTrip, now: Date): boolean {
  return getElapsedMs(trip.ended_at, now.toISOString()) > STOP_TIMEOUT_MS;
}
