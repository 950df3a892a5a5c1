import type { DiaryEntry } from '@groundworks/domain/diary/schemas';
import type { Period } from '@groundworks/domain/reports/periods';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { TenantScope } from '../../database/transactions';

type DiaryEntryQuery = SelectQueryBuilder<DB, 'diary_entries', DiaryEntry>;

export function selectDiaryEntries(scope: TenantScope): DiaryEntryQuery {
  return scope.transaction.selectFrom('diary_entries').selectAll().where('company_id', '=', scope.companyId);
}

export function selectPeriodDiaryEntries(
  scope: TenantScope,
  filter: Period & { project_id?: string },
): DiaryEntryQuery {
  const query = selectDiaryEntries(scope).where('date', '>=', filter.from).where('date', '<=', filter.to);
  return filter.project_id ? query.where('project_id', '=', filter.project_id) : query;
}

export function findDiaryEntry(scope: TenantScope, id: string): Promise<DiaryEntry | undefined> {
  return selectDiaryEntries(scope).where('id', '=', id).executeTakeFirst();
}

export function upsertDiaryEntry(scope: TenantScope, values: Omit<DiaryEntry, 'company_id'>): Promise<DiaryEntry> {
  return scope.transaction
    .insertInto('diary_entries')
    .values({ ...values, company_id: scope.companyId })
    .onConflict((conflict) => conflict.columns(['company_id', 'id']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteDiaryEntry(scope: TenantScope, id: string): Promise<void> {
  await scope.transaction
    .deleteFrom('diary_entries')
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .execute();
}
