import { waitFor } from '@testing-library/react-native';
import { createWorkDay, updateUser } from '../../../server/test/support/fixtures';
import { fetchBody } from '../../../server/test/support/requests';
import { queryRecord, queryRecords } from '../../src/database/queryRecords';
import { queueSettings } from '../../src/sync/queuePreferences';
import { startAppWithoutSocket } from '../support/headlessApps';
import { queueCheck } from '../support/queueCheck';

async function startOperatorApp() {
  const workDay = await createWorkDay();
  return { ...workDay, ...(await startAppWithoutSocket(workDay.operator)) };
}

async function fetchCheckIds(user) {
  return (await fetchBody(user, 'GET', '/checks')).items.map((check) => check.id);
}

test('sends a queued record at once on reconnect', async () => {
  const { phone, session, asset, foreman } = await startOperatorApp();
  phone.network.setOnline(false);
  const checkId = await queueCheck(session, asset);
  await session.sync.runner.requestFlush();

  phone.network.setOnline(true);

  await waitFor(async () => expect(await fetchCheckIds(foreman)).toEqual([checkId]));
});

test('sends a deferred record at once when the app returns to the foreground', async () => {
  const { phone, session, asset, foreman } = await startOperatorApp();
  phone.network.answerWithError(/^PUT/, 503, 'unavailable', 1);
  const checkId = await queueCheck(session, asset);
  await session.sync.runner.requestFlush();

  phone.appLifecycle.setForeground(true);

  await waitFor(async () => expect(await fetchCheckIds(foreman)).toEqual([checkId]));
});

test.each([429, 500, 503])('waits 2 s before it retries after status %d', async (status) => {
  const { phone, session, asset } = await startOperatorApp();
  phone.network.answerWithError(/^PUT/, status, 'unavailable', 1);
  await queueCheck(session, asset);
  await session.sync.runner.requestFlush();

  const requestCounts = [];
  for (const durationMs of [1999, 1]) {
    phone.clock.advanceTime(durationMs);
    await session.sync.runner.requestFlush();
    requestCounts.push(phone.network.countRequests(/^PUT/));
  }

  expect(requestCounts).toEqual([1, 2]);
});

test.each([200, 403])('keeps the entry pending when a captive portal answers with status %d', async (status) => {
  const { phone, session, asset } = await startOperatorApp();
  phone.network.interceptRequests(/^PUT/, async () => new Response('<html>Accept the terms</html>', { status }));

  await queueCheck(session, asset);
  await session.sync.runner.requestFlush();

  expect(await queryRecords(session.database, 'outbox_entries')).toMatchObject([{ rejection_code: null }]);
});

test.each([400, 500, 503])('sends later records past one that fails with status %d', async (status) => {
  const { phone, session, asset, foreman } = await startOperatorApp();
  phone.network.setOnline(false);
  const failingId = await queueCheck(session, asset);
  const laterId = await queueCheck(session, asset);
  phone.network.answerWithError(new RegExp(failingId), status, 'failed');

  phone.network.setOnline(true);

  await waitFor(async () => expect(await fetchCheckIds(foreman)).toEqual([laterId]));
});

test('pulls although an entry keeps failing', async () => {
  const { phone, session, asset, admin, operator } = await startOperatorApp();
  phone.network.answerWithError(/^PUT/, 503, 'unavailable');
  await queueCheck(session, asset);
  await updateUser(admin, operator, { name: 'Erik L' });

  await session.sync.runner.requestRetry();

  expect(await queryRecord(session.database, 'users', operator.id)).toMatchObject({ name: 'Erik L' });
});

test("doesn't repeat a failing entry with every pull", async () => {
  const { phone, session, asset } = await startOperatorApp();
  phone.network.answerWithError(/^PUT/, 503, 'unavailable');
  await queueCheck(session, asset);
  await session.sync.runner.requestPull();
  await session.sync.runner.requestFlush();
  phone.network.requestLines.length = 0;

  for (let index = 0; index < 5; index++) await session.sync.runner.requestPull();

  expect(phone.network.countRequests(/^PUT/)).toBe(0);
});

test("refuses a record that doesn't match its schema", async () => {
  const { session } = await startOperatorApp();

  await expect(queueSettings(session, { notify_plan: 'yes' })).rejects.toThrow('Expected boolean');
});

test('accepts an edit after the disk was full when a response was stored', async () => {
  const { phone, session, operator } = await startOperatorApp();
  phone.network.interceptRequests(
    /^PATCH/,
    (forwardRequest) => {
      jest.spyOn(session.database.adapter, 'batch').mockRejectedValueOnce(new Error('database or disk is full'));
      return forwardRequest();
    },
    1,
  );
  await queueSettings(session, { language: 'sv' });
  await session.sync.runner.requestFlush();
  phone.errorReporter.reportError.mockClear();

  await queueSettings(session, { notify_plan: false });
  await session.sync.runner.requestRetry();

  expect(await fetchBody(operator, 'PATCH', '/me', {})).toMatchObject({ language: 'sv', notify_plan: false });
});

test('ignores a response that arrives after its session has ended', async () => {
  const { phone, session, sessionManager, operator } = await startOperatorApp();
  phone.network.interceptRequests(
    /^PATCH/,
    async (forwardRequest) => {
      const lateResponse = await forwardRequest();
      await sessionManager.signOut();
      await sessionManager.signIn({ email: operator.email, password: operator.password });
      const nextSession = sessionManager.state.getState().session;
      await queueSettings(nextSession, { notify_plan: false });
      await nextSession.sync.runner.requestPull();
      return lateResponse;
    },
    1,
  );

  await queueSettings(session, { language: 'sv' });
  await session.sync.runner.requestFlush();

  expect(await queryRecord(session.database, 'users', operator.id)).toMatchObject({ notify_plan: false });
});

test('keeps an edit made while the previous version was being sent', async () => {
  const { phone, session, operator } = await startOperatorApp();
  phone.network.interceptRequests(
    /^PATCH/,
    async (forwardRequest) => {
      await queueSettings(session, { notify_plan: false });
      return forwardRequest();
    },
    1,
  );

  await queueSettings(session, { language: 'sv' });

  await waitFor(async () => {
    expect(await fetchBody(operator, 'PATCH', '/me', {})).toMatchObject({ language: 'sv', notify_plan: false });
  });
});

describe('when a pull brings a newer version of a record with a rejected edit', () => {
  async function createConflict() {
    const { phone, session, admin, operator } = await startOperatorApp();
    phone.network.answerWithError(/^PATCH/, 400, 'invalid_request');
    await queueSettings(session, { language: 'sv' });
    await updateUser(admin, operator, { name: 'Erik L' });
    await session.sync.runner.requestPull();
    return session;
  }

  test('leaves the local edit alone', async () => {
    const session = await createConflict();

    expect(await queryRecord(session.database, 'users', session.userId)).toMatchObject({ language: 'sv' });
  });

  test('restores the pulled version on discard', async () => {
    const session = await createConflict();

    await session.outbox.discardEntry(session.userId);

    expect(await queryRecord(session.database, 'users', session.userId)).toMatchObject({
      language: 'en',
      name: 'Erik L',
    });
  });
});
