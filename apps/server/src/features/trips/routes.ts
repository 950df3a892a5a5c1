import { IdParamsSchema, IdSchema } from '@groundworks/domain/common/fields';
import { createListSchema, listQueryEntries } from '@groundworks/domain/common/lists';
import { TripEndSchema, TripInputSchema, TripSchema } from '@groundworks/domain/trips/schemas';
import * as v from 'valibot';
import { runDeletionTransaction } from '../../database/tombstones';
import { runReadTransaction, runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { getTripEnd } from './getTripEnd';
import { deleteManualTrip } from './manualTrips';
import { listTrips } from './queries';
import { saveTrip } from './saveTrip';

export function registerTripRoutes(app: App, context: ServerContext): void {
  app.get(
    '/trips',
    {
      schema: {
        summary: 'List trips',
        querystring: v.object({ ...listQueryEntries, user_id: v.optional(IdSchema), asset_id: v.optional(IdSchema) }),
        response: { 200: createListSchema(TripSchema) },
      },
    },
    ({ actor, query }) => runReadTransaction(context, actor, (scope) => listTrips(scope, query)),
  );

  app.put(
    '/trips/:id',
    {
      schema: {
        summary: 'Add a manual trip, edit or confirm a trip, or assign its driver',
        params: IdParamsSchema,
        body: TripInputSchema,
        response: { 200: TripSchema },
      },
    },
    ({ actor, params, body }) => runWriteTransaction(context, actor, (scope) => saveTrip(scope, params.id, body)),
  );

  app.delete(
    '/trips/:id',
    { schema: { summary: 'Delete a manual trip', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      await runDeletionTransaction(context, actor, { table: 'trips', id: params.id }, deleteManualTrip);
      return reply.status(204).send();
    },
  );

  app.get(
    '/trips/:id/end-position',
    { schema: { summary: 'Read where a trip ended', params: IdParamsSchema, response: { 200: TripEndSchema } } },
    ({ actor, params }) => runReadTransaction(context, actor, (scope) => getTripEnd(scope, params.id)),
  );
}
