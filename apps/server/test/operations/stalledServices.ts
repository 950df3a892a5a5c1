import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { rsaKeyPem } from '../support/pushServers';
import { startSmtpServer } from '../support/startSmtpServer';
import { testServer } from '../support/testServer';

/** Leaves RCPT TO unanswered until `resumeSessions`, which keeps the sending task running. */
export async function startStalledSmtpServer() {
  const callbacks = [];
  const smtp = await startSmtpServer({ onRcptTo: (_address, _session, callback) => callbacks.push(callback) });
  return {
    ...smtp,
    getStalledCount: () => callbacks.length,
    resumeSessions: () => callbacks.forEach((callback) => callback()),
  };
}

/** Records pushes, and returns the variables that make a server process send them here. A stalled one never answers. */
export async function startPushService({ isStalled = false } = {}) {
  const pushBodies: string[] = [];
  const service = createServer(async (request, response) => {
    if (request.url === '/token') return response.end(JSON.stringify({ access_token: 'token', expires_in: 3599 }));
    pushBodies.push((await json(request)).message.notification.body);
    if (!isStalled) response.end('{}');
  });
  await once(service.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void service.close());

  const url = `http://127.0.0.1:${service.address().port}`;
  const account = {
    project_id: 'test',
    client_email: 'a@example.com',
    private_key: rsaKeyPem,
    token_uri: `${url}/token`,
  };
  const accountPath = join(testServer.storageDirectory, `${randomUUID()}.json`);
  await writeFile(accountPath, JSON.stringify(account));
  return { pushBodies, variables: { FCM_URL: url, FCM_SERVICE_ACCOUNT_FILE: accountPath } };
}
