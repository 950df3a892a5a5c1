import type { Project, ProjectInput } from '@groundworks/domain/projects/schemas';
import { getUpdatedAt, isStaleWrite } from '../../database/conflicts';
import type { TenantScope } from '../../database/transactions';
import { updateProjectMembers } from '../chat/updateProjectMembers';
import { findProject, upsertProject } from './queries';

export async function saveProject(scope: TenantScope, id: string, input: ProjectInput): Promise<Project> {
  const storedProject = await findProject(scope, id);
  if (storedProject && isStaleWrite(input, storedProject)) return storedProject;

  const project = await upsertProject(scope, id, {
    ...input,
    updated_at: getUpdatedAt(input, storedProject, scope.now),
  });
  await updateProjectMembers(scope, [id]);
  return project;
}
