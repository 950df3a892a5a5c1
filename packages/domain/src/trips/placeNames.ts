import { getDistanceMeters } from '../positions/getDistanceMeters';
import type { Coordinates } from '../positions/schemas';
import { isDeparture, type TrackPosition } from './detectTrips';
import type { GazetteerEntry } from './schemas';

export type Place = Pick<GazetteerEntry, 'name' | 'lat' | 'lon' | 'radius_m'>;

/** PostgreSQL matches with its source too. */
export const COORDINATES_PATTERN = /^(-?\d+\.\d{5}), (-?\d+\.\d{5})$/;

function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Returns null unless `text` is a result of `formatCoordinates`. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text);
  return match && { lat: Number(match[1]), lon: Number(match[2]) };
}

function findPlace(point: Coordinates, gazetteer: Place[]): Place | undefined {
  return gazetteer
    .filter((place) => getDistanceMeters(place, point) <= place.radius_m)
    .sort((first, second) => getDistanceMeters(first, point) - getDistanceMeters(second, point))[0];
}

/** Returns the name of the nearest place whose radius holds `point`, else the coordinates as text. */
export function getPlaceName(point: Coordinates, gazetteer: Place[]): string {
  return findPlace(point, gazetteer)?.name ?? formatCoordinates(point);
}

/** A trip's first position is often already outside the place that it left, so the position before it counts too. */
export function getStartPlaceName(
  previous: TrackPosition | undefined,
  start: TrackPosition,
  gazetteer: Place[],
): string {
  const departurePlace = previous && isDeparture(previous, start) ? findPlace(previous, gazetteer) : undefined;
  return departurePlace?.name ?? getPlaceName(start, gazetteer);
}
