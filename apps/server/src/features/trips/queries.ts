import type { Asset } from '@groundworks/domain/assets/schemas';
import type { List, ListQuery } from '@groundworks/domain/common/lists';
import { redactTrip } from '@groundworks/domain/trips/redactTrip';
import type { Trip } from '@groundworks/domain/trips/schemas';
import type { TimeRange } from '@groundworks/domain/trips/timeRanges';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { type Insertable, type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { DB, Trips } from '../../database/generatedTableTypes';
import { queryListPage } from '../../database/queryListPage';
import type { ActorScope, TenantScope } from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';
import { getAsset } from '../assets/queries';

export type TripRow = Selectable<Trips>;

export function selectTrips(scope: TenantScope): SelectQueryBuilder<DB, 'trips', TripRow> {
  return scope.transaction.selectFrom('trips').selectAll().where('company_id', '=', scope.companyId);
}

export function selectVisibleTrips(scope: ActorScope): SelectQueryBuilder<DB, 'trips', TripRow> {
  return hasRole(scope, 'foreman') ? selectTrips(scope) : selectTrips(scope).where('user_id', '=', scope.userId);
}

export async function getVisibleTrip(scope: ActorScope, id: string): Promise<TripRow> {
  const trip = await selectVisibleTrips(scope).where('id', '=', id).executeTakeFirst();
  if (!trip) throw new NotFoundError('trip', id);
  return trip;
}

export async function listTrips(
  scope: ActorScope,
  filter: ListQuery & { user_id?: string; asset_id?: string },
): Promise<List<Trip>> {
  let query = selectVisibleTrips(scope).where('date', '>=', filter.from).where('date', '<=', filter.to);
  if (filter.user_id) query = query.where('user_id', '=', filter.user_id);
  if (filter.asset_id) query = query.where('asset_id', '=', filter.asset_id);
  const page = await queryListPage<'date', Trip>(query, 'date', filter.cursor);
  return { ...page, items: page.items.map((trip) => redactTrip(trip, scope)) };
}

/** Returns the vehicle's trips that overlap or touch `range`, oldest first. */
export async function queryTripsInRange(scope: TenantScope, assetId: string, range: TimeRange): Promise<TripRow[]> {
  // Given both bounds, the planner may pick the index on started_at, which would scan the vehicle's whole history.
  const { rows } = await sql<TripRow>`
    WITH later_trips AS MATERIALIZED (
      SELECT * FROM trips WHERE company_id = ${scope.companyId} AND asset_id = ${assetId} AND ended_at >= ${range.from}
    )
    SELECT * FROM later_trips WHERE started_at <= ${range.to} ORDER BY started_at
  `.execute(scope.transaction);
  return rows;
}

export function insertTrip(scope: TenantScope, values: Omit<Insertable<Trips>, 'company_id'>): Promise<TripRow> {
  return scope.transaction
    .insertInto('trips')
    .values({ ...values, company_id: scope.companyId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateTrip(scope: TenantScope, id: string, values: Updateable<Trips>): Promise<TripRow> {
  return scope.transaction
    .updateTable('trips')
    .set(values)
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteTrip(scope: TenantScope, id: string): Promise<void> {
  await scope.transaction.deleteFrom('trips').where('company_id', '=', scope.companyId).where('id', '=', id).execute();
}

/** Recomputes `private_start_user_id` for the automatic trips that start in `range`, and for the one after it. */
export async function updatePrivateStarts(scope: TenantScope, assetId: string, range: TimeRange): Promise<void> {
  const isOfVehicle = sql`company_id = ${scope.companyId} AND asset_id = ${assetId}`;
  await sql`
    UPDATE trips SET private_start_user_id = starts.private_user_id
    FROM (
      SELECT id, (
        SELECT CASE WHEN type = 'private' THEN user_id END FROM trips
        WHERE ${isOfVehicle} AND started_at < trip.started_at AND (source = 'auto' OR type = 'private')
        ORDER BY started_at DESC LIMIT 1
      ) AS private_user_id
      FROM trips AS trip
      WHERE ${isOfVehicle} AND source = 'auto' AND started_at BETWEEN ${range.from} AND coalesce(
        (SELECT min(started_at) FROM trips WHERE ${isOfVehicle} AND source = 'auto' AND started_at >= ${range.to}),
        ${range.to}
      )
    ) AS starts
    WHERE company_id = ${scope.companyId} AND trips.id = starts.id
      AND private_start_user_id IS DISTINCT FROM starts.private_user_id
  `.execute(scope.transaction);
}

export async function getVehicle(scope: TenantScope, id: string): Promise<Asset> {
  const asset = await getAsset(scope, id);
  if (asset.kind !== 'vehicle') {
    throw new HttpError(400, 'invalid_request', `kind of asset ${id} must be vehicle, received ${asset.kind}`);
  }
  return asset;
}
