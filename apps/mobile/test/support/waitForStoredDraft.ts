import { waitFor } from '@testing-library/react-native';
import { openDatabase } from '../../src/database/openDatabase';
import { queryRecords } from '../../src/database/queryRecords';
import type { Phone } from './phones';

/** Drafts are written in the background, and a test restarts the app far sooner than a user can. */
export async function waitForStoredDraft(phone: Phone, user: { id: string }, expectedText: string) {
  const database = openDatabase(phone.databaseDriver, user.id);
  await waitFor(async () => expect(JSON.stringify(await queryRecords(database, 'drafts'))).toContain(expectedText));
}
