import { DAY_MS } from '@groundworks/domain/common/dates';
import { expect, test } from 'vitest';
import { deleteExpiredCredentialsTask } from '../../src/features/auth/deleteExpiredCredentials';
import { createCompanyAdmin, createCrew, startUserSession, updateUser } from '../support/fixtures';
import { anonymous, createRefusal, fetchBody, sendRequest } from '../support/requests';
import { clock, server } from '../support/testServer';

function refreshTokens(refreshToken) {
  return sendRequest(anonymous, 'POST', '/auth/refresh', { refresh_token: refreshToken });
}

test('refuses a request without an access token', async () => {
  expect(await sendRequest(anonymous, 'GET', '/sync')).toMatchObject(createRefusal(401, 'unauthorized'));
});

test('refuses an access token after 15 minutes', async () => {
  const admin = await createCompanyAdmin();

  clock.advanceTime(15 * 60_000);

  expect(await sendRequest(admin, 'GET', '/sync')).toMatchObject(createRefusal(401, 'unauthorized'));
});

test('issues a working access token on refresh', async () => {
  const admin = await createCompanyAdmin();
  clock.advanceTime(29 * DAY_MS);

  const { body } = await refreshTokens(admin.refreshToken);

  expect(await sendRequest({ accessToken: body.access_token }, 'GET', '/sync')).toMatchObject({ status: 200 });
});

test('refuses a refresh token after 30 days', async () => {
  const admin = await createCompanyAdmin();

  clock.advanceTime(30 * DAY_MS);

  expect(await refreshTokens(admin.refreshToken)).toMatchObject(createRefusal(401, 'invalid_refresh_token'));
});

test("counts a refresh token's 30 days from its own issue, not from the sign-in", async () => {
  const admin = await createCompanyAdmin();
  clock.advanceTime(29 * DAY_MS);
  const { body } = await refreshTokens(admin.refreshToken);

  clock.advanceTime(29 * DAY_MS);

  expect(await refreshTokens(body.refresh_token)).toMatchObject({ status: 200 });
});

test('keeps the session when a refresh response is lost', async () => {
  const admin = await createCompanyAdmin();
  await refreshTokens(admin.refreshToken);

  const retry = await refreshTokens(admin.refreshToken);

  expect(await refreshTokens(retry.body.refresh_token)).toMatchObject({ status: 200 });
});

test('revokes the family when a token is reused after its successor was used', async () => {
  const admin = await createCompanyAdmin();
  const second = await refreshTokens(admin.refreshToken);
  const third = await refreshTokens(second.body.refresh_token);

  await refreshTokens(admin.refreshToken);

  expect(await refreshTokens(third.body.refresh_token)).toMatchObject(createRefusal(401, 'invalid_refresh_token'));
});

test('revokes the access token on sign-out', async () => {
  const admin = await createCompanyAdmin();

  await fetchBody(anonymous, 'POST', '/auth/sign-out', { refresh_token: admin.refreshToken });

  expect(await sendRequest(admin, 'GET', '/sync')).toMatchObject(createRefusal(401, 'unauthorized'));
});

test("keeps the user's other devices signed in on sign-out", async () => {
  const admin = await createCompanyAdmin();
  const otherDevice = await startUserSession(admin.email);

  await fetchBody(anonymous, 'POST', '/auth/sign-out', { refresh_token: admin.refreshToken });

  expect(await sendRequest(otherDevice, 'GET', '/sync')).toMatchObject({ status: 200 });
});

test('deletes only the token families that have expired', async () => {
  const admin = await createCompanyAdmin();
  clock.advanceTime(31 * DAY_MS);
  await startUserSession(admin.email);

  await deleteExpiredCredentialsTask.run(server.context, {});

  const families = await server.context.database
    .selectFrom('token_families')
    .select('id')
    .where('user_id', '=', admin.id)
    .execute();
  expect(families).toHaveLength(1);
});

test('accepts a repeated sign-out', async () => {
  const body = { refresh_token: (await createCompanyAdmin()).refreshToken };
  await fetchBody(anonymous, 'POST', '/auth/sign-out', body);

  expect(await sendRequest(anonymous, 'POST', '/auth/sign-out', body)).toMatchObject({ status: 204 });
});

test('keeps the earlier tokens of a reactivated user revoked', async () => {
  const { admin, operator } = await createCrew();
  await updateUser(admin, operator, { is_active: false });

  await updateUser(admin, operator, { is_active: true });

  expect(await refreshTokens(operator.refreshToken)).toMatchObject(createRefusal(401, 'invalid_refresh_token'));
});
