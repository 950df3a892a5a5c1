import { MINUTE_MS } from '../common/dates';
import { STOP_TIMEOUT_MS } from '../trips/detectTrips';
import { getElapsedMs } from '../trips/timeRanges';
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
interface PositionCluster {
  first: Position;
  last: Position;
}

function splitAtGaps(positions: Position[]): Position[][] {
  const lines: Position[][] = [];
  positions.forEach((position, index) => {
    const previous = positions[index - 1];
    if (previous && getElapsedMs(previous.at, position.at) <= MAX_LINE_GAP_MS) lines.at(-1)?.push(position);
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

function clusterPositions(positions: Position[]): PositionCluster[] {
  const clusters: PositionCluster[] = [];
  for (const position of positions) {
    const cluster = clusters.at(-1);
    if (cluster && getDistanceMeters(cluster.first, position) <= STOP_RADIUS_METERS) cluster.last = position;
    else clusters.push({ first: position, last: position });
  }
  return clusters;
}

function createTimedPoints(clusters: PositionCluster[]): TimedPoint[] {
  const timedPoints: TimedPoint[] = [];
  let previousPosition: Position | undefined;
  for (const cluster of clusters) {
    const isStop = getElapsedMs(cluster.first.at, cluster.last.at) > STOP_TIMEOUT_MS;
    const isDue = !previousPosition || getElapsedMs(previousPosition.at, cluster.first.at) >= POINT_INTERVAL_MS;
    if (!isStop && !isDue && cluster !== clusters.at(-1)) continue;
    timedPoints.push({ position: cluster.first, stopEndedAt: isStop ? cluster.last.at : null });
    previousPosition = cluster.last;
  }
  return timedPoints;
}

/** `positions` are in ascending order. */
export function summarizeTrack(positions: Position[]): TrackSummary {
  const lines = splitAtGaps(positions);
  const meters = lines.reduce((totalMeters, line) => totalMeters + getDrivenMeters(line), 0);
  return { lines, timedPoints: createTimedPoints(clusterPositions(positions)), km: meters / 1000 };
}
