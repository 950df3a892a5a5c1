import { sql } from 'kysely';
import * as v from 'valibot';
import type { App } from '../../http/App';
import { HttpError } from '../../http/HttpError';
import type { ServerContext } from '../../ServerContext';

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
        await sql`SELECT 1`.execute(context.database);
      } catch (error) {
        request.log.warn({ err: error }, 'health check failed');
        throw new HttpError(503, 'database_unavailable', 'database does not answer');
      }
      return { status: 'ok' };
    },
  );
}
