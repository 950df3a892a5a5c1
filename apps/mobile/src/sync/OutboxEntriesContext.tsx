import { Q } from '@nozbe/watermelondb';
import { createContext, type ReactNode, use } from 'react';
import type { OutboxEntry } from '../database/tables';
import { useRecords } from '../database/useRecords';

const OutboxEntriesContext = createContext<OutboxEntry[]>([]);

export function OutboxEntriesProvider({ children }: { children: ReactNode }): ReactNode {
  const entries = useRecords('outbox_entries', [Q.sortBy('queue_index')]);
  return entries && <OutboxEntriesContext value={entries}>{children}</OutboxEntriesContext>;
}

/** Returns every unsent change, oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  return use(OutboxEntriesContext);
}

/** Returns undefined when the server has the record as the phone shows it. */
export function useOutboxEntry(recordId: string): OutboxEntry | undefined {
  return useOutboxEntries().find((entry) => entry.id === recordId);
}
