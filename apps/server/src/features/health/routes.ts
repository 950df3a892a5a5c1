import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { App } from '../../http/App';
import { HttpError } from '../../http/HttpError';
import type { ServerContext } from '../../ServerContext';

const QUERY_TIMEOUT_MS = 5000;

async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(QUERY_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`database did not answer within ${QUERY_TIMEOUT_MS} ms`);
}

export function registerHealthRoutes(app: App, context: ServerContext): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        summary: 'Check that the server and its database answer',
        response: { 200: v.object({ status: v.string() }) },
      },
    },
    async (request) => {
      try {
        await Promise.race([sql`SELECT 1`.execute(context.database), rejectAfterTimeout()]);
      } catch (error) {
        request.log.warn({ err: error }, 'health check failed');
        throw new HttpError(503, 'database_unavailable', 'database does not answer');
      }
      return { status: 'ok' };
    },
  );
}
