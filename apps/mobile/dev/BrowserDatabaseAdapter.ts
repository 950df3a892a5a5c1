import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import { fromPromise, type ResultCallback, toPromise } from '@nozbe/watermelondb/utils/fp/Result';
import { type LocalRecords, type LocalTable, parseRecord } from '../src/database/tables';

/** LokiJS runs no SQL, so this computes the result of the app's only SQL query, in `queryMessageSummaries`. */
export class BrowserDatabaseAdapter extends LokiJSAdapter {
  override unsafeQueryRaw(query: SerializedQuery, callback: ResultCallback<object[]>): void {
    if (query.description.sql) fromPromise(this.summarizeMessages(query), callback);
    else super.unsafeQueryRaw(query, callback);
  }

  private async queryTable<Table extends LocalTable>(
    query: SerializedQuery,
    table: Table,
  ): Promise<LocalRecords[Table][]> {
    const tableQuery = { ...query, table, description: { ...query.description, sql: undefined } };
    const rows = await toPromise<{ data: string }[]>((callback) => super.unsafeQueryRaw(tableQuery, callback));
    return rows.map((row) => parseRecord(table, JSON.parse(row.data)));
  }

  private async summarizeMessages(query: SerializedQuery): Promise<object[]> {
    const members = await this.queryTable(query, 'members');
    const allMessages = (await this.queryTable(query, 'messages'))
      .filter((message) => message.sequence_number !== null)
      .sort((first, second) => Number(second.sequence_number) - Number(first.sequence_number));

    return members.flatMap(({ conversation_id, user_id, unread }) => {
      if (!unread) return [];
      const messages = allMessages.filter((message) => message.conversation_id === conversation_id);
      const laterMessages = messages.filter(
        (message) => Number(message.sequence_number) > unread.through_sequence_number && message.sender_id !== user_id,
      );
      const latest_message = messages[0] ? JSON.stringify(messages[0]) : null;
      return { conversation_id, latest_message, later_message_count: laterMessages.length };
    });
  }
}
