import type { Coordinates } from './schemas';

const EARTH_RADIUS_METERS = 6_371_000;

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Returns the haversine distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * longitudeTerm;
  // Rounding can take the haversine of antipodal points above 1.
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}
