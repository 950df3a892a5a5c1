import type { Position, Tracker } from '@groundworks/domain/positions/schemas';
import { sql } from 'kysely';
import type { TenantScope } from '../../database/transactions';

const POSITION_COLUMNS = ['asset_id', 'at', 'lat', 'lon', 'speed_kmh', 'ignition'] as const;
const MAX_UNKNOWN_TRACKER_COUNT = 100;

/** Returns the positions in ascending order. Both timestamps are inclusive. */
export function queryPositions(
  scope: TenantScope,
  assetId: string,
  fromTimestamp: string,
  toTimestamp: string,
): Promise<Position[]> {
  return scope.transaction
    .selectFrom('positions')
    .select(POSITION_COLUMNS)
    .where('company_id', '=', scope.companyId)
    .where('asset_id', '=', assetId)
    .where('at', '>=', fromTimestamp)
    .where('at', '<=', toTimestamp)
    .orderBy('at')
    .execute();
}

export function queryLatestPositions(scope: TenantScope): Promise<Position[]> {
  return scope.transaction
    .selectFrom('latest_positions')
    .innerJoin('assets', 'assets.id', 'latest_positions.asset_id')
    .select(POSITION_COLUMNS)
    .where('latest_positions.company_id', '=', scope.companyId)
    .where('assets.is_active', '=', true)
    .execute();
}

/** Returns the tracker of every active asset, then the unknown trackers that sent a record most recently. */
export async function queryTrackers({ transaction, companyId }: TenantScope): Promise<Tracker[]> {
  const { rows } = await sql<Tracker>`
    WITH trackers AS (
      SELECT tracker_id, assets.id AS asset_id, last_contact_at
      FROM (SELECT * FROM assets WHERE company_id = ${companyId} AND is_active AND tracker_id IS NOT NULL) AS assets
      FULL JOIN (SELECT * FROM tracker_contacts WHERE company_id = ${companyId}) AS contacts USING (tracker_id)
    )
    (SELECT * FROM trackers WHERE asset_id IS NOT NULL ORDER BY tracker_id)
    UNION ALL
    (SELECT * FROM trackers WHERE asset_id IS NULL ORDER BY last_contact_at DESC LIMIT ${MAX_UNKNOWN_TRACKER_COUNT})
  `.execute(transaction);
  return rows;
}
