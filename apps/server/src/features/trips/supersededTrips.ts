import { mergeTripDetails } from '@groundworks/domain/trips/mergeTripDetails';
import { type Trip, TripDetailsSchema, type TripInput } from '@groundworks/domain/trips/schemas';
import { areOverlapping, extendRange, getTripRange } from '@groundworks/domain/trips/timeRanges';
import * as v from 'valibot';
import { getUpdatedAt } from '../../database/conflicts';
import { insertAccessTombstones } from '../../database/tombstones';
import type { ActorScope, TenantScope } from '../../database/transactions';
import { deleteTrip, insertTrip, queryTripsInRange, updatePrivateStarts, updateTrip } from './queries';

/** Deletes a trip that detection no longer finds, and keeps its measurements for `saveSupersededTrip`. */
export async function supersedeTrip(scope: TenantScope, trip: Trip): Promise<void> {
  const { company_id, id, asset_id, user_id, date, started_at, ended_at, km } = trip;
  const values = { company_id, id, asset_id, user_id, date, started_at, ended_at, km };
  await scope.transaction
    .insertInto('superseded_trips')
    .values(values)
    .onConflict((conflict) => conflict.columns(['company_id', 'id']).doUpdateSet(values))
    .execute();
  await deleteTrip(scope, id);
}

/** Adds what the driver entered on `part` to the trip that now contains it. */
async function mergeIntoSuccessor(scope: ActorScope, part: Trip, successor: Trip): Promise<void> {
  const parts = part.started_at <= successor.started_at ? [part, successor] : [successor, part];
  await updateTrip(scope, successor.id, {
    ...mergeTripDetails(parts),
    start_place: (part.started_at === successor.started_at && part.start_place) || successor.start_place,
    end_place: (part.ended_at === successor.ended_at && part.end_place) || successor.end_place,
    is_driver_fixed: true,
  });
  // The phone stores the response as a record, so its next pull has to delete that again.
  await insertAccessTombstones(scope, scope.userId, 'trips', [part.id]);
}

/**
 * Accepts an edit that was queued before detection merged or removed its trip. A merged trip's details go to its
 * successor, and a removed trip is restored. Returns undefined when that doesn't apply to `id` and the actor.
 */
export async function saveSupersededTrip(scope: ActorScope, id: string, input: TripInput): Promise<Trip | undefined> {
  const measurements = await scope.transaction
    .selectFrom('superseded_trips')
    .selectAll()
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .where('user_id', '=', scope.userId)
    .executeTakeFirst();
  if (!measurements) return undefined;

  const trip: Trip = {
    ...measurements,
    ...v.parse(TripDetailsSchema, input),
    source: 'auto',
    state: input.state ?? 'unconfirmed',
    private_start_user_id: null,
    updated_at: getUpdatedAt(input, undefined, scope.now),
  };
  const nearbyTrips = await queryTripsInRange(scope, trip.asset_id, getTripRange(trip));
  const successor = nearbyTrips.find((other) => other.source === 'auto' && areOverlapping(other, trip));
  if (successor && successor.user_id !== scope.userId) return undefined;

  if (successor) await mergeIntoSuccessor(scope, trip, successor);
  else await insertTrip(scope, { ...trip, is_driver_fixed: true });
  await updatePrivateStarts(scope, trip.asset_id, extendRange(getTripRange(trip), nearbyTrips));
  return trip;
}
