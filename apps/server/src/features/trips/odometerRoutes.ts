import { IdParamsSchema, IdSchema } from '@groundworks/domain/common/fields';
import { createListSchema, CursorSchema } from '@groundworks/domain/common/lists';
import {
  type OdometerReading,
  OdometerReadingInputSchema,
  OdometerReadingSchema,
} from '@groundworks/domain/trips/schemas';
import * as v from 'valibot';
import { queryListPage } from '../../database/queryListPage';
import { runDeletionTransaction } from '../../database/tombstones';
import { runReadTransaction, runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { deleteOdometerReading, saveOdometerReading, selectOdometerReadings } from './odometerReadings';

export function registerOdometerRoutes(app: App, context: ServerContext): void {
  app.get(
    '/odometer-readings',
    {
      schema: {
        summary: "List a vehicle's odometer readings",
        querystring: v.object({ asset_id: IdSchema, cursor: CursorSchema }),
        response: { 200: createListSchema(OdometerReadingSchema) },
      },
    },
    ({ actor, query }) =>
      runReadTransaction(context, actor, (scope) => {
        const readings = selectOdometerReadings(scope).where('asset_id', '=', query.asset_id);
        return queryListPage<'at', OdometerReading>(readings, 'at', query.cursor);
      }),
  );

  app.put(
    '/odometer-readings/:id',
    {
      schema: {
        summary: 'Create or replace an odometer reading',
        params: IdParamsSchema,
        body: OdometerReadingInputSchema,
        response: { 200: OdometerReadingSchema },
      },
    },
    ({ actor, params, body }) =>
      runWriteTransaction(context, actor, (scope) => saveOdometerReading(scope, params.id, body)),
  );

  app.delete(
    '/odometer-readings/:id',
    { schema: { summary: 'Delete an odometer reading', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      await runDeletionTransaction(
        context,
        actor,
        { table: 'odometer_readings', id: params.id },
        deleteOdometerReading,
      );
      return reply.status(204).send();
    },
  );
}
