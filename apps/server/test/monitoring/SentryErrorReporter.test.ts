import { randomUUID } from 'node:crypto';
import * as Sentry from '@sentry/node';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { SentryErrorReporter } from '../../src/adapters/SentryErrorReporter';
import { createServer } from '../../src/createServer';
import { createDirectConversation } from '../support/chatFixtures';
import { createAsset, createCompanyAdmin } from '../support/fixtures';
import { createIngestToken } from '../support/ingestPositions';
import { anonymous, sendRequest } from '../support/requests';
import { server } from '../support/testServer';

const { database, logger } = server.context;
const sendEnvelope = vi.fn().mockResolvedValue({ statusCode: 200 });
const transport = () => ({ send: sendEnvelope, flush: async () => true });
const errorReporter = new SentryErrorReporter({ dsn: 'https://key@sentry.invalid/1', transport }, logger);
const monitoredServer = await createServer({ ...server.context, errorReporter });
process.env.TEST_SERVER_URL = await monitoredServer.app.listen({ host: '127.0.0.1', port: 0 });

afterAll(async () => {
  await monitoredServer.close();
  await errorReporter.close();
});

/** Returns everything that the SDK has sent since the last call, as text. */
async function takeSentText() {
  await Sentry.flush();
  return JSON.stringify(sendEnvelope.mock.calls.splice(0));
}

/** PostgreSQL's error for a failed check holds every value of the row. */
async function failInserts(table: string) {
  await sql`ALTER TABLE ${sql.table(table)} ADD CONSTRAINT always_fails CHECK (false) NOT VALID`.execute(database);
  onTestFinished(
    async () => void (await sql`ALTER TABLE ${sql.table(table)} DROP CONSTRAINT always_fails`.execute(database)),
  );
}

async function sendFailingMessage() {
  const { sender, conversation } = await createDirectConversation();
  await failInserts('messages');
  await sendRequest(sender, 'PUT', `/messages/${randomUUID()}`, {
    conversation_id: conversation.id,
    body: 'The gate code is 4711',
  });
  return sender;
}

test("tags a failed request with the caller's company", async () => {
  const sender = await sendFailingMessage();

  expect(await takeSentText()).toContain(`"company_id":"${sender.company_id}"`);
});

test('sends neither the body nor the access token of a failed message', async () => {
  const sender = await sendFailingMessage();

  const sentText = await takeSentText();
  expect(sentText).toContain('always_fails');
  expect(sentText).not.toContain('gate code');
  expect(sentText).not.toContain(sender.accessToken);
});

test('sends neither the password nor the address of a failed sign-in', async () => {
  const { email, password } = await createCompanyAdmin();
  await failInserts('token_families');

  await sendRequest(anonymous, 'POST', '/auth/sign-in', { email, password });

  const sentText = await takeSentText();
  expect(sentText).toContain('always_fails');
  expect(sentText).not.toContain(password);
  expect(sentText).not.toContain(email);
});

test("sends neither the token nor the position in a failed tracker request's URL", async () => {
  const admin = await createCompanyAdmin();
  await createAsset(admin, { tracker_id: 'TRK-1' });
  const token = await createIngestToken(admin);
  await failInserts('positions');

  await sendRequest(
    anonymous,
    'GET',
    `/ingest/osmand/${token}?id=TRK-1&lat=59.331234&lon=18.05&timestamp=${Date.now()}`,
  );

  const sentText = await takeSentText();
  expect(sentText).toContain('always_fails');
  expect(sentText).not.toContain(token);
  expect(sentText).not.toContain('59.331234');
});

test('redacts a value that PostgreSQL quotes in the message of a cause', async () => {
  const cause = await sql`SELECT ${'The gate code is 4711'}::uuid`.execute(database).catch((error) => error);

  errorReporter.reportError(new Error('task failed', { cause }), { companyId: null });

  const sentText = await takeSentText();
  expect(sentText).toContain('uuid: [redacted]');
  expect(sentText).not.toContain('gate code');
});
