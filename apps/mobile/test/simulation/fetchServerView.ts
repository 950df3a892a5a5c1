import { startUserSession, type TestUser } from '../../../server/test/support/fixtures';
import { fetchBody, pullChanges } from '../../../server/test/support/requests';

async function fetchAllMessages(user: TestUser, conversationId: string) {
  const messages = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await fetchBody(user, 'GET', `/conversations/${conversationId}/messages?cursor=${cursor}`);
    messages.push(...page.items);
    cursor = page.next_cursor;
  }
  return messages;
}

/** Returns what a new phone of this user would pull, and the whole history of the user's conversations. */
export async function fetchServerView({ email }: TestUser) {
  const user = await startUserSession(email);
  const { getRecords } = await pullChanges(user);
  const histories = await Promise.all(getRecords('conversations').map(({ id }) => fetchAllMessages(user, id)));
  return { user, getRecords, allMessages: histories.flat() };
}
