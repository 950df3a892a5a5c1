import type { TenantScope } from '../../database/transactions';
import { getProject } from '../projects/queries';
import { addMembers, removeMembers } from './members';
import { insertConversation, queryMemberUserIds, selectConversations } from './queries';

async function queryProjectUserIds(scope: TenantScope, projectId: string): Promise<string[]> {
  const { foreman_id: foremanId } = await getProject(scope, projectId);
  const jobs = await scope.transaction
    .selectFrom('jobs')
    .select('user_id')
    .distinct()
    .where('company_id', '=', scope.companyId)
    .where('project_id', '=', projectId)
    .where('published', '=', true)
    .execute();
  const userIds = jobs.map((job) => job.user_id);
  return foremanId === null ? userIds : [...userIds, foremanId];
}

/** Creates the project's conversation if needed, with the project's foreman and everyone who has a published job. */
export async function updateProjectMembers(scope: TenantScope, projectId: string): Promise<void> {
  const conversation =
    (await selectConversations(scope).where('project_id', '=', projectId).executeTakeFirst()) ??
    (await insertConversation(scope, { kind: 'project', project_id: projectId }));

  const expectedUserIds = await queryProjectUserIds(scope, projectId);
  const memberUserIds = await queryMemberUserIds(scope, conversation.id);
  const removedUserIds = memberUserIds.filter((userId) => !expectedUserIds.includes(userId));
  const addedUserIds = expectedUserIds.filter((userId) => !memberUserIds.includes(userId));

  await removeMembers(scope, conversation.id, removedUserIds);
  await addMembers(scope, conversation.id, addedUserIds);
}
