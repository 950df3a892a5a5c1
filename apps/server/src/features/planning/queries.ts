import type { List, ListQuery } from '@groundworks/domain/common/lists';
import type { Job, JobInput } from '@groundworks/domain/planning/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import { queryListPage } from '../../database/queryListPage';
import { isDeleted } from '../../database/tombstones';
import type { ActorScope, TenantScope } from '../../database/transactions';
import { NotFoundError } from '../../http/HttpError';
import { selectAssets } from '../assets/queries';
import { selectProjects } from '../projects/queries';
import { selectUsers } from '../users/queries';

export function selectJobs(scope: TenantScope): SelectQueryBuilder<DB, 'jobs', Job> {
  return scope.transaction.selectFrom('jobs').selectAll().where('company_id', '=', scope.companyId);
}

export function selectVisibleJobs(scope: ActorScope): SelectQueryBuilder<DB, 'jobs', Job> {
  return hasRole(scope, 'foreman') ? selectJobs(scope) : selectJobs(scope).where('published', '=', true);
}

/** Selects the jobs that `assertAssignable` would accept as new ones. */
export function selectAssignableJobs(scope: TenantScope): SelectQueryBuilder<DB, 'jobs', Job> {
  const projectIds = selectProjects(scope).where('status', '=', 'active').clearSelect().select('id');
  const userIds = selectUsers(scope).where('is_active', '=', true).clearSelect().select('id');
  const assetIds = selectAssets(scope).where('is_active', '=', true).clearSelect().select('id');
  return selectJobs(scope)
    .where('project_id', 'in', projectIds)
    .where('user_id', 'in', userIds)
    .where((builder) => builder('asset_id', 'is', null).or('asset_id', 'in', assetIds));
}

export function listJobs(scope: ActorScope, filter: ListQuery & { project_id?: string }): Promise<List<Job>> {
  let query = selectVisibleJobs(scope).where('date', '>=', filter.from).where('date', '<=', filter.to);
  if (filter.project_id) query = query.where('project_id', '=', filter.project_id);
  return queryListPage<'date', Job>(query, 'date', filter.cursor);
}

export function findJob(scope: TenantScope, id: string): Promise<Job | undefined> {
  return selectJobs(scope).where('id', '=', id).executeTakeFirst();
}

export function upsertJob(scope: TenantScope, id: string, values: Required<JobInput>): Promise<Job> {
  return scope.transaction
    .insertInto('jobs')
    .values({ ...values, id, company_id: scope.companyId })
    .onConflict((conflict) => conflict.columns(['company_id', 'id']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Inserts a draft copy of each stored job `id`, on `date`. */
export async function insertDraftCopies(scope: TenantScope, copies: Pick<Job, 'id' | 'date'>[]): Promise<void> {
  await sql`
    INSERT INTO jobs (id, company_id, project_id, date, start_time, end_time, user_id, asset_id, notes, updated_at)
    SELECT gen_random_uuid(), company_id, project_id, copies.date, start_time, end_time, user_id, asset_id, notes,
      ${scope.now.toISOString()}
    FROM unnest(${copies.map(({ id }) => id)}::uuid[], ${copies.map(({ date }) => date)}::date[]) AS copies (id, date)
    JOIN jobs USING (id)
    WHERE company_id = ${scope.companyId}
  `.execute(scope.transaction);
}

/** Returns undefined when an earlier request has already deleted the job. */
export async function deleteJob(scope: TenantScope, id: string): Promise<Job | undefined> {
  const job = await scope.transaction
    .deleteFrom('jobs')
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!job && !(await isDeleted(scope, 'jobs', id))) throw new NotFoundError('job', id);
  return job;
}

export function publishDraftJobs(scope: TenantScope, date: string): Promise<Job[]> {
  return scope.transaction
    .updateTable('jobs')
    .set({ published: true })
    .where('company_id', '=', scope.companyId)
    .where('date', '=', date)
    .where('published', '=', false)
    .returningAll()
    .execute();
}
