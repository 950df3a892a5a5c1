import { DAY_MS } from '@groundworks/domain/common/dates';
import { planTripChanges, type TripChanges } from '@groundworks/domain/trips/planTripChanges';
import { extendRange, shiftTimestamp, type TimeRange } from '@groundworks/domain/trips/timeRanges';
import { sql } from 'kysely';
import {
  runUnsyncedTransaction,
  runWriteTransaction,
  type TenantScope,
  type TransactionContext,
} from '../../database/transactions';
import { getAsset } from '../assets/queries';
import { applyTripChanges } from './applyTripChanges';
import { queryTripsInRange, type TripRow, updatePrivateStarts } from './queries';
import { queryTrack } from './queryTrack';

/** Deletes the vehicle's requests, and returns one range for those that start on the same day. */
async function takeRequestedRanges(scope: TenantScope, assetId: string): Promise<TimeRange[]> {
  const { rows } = await sql<TimeRange>`
    WITH requests AS (
      DELETE FROM trip_detection_requests WHERE company_id = ${scope.companyId} AND asset_id = ${assetId}
      RETURNING from_at, to_at
    )
    SELECT min(from_at) AS "from", max(to_at) AS "to" FROM requests GROUP BY from_at::date ORDER BY "from"
  `.execute(scope.transaction);
  return rows;
}

/** Bounds the positions in memory when one request spans weeks. */
function splitByDay(range: TimeRange): TimeRange[] {
  const dayEnd = shiftTimestamp(range.from, DAY_MS);
  if (dayEnd >= range.to) return [range];
  return [{ from: range.from, to: dayEnd }, ...splitByDay({ from: dayEnd, to: range.to })];
}

async function detectRange(
  context: TransactionContext,
  scope: TenantScope,
  assetId: string,
  range: TimeRange,
): Promise<void> {
  const affectedRange = extendRange(range, await queryTripsInRange(scope, assetId, range));
  const positions = await queryTrack(scope, assetId, affectedRange);
  const trackRange = { from: positions[0]?.at ?? range.from, to: positions.at(-1)?.at ?? range.to };

  async function planChanges(planScope: TenantScope): Promise<TripChanges<TripRow>> {
    return planTripChanges(positions, await queryTripsInRange(planScope, assetId, trackRange), range, scope.now);
  }

  const { upserts, removedTrips, ongoingTrips } = await planChanges(scope);
  if (upserts.length > 0 || removedTrips.length > 0) {
    await runWriteTransaction(context, { companyId: scope.companyId }, async (writeScope) => {
      // Planned again under the company lock, because a driver may have confirmed a trip meanwhile.
      await applyTripChanges(writeScope, assetId, await planChanges(writeScope));
      await updatePrivateStarts(writeScope, assetId, trackRange);
    });
  }

  // This request is due at the trip's stop timeout, so the trip ends even when its tracker goes silent.
  for (const { ended_at } of ongoingTrips) {
    await scope.transaction
      .insertInto('trip_detection_requests')
      .values({ company_id: scope.companyId, asset_id: assetId, from_at: ended_at, to_at: ended_at })
      .execute();
  }
}

/** Brings the trips in the vehicle's requested ranges up to date. It takes the company lock only to change a trip. */
export function detectVehicleTrips(context: TransactionContext, companyId: string, assetId: string): Promise<void> {
  return runUnsyncedTransaction(context, { companyId }, async (scope) => {
    // One run at a time per vehicle, so that a run on older positions can't overwrite a newer result.
    await sql`SELECT pg_advisory_xact_lock(hashtext('detect_trips'), hashtext(${assetId}))`.execute(scope.transaction);
    const ranges = await takeRequestedRanges(scope, assetId);
    if ((await getAsset(scope, assetId)).kind !== 'vehicle') return;
    for (const range of ranges.flatMap(splitByDay)) await detectRange(context, scope, assetId, range);
  });
}
