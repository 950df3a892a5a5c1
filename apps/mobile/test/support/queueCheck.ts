import { randomUUID } from 'node:crypto';
import { getDate } from '../../../server/test/support/fixtures';
import type { UserSession } from '../../src/session/UserSession';

/** Queues a check without the screen, and returns its id. */
export async function queueCheck(session: UserSession, asset: { id: string; company_id: string }, note = '') {
  const id = randomUUID();
  await session.outbox.saveRecord('checks', {
    id,
    company_id: asset.company_id,
    asset_id: asset.id,
    user_id: session.userId,
    date: getDate(),
    results: [{ item_id: 'oil', label: { en: 'Oil', sv: 'Olja' }, result: 'ok', note, photo_id: null }],
    submitted_at: new Date().toISOString(),
  });
  return id;
}
