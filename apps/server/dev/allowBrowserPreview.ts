import type { IncomingMessage, ServerResponse } from 'node:http';
import type { App } from '../src/http/App';

const PREFLIGHT_PATH = '/preflight';

/** Allows the browser preview's cross-origin requests. Phones need no CORS, so the production server has none. */
export function allowBrowserPreview(app: App): void {
  // A Fastify hook would run after authentication, and the preview could not read a 401.
  app.server.prependListener('request', (request: IncomingMessage, response: ServerResponse) => {
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('access-control-allow-methods', '*');
    response.setHeader('access-control-allow-headers', 'authorization, *');
    response.setHeader('access-control-expose-headers', '*');
    // A preflight has no access token, so the API's own OPTIONS /uploads would refuse it.
    if ('access-control-request-method' in request.headers) request.url = PREFLIGHT_PATH;
  });
  app.options(PREFLIGHT_PATH, { config: { access: 'public' }, schema: { hide: true } }, (_request, reply) =>
    reply.status(204).send(),
  );
}
