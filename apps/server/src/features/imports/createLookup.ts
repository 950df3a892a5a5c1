import type { ImportErrorReason } from '@groundworks/domain/imports/schemas';
import type { TenantScope } from '../../database/transactions';
import { selectUsers } from '../users/queries';

/** Returns the records that a cell's text names. */
export type Lookup<Item> = (text: string | undefined) => Item[];

/** Makes `MLB 482` equal `mlb482`. Unlike a header, a name keeps its diacritics: Åsa and Asa are two people. */
export function normalizeKey(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(/\s/g, '');
}

export function createLookup<Item>(records: Item[], getTexts: (record: Item) => (string | null)[]): Lookup<Item> {
  const recordsByKey = new Map<string, Set<Item>>();
  for (const record of records) {
    for (const text of getTexts(record).filter((text) => text !== null)) {
      const key = normalizeKey(text);
      recordsByKey.set(key, (recordsByKey.get(key) ?? new Set<Item>()).add(record));
    }
  }
  return (text) => (text === undefined ? [] : [...(recordsByKey.get(normalizeKey(text)) ?? [])]);
}

/** Finds users by name or e-mail address. A deactivated user counts only when no active one matches. */
export async function queryUserLookup(scope: TenantScope): Promise<Lookup<{ id: string }>> {
  const findUsers = createLookup(await selectUsers(scope).execute(), (user) => [user.name, user.email]);
  return (text) => {
    const users = findUsers(text);
    return users.some((user) => user.is_active) ? users.filter((user) => user.is_active) : users;
  };
}

/** Returns why `text` does not name exactly one record. An empty cell is no error. */
export function getReferenceError(findRecords: Lookup<unknown>, text: string | undefined): ImportErrorReason | null {
  const matchCount = findRecords(text).length;
  if (text === undefined || matchCount === 1) return null;
  return matchCount === 0 ? 'no_match' : 'ambiguous_match';
}
