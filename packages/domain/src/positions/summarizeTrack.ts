import { MINUTE_MS } from '../common/dates';
import { STOP_TIMEOUT_MS } from '../trips/detectTrips';
import { MOVING_SPEED_KMH } from './getAssetStatus';
import { getDistanceMeters } from './getDistanceMeters';
import type { Position } from './schemas';

const MAX_LINE_GAP_MS = 10 * MINUTE_MS;
const POINT_INTERVAL_MS = 5 * MINUTE_MS;
// GPS drift, and a machine at work, stay within this distance.
const STOP_RADIUS_METERS = 75;

export interface TimedPoint {
  position: Position;
  /** The time of the last position at a stop. Null when the asset only passed. */
  stopEndedAt: string | null;
}

export interface TrackSummary {
  /** The route is unknown across a gap in the positions, so a gap ends a line. */
  lines: Position[][];
  /** The start, the end, every stop, and a point about every five minutes between them. */
  timedPoints: TimedPoint[];
  /** The length of the lines, without the drift of a standing asset. */
  km: number;
}

/** Consecutive positions near the first of them. */
interface Visit {
  first: Position;
  last: Position;
}

function getDurationMs(from: Position, to: Position): number {
  return Date.parse(to.at) - Date.parse(from.at);
}

function splitAtGaps(positions: Position[]): Position[][] {
  const lines: Position[][] = [];
  positions.forEach((position, index) => {
    const previous = positions[index - 1];
    if (previous && getDurationMs(previous, position) <= MAX_LINE_GAP_MS) lines.at(-1)?.push(position);
    else lines.push([position]);
  });
  return lines.filter((line) => line.length > 1);
}

function getDrivenMeters(line: Position[]): number {
  return line.reduce((totalMeters, position, index) => {
    const meters = getDistanceMeters(line[index - 1] ?? position, position);
    return position.speed_kmh > MOVING_SPEED_KMH || meters > STOP_RADIUS_METERS ? totalMeters + meters : totalMeters;
  }, 0);
}

function groupVisits(positions: Position[]): Visit[] {
  const visits: Visit[] = [];
  for (const position of positions) {
    const visit = visits.at(-1);
    if (visit && getDistanceMeters(visit.first, position) <= STOP_RADIUS_METERS) visit.last = position;
    else visits.push({ first: position, last: position });
  }
  return visits;
}

function selectTimedPoints(visits: Visit[]): TimedPoint[] {
  const timedPoints: TimedPoint[] = [];
  let previousPosition: Position | undefined;
  for (const visit of visits) {
    const isStop = getDurationMs(visit.first, visit.last) > STOP_TIMEOUT_MS;
    const isDue = !previousPosition || getDurationMs(previousPosition, visit.first) >= POINT_INTERVAL_MS;
    if (!isStop && !isDue && visit !== visits.at(-1)) continue;
    timedPoints.push({ position: visit.first, stopEndedAt: isStop ? visit.last.at : null });
    previousPosition = visit.last;
  }
  return timedPoints;
}

/** `positions` are in ascending order. */
export function summarizeTrack(positions: Position[]): TrackSummary {
  const lines = splitAtGaps(positions);
  const meters = lines.reduce((totalMeters, line) => totalMeters + getDrivenMeters(line), 0);
  return { lines, timedPoints: selectTimedPoints(groupVisits(positions)), km: meters / 1000 };
}
