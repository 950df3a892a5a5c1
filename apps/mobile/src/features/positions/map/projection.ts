import { getMetersPerLongitudeDegree, RADIANS_PER_DEGREE } from '@groundworks/domain/positions/getDistanceMeters';
import type { Coordinates } from '@groundworks/domain/positions/schemas';
import type { MapCamera } from '../../../ports/MapView';

const TILE_SIZE = 512;
// Web Mercator places the poles at infinity.
const MAX_LATITUDE = 85;
// Leaves room for the widest marker label, and for the controls above the map.
const FIT_PADDING = { x: 100, y: 104 };
const MIN_FIT_SIZE = 80;
const SOUTHERN_SWEDEN_CAMERA: MapCamera = { center: { lat: 59, lon: 15.5 }, zoom: 4.5 };

export const STREET_ZOOM = 15;

/** In dp. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the Web Mercator offset from the world's north-west corner. */
export function projectCoordinates({ lat, lon }: Coordinates, zoom: number): Point {
  const latitudeRadians = Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return {
    x: (0.5 + lon / 360) * getWorldSize(zoom),
    y: (0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI)) * getWorldSize(zoom),
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y / getWorldSize(zoom)) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x / getWorldSize(zoom) - 0.5) * 360,
  };
}

/** Returns the length in dp of `meters` at the map's centre. */
export function projectDistance(meters: number, { center, zoom }: MapCamera): number {
  return (meters / getMetersPerLongitudeDegree(center.lat) / 360) * getWorldSize(zoom);
}

/** Returns the closest camera, up to `maxZoom`, that shows all `locations` on a map of `size`. */
export function fitCamera(locations: Coordinates[], size: Size, maxZoom = STREET_ZOOM): MapCamera {
  if (locations.length === 0) return SOUTHERN_SWEDEN_CAMERA;
  const points = locations.map((location) => projectCoordinates(location, 0));
  const left = Math.min(...points.map(({ x }) => x));
  const right = Math.max(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  const bottom = Math.max(...points.map(({ y }) => y));

  const scale = Math.min(
    Math.max(MIN_FIT_SIZE, size.width - 2 * FIT_PADDING.x) / (right - left),
    Math.max(MIN_FIT_SIZE, size.height - 2 * FIT_PADDING.y) / (bottom - top),
  );
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0),
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(scale))),
  };
}
