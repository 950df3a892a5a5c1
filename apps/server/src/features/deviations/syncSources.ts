import type { Deviation } from '@groundworks/domain/deviations/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { sql } from 'kysely';
import type { SyncSource } from '../../database/SyncSource';

export const deviationSyncSource: SyncSource<Deviation> = {
  selectVisible: (scope) => {
    const query = scope.transaction.selectFrom('deviations').selectAll().where('company_id', '=', scope.companyId);
    if (hasRole(scope, 'foreman')) return query;
    return query.where((builder) =>
      builder.or([builder('reporter_id', '=', scope.userId), builder('asset_id', 'is not', null)]),
    );
  },
  getInitialFilter: (windowStartDate) => sql`(status <> 'closed' OR created_at >= ${windowStartDate}::date - 1)`,
};
