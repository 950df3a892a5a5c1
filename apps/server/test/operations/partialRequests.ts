import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { onTestFinished } from 'vitest';

/** Sends the headers on a keep-alive connection, and resolves once the server waits for the body. */
export async function startRequest(user: { accessToken: string }, method: string, path: string, headers: object) {
  const pendingRequest = request(`${process.env.TEST_SERVER_URL}${path}`, {
    method,
    agent: new Agent({ keepAlive: true }),
    headers: { authorization: `Bearer ${user.accessToken}`, expect: '100-continue', ...headers },
  });
  onTestFinished(() => void pendingRequest.destroy());
  const outcome = once(pendingRequest, 'response').then(
    ([response]) => ({ status: response.statusCode }),
    (error) => ({ errorCode: error.code }),
  );
  await once(pendingRequest, 'continue');
  return { request: pendingRequest, outcome };
}

export function startMessageRequest(sender: { accessToken: string }) {
  return startRequest(sender, 'PUT', `/messages/${randomUUID()}`, { 'content-type': 'application/json' });
}
