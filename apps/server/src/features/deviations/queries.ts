import type { List, ListQuery } from '@groundworks/domain/common/lists';
import type { Deviation, DeviationFilter } from '@groundworks/domain/deviations/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import type { Insertable, SelectQueryBuilder, Updateable } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import { queryListPage } from '../../database/queryListPage';
import type { ActorScope, TenantScope } from '../../database/transactions';

/** A deviation that names an asset concerns whoever uses that asset next, so everyone may read it. */
export function selectVisibleDeviations(scope: ActorScope): SelectQueryBuilder<DB, 'deviations', Deviation> {
  const query = scope.transaction.selectFrom('deviations').selectAll().where('company_id', '=', scope.companyId);
  if (hasRole(scope, 'foreman')) return query;
  return query.where((builder) =>
    builder.or([builder('reporter_id', '=', scope.userId), builder('asset_id', 'is not', null)]),
  );
}

export function findVisibleDeviation(scope: ActorScope, id: string): Promise<Deviation | undefined> {
  return selectVisibleDeviations(scope).where('id', '=', id).executeTakeFirst();
}

export function listDeviations(
  scope: ActorScope,
  { from, to, cursor, ...filter }: ListQuery & DeviationFilter,
): Promise<List<Deviation>> {
  const query = selectVisibleDeviations(scope)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where((builder) => builder.and(filter));
  return queryListPage<'created_at', Deviation>(query, 'created_at', cursor);
}

export function insertDeviation(
  scope: TenantScope,
  values: Omit<Insertable<DB['deviations']>, 'company_id'>,
): Promise<Deviation> {
  return scope.transaction
    .insertInto('deviations')
    .values({ ...values, company_id: scope.companyId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateDeviation(
  scope: TenantScope,
  id: string,
  values: Updateable<DB['deviations']>,
): Promise<Deviation> {
  return scope.transaction
    .updateTable('deviations')
    .set(values)
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
