import { parseCoordinates } from './placeNames';
import type { Trip } from './schemas';

/**
 * Removes what only a private trip's driver may see. That includes the start of the vehicle's next trip, unless that
 * trip is confirmed and starts at a named place, which a business trip's log entry needs.
 */
export function redactTrip(trip: Trip, { userId }: { userId: string }): Trip {
  if (trip.type === 'private' && trip.user_id !== userId) {
    return { ...trip, start_place: '', end_place: '', purpose: '', contact_name: null };
  }
  if (trip.private_start_user_id === null || trip.private_start_user_id === userId) return trip;
  const hasNamedStart = trip.state === 'confirmed' && parseCoordinates(trip.start_place) === null;
  return hasNamedStart ? trip : { ...trip, start_place: '' };
}

/** True when `redactTrip` has removed a business trip's start. */
export function isStartHidden(trip: Trip): boolean {
  return trip.type === 'business' && trip.private_start_user_id !== null && trip.start_place === '';
}
