import type { DiaryEntry } from '@groundworks/domain/diary/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { TenantScope } from '../../database/transactions';

export function selectDiaryEntries(scope: TenantScope): SelectQueryBuilder<DB, 'diary_entries', DiaryEntry> {
  return scope.transaction.selectFrom('diary_entries').selectAll().where('company_id', '=', scope.companyId);
}
