import { sql } from 'kysely';
import type { TenantScope } from '../../database/transactions';
import { deleteMembers, insertMembers, type MemberKey } from './members';

async function insertMissingConversations(scope: TenantScope, projectIds: string[]): Promise<void> {
  await sql`
    INSERT INTO conversations (company_id, kind, project_id, created_at)
    SELECT ${scope.companyId}, 'project', unnest(${projectIds}::uuid[]), ${scope.now.toISOString()}
    ON CONFLICT (company_id, project_id) DO NOTHING
  `.execute(scope.transaction);
}

/** Gives each project a conversation whose members are its foreman and everyone with a published job on it. */
export async function updateProjectMembers(scope: TenantScope, projectIds: string[]): Promise<void> {
  if (projectIds.length === 0) return;
  await insertMissingConversations(scope, projectIds);

  const isUpdated = sql`conversations.company_id = ${scope.companyId} AND conversations.project_id = ANY(${projectIds})`;
  const expectedKeys = sql`
    SELECT conversations.id AS conversation_id, user_id
    FROM conversations CROSS JOIN LATERAL (
      SELECT user_id FROM jobs
      WHERE company_id = conversations.company_id AND project_id = conversations.project_id AND published
      UNION
      SELECT foreman_id FROM projects
      WHERE company_id = conversations.company_id AND id = conversations.project_id AND foreman_id IS NOT NULL
    ) AS project_users
    WHERE ${isUpdated}`;
  const storedKeys = sql`
    SELECT conversation_id, user_id FROM members
    WHERE company_id = ${scope.companyId} AND conversation_id = ANY(ARRAY(SELECT id FROM conversations WHERE ${isUpdated}))`;

  const removed = await sql<MemberKey>`${storedKeys} EXCEPT ${expectedKeys}`.execute(scope.transaction);
  const added = await sql<MemberKey>`${expectedKeys} EXCEPT ${storedKeys}`.execute(scope.transaction);
  await deleteMembers(scope, removed.rows);
  await insertMembers(scope, added.rows);
}
