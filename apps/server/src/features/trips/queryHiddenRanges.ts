import type { TimeRange } from '@groundworks/domain/trips/timeRanges';
import { sql } from 'kysely';
import type { ActorScope, TenantScope } from '../../database/transactions';

interface PrivateRange extends TimeRange {
  user_id: string;
}

/**
 * Returns the vehicle's private trips, each with the stop that follows it, that overlap `from` to `to`. A colleague's
 * manual trip doesn't end that stop.
 */
export async function queryPrivateRanges(
  scope: TenantScope,
  assetId: string,
  from: string,
  to: string,
): Promise<PrivateRange[]> {
  const isOfVehicle = sql`company_id = ${scope.companyId} AND asset_id = ${assetId}`;
  // Every stop before the last automatic trip has ended. A manual trip that overlaps it began at most a day earlier.
  const earliestStart = sql`coalesce(
    (SELECT max(started_at) FROM trips WHERE ${isOfVehicle} AND source = 'auto' AND started_at <= ${from}),
    '-infinity'
  ) - interval '24 hours'`;

  const { rows } = await sql<PrivateRange>`
    SELECT * FROM (
      SELECT user_id, started_at AS "from", greatest(ended_at, coalesce((
        SELECT min(started_at) - interval '1 millisecond' FROM trips
        WHERE ${isOfVehicle} AND started_at >= private_trip.ended_at
          AND (source = 'auto' OR user_id = private_trip.user_id)
      ), ${to})) AS "to"
      FROM trips AS private_trip
      WHERE ${isOfVehicle} AND type = 'private' AND started_at BETWEEN ${earliestStart} AND ${to}
    ) AS ranges
    WHERE "to" >= ${from} ORDER BY "from"
  `.execute(scope.transaction);
  return rows;
}

/** Returns the ranges of the vehicle's history that the actor may not see. */
export async function queryHiddenRanges(
  scope: ActorScope,
  assetId: string,
  from: string,
  to: string,
): Promise<TimeRange[]> {
  const ranges = await queryPrivateRanges(scope, assetId, from, to);
  return ranges.filter((range) => range.user_id !== scope.userId);
}
