import { COORDINATES_PATTERN } from '@groundworks/domain/trips/placeNames';
import type { TimeRange } from '@groundworks/domain/trips/timeRanges';
import type { TenantScope } from '../../database/transactions';
import { queryPrivateRanges } from '../trips/queryHiddenRanges';

async function deletePositions(scope: TenantScope, assetId: string, range: TimeRange): Promise<void> {
  for (const table of ['positions', 'latest_positions'] as const) {
    await scope.transaction
      .deleteFrom(table)
      .where('company_id', '=', scope.companyId)
      .where('asset_id', '=', assetId)
      .where('at', '>=', range.from)
      .where('at', '<=', range.to)
      .execute();
  }
}

/** Includes the stop after each trip, which shows where the trip went. */
async function deletePrivatePositions(scope: TenantScope, userId: string): Promise<void> {
  const vehicles = await scope.transaction
    .selectFrom('trips')
    .select((builder) => ['asset_id', builder.fn.min('started_at').as('first_started_at')])
    .where('company_id', '=', scope.companyId)
    .where('user_id', '=', userId)
    .where('type', '=', 'private')
    .groupBy('asset_id')
    .orderBy('asset_id')
    .execute();

  for (const { asset_id, first_started_at } of vehicles) {
    for (const range of await queryPrivateRanges(scope, asset_id, first_started_at, scope.now.toISOString())) {
      if (range.user_id === userId) await deletePositions(scope, asset_id, range);
    }
  }
}

/** The next trip starts where a private one ended. A place name that its driver confirmed is a business record. */
async function clearFollowingStartPlaces(scope: TenantScope, userId: string): Promise<void> {
  await scope.transaction
    .updateTable('trips')
    .set({ start_place: '' })
    .where('company_id', '=', scope.companyId)
    .where('private_start_user_id', '=', userId)
    .where((builder) =>
      builder.or([builder('state', '=', 'unconfirmed'), builder('start_place', '~', COORDINATES_PATTERN.source)]),
    )
    .execute();
}

/** Leaves the trips' times and km, without which the vehicle's log would not add up. */
export async function erasePrivateTrips(scope: TenantScope, userId: string): Promise<void> {
  await deletePrivatePositions(scope, userId);
  await clearFollowingStartPlaces(scope, userId);
  await scope.transaction
    .updateTable('trips')
    .set({ start_place: '', end_place: '', purpose: '', contact_name: null })
    .where('company_id', '=', scope.companyId)
    .where('user_id', '=', userId)
    .where('type', '=', 'private')
    .execute();
}
