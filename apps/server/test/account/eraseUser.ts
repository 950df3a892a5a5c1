import type { TestUser } from '../support/fixtures';
import { fetchBody } from '../support/requests';

export async function eraseUser(admin: TestUser, user: TestUser) {
  await fetchBody(user, 'POST', '/me/deletion-request');
  await fetchBody(admin, 'POST', `/users/${user.id}/erasure`);
}
