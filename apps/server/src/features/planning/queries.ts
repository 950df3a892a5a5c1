import type { List, ListQuery } from '@groundworks/domain/common/lists';
import type { Job, JobInput } from '@groundworks/domain/planning/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import { queryListPage } from '../../database/queryListPage';
import { isDeleted } from '../../database/tombstones';
import type { ActorScope, TenantScope } from '../../database/transactions';
import { NotFoundError } from '../../http/HttpError';

export function selectJobs(scope: TenantScope): SelectQueryBuilder<DB, 'jobs', Job> {
  return scope.transaction.selectFrom('jobs').selectAll().where('company_id', '=', scope.companyId);
}

export function selectVisibleJobs(scope: ActorScope): SelectQueryBuilder<DB, 'jobs', Job> {
  return hasRole(scope, 'foreman') ? selectJobs(scope) : selectJobs(scope).where('published', '=', true);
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
