import type { WorkLine } from '@groundworks/domain/work-book/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { TenantScope } from '../../database/transactions';

export function selectWorkLines(scope: TenantScope): SelectQueryBuilder<DB, 'work_lines', WorkLine> {
  return scope.transaction.selectFrom('work_lines').selectAll().where('company_id', '=', scope.companyId);
}
