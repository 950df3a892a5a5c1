import type { Deviation } from '@groundworks/domain/deviations/schemas';
import type { TenantScope } from '../../database/transactions';

interface MessageSummary {
  conversation_id: string;
  body: string;
  sender_name: string;
  conversation_name: string | null;
  project_name: string | null;
  mime: string | null;
  file_name: string | null;
}

interface JobSummary {
  start_time: string;
  end_time: string;
  project_name: string;
  asset_name: string | null;
}

type DeviationSummary = Deviation & { project_name: string | null; asset_name: string | null };

/** Returns the members who have not muted the message's conversation, without the sender. */
export async function queryMessageRecipientIds(scope: TenantScope, messageId: string): Promise<string[]> {
  const members = await scope.transaction
    .selectFrom('messages')
    .innerJoin('members', 'members.conversation_id', 'messages.conversation_id')
    .select('members.user_id')
    .where('members.company_id', '=', scope.companyId)
    .where('messages.id', '=', messageId)
    .where('members.muted', '=', false)
    .whereRef('members.user_id', '!=', 'messages.sender_id')
    .execute();
  return members.map((member) => member.user_id);
}

/** Finds the message only while it is unread in a conversation that the user has not muted. */
export function findUnreadMessage(
  scope: TenantScope,
  userId: string,
  messageId: string,
): Promise<MessageSummary | undefined> {
  return scope.transaction
    .selectFrom('messages')
    .innerJoin('members', 'members.conversation_id', 'messages.conversation_id')
    .innerJoin('conversations', 'conversations.id', 'messages.conversation_id')
    .innerJoin('users', 'users.id', 'messages.sender_id')
    .leftJoin('projects', 'projects.id', 'conversations.project_id')
    .leftJoin('attachments', 'attachments.id', 'messages.attachment_id')
    .select([
      'messages.conversation_id',
      'messages.body',
      'users.name as sender_name',
      'conversations.name as conversation_name',
      'projects.name as project_name',
      'attachments.mime',
      'attachments.file_name',
    ])
    .where('members.company_id', '=', scope.companyId)
    .where('messages.id', '=', messageId)
    .where('members.user_id', '=', userId)
    .where('members.muted', '=', false)
    .whereRef('members.last_read_sequence_number', '<', 'messages.sequence_number')
    .executeTakeFirst();
}

export function queryPublishedJobs(scope: TenantScope, userId: string, date: string): Promise<JobSummary[]> {
  return scope.transaction
    .selectFrom('jobs')
    .innerJoin('projects', 'projects.id', 'jobs.project_id')
    .leftJoin('assets', 'assets.id', 'jobs.asset_id')
    .select(['jobs.start_time', 'jobs.end_time', 'projects.name as project_name', 'assets.name as asset_name'])
    .where('jobs.company_id', '=', scope.companyId)
    .where('jobs.date', '=', date)
    .where('jobs.user_id', '=', userId)
    .where('jobs.published', '=', true)
    .orderBy('jobs.start_time')
    .execute();
}

export function getDeviationSummary(scope: TenantScope, deviationId: string): Promise<DeviationSummary> {
  return scope.transaction
    .selectFrom('deviations')
    .leftJoin('projects', 'projects.id', 'deviations.project_id')
    .leftJoin('assets', 'assets.id', 'deviations.asset_id')
    .selectAll('deviations')
    .select(['projects.name as project_name', 'assets.name as asset_name'])
    .where('deviations.company_id', '=', scope.companyId)
    .where('deviations.id', '=', deviationId)
    .executeTakeFirstOrThrow();
}
