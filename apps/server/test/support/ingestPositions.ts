import type { TestUser } from './fixtures';
import { fetchBody } from './requests';

/** Returns the token itself. */
export async function createIngestToken(admin: TestUser): Promise<string> {
  const { token } = await fetchBody(admin, 'POST', '/ingest-tokens', { name: 'Test trackers' });
  return token;
}

/** Posts one record or an array, and returns `{accepted_count, rejections}`. */
export function ingestPositions(token: string, records: unknown) {
  return fetchBody({ accessToken: token }, 'POST', '/ingest/positions', records);
}
