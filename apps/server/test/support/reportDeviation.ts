import { randomUUID } from 'node:crypto';
import type { TestUser } from './fixtures';
import { fetchBody } from './requests';

export const deviationBody = { category: 'damage', severity: 'medium', text: 'Cracked side window' };

export function reportDeviation(reporter: TestUser, overrides = {}) {
  return fetchBody(reporter, 'PUT', `/deviations/${randomUUID()}`, { ...deviationBody, ...overrides });
}

export function changeDeviationStatus(foreman: TestUser, deviationId: string, status: string, comment = '') {
  return fetchBody(foreman, 'POST', `/deviations/${deviationId}/status`, { status, comment });
}

export async function fetchDeviations(user: TestUser, query = '') {
  return (await fetchBody(user, 'GET', `/deviations?${query}`)).items;
}
