import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { countAttempts } from '../../src/features/auth/countAttempts';
import { deleteExpiredCredentialsTask } from '../../src/features/auth/deleteExpiredCredentials';
import { getAddressLimit } from '../../src/features/auth/rateLimits';
import { createCompanyAdmin, createCrew, generateEmail, inviteUser, updateUser } from '../support/fixtures';
import { anonymous, createRefusal, sendRequest } from '../support/requests';
import { clock, server, testServer } from '../support/testServer';

function signIn({ email, password }, ipAddress = '192.0.2.1') {
  return sendRequest({ headers: { 'x-forwarded-for': ipAddress } }, 'POST', '/auth/sign-in', { email, password });
}

async function failSignIns(email, attemptCount, ipAddress?: string) {
  await Promise.all(Array.from({ length: attemptCount }, () => signIn({ email, password: 'incorrect' }, ipAddress)));
}

test('issues an access token that carries company_id and role', async () => {
  const admin = await createCompanyAdmin();

  const { body } = await signIn(admin);

  expect(decodeJwt(body.access_token)).toMatchObject({ sub: admin.id, company_id: admin.company_id, role: 'admin' });
});

test('ignores the case and outer spaces of the e-mail address', async () => {
  const admin = await createCompanyAdmin();

  expect(await signIn({ ...admin, email: ` ${admin.email.toUpperCase()} ` })).toMatchObject({ status: 200 });
});

test('refuses an incorrect password', async () => {
  const admin = await createCompanyAdmin();

  expect(await signIn({ ...admin, password: 'incorrect' })).toMatchObject(createRefusal(401, 'invalid_credentials'));
});

test('refuses an unknown account like an incorrect password', async () => {
  expect(await signIn({ email: generateEmail(), password: 'incorrect' })).toMatchObject(
    createRefusal(401, 'invalid_credentials'),
  );
});

test('answers no_company for an account without an active user', async () => {
  const { admin, operator } = await createCrew();
  await updateUser(admin, operator, { is_active: false });

  expect(await signIn(operator)).toMatchObject(createRefusal(403, 'no_company'));
});

test('stores the password as an argon2id hash', async () => {
  const admin = await createCompanyAdmin();

  const account = await server.context.database
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', admin.email)
    .executeTakeFirstOrThrow();

  expect(account.password_hash).toMatch(/^\$argon2id\$/);
});

test('refuses even the correct password after ten failures', async () => {
  const admin = await createCompanyAdmin();
  await failSignIns(admin.email, 10);

  expect(await signIn(admin)).toMatchObject(createRefusal(429, 'rate_limited'));
});

test('lifts the limit after 15 minutes', async () => {
  const admin = await createCompanyAdmin();
  await failSignIns(admin.email, 11);

  clock.advanceTime(15 * 60_000);

  expect(await signIn(admin)).toMatchObject({ status: 200 });
});

test('does not lock a user out for failures from another IP address', async () => {
  const admin = await createCompanyAdmin();
  await failSignIns(admin.email, 60);

  expect(await signIn(admin, '192.0.2.2')).toMatchObject({ status: 200 });
});

test('lets a user sign in after 60 colleagues behind the same IP address mistyped twice', async () => {
  const admin = await createCompanyAdmin();
  for (let index = 0; index < 60; index++) await failSignIns(generateEmail(), 2);

  expect(await signIn(admin)).toMatchObject({ status: 200 });
});

test('does not count successful sign-ins against the limit', async () => {
  const admin = await createCompanyAdmin();
  for (let index = 0; index < 10; index++) await signIn(admin);

  expect(await signIn(admin)).toMatchObject({ status: 200 });
});

test('logs no password, token or e-mail address', async () => {
  const admin = await createCompanyAdmin();

  const { body } = await signIn(admin);
  await sendRequest({ accessToken: body.access_token }, 'GET', '/sync');
  await sendRequest(anonymous, 'POST', '/auth/refresh', { refresh_token: body.refresh_token });

  const log = testServer.logLines.join('');
  expect(log).toContain('/auth/sign-in');
  expect(
    [admin.email, admin.password, body.access_token, body.refresh_token].filter((secret) => log.includes(secret)),
  ).toEqual([]);
});

test('refuses an invited account that has no password yet', async () => {
  const { email } = await inviteUser(await createCompanyAdmin());

  expect(await signIn({ email, password: 'any password' })).toMatchObject(createRefusal(401, 'invalid_credentials'));
});

test('limits an account to 50 failures across IP addresses', async () => {
  const admin = await createCompanyAdmin();
  for (let index = 10; index < 15; index++) await failSignIns(admin.email, 10, `192.0.2.${index}`);

  expect(await signIn(admin, '192.0.2.15')).toMatchObject(createRefusal(429, 'rate_limited'));
});

test.each([
  ['/auth/sign-in', '192.0.2.20'],
  ['/auth/set-password', '192.0.2.21'],
])('refuses %s after 500 failures from its IP address', async (path, ipAddress) => {
  const { email, password } = await createCompanyAdmin();
  await countAttempts(server.context.database, clock.getCurrentTime(), getAddressLimit(server.context, ipAddress), 500);
  const caller = { headers: { 'x-forwarded-for': ipAddress } };

  const response = await sendRequest(caller, 'POST', path, { email, password, code: '00000-00000' });

  expect(response).toMatchObject(createRefusal(429, 'rate_limited'));
});

test('keeps the limit when expired credentials are deleted', async () => {
  const admin = await createCompanyAdmin();
  await failSignIns(admin.email, 10);

  await deleteExpiredCredentialsTask.run(server.context, {});

  expect(await signIn(admin)).toMatchObject(createRefusal(429, 'rate_limited'));
});
