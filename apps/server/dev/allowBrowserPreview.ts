import type { IncomingMessage, ServerResponse } from 'node:http';
import type { App } from '../src/http/App';

/** Allows the browser preview's cross-origin requests. Phones need no CORS, so the production server has none. */
export function allowBrowserPreview(app: App): void {
  // A Fastify hook would run after authentication, and the preview could not read a 401.
  app.server.prependListener('request', (_request: IncomingMessage, response: ServerResponse) => {
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('access-control-allow-methods', '*');
    response.setHeader('access-control-allow-headers', 'authorization, *');
    response.setHeader('access-control-expose-headers', '*');
  });
  app.options('*', { config: { access: 'public' }, schema: { hide: true } }, (_request, reply) =>
    reply.status(204).send(),
  );
}
