import { randomUUID } from 'node:crypto';
import type { TestUser } from './fixtures';
import { fetchBody } from './requests';

export function registerDevice(user: TestUser, overrides = {}) {
  return fetchBody(user, 'PUT', '/me/device', { push_id: randomUUID(), platform: 'ios', ...overrides });
}
