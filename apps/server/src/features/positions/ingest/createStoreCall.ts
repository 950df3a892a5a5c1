import { STOP_TIMEOUT_MS } from '@groundworks/domain/trips/detectTrips';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { TrackerFix } from './validateRecord';

/**
 * Returns the call that stores the fixes of known trackers, records the contact with `trackerIds` and requests trip
 * detection. It restricts its transaction to the company first.
 */
export function createStoreCall(
  companyId: string | Expression<string>,
  trackerIds: string[],
  fixes: TrackerFix[],
  now: Date,
): RawBuilder<unknown> {
  return sql`store_positions(${companyId}, ${trackerIds}, ${JSON.stringify(fixes)}, ${now}, ${`${STOP_TIMEOUT_MS} ms`})`;
}
