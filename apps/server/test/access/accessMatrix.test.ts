import { subscribe } from 'node:diagnostics_channel';
import { describe, expect, test } from 'vitest';
import { createServer } from '../../src/createServer';
import { server } from '../support/testServer';
import { accessMatrix, createValidRequest, sendRowRequest } from './accessMatrix';
import { createPopulatedCompany } from './createPopulatedCompany';
import { getRoute } from './encodeRequest';
import { CALLER_NAMES, OK } from './policies';

const company = await createPopulatedCompany();

/** Builds a second server, because a hook sees only the routes that are added after it. */
async function listServerRoutes() {
  const routes = new Set<string>();
  subscribe('fastify.initialization', ({ fastify }) => {
    fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify adds a HEAD route with the same hooks and handler after each GET route.
      if (method === 'HEAD' && routes.has(`GET ${url}`)) return;
      for (const methodName of [method].flat()) routes.add(`${methodName} ${url}`);
    });
  });
  const inspectedServer = await createServer(server.context);
  await inspectedServer.app.ready();
  await inspectedServer.close();
  return [...routes].sort();
}

test('has a row for every route', async () => {
  const matrixRoutes = accessMatrix.map(getRoute).map(({ method, urlPattern }) => `${method} ${urlPattern}`);

  // realtimeAccess.test.ts covers the WebSocket.
  expect([...new Set(matrixRoutes), 'GET /realtime'].sort()).toEqual(await listServerRoutes());
});

describe.for(accessMatrix.map((row) => [row.name, row] as const))('%s', ([, row]) => {
  const { policy, successStatus = 200, successBody } = row;
  const success = { status: successStatus, ...(successBody && { body: successBody }) };
  const cells = CALLER_NAMES.map((callerName, index) => ({
    callerName,
    expected: policy[index] === OK ? success : { status: policy[index] },
  }));

  test.for(cells)('answers $callerName with $expected.status', async ({ callerName, expected }) => {
    const request = await createValidRequest(row, company, callerName);

    const response = await sendRowRequest(row, request);

    expect(response, response.body?.error?.message).toMatchObject(expected);
  });
});
