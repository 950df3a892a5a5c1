import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runWriteTransaction } from '../../src/database/transactions';
import { createRecord, createTrackedVehicle } from '../positions/trackerFixtures';
import { createAsset, createCompanyAdmin } from '../support/fixtures';
import { openSocket } from '../support/openSocket';
import { anonymous, createRefusal, sendRequest } from '../support/requests';
import { errorReporter, server } from '../support/testServer';
import { uploadAttachment } from '../support/uploadAttachment';
import { RECOVERY_POLL_OPTIONS } from './queryTasks';
import { startProxiedServer } from './startProxiedServer';

// setUpTestFile.ts also fails each of these tests if the outage reaches the error reporter.
const UNAVAILABLE = createRefusal(503, 'database_unavailable');
const SERVICE_RESTART_CLOSE_CODE = 1012;
const { database } = server.context;

function fetchHealth() {
  return sendRequest(anonymous, 'GET', '/health');
}

async function queryBlockedProcessIds() {
  const { rows } = await sql`
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(database);
  return rows.map((row) => row.pid);
}

/** Calls `interruptWrite` while a request's transaction waits for the company lock, and returns the response. */
function sendInterruptedWrite(admin, interruptWrite: (processId: number) => unknown) {
  return runWriteTransaction(server.context, { companyId: admin.company_id }, async () => {
    const response = sendRequest(admin, 'PUT', `/assets/${randomUUID()}`, { kind: 'machine', name: 'Dumper' });
    await expect.poll(queryBlockedProcessIds).toHaveLength(1);
    await interruptWrite((await queryBlockedProcessIds())[0]);
    return response;
  });
}

test.each(['resetConnections', 'stallConnections'])('fails the health check after %s, and recovers', async (outage) => {
  const { proxy } = await startProxiedServer();

  proxy[outage]();
  expect(await fetchHealth()).toMatchObject(UNAVAILABLE);

  proxy.forwardNewConnections();
  await expect.poll(fetchHealth, RECOVERY_POLL_OPTIONS).toMatchObject({ status: 200 });
});

test('answers 503 to phones and trackers while the database is down', async () => {
  const { admin, token } = await createTrackedVehicle();
  const { proxy } = await startProxiedServer();

  proxy.resetConnections();

  const responses = await Promise.all([
    sendRequest(admin, 'GET', '/sync'),
    sendRequest(anonymous, 'POST', '/auth/refresh', { refresh_token: admin.refreshToken }),
    sendRequest({ accessToken: token }, 'POST', '/ingest/positions', createRecord()),
  ]);
  expect(responses).toMatchObject([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);
});

test('answers 503 when the connection is lost inside a transaction', async () => {
  const admin = await createCompanyAdmin();
  const { proxy } = await startProxiedServer();

  expect(await sendInterruptedWrite(admin, proxy.resetConnections)).toMatchObject(UNAVAILABLE);
});

test('answers 503 when PostgreSQL ends the session inside a transaction', async () => {
  const response = await sendInterruptedWrite(await createCompanyAdmin(), (processId) =>
    sql`SELECT pg_terminate_backend(${processId})`.execute(database),
  );

  expect(response).toMatchObject(UNAVAILABLE);
});

test('frees a pool that is full of stalled connections', async () => {
  const admin = await createCompanyAdmin();
  const { proxy } = await startProxiedServer();
  const sendRequests = () => Promise.all(Array.from({ length: 20 }, () => sendRequest(admin, 'GET', '/sync')));
  await sendRequests();

  proxy.stallConnections();
  expect(await sendRequests()).toMatchObject(Array(20).fill(UNAVAILABLE));

  proxy.forwardNewConnections();
  await expect.poll(fetchHealth, RECOVERY_POLL_OPTIONS).toMatchObject({ status: 200 });
});

test("still reports another service's connection error", async () => {
  const admin = await createCompanyAdmin();
  const id = await uploadAttachment(admin);
  const error = Object.assign(new Error('read ECONNRESET'), { code: 'ECONNRESET' });
  await startProxiedServer({ fileStore: { readFile: () => Promise.reject(error) } });

  expect(await sendRequest(admin, 'GET', `/attachments/${id}`)).toMatchObject(createRefusal(500, 'internal_error'));
  expect(errorReporter.reports.splice(0)).toMatchObject([{ error }]);
});

test.each(['resetConnections', 'stallConnections'])('reconnects sockets and sends events after %s', async (outage) => {
  const admin = await createCompanyAdmin();
  const { proxy } = await startProxiedServer();
  const { closeCode } = await openSocket(admin);

  proxy[outage]();
  proxy.forwardNewConnections();

  expect(await closeCode).toBe(SERVICE_RESTART_CLOSE_CODE);
  const { events } = await openSocket(admin);
  await createAsset(admin);
  await expect.poll(() => events).toContainEqual({ channel: 'record_changes' });
});
