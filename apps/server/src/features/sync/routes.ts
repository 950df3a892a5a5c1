import { CursorSchema } from '@groundworks/domain/common/lists';
import { SyncPageSchema } from '@groundworks/domain/sync/schemas';
import * as v from 'valibot';
import { runReadTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { readArchivePage } from './archive';
import { readSyncPage } from './readSyncPage';

export function registerSyncRoutes(app: App, context: ServerContext): void {
  app.get(
    '/sync',
    {
      schema: {
        summary: 'Read the changes after a cursor, or without one the first page of a first pull',
        querystring: v.object({ cursor: CursorSchema }),
        response: { 200: SyncPageSchema },
      },
    },
    ({ actor, query }) => runReadTransaction(context, actor, (scope) => readSyncPage(scope, query.cursor)),
  );

  app.get(
    '/sync/archive',
    {
      schema: {
        summary: "Read a page of the long-closed projects, with the caller's conversations and their members",
        querystring: v.object({ cursor: CursorSchema }),
        response: { 200: SyncPageSchema },
      },
    },
    ({ actor, query }) => runReadTransaction(context, actor, (scope) => readArchivePage(scope, query.cursor)),
  );
}
