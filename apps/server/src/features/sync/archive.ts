import { IdSchema } from '@groundworks/domain/common/fields';
import type { Project } from '@groundworks/domain/projects/schemas';
import { getProjectIds } from '@groundworks/domain/sync/getProjectIds';
import type { SyncPage } from '@groundworks/domain/sync/schemas';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { ActorScope } from '../../database/transactions';
import { decodeCursor, encodeCursor } from '../../http/cursors';
import { selectMembers, selectOwnConversations } from '../chat/queries';
import { selectArchivedProjectIds, selectArchivedProjects } from '../projects/selectArchivedProjects';
import { redactRecords, removeDuplicates } from './syncSources';

type Changes = SyncPage['changes'];

// With their conversations and members, this many projects are about as many records as a page of a pull.
const ARCHIVE_PAGE_SIZE = 50;

const ArchiveCursorSchema = v.object({ afterId: IdSchema });

/** A project always travels with its conversation and members, when the actor is one of them. */
async function addProjects(scope: ActorScope, changes: Changes, projects: Project[]): Promise<Changes> {
  if (projects.length === 0) return changes;
  const projectIds = projects.map((project) => project.id);
  const conversationQuery = selectOwnConversations(scope).where('project_id', 'in', projectIds);
  const memberQuery = selectMembers(scope).where('conversation_id', 'in', conversationQuery.clearSelect().select('id'));
  const conversations = await conversationQuery.execute();
  const members = redactRecords(scope, 'members', await memberQuery.execute());

  const allChanges = { ...changes };
  for (const [table, addedRecords] of Object.entries({ projects, conversations, members })) {
    if (addedRecords.length === 0) continue;
    const { records = [], deleted_ids = [] } = changes[table] ?? {};
    allChanges[table] = { records: removeDuplicates([...records, ...addedRecords]), deleted_ids };
  }
  return allChanges;
}

/** Adds the archived projects that the records refer to, directly or by conversation, since the phone may lack them. */
export async function addReferencedProjects(scope: ActorScope, changes: Changes): Promise<Changes> {
  const records = Object.values(changes).flatMap((tableChanges) => tableChanges?.records ?? []);
  const projectIds = getProjectIds(records);
  const conversationIds = new Set(
    records.flatMap((record) => ('conversation_id' in record ? record.conversation_id : [])),
  );
  if (projectIds.length === 0 && conversationIds.size === 0) return changes;

  const isReferenced = sql<boolean>`id = ANY(${projectIds}::uuid[] || ARRAY(
    SELECT project_id FROM conversations WHERE company_id = ${scope.companyId} AND id = ANY(${[...conversationIds]})
  ))`;
  return addProjects(scope, changes, await selectArchivedProjects(scope).where(isReferenced).execute());
}

export async function hasArchive(scope: ActorScope): Promise<boolean> {
  return (await selectArchivedProjectIds(scope).limit(1).executeTakeFirst()) !== undefined;
}

export async function readArchivePage(scope: ActorScope, cursor: string): Promise<SyncPage> {
  let query = selectArchivedProjects(scope).orderBy('id').limit(ARCHIVE_PAGE_SIZE);
  if (cursor !== '') query = query.where('id', '>', decodeCursor(ArchiveCursorSchema, cursor).afterId);
  const projects = await query.execute();
  const lastProject = projects.at(-1);
  return {
    changes: await addProjects(scope, {}, projects),
    cursor: lastProject ? encodeCursor({ afterId: lastProject.id }) : cursor,
    has_more: projects.length === ARCHIVE_PAGE_SIZE,
  };
}
