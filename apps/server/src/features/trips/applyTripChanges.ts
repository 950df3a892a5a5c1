import { randomUUID } from 'node:crypto';
import { addDaysToDate, getLocalDate } from '@groundworks/domain/common/dates';
import { findNearestJob } from '@groundworks/domain/trips/findNearestJob';
import { mergeTripDetails } from '@groundworks/domain/trips/mergeTripDetails';
import type { TripChanges, TripUpsert } from '@groundworks/domain/trips/planTripChanges';
import type { TripDetails } from '@groundworks/domain/trips/schemas';
import type { TripTimes } from '@groundworks/domain/trips/timeRanges';
import { insertAccessTombstones } from '../../database/tombstones';
import type { TenantScope } from '../../database/transactions';
import { getAsset } from '../assets/queries';
import { getCompany } from '../companies/queries';
import { selectJobs } from '../planning/queries';
import { selectUsers } from '../users/queries';
import { queryGazetteer } from './gazetteer';
import { insertTrip, type TripRow, updateTrip } from './queries';
import { resolvePlaces, type VehicleScope } from './resolvePlaces';
import { supersedeTrip } from './supersededTrips';

interface DetectionScope extends VehicleScope {
  timeZone: string;
}

/** A deactivated user could never confirm the trip, so it is left for a foreman to assign. */
async function findDriverId(scope: DetectionScope, startedAt: string): Promise<string | null> {
  const date = getLocalDate(startedAt, scope.timeZone);
  const jobs = await selectJobs(scope)
    .where('date', 'in', [addDaysToDate(date, -1), date])
    .where('asset_id', '=', scope.assetId)
    .where('published', '=', true)
    .orderBy('id')
    .execute();
  const job = findNearestJob(jobs, startedAt, scope.timeZone);
  const userId = job?.user_id ?? (await getAsset(scope, scope.assetId)).default_driver_id;
  const user = await selectUsers(scope).where('id', '=', userId).where('is_active', '=', true).executeTakeFirst();
  return user?.id ?? null;
}

/** Keeps what the driver typed on `editedTrips`. When one is split, a typed place stays with the part that has it. */
async function createDetails(scope: DetectionScope, trip: TripTimes, editedTrips: TripRow[]): Promise<TripDetails> {
  const versions = editedTrips.map((version) => ({
    ...version,
    start_place: version === editedTrips[0] && version.started_at >= trip.started_at ? version.start_place : '',
    end_place: version === editedTrips.at(-1) && version.ended_at <= trip.ended_at ? version.end_place : '',
  }));
  return { ...mergeTripDetails(editedTrips), ...(await resolvePlaces(scope, trip, versions)) };
}

async function upsertDetectedTrip(scope: DetectionScope, upsert: TripUpsert<TripRow>): Promise<void> {
  const { detectedTrip, predecessors } = upsert;
  const fixedTrip =
    predecessors.find((trip) => trip.type === 'private') ?? predecessors.find((trip) => trip.is_driver_fixed);
  const userId = fixedTrip ? fixedTrip.user_id : await findDriverId(scope, detectedTrip.started_at);
  const editedTrips = predecessors.filter((trip) => trip.is_driver_fixed && trip.user_id === userId);
  const values = {
    ...detectedTrip,
    ...(await createDetails(scope, detectedTrip, editedTrips)),
    date: getLocalDate(detectedTrip.started_at, scope.timeZone),
    user_id: userId,
    is_driver_fixed: fixedTrip !== undefined,
  };

  const storedTrip = predecessors.find((trip) => trip.id === upsert.id);
  if (!storedTrip) {
    // An updated_at in the past never beats an edit.
    const identity = { id: randomUUID(), asset_id: scope.assetId, updated_at: detectedTrip.started_at };
    await insertTrip(scope, { ...values, ...identity, source: 'auto', state: 'unconfirmed' });
    return;
  }
  await updateTrip(scope, storedTrip.id, values);
  if (storedTrip.user_id !== null && storedTrip.user_id !== userId) {
    await insertAccessTombstones(scope, storedTrip.user_id, 'trips', [storedTrip.id]);
  }
}

export async function applyTripChanges(
  scope: TenantScope,
  assetId: string,
  { upserts, removedTrips }: TripChanges<TripRow>,
): Promise<void> {
  const { time_zone: timeZone } = await getCompany(scope);
  const vehicleScope = { ...scope, assetId, timeZone, gazetteer: await queryGazetteer(scope) };
  for (const trip of removedTrips) await supersedeTrip(scope, trip);
  for (const upsert of upserts) await upsertDetectedTrip(vehicleScope, upsert);
}
