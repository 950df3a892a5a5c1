import { MINUTE_MS } from '@groundworks/domain/common/dates';
import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
} from '@groundworks/domain/positions/getDistanceMeters';
import type { Position } from '@groundworks/domain/positions/schemas';
import simplify from 'simplify-js';

// Compresses to less than 40 KB.
const MAX_POSITION_COUNT = 1500;
const INITIAL_TOLERANCE_METERS = 2;
// The ends of each interval are kept, so a stop or a straight road still has its times.
const INTERVAL_MS = 5 * MINUTE_MS;

interface ProjectedPosition {
  x: number;
  y: number;
  position: Position;
}

function projectIntervals(positions: Position[]): ProjectedPosition[][] {
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(positions[0]?.lat ?? 0);
  const intervalsByIndex = new Map<number, ProjectedPosition[]>();
  for (const position of positions) {
    const index = Math.floor(Date.parse(position.at) / INTERVAL_MS);
    const interval = intervalsByIndex.get(index) ?? [];
    interval.push({
      x: position.lon * metersPerLongitudeDegree,
      y: position.lat * METERS_PER_LATITUDE_DEGREE,
      position,
    });
    intervalsByIndex.set(index, interval);
  }
  return [...intervalsByIndex.values()];
}

function simplifyInterval(interval: ProjectedPosition[], toleranceMeters: number): ProjectedPosition[] {
  const keptPoints = new Set(simplify(interval, toleranceMeters));
  return interval.filter((point) => keptPoints.has(point));
}

function roundCoordinates(position: Position): Position {
  return { ...position, lat: Number(position.lat.toFixed(6)), lon: Number(position.lon.toFixed(6)) };
}

/** Reduces one day's positions, in ascending order, to at most 1,500. A shorter track is returned unchanged. */
export function simplifyTrack(positions: Position[]): Position[] {
  if (positions.length <= MAX_POSITION_COUNT) return positions;

  const intervals = projectIntervals(positions);
  for (let toleranceMeters = INITIAL_TOLERANCE_METERS; ; toleranceMeters *= 2) {
    const points = intervals.flatMap((interval) => simplifyInterval(interval, toleranceMeters));
    if (points.length <= MAX_POSITION_COUNT) return points.map((point) => roundCoordinates(point.position));
  }
}
