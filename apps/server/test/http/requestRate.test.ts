import { MINUTE_MS } from '@groundworks/domain/common/dates';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createCrew, startUserSession } from '../support/fixtures';
import { createIngestToken, ingestPositions } from '../support/ingestPositions';
import { createRefusal, sendRequest } from '../support/requests';
import { server } from '../support/testServer';

const MAX_REQUESTS_PER_MINUTE = 10_000;
const BATCH_SIZE = 100;

// The limiter reads the system time. Stopping it keeps the window open on a slow machine.
const windowStartMs = Date.now();
vi.useFakeTimers({ toFake: ['Date'], now: windowStartMs });
afterAll(() => vi.useRealTimers());

const { admin, operator } = await createCrew();
const ingestToken = await createIngestToken(admin);

async function sendAllowedRequests() {
  const request = { url: '/map-settings', headers: { authorization: `Bearer ${operator.accessToken}` } };
  const statuses = new Set();
  for (let sentCount = 0; sentCount < MAX_REQUESTS_PER_MINUTE; sentCount += BATCH_SIZE) {
    const responses = await Promise.all(Array.from({ length: BATCH_SIZE }, () => server.app.inject(request)));
    for (const { statusCode } of responses) statuses.add(statusCode);
  }
  return [...statuses];
}

const allowedStatuses = await sendAllowedRequests();

test('serves a user 10,000 requests in a minute', () => {
  expect(allowedStatuses).toEqual([200]);
});

test('refuses the next request on any route, with Retry-After', async () => {
  const response = await sendRequest(operator, 'GET', '/sync');

  expect(response).toMatchObject(createRefusal(429, 'rate_limited'));
  expect(response.headers.get('retry-after')).toBe('60');
});

test('refuses without a database connection', async () => {
  const connect = vi.spyOn(server.context.pool, 'connect');
  onTestFinished(() => connect.mockRestore());

  await sendRequest(operator, 'GET', '/sync');

  expect(connect).not.toHaveBeenCalled();
});

test("refuses the user's other devices", async () => {
  expect(await sendRequest(await startUserSession(operator.email), 'GET', '/sync')).toMatchObject({ status: 429 });
});

test('serves a colleague', async () => {
  expect(await sendRequest(admin, 'GET', '/sync')).toMatchObject({ status: 200 });
});

test("serves the company's trackers", async () => {
  expect(await ingestPositions(ingestToken, [])).toEqual({ accepted_count: 0, rejections: [] });
});

test('serves the user again after a minute', async () => {
  vi.setSystemTime(windowStartMs + MINUTE_MS);

  expect(await sendRequest(operator, 'GET', '/sync')).toMatchObject({ status: 200 });
});
