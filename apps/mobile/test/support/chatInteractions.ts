import { randomUUID } from 'node:crypto';
import type { TestUser } from '../../../server/test/support/fixtures';
import type { UserSession } from '../../src/session/UserSession';
import { enterText, pressButton } from './interactions';
import { launchSignedIn } from './launchApp';
import { layOutLists } from './layOutLists';
import { createPhone } from './phones';

export function launchConversation(user: TestUser, conversation: { id: string }, phone = createPhone()) {
  layOutLists();
  return launchSignedIn(user, `/conversations/${conversation.id}`, phone);
}

export async function submitMessage(body: string) {
  await enterText('Message', body);
  await pressButton(/^Send$/);
}

/** Queues a message without the screen, and returns its id. */
export async function queueMessage(
  session: UserSession,
  conversation: { id: string; company_id: string },
  body: string,
) {
  const id = randomUUID();
  await session.outbox.saveRecord('messages', {
    id,
    company_id: conversation.company_id,
    conversation_id: conversation.id,
    sender_id: session.userId,
    body,
    attachment_id: null,
    attachment: null,
    sequence_number: null,
    created_at: new Date().toISOString(),
  });
  return id;
}
