import { mergeTripDetails } from '@groundworks/domain/trips/mergeTripDetails';
import { redactTrip } from '@groundworks/domain/trips/redactTrip';
import type { Trip, TripDetails, TripInput } from '@groundworks/domain/trips/schemas';
import { getTripRange } from '@groundworks/domain/trips/timeRanges';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { getUpdatedAt, isStaleWrite } from '../../database/conflicts';
import { assertNotDeleted, insertAccessTombstones } from '../../database/tombstones';
import type { ActorScope } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';
import { getUser } from '../users/queries';
import { queryGazetteer } from './gazetteer';
import { saveManualTrip } from './manualTrips';
import { selectVisibleTrips, updatePrivateStarts, updateTrip } from './queries';
import { resolvePlaces } from './resolvePlaces';
import { saveSupersededTrip } from './supersededTrips';

/** Leaves `updated_at` alone, like a status change. */
async function assignDriver(scope: ActorScope, trip: Trip, userId: string | null): Promise<Trip> {
  // A new driver would see a private trip's places.
  if (trip.state === 'confirmed' || trip.type === 'private') {
    throw new HttpError(409, 'trip_confirmed', `user_id of ${trip.state} ${trip.type} trip ${trip.id} cannot change`);
  }
  if (userId !== null && !(await getUser(scope, userId)).is_active) {
    throw new HttpError(409, 'user_inactive', `user ${userId} is deactivated`);
  }
  if (trip.user_id !== null) await insertAccessTombstones(scope, trip.user_id, 'trips', [trip.id]);
  return updateTrip(scope, trip.id, { user_id: userId, is_driver_fixed: userId !== null });
}

/** The input's times tell which version the driver saw. Late positions may have extended the trip since. */
async function resolveDetails(scope: ActorScope, trip: Trip, input: TripInput): Promise<TripDetails> {
  const { started_at = trip.started_at, ended_at = trip.ended_at, purpose, contact_name, type } = input;
  const hasUnseenParts = trip.state === 'unconfirmed' && (started_at > trip.started_at || ended_at < trip.ended_at);
  const vehicleScope = { ...scope, assetId: trip.asset_id, gazetteer: await queryGazetteer(scope) };
  const seenVersion = { ...input, started_at, ended_at };
  return {
    ...(hasUnseenParts ? mergeTripDetails([input, trip]) : { purpose, contact_name, type }),
    ...(await resolvePlaces(vehicleScope, trip, hasUnseenParts ? [seenVersion, trip] : [seenVersion])),
  };
}

async function editAutomaticTrip(scope: ActorScope, storedTrip: Trip, input: TripInput): Promise<Trip> {
  const trip = await updateTrip(scope, storedTrip.id, {
    ...(await resolveDetails(scope, storedTrip, input)),
    state: input.state === 'confirmed' ? 'confirmed' : storedTrip.state,
    is_driver_fixed: true,
    updated_at: getUpdatedAt(input, storedTrip, scope.now),
  });
  if (trip.type !== storedTrip.type) await updatePrivateStarts(scope, trip.asset_id, getTripRange(trip));
  return trip;
}

async function saveUnknownTrip(scope: ActorScope, id: string, input: TripInput): Promise<Trip> {
  const supersededTrip = await saveSupersededTrip(scope, id, input);
  if (supersededTrip) return supersededTrip;
  await assertNotDeleted(scope, 'trips', id);
  return saveManualTrip(scope, id, input, undefined);
}

async function saveStoredTrip(scope: ActorScope, trip: Trip, input: TripInput): Promise<Trip> {
  const isDriver = trip.user_id === scope.userId;
  const isConfirmation = trip.state === 'unconfirmed' && input.state === 'confirmed';

  if (hasRole(scope, 'foreman') && input.user_id !== undefined && !isConfirmation) {
    if (input.user_id !== trip.user_id) return assignDriver(scope, trip, input.user_id);
    // A repeated assignment.
    if (!isDriver && trip.state === 'unconfirmed') return trip;
  }
  if (!isDriver) throw new HttpError(403, 'forbidden', `only the driver of trip ${trip.id} may edit or confirm it`);

  if (isStaleWrite(input, trip)) return trip;
  return trip.source === 'auto' ? editAutomaticTrip(scope, trip, input) : saveManualTrip(scope, trip.id, input, trip);
}

/** A driver adds, edits or confirms a trip, or a foreman assigns its driver. */
export async function saveTrip(scope: ActorScope, id: string, input: TripInput): Promise<Trip> {
  const storedTrip = await selectVisibleTrips(scope).where('id', '=', id).executeTakeFirst();
  const trip = storedTrip ? await saveStoredTrip(scope, storedTrip, input) : await saveUnknownTrip(scope, id, input);
  return redactTrip(trip, scope);
}
