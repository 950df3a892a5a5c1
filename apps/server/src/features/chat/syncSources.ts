import type { Conversation, Member, Message } from '@groundworks/domain/chat/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { SyncSource } from '../../database/SyncSource';
import type { ActorScope } from '../../database/transactions';
import { selectAttachmentJson } from '../attachments/selectAttachmentJson';

function selectOwnConversationIds(scope: ActorScope): SelectQueryBuilder<DB, 'members', { conversation_id: string }> {
  return scope.transaction
    .selectFrom('members')
    .select('conversation_id')
    .where('company_id', '=', scope.companyId)
    .where('user_id', '=', scope.userId);
}

export const conversationSyncSource: SyncSource<Conversation> = {
  selectVisible: (scope) =>
    scope.transaction
      .selectFrom('conversations')
      .selectAll()
      .where('company_id', '=', scope.companyId)
      .where('id', 'in', selectOwnConversationIds(scope)),
};

export const memberSyncSource: SyncSource<Member> = {
  selectVisible: (scope) =>
    scope.transaction
      .selectFrom('members')
      .selectAll()
      .where('company_id', '=', scope.companyId)
      .where('conversation_id', 'in', selectOwnConversationIds(scope)),
};

export const messageSyncSource: SyncSource<Message> = {
  selectVisible: (scope) =>
    scope.transaction
      .selectFrom('messages')
      .selectAll()
      .select(selectAttachmentJson('messages').as('attachment'))
      .where('company_id', '=', scope.companyId)
      .where('conversation_id', 'in', selectOwnConversationIds(scope)),
};
