import { getPlaceName, getStartPlaceName, parseCoordinates, type Place } from '@groundworks/domain/trips/placeNames';
import type { Trip } from '@groundworks/domain/trips/schemas';
import type { TripTimes } from '@groundworks/domain/trips/timeRanges';
import type { TenantScope } from '../../database/transactions';
import { findPosition, findPreviousPosition } from './queryTrack';

export interface VehicleScope extends TenantScope {
  assetId: string;
  gazetteer: Place[];
}

type TripPlaces = Pick<Trip, 'start_place' | 'end_place'>;

async function findStartName(scope: VehicleScope, at: string): Promise<string | undefined> {
  const start = await findPosition(scope, scope.assetId, at);
  return start && getStartPlaceName(await findPreviousPosition(scope, scope.assetId, at), start, scope.gazetteer);
}

async function findEndName(scope: VehicleScope, at: string): Promise<string | undefined> {
  const end = await findPosition(scope, scope.assetId, at);
  return end && getPlaceName(end, scope.gazetteer);
}

async function resolvePlace(
  at: string,
  versions: { text: string; at: string }[],
  findName: (at: string) => Promise<string | undefined>,
): Promise<string> {
  const filledVersions = versions.filter(({ text }) => text !== '');
  for (const version of filledVersions) {
    const isTyped = parseCoordinates(version.text) === null && version.text !== (await findName(version.at));
    if (isTyped) return version.text;
  }
  return (await findName(at)) ?? filledVersions[0]?.text ?? '';
}

/** For each end of `trip`, returns the first text in `versions` that a driver typed, else the name of its position. */
export async function resolvePlaces(
  scope: VehicleScope,
  trip: TripTimes,
  versions: (TripTimes & TripPlaces)[],
): Promise<TripPlaces> {
  const starts = versions.map((version) => ({ text: version.start_place, at: version.started_at }));
  const ends = versions.map((version) => ({ text: version.end_place, at: version.ended_at }));
  return {
    start_place: await resolvePlace(trip.started_at, starts, (at) => findStartName(scope, at)),
    end_place: await resolvePlace(trip.ended_at, ends, (at) => findEndName(scope, at)),
  };
}
