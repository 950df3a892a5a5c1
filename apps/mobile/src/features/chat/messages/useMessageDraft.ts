import { type Attachment, AttachmentSchema } from '@groundworks/domain/attachments/schemas';
import type { Conversation, Message } from '@groundworks/domain/chat/schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as v from 'valibot';
import { useDraft } from '../../../database/useDraft';
import { useDependencies } from '../../../ports/Dependencies';
import { useSession } from '../../../session/SessionContext';

const MessageDraftSchema = v.object({ body: v.string(), attachments: v.array(AttachmentSchema) });
type MessageDraft = v.InferOutput<typeof MessageDraftSchema>;

const EMPTY_DRAFT: MessageDraft = { body: '', attachments: [] };

function getDraftKey(conversationId: string): string {
  return `message:${conversationId}`;
}

export function isDraftEmpty(draft: MessageDraft): boolean {
  return draft.body.trim() === '' && draft.attachments.length === 0;
}

export function useMessageDraft(conversationId: string): ReturnType<typeof useDraft<MessageDraft>> {
  return useDraft(getDraftKey(conversationId), MessageDraftSchema, EMPTY_DRAFT);
}

/** Queues the conversation's draft. Each attachment becomes a message, and the first one carries the text. */
export function useSendDraft(conversation: Conversation, onSuccess: () => void): UseMutationResult<void, Error, void> {
  const { outbox, drafts, userId } = useSession();
  const { clock, idGenerator } = useDependencies();
  const draftKey = getDraftKey(conversation.id);

  function createMessage(body: string, attachment: Attachment | null): Message {
    return {
      id: idGenerator.generateId(),
      company_id: conversation.company_id,
      conversation_id: conversation.id,
      sender_id: userId,
      body,
      attachment_id: attachment?.id ?? null,
      attachment,
      sequence_number: null,
      created_at: clock.getCurrentTime().toISOString(),
    };
  }

  async function sendDraft(): Promise<void> {
    const draft = v.parse(MessageDraftSchema, drafts.getDraft(draftKey) ?? EMPTY_DRAFT);
    if (isDraftEmpty(draft)) return;
    const [firstAttachment = null, ...otherAttachments] = draft.attachments;
    const messages = [
      createMessage(draft.body.trim(), firstAttachment),
      ...otherAttachments.map((attachment) => createMessage('', attachment)),
    ];

    // Writes run in order, so the messages are stored before the draft is deleted. In memory the draft goes at once,
    // so a double tap finds nothing to send.
    const writes = messages.map((message) => outbox.saveRecord('messages', message));
    drafts.deleteDraft(draftKey);
    try {
      await Promise.all(writes);
    } catch (error) {
      drafts.saveDraft(draftKey, draft);
      throw error;
    }
  }

  return useMutation({ mutationFn: sendDraft, onSuccess });
}
