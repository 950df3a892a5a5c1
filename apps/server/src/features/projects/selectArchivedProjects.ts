import { DAY_MS } from '@groundworks/domain/common/dates';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { TenantScope } from '../../database/transactions';
import { selectProjects } from './queries';

const ARCHIVE_AGE_DAYS = 30;

/** A project is archived while it is closed and has not been edited for 30 days. A first pull leaves it out. */
export function selectArchivedProjects(scope: TenantScope): ReturnType<typeof selectProjects> {
  const maxUpdatedAt = new Date(scope.now.getTime() - ARCHIVE_AGE_DAYS * DAY_MS).toISOString();
  return selectProjects(scope).where('status', '=', 'closed').where('updated_at', '<=', maxUpdatedAt);
}

export function selectArchivedProjectIds(scope: TenantScope): SelectQueryBuilder<DB, 'projects', { id: string }> {
  return selectArchivedProjects(scope).clearSelect().select('id');
}
