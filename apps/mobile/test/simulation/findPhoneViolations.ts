import { SYNC_TABLES, type SyncTable } from '@groundworks/domain/sync/records';
import { queryRecords } from '../../src/database/queryRecords';
import { parseRecord } from '../../src/database/tables';
import { fetchServerView } from './fetchServerView';
import type { SimulatedApp } from './SimulatedApp';

/** `unread` is a count through some message, so two right values can differ. Their totals cannot. */
function countUnread({ unread, conversation_id, user_id }, messages) {
  const laterMessages = messages.filter(
    (message) =>
      message.conversation_id === conversation_id &&
      message.sender_id !== user_id &&
      message.sequence_number > unread.through_sequence_number,
  );
  return unread.count + laterMessages.length;
}

function serializeRecords(table: SyncTable, records, messages): string[] {
  return records.map((record) =>
    JSON.stringify({ ...parseRecord(table, record), unread: record.unread && countUnread(record, messages) }),
  );
}

/** Compares the phone with a first pull. It may also hold older messages and odometer readings, if they are current. */
export async function findPhoneViolations({ session, user }: SimulatedApp, allReadings: object[]) {
  const { getRecords, allMessages } = await fetchServerView(user);
  const olderRecords = { messages: allMessages, odometer_readings: allReadings };
  const localMessages = await queryRecords(session.database, 'messages');
  const violations: string[] = [];

  for (const table of SYNC_TABLES) {
    const actualRecords = serializeRecords(table, await queryRecords(session.database, table), localMessages);
    const expectedRecords = serializeRecords(table, getRecords(table), allMessages);
    const allowedRecords = new Set([...expectedRecords, ...serializeRecords(table, olderRecords[table] ?? [], [])]);

    for (const record of actualRecords) {
      if (!allowedRecords.delete(record)) violations.push(`phone of ${user.name} has unexpected ${table} ${record}`);
    }
    for (const record of expectedRecords) {
      if (allowedRecords.has(record)) violations.push(`phone of ${user.name} lacks ${table} ${record}`);
    }
  }
  return violations;
}
