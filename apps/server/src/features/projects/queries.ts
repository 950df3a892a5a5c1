import type { Project, ProjectInput } from '@groundworks/domain/projects/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { TenantScope } from '../../database/transactions';
import { NotFoundError } from '../../http/HttpError';

export function selectProjects(scope: TenantScope): SelectQueryBuilder<DB, 'projects', Project> {
  return scope.transaction.selectFrom('projects').selectAll().where('company_id', '=', scope.companyId);
}

export function findProject(scope: TenantScope, id: string): Promise<Project | undefined> {
  return selectProjects(scope).where('id', '=', id).executeTakeFirst();
}

export async function getProject(scope: TenantScope, id: string): Promise<Project> {
  const project = await findProject(scope, id);
  if (!project) throw new NotFoundError('project', id);
  return project;
}

export function upsertProject(scope: TenantScope, id: string, values: Required<ProjectInput>): Promise<Project> {
  return scope.transaction
    .insertInto('projects')
    .values({ ...values, id, company_id: scope.companyId })
    .onConflict((conflict) => conflict.columns(['company_id', 'id']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
}
