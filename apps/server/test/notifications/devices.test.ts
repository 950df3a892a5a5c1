import { expect, test } from 'vitest';
import { queryDevices } from '../../src/features/notifications/devices';
import { createCompanyAdmin, createCrew, startUserSession } from '../support/fixtures';
import { registerDevice } from '../support/registerDevice';
import { anonymous, createRefusal, fetchBody, sendRequest } from '../support/requests';
import { server } from '../support/testServer';

const { database } = server.context;

test('keeps one device for each sign-in', async () => {
  const user = await createCompanyAdmin();

  await registerDevice(user);
  await registerDevice(await startUserSession(user.email));

  expect(await queryDevices(database, user.id)).toHaveLength(2);
});

test("replaces a sign-in's earlier token", async () => {
  const user = await createCompanyAdmin();
  await registerDevice(user);

  const device = await registerDevice(user);

  expect(await queryDevices(database, user.id)).toMatchObject([device]);
});

test('stores one device when a sign-in registers concurrently', async () => {
  const user = await createCompanyAdmin();

  await Promise.all(Array.from({ length: 8 }, () => registerDevice(user)));

  expect(await queryDevices(database, user.id)).toHaveLength(1);
});

test("takes a shared tablet's token from its previous user", async () => {
  const { foreman, operator } = await createCrew();
  const device = await registerDevice(foreman);

  await registerDevice(operator, device);

  expect(await queryDevices(database, foreman.id)).toEqual([]);
});

test('takes a token from a user of another company', async () => {
  const previousUser = await createCompanyAdmin();
  const device = await registerDevice(previousUser);

  await registerDevice(await createCompanyAdmin(), device);

  expect(await queryDevices(database, previousUser.id)).toEqual([]);
});

test('removes the device at sign-out', async () => {
  const user = await createCompanyAdmin();
  await registerDevice(user);

  await fetchBody(anonymous, 'POST', '/auth/sign-out', { refresh_token: user.refreshToken });

  expect(await queryDevices(database, user.id)).toEqual([]);
});

test("keeps the next user's device when the previous user's sign-out arrives late", async () => {
  const { foreman, operator } = await createCrew();
  const device = await registerDevice(operator, await registerDevice(foreman));

  await fetchBody(anonymous, 'POST', '/auth/sign-out', { refresh_token: foreman.refreshToken });

  expect(await queryDevices(database, operator.id)).toMatchObject([device]);
});

test.each([
  ['an empty token', { push_id: '' }],
  ['a NUL character', { push_id: 'a\0' }],
  ['a token of 2,001 characters', { push_id: 'a'.repeat(2001) }],
  ['an unknown platform', { platform: 'windows' }],
])('refuses %s', async (_description, fields) => {
  const response = await sendRequest(await createCompanyAdmin(), 'PUT', '/me/device', {
    push_id: 'a',
    platform: 'ios',
    ...fields,
  });

  expect(response).toMatchObject(createRefusal(400, 'invalid_request'));
});
