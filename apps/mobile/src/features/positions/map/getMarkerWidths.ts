import type { Coordinates } from '@groundworks/domain/positions/schemas';
import { MIN_MARKER_SIZE } from './clusterItems';
import { projectCoordinates } from './projection';

export const MAX_MARKER_WIDTH = 200;

/** Returns the width in dp that each marker can take without overlapping one beside it. */
export function getMarkerWidths(locations: Coordinates[], zoom: number): number[] {
  const points = locations.map((location) => projectCoordinates(location, zoom));
  return points.map((point) => {
    const distances = points
      .filter((other) => other !== point && Math.abs(other.y - point.y) < MIN_MARKER_SIZE.height)
      .map((other) => Math.floor(Math.abs(other.x - point.x)));
    return Math.min(MAX_MARKER_WIDTH, ...distances);
  });
}
