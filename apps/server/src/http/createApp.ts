import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '../ServerContext';
import type { App, ValibotTypeProvider } from './App';
import { registerAuthentication } from './authentication';
import { registerErrorResponses, sendError } from './errorResponses';
import { HttpError } from './HttpError';
import { registerOpenApi } from './openApi';
import { registerSecurityHeaders } from './securityHeaders';
import { registerValidation } from './validation';

// Holds a check of 60 items that all have the longest note.
const MAX_BODY_BYTES = 2 * 1024 * 1024;
const MAX_SOCKET_FRAME_BYTES = 4096;
// A phone that loses coverage never closes its connection. An upload that is cut off resumes.
const CONNECTION_IDLE_TIMEOUT_MS = 120_000;
const REQUEST_RECEIVE_TIMEOUT_MS = 15 * 60_000;

/** Returns a Fastify instance with everything that all routes share. */
export async function createApp(context: ServerContext): Promise<App> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: CONNECTION_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    // Serves a request that arrives during shutdown. Fastify's own 503 doesn't have the API's error format.
    return503OnClosing: false,
    trustProxy: context.settings.trustedProxies,
    frameworkErrors: (error, _request, reply) => {
      sendError(reply, new HttpError(400, 'invalid_request', `request URL is malformed (${error.code})`));
    },
  }).withTypeProvider<ValibotTypeProvider>();

  registerValidation(app);
  registerErrorResponses(app, context.errorReporter);
  registerSecurityHeaders(app);
  await app.register(compress, { globalDecompression: false });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_FRAME_BYTES } });
  await app.register(rateLimit, { global: false });
  registerAuthentication(app, context);
  await registerOpenApi(app);
  return app;
}
