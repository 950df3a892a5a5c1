import { isDeepStrictEqual } from 'node:util';

export interface Write {
  userId: string;
  /** The fields that the user set. Null for a deletion. */
  content: object | null;
  timeMs: number;
  /** The user gave it up after a refusal. An earlier attempt may still have reached the server. */
  isDiscarded: boolean;
}

export interface RecordHistory {
  table: string;
  id: string;
  /** The first one created the record. */
  writes: Write[];
}

export function hasContent(record: object, content: object | null) {
  return content !== null && Object.entries(content).every(([field, value]) => isDeepStrictEqual(record[field], value));
}

/** What the users wrote. It shares no code with the app or the server. */
export class WriteModel {
  /** In the order of creation. */
  readonly historiesById = new Map<string, RecordHistory>();
  readonly settingsByUserId = new Map<string, object>();
  readonly membersById = new Map<string, { conversationId: string; muted?: boolean; readNumber: number }>();
  readonly statusChanges: { comment: string; isAcknowledged: boolean }[] = [];
  readonly rejections: { userId: string; id: string; code: string }[] = [];
  private readonly departureKeys = new Set<string>();

  getHistories(table: string) {
    return [...this.historiesById.values()].filter((history) => history.table === table);
  }

  /** An edit is later than the version that it was made on, whatever the phone's clock says. */
  addWrite(table: string, id: string, write: Omit<Write, 'isDiscarded'>, editedRecord: object | null = null) {
    const history = this.historiesById.get(id) ?? { table, id, writes: [] };
    const editedWrite = editedRecord && history.writes.find(({ content }) => hasContent(editedRecord, content));
    const timeMs = editedWrite ? Math.max(write.timeMs, editedWrite.timeMs + 1) : write.timeMs;
    history.writes.push({ ...write, timeMs, isDiscarded: false });
    this.historiesById.set(id, history);
  }

  discardWrites(userId: string, id: string) {
    for (const write of this.historiesById.get(id)?.writes ?? []) write.isDiscarded ||= write.userId === userId;
  }

  getMember({ id, conversation_id }: { id: string; conversation_id: string }) {
    if (!this.membersById.has(id)) this.membersById.set(id, { conversationId: conversation_id, readNumber: 0 });
    return this.membersById.get(id);
  }

  addDeparture(userId: string, conversationId: string) {
    this.departureKeys.add(`${userId}:${conversationId}`);
  }

  hasEverLeft(userId: string, conversationId: string) {
    return this.departureKeys.has(`${userId}:${conversationId}`);
  }
}
