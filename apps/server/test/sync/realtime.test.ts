import { expect, test } from 'vitest';
import { createAsset, createCompanyAdmin, createCrew, startUserSession, updateUser } from '../support/fixtures';
import { openSocket } from '../support/openSocket';
import { anonymous, fetchBody } from '../support/requests';

test('announces a change to the sockets of that company only', async () => {
  const { admin, operator } = await createCrew();
  const strangerSocket = await openSocket(await createCompanyAdmin());
  const operatorSocket = await openSocket(operator);

  await createAsset(admin);

  await expect.poll(() => operatorSocket.events).toEqual([{ channel: 'record_changes' }]);
  expect(strangerSocket.events).toEqual([]);
});

test('closes a socket whose first frame has an invalid token', async () => {
  const { closeCode } = await openSocket({ accessToken: 'invalid' });

  expect(await closeCode).toBe(4401);
});

test.each([{ is_active: false }, { role: 'foreman' }])("closes the user's socket on %j", async (changes) => {
  const { admin, operator } = await createCrew();
  const { closeCode } = await openSocket(operator);

  await updateUser(admin, operator, changes);

  expect(await closeCode).toBe(4401);
});

test("closes a device's socket on its sign-out", async () => {
  const admin = await createCompanyAdmin();
  const { closeCode } = await openSocket(admin);

  await fetchBody(anonymous, 'POST', '/auth/sign-out', { refresh_token: admin.refreshToken });

  expect(await closeCode).toBe(4401);
});

test("keeps the socket of the user's other device open on sign-out", async () => {
  const admin = await createCompanyAdmin();
  const otherDevice = await startUserSession(admin.email);
  const { events } = await openSocket(otherDevice);

  await fetchBody(anonymous, 'POST', '/auth/sign-out', { refresh_token: admin.refreshToken });
  await createAsset(otherDevice);

  await expect.poll(() => events).toContainEqual({ channel: 'record_changes' });
});
