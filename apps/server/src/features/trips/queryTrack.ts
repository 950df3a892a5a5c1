import { splitAtStops, type TrackPosition } from '@groundworks/domain/trips/detectTrips';
import type { TimeRange } from '@groundworks/domain/trips/timeRanges';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { TenantScope } from '../../database/transactions';

// The search for a stop reads more each time. The last limit, 22 hours at 1 Hz, bounds a tracker that never shows one.
const SEARCH_LIMITS = [160, 1280, 10_240, 81_920];

function selectPositions(scope: TenantScope, assetId: string): SelectQueryBuilder<DB, 'positions', TrackPosition> {
  return scope.transaction
    .selectFrom('positions')
    .select(['at', 'lat', 'lon', 'speed_kmh', 'ignition'])
    .where('company_id', '=', scope.companyId)
    .where('asset_id', '=', assetId);
}

export function findPosition(scope: TenantScope, assetId: string, at: string): Promise<TrackPosition | undefined> {
  return selectPositions(scope, assetId).where('at', '=', at).executeTakeFirst();
}

export function findPreviousPosition(
  scope: TenantScope,
  assetId: string,
  before: string,
): Promise<TrackPosition | undefined> {
  return selectPositions(scope, assetId).where('at', '<', before).orderBy('at', 'desc').limit(1).executeTakeFirst();
}

async function queryPositionsSinceStop(scope: TenantScope, assetId: string, before: string): Promise<TrackPosition[]> {
  const query = selectPositions(scope, assetId).where('at', '<', before).orderBy('at', 'desc');
  let positions: TrackPosition[] = [];
  for (const limit of SEARCH_LIMITS) {
    const page = (await query.limit(limit).execute()).reverse();
    positions = page.slice(splitAtStops(page).at(-1)?.firstIndex);
    if (positions.length < limit) break;
  }
  return positions;
}

async function queryPositionsUntilStop(scope: TenantScope, assetId: string, after: string): Promise<TrackPosition[]> {
  const query = selectPositions(scope, assetId).where('at', '>', after).orderBy('at');
  let positions: TrackPosition[] = [];
  for (const limit of SEARCH_LIMITS) {
    const page = await query.limit(limit).execute();
    positions = page.slice(0, splitAtStops(page)[1]?.firstIndex);
    if (positions.length < limit) break;
  }
  return positions;
}

/** Returns the positions in `range` and out to the nearest stop on each side, ascending. */
export async function queryTrack(scope: TenantScope, assetId: string, range: TimeRange): Promise<TrackPosition[]> {
  const rangeQuery = selectPositions(scope, assetId).where('at', '>=', range.from).where('at', '<=', range.to);
  return [
    ...(await queryPositionsSinceStop(scope, assetId, range.from)),
    ...(await rangeQuery.orderBy('at').execute()),
    ...(await queryPositionsUntilStop(scope, assetId, range.to)),
  ];
}
