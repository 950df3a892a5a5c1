import { IdParamsSchema } from '@groundworks/domain/common/fields';
import { createListSchema, listQueryEntries } from '@groundworks/domain/common/lists';
import {
  DeviationFilterSchema,
  DeviationInputSchema,
  DeviationSchema,
  StatusChangeInputSchema,
} from '@groundworks/domain/deviations/schemas';
import * as v from 'valibot';
import { runReadTransaction, runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { changeDeviationStatus } from './changeDeviationStatus';
import { listDeviations } from './queries';
import { saveDeviation } from './saveDeviation';

export function registerDeviationRoutes(app: App, context: ServerContext): void {
  app.get(
    '/deviations',
    {
      schema: {
        summary: 'List deviations',
        querystring: v.object({ ...listQueryEntries, ...DeviationFilterSchema.entries }),
        response: { 200: createListSchema(DeviationSchema) },
      },
    },
    ({ actor, query }) => runReadTransaction(context, actor, (scope) => listDeviations(scope, query)),
  );

  app.put(
    '/deviations/:id',
    {
      schema: {
        summary: 'Report a deviation, or edit your own',
        params: IdParamsSchema,
        body: DeviationInputSchema,
        response: { 200: DeviationSchema },
      },
    },
    ({ actor, params, body }) => runWriteTransaction(context, actor, (scope) => saveDeviation(scope, params.id, body)),
  );

  app.post(
    '/deviations/:id/status',
    {
      config: { access: 'foreman' },
      schema: {
        summary: "Change a deviation's status, with a comment",
        params: IdParamsSchema,
        body: StatusChangeInputSchema,
        response: { 200: DeviationSchema },
      },
    },
    ({ actor, params, body }) =>
      runWriteTransaction(context, actor, (scope) => changeDeviationStatus(scope, params.id, body)),
  );
}
