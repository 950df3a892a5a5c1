import type { Position } from '@groundworks/domain/positions/schemas';
import { sql } from 'kysely';
import type { TenantScope } from '../../../database/transactions';
import { requestTripDetection } from '../../trips/requestTripDetection';
import type { Fix } from './validateRecord';

export interface PositionRow extends Fix {
  asset_id: string;
}

function getTimeRanges(rows: PositionRow[]): { assetId: string; from: string; to: string }[] {
  const rangesByAssetId = new Map<string, { fromMs: number; toMs: number }>();
  for (const { asset_id, epoch_ms } of rows) {
    const { fromMs = epoch_ms, toMs = epoch_ms } = rangesByAssetId.get(asset_id) ?? {};
    rangesByAssetId.set(asset_id, { fromMs: Math.min(fromMs, epoch_ms), toMs: Math.max(toMs, epoch_ms) });
  }
  return Array.from(rangesByAssetId, ([assetId, { fromMs, toMs }]) => ({
    assetId,
    from: new Date(fromMs).toISOString(),
    to: new Date(toMs).toISOString(),
  }));
}

/**
 * Each table is written in key order, so concurrent commits cannot deadlock. Of two different records with the same
 * asset and time, the one that sorts first is kept (ignition off, then the lower speed), whichever arrives first.
 */
async function upsertPositions(scope: TenantScope, rows: PositionRow[], trackerIds: string[]): Promise<Position[]> {
  const { companyId, now } = scope;
  const result = await sql<Position>`
    WITH stored AS (
      INSERT INTO positions AS existing (company_id, asset_id, at, lat, lon, speed_kmh, ignition)
      SELECT DISTINCT ON (asset_id, epoch_ms)
        ${companyId}::uuid, asset_id, to_timestamp(epoch_ms / 1000), lat, lon, speed_kmh, ignition
      FROM json_to_recordset(${JSON.stringify(rows)})
        AS (asset_id uuid, epoch_ms float8, lat float8, lon float8, speed_kmh real, ignition boolean)
      ORDER BY asset_id, epoch_ms, ignition, speed_kmh, lat, lon
      ON CONFLICT (asset_id, at) DO UPDATE
      SET lat = excluded.lat, lon = excluded.lon, speed_kmh = excluded.speed_kmh, ignition = excluded.ignition
      WHERE (coalesce(excluded.ignition::int, 2), excluded.speed_kmh, excluded.lat, excluded.lon)
        < (coalesce(existing.ignition::int, 2), existing.speed_kmh, existing.lat, existing.lon)
      RETURNING *
    ), contacts AS (
      INSERT INTO tracker_contacts (company_id, tracker_id, last_contact_at)
      SELECT ${companyId}::uuid, tracker_id, ${now}::timestamptz FROM (
        SELECT unnest(${trackerIds}::text[]) AS tracker_id
        EXCEPT SELECT tracker_id FROM tracker_contacts
        WHERE company_id = ${companyId} AND last_contact_at > ${now}::timestamptz - interval '30 seconds'
      ) AS stale_trackers
      ORDER BY tracker_id
      ON CONFLICT (company_id, tracker_id) DO UPDATE SET last_contact_at = excluded.last_contact_at
    )
    INSERT INTO latest_positions
    SELECT DISTINCT ON (asset_id) * FROM stored ORDER BY asset_id, at DESC
    ON CONFLICT (company_id, asset_id) DO UPDATE
    SET at = excluded.at, lat = excluded.lat, lon = excluded.lon,
      speed_kmh = excluded.speed_kmh, ignition = excluded.ignition
    WHERE excluded.at >= latest_positions.at
    RETURNING asset_id, at, lat, lon, speed_kmh, ignition
  `.execute(scope.transaction);
  return result.rows;
}

/** Also records the contact with `trackerIds`. Returns the positions that became their asset's latest. */
export async function storePositions(
  scope: TenantScope,
  rows: PositionRow[],
  trackerIds: string[],
): Promise<Position[]> {
  const latestPositions = await upsertPositions(scope, rows, trackerIds);
  if (rows.length > 0) await requestTripDetection(scope, getTimeRanges(rows));
  return latestPositions;
}
