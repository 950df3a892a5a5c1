import { getLocalDate } from '@groundworks/domain/common/dates';
import {
  type ManualTrip,
  ManualTripSchema,
  type Trip,
  TripDetailsSchema,
  type TripInput,
} from '@groundworks/domain/trips/schemas';
import { getTripRange } from '@groundworks/domain/trips/timeRanges';
import * as v from 'valibot';
import { getUpdatedAt } from '../../database/conflicts';
import type { ActorScope } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';
import { createValidationError } from '../../http/validation';
import { getCompany } from '../companies/queries';
import { deleteTrip, getVehicle, getVisibleTrip, insertTrip, updatePrivateStarts, updateTrip } from './queries';
import { requestTripDetection } from './requestTripDetection';

function parseManualTrip(input: object): ManualTrip {
  const result = v.safeParse(ManualTripSchema, input, { abortEarly: true });
  if (!result.success) throw createValidationError('body', result.issues[0]);
  return result.output;
}

/** Detection skips the time of a manual trip, so it has to look at that time again once the trip has left it. */
async function releaseTripRange(scope: ActorScope, trip: Trip): Promise<void> {
  await updatePrivateStarts(scope, trip.asset_id, getTripRange(trip));
  await requestTripDetection(scope, trip.asset_id, getTripRange(trip));
}

export async function saveManualTrip(
  scope: ActorScope,
  id: string,
  input: TripInput,
  storedTrip: Trip | undefined,
): Promise<Trip> {
  const measurements = parseManualTrip({ ...storedTrip, ...input });
  if (measurements.asset_id !== storedTrip?.asset_id) await getVehicle(scope, measurements.asset_id);
  const values = {
    ...measurements,
    ...v.parse(TripDetailsSchema, input),
    date: getLocalDate(measurements.started_at, (await getCompany(scope)).time_zone),
    state: storedTrip?.state === 'confirmed' ? storedTrip.state : (input.state ?? storedTrip?.state ?? 'confirmed'),
    updated_at: getUpdatedAt(input, storedTrip, scope.now),
  };

  const trip = storedTrip
    ? await updateTrip(scope, id, values)
    : await insertTrip(scope, { ...values, id, user_id: scope.userId, source: 'manual' });
  await updatePrivateStarts(scope, trip.asset_id, getTripRange(trip));

  const rangeFields = ['asset_id', 'started_at', 'ended_at'] as const;
  if (storedTrip && rangeFields.some((field) => trip[field] !== storedTrip[field])) {
    await releaseTripRange(scope, storedTrip);
  }
  return trip;
}

export async function deleteManualTrip(scope: ActorScope, id: string): Promise<void> {
  const trip = await getVisibleTrip(scope, id);
  if (trip.user_id !== scope.userId || trip.source !== 'manual') {
    throw new HttpError(403, 'forbidden', `trip ${id} must be a manual trip of user ${scope.userId} to be deleted`);
  }
  await deleteTrip(scope, id);
  await releaseTripRange(scope, trip);
}
