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

/**
 * The foreman and the users with a published job, for the project of the enclosing query's conversation. Each step of
 * the recursion skips to the next user in the index, where DISTINCT would read all of the project's jobs.
 */
const projectUsers = sql`(
  WITH RECURSIVE project_jobs AS NOT MATERIALIZED (
    SELECT user_id FROM jobs
    WHERE company_id = conversations.company_id AND project_id = conversations.project_id AND published
  ), job_users AS (
    (SELECT user_id FROM project_jobs ORDER BY user_id LIMIT 1)
    UNION ALL
    SELECT (SELECT user_id FROM project_jobs WHERE user_id > job_users.user_id ORDER BY user_id LIMIT 1)
    FROM job_users WHERE user_id IS NOT NULL
  )
  SELECT user_id FROM job_users
  UNION
  SELECT foreman_id FROM projects WHERE company_id = conversations.company_id AND id = conversations.project_id
)`;

/** Gives each project a conversation whose members are its foreman and everyone with a published job on it. */
export async function updateProjectMembers(scope: TenantScope, projectIds: string[]): Promise<void> {
  if (projectIds.length === 0) return;
  await insertMissingConversations(scope, projectIds);

  const isUpdated = sql`conversations.company_id = ${scope.companyId} AND conversations.project_id = ANY(${projectIds})`;
  const expectedKeys = sql`
    SELECT conversations.id AS conversation_id, user_id
    FROM conversations CROSS JOIN LATERAL ${projectUsers} AS project_users
    WHERE ${isUpdated} AND user_id IS NOT NULL`;
  const storedKeys = sql`
    SELECT conversation_id, user_id FROM members
    WHERE company_id = ${scope.companyId} AND conversation_id = ANY(ARRAY(SELECT id FROM conversations WHERE ${isUpdated}))`;

  const removed = await sql<MemberKey>`${storedKeys} EXCEPT ${expectedKeys}`.execute(scope.transaction);
  const added = await sql<MemberKey>`${expectedKeys} EXCEPT ${storedKeys}`.execute(scope.transaction);
  await deleteMembers(scope, removed.rows);
  await insertMembers(scope, added.rows);
}
