import { randomUUID } from 'node:crypto';
import { getDate, type TestUser } from './fixtures';
import { fetchBody } from './requests';

export function createCheckBody(assetId: string, overrides = {}) {
  return { asset_id: assetId, date: getDate(), results: [{ item_id: 'fluids', result: 'ok' }], ...overrides };
}

export function submitCheck(user: TestUser, assetId: string, overrides = {}) {
  return fetchBody(user, 'PUT', `/checks/${randomUUID()}`, createCheckBody(assetId, overrides));
}

export async function fetchChecks(user: TestUser, query = '') {
  return (await fetchBody(user, 'GET', `/checks?${query}`)).items;
}
