import { randomUUID } from 'node:crypto';
import { getDate } from '../../../server/test/support/fixtures';
import { queryRecords } from '../../src/database/queryRecords';
import { createUpsert, writeChanges } from '../../src/database/writeChanges';
import type { UserSession } from '../../src/session/UserSession';

const RECORDS_PER_DAY = 10;
// The driver's log shows the current month, so the history ends before it.
const MIN_AGE_DAYS = 32;

async function createDatedCopies({ database }: UserSession, table, recordCount: number) {
  const [record] = await queryRecords(database, table);
  return Array.from({ length: recordCount }, (_, index) => {
    const date = getDate(-MIN_AGE_DAYS - Math.floor(index / RECORDS_PER_DAY));
    return createUpsert(table, { ...record, id: randomUUID(), date });
  });
}

/** Renumbers the only message so that `recordCount` others precede it, and marks them all as read. */
async function createEarlierMessages({ database, userId }: UserSession, recordCount: number) {
  const [message] = await queryRecords(database, 'messages');
  const member = (await queryRecords(database, 'members')).find(({ user_id }) => user_id === userId);
  const latestNumber = recordCount + 1;
  return [
    ...Array.from({ length: recordCount }, (_, index) =>
      createUpsert('messages', { ...message, id: randomUUID(), body: 'Earlier message', sequence_number: index + 1 }),
    ),
    createUpsert('messages', { ...message, sequence_number: latestNumber }),
    createUpsert('members', {
      ...member,
      last_read_message_id: message.id,
      last_read_sequence_number: latestNumber,
      unread: { count: 0, through_sequence_number: latestNumber },
    }),
  ];
}

/** Adds `recordCount` older records to each table that grows with time. Each must already hold one to copy. */
export function storeLocalHistory(session: UserSession, recordCount: number) {
  return writeChanges(session.database, async () => {
    const changes = await createEarlierMessages(session, recordCount);
    for (const table of ['jobs', 'checks', 'trips', 'diary_entries', 'work_lines']) {
      changes.push(...(await createDatedCopies(session, table, recordCount)));
    }
    return changes;
  });
}

/** Adds `copyCount` copies of the only conversation, each with its member and its message. */
export function storeConversationCopies({ database }: UserSession, copyCount: number) {
  return writeChanges(database, async () => {
    const [conversation] = await queryRecords(database, 'conversations');
    const [member] = await queryRecords(database, 'members');
    const [message] = await queryRecords(database, 'messages');
    return Array.from({ length: copyCount }, () => randomUUID()).flatMap((id) => [
      createUpsert('conversations', { ...conversation, id }),
      createUpsert('members', { ...member, id: randomUUID(), conversation_id: id }),
      createUpsert('messages', { ...message, id: randomUUID(), conversation_id: id }),
    ]);
  });
}
