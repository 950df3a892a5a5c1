import helmet from 'helmet';
import type { App } from './App';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Leaves out the headers that only a browser reads. */
    isTrackerRoute?: boolean;
  }
}

export function registerSecurityHeaders(app: App): void {
  // Built once. Fastify's helmet plugin builds it for every request.
  const setBrowserHeaders = helmet();

  app.addHook('onRequest', (request, reply, done) => {
    // A phone's HTTP cache is on disk, where neither sign-out nor erasure clears it.
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.isTrackerRoute) done();
    else setBrowserHeaders(request.raw, reply.raw, () => done());
  });
}
