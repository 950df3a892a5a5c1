import { MINUTE_MS } from '../common/dates';
import { isDeparture, isDrivenSegment, STOP_TIMEOUT_MS } from '../trips/detectTrips';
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
  /** Null when the asset only passed. */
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

/** Consecutive positions near `center`. */
interface PositionCluster {
  first: Position;
  /** The first position at which the asset stood, else `first`. */
  center: Position;
  last: Position;
}

function hasSpeed(position: Position): boolean {
  return position.speed_kmh > MOVING_SPEED_KMH;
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
    return hasSpeed(position) || meters > STOP_RADIUS_METERS ? totalMeters + meters : totalMeters;
  }, 0);
}

function clusterPositions(positions: Position[]): PositionCluster[] {
  const clusters: PositionCluster[] = [];
  for (const position of positions) {
    const cluster = clusters.at(-1);
    if (cluster && getDistanceMeters(cluster.center, position) <= STOP_RADIUS_METERS) {
      cluster.last = position;
      if (hasSpeed(cluster.center) && !hasSpeed(position)) cluster.center = position;
    } else {
      clusters.push({ first: position, center: position, last: position });
    }
  }
  return clusters;
}

/** A tracker that is silent during a stop sends its next position from the road. */
function getDepartureTime({ last }: PositionCluster, next: Position | undefined): string {
  return next && isDeparture(last, next) && !isDrivenSegment(last, next) ? next.at : last.at;
}

function createTimedPoints(clusters: PositionCluster[]): TimedPoint[] {
  const timedPoints: TimedPoint[] = [];
  let previousTime: string | undefined;
  for (const [index, cluster] of clusters.entries()) {
    const departureTime = getDepartureTime(cluster, clusters[index + 1]?.first);
    const isStop = getElapsedMs(cluster.first.at, departureTime) > STOP_TIMEOUT_MS;
    const isDue = previousTime === undefined || getElapsedMs(previousTime, cluster.first.at) >= POINT_INTERVAL_MS;
    if (!isStop && !isDue && cluster !== clusters.at(-1)) continue;
    timedPoints.push({ position: cluster.first, stopEndedAt: isStop ? departureTime : null });
    previousTime = departureTime;
  }
  return timedPoints;
}

/** `positions` are in ascending order. */
export function summarizeTrack(positions: Position[]): TrackSummary {
  const lines = splitAtGaps(positions);
  const meters = lines.reduce((totalMeters, line) => totalMeters + getDrivenMeters(line), 0);
  return { lines, timedPoints: createTimedPoints(clusterPositions(positions)), km: meters / 1000 };
}
