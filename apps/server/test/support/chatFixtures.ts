import { randomUUID } from 'node:crypto';
import { createCrew, createWorkDay, type TestUser } from './fixtures';
import { fetchBody, pullChanges } from './requests';

/** Creates a crew in which the foreman (`sender`) has a direct conversation with the operator (`recipient`). */
export async function createDirectConversation() {
  const { admin, foreman: sender, operator: recipient } = await createCrew();
  const conversation = await fetchBody(sender, 'POST', '/conversations', { user_ids: [recipient.id] });
  return { admin, sender, recipient, conversation };
}

/** Creates a crew whose three users are in the group "Crew". */
export async function createGroupConversation() {
  const crew = await createCrew();
  const conversation = await fetchBody(crew.foreman, 'POST', '/conversations', {
    name: 'Crew',
    user_ids: [crew.admin.id, crew.operator.id],
  });
  return { ...crew, conversation };
}

/** Creates a work day. The operator is the only member of its project's conversation. */
export async function createProjectConversation() {
  const workDay = await createWorkDay();
  const [conversation] = (await pullChanges(workDay.operator)).getRecords('conversations');
  return { ...workDay, conversation };
}

export function sendMessage(sender: TestUser, conversationId: string, body: string) {
  return fetchBody(sender, 'PUT', `/messages/${randomUUID()}`, { conversation_id: conversationId, body });
}

/** Sends "Message 1", "Message 2" and so on. */
export async function sendMessages(sender: TestUser, conversationId: string, messageCount: number) {
  const messages = [];
  for (let number = 1; number <= messageCount; number++) {
    messages.push(await sendMessage(sender, conversationId, `Message ${number}`));
  }
  return messages;
}

export async function fetchMessageBodies(user: TestUser, conversationId: string) {
  const { items } = await fetchBody(user, 'GET', `/conversations/${conversationId}/messages`);
  return items.map((message) => message.body).reverse();
}

export function updateMembership(user: TestUser, conversationId: string, changes: object) {
  return fetchBody(user, 'PATCH', `/conversations/${conversationId}/membership`, changes);
}

export function fetchMembership(user: TestUser, conversationId: string) {
  return updateMembership(user, conversationId, {});
}
