import type { Company } from '@groundworks/domain/companies/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { TenantScope } from '../../database/transactions';

export function selectCompany(scope: TenantScope): SelectQueryBuilder<DB, 'companies', Company> {
  return scope.transaction.selectFrom('companies').selectAll().where('company_id', '=', scope.companyId);
}

export function getCompany(scope: TenantScope): Promise<Company> {
  return selectCompany(scope).executeTakeFirstOrThrow();
}

export async function insertCompany(
  scope: TenantScope,
  values: Pick<Company, 'name' | 'country' | 'time_zone'>,
): Promise<void> {
  await scope.transaction
    .insertInto('companies')
    .values({ ...values, id: scope.companyId, company_id: scope.companyId, created_at: scope.now.toISOString() })
    .execute();
}
