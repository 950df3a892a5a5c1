import { waitFor } from '@testing-library/react-native';
import * as v from 'valibot';
import { createCrew, createWorkDay, updateUser } from '../../../server/test/support/fixtures';
import { fetchBody, sendRequest } from '../../../server/test/support/requests';
import { queryRecords } from '../../src/database/queryRecords';
import { SessionManager } from '../../src/session/SessionManager';
import { createPhone, startHeadlessApp, startSessionManager } from '../support/phones';
import { queueCheck } from '../support/queueCheck';

function fetchJobs(session) {
  return session.api.fetchJson({ method: 'GET', path: '/jobs' }, v.unknown());
}

test('stores an offline check exactly once, after a restart, a forced sign-out and a lost response', async () => {
  const { admin, operator, asset } = await createWorkDay();
  const { phone, ...firstRun } = await startHeadlessApp(operator);
  phone.network.setOnline(false);
  const checkId = await queueCheck(firstRun.session, asset);

  firstRun.sessionManager.stopBackgroundWork();
  const sessionManager = await startSessionManager(phone);

  await updateUser(admin, operator, { is_active: false });
  await updateUser(admin, operator, { is_active: true });
  phone.network.setOnline(true);
  await waitFor(() => expect(sessionManager.state.getState().hasExpired).toBe(true));

  phone.network.dropNextResponse(/^PUT \/checks/);
  await sessionManager.signIn({ email: operator.email, password: operator.password });
  const { session } = sessionManager.state.getState();
  await session.sync.runner.requestFlush();
  await session.sync.runner.requestRetry();

  expect((await fetchBody(admin, 'GET', '/checks')).items).toMatchObject([{ id: checkId }]);
  expect(await queryRecords(session.database, 'outbox_entries')).toEqual([]);
});

test("never sends one user's queue under another account", async () => {
  const { foreman, operator, asset } = await createWorkDay();
  const { phone, session, sessionManager } = await startHeadlessApp(operator);
  phone.network.setOnline(false);
  await queueCheck(session, asset);
  await session.sync.runner.requestFlush();
  await sessionManager.signOut();

  phone.network.setOnline(true);
  await sessionManager.signIn({ email: foreman.email, password: foreman.password });
  await sessionManager.state.getState().session.sync.runner.requestRetry();

  expect((await fetchBody(foreman, 'GET', '/checks')).items).toEqual([]);
});

test('refreshes once for simultaneous 401 responses', async () => {
  const { phone, session } = await startHeadlessApp((await createCrew()).operator);
  phone.network.answerWithError(/jobs/, 401, 'unauthorized', 5);

  await Promise.all(Array.from({ length: 5 }, () => fetchJobs(session)));

  expect(phone.network.countRequests(/refresh/)).toBe(1);
});

test('stays signed in when a refresh response is lost', async () => {
  const { phone, session } = await startHeadlessApp((await createCrew()).operator);
  phone.network.answerWithError(/jobs/, 401, 'unauthorized', 2);
  phone.network.dropNextResponse(/refresh/);
  await expect(fetchJobs(session)).rejects.toThrow('POST /auth/refresh received no response');

  expect(await fetchJobs(session)).toEqual({ items: [], next_cursor: null });
});

test('stays signed in when the refresh fails with a 5xx', async () => {
  const { phone, session, sessionManager } = await startHeadlessApp((await createCrew()).operator);
  phone.network.answerWithError(/jobs/, 401, 'unauthorized');
  phone.network.answerWithError(/refresh/, 503, 'unavailable');

  await expect(fetchJobs(session)).rejects.toThrow('unavailable');

  expect(sessionManager.state.getState().session?.userId).toBe(session.userId);
});

test('delivers an offline sign-out on reconnect, after a restart', async () => {
  const { phone, session, sessionManager } = await startHeadlessApp((await createCrew()).operator);
  const accessToken = session.api.getAccessToken();
  phone.network.setOnline(false);
  await sessionManager.signOut();
  sessionManager.stopBackgroundWork();
  await startSessionManager(phone);

  phone.network.setOnline(true);

  await waitFor(async () => expect((await sendRequest({ accessToken }, 'GET', '/jobs')).status).toBe(401));
});

test('returns to sign-in offline when the refresh token has expired', async () => {
  const { phone, sessionManager } = await startHeadlessApp((await createCrew()).operator);
  sessionManager.stopBackgroundWork();
  phone.network.setOnline(false);

  phone.clock.advanceTime(30 * 24 * 60 * 60_000);

  expect((await startSessionManager(phone)).state.getState()).toMatchObject({ session: null, hasExpired: true });
});

test('asks for a sign-in after a reinstall that left the tokens in the keychain', async () => {
  const { phone, sessionManager } = await startHeadlessApp((await createCrew()).operator);
  sessionManager.stopBackgroundWork();

  const reinstalledManager = await startSessionManager({ ...createPhone(), secureStore: phone.secureStore });

  expect(reinstalledManager.state.getState().session).toBeNull();
});

test('opens no session when the app stops while it is being restored', async () => {
  const { phone, sessionManager: previousManager } = await startHeadlessApp((await createCrew()).operator);
  previousManager.stopBackgroundWork();
  const sessionManager = new SessionManager(phone);

  const restoration = sessionManager.restoreSession();
  sessionManager.stopBackgroundWork();
  await restoration;

  expect(sessionManager.state.getState().session).toBeNull();
});
