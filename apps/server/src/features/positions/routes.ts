import { DateSchema, IdParamsSchema } from '@groundworks/domain/common/fields';
import { createListSchema, type List } from '@groundworks/domain/common/lists';
import {
  CreatedIngestTokenSchema,
  IngestTokenInputSchema,
  IngestTokenSchema,
  MapSettingsSchema,
  PositionSchema,
  TrackerSchema,
} from '@groundworks/domain/positions/schemas';
import * as v from 'valibot';
import { runReadTransaction, runUnsyncedTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { registerIngestRoutes } from './ingest/routes';
import { createIngestToken, queryIngestTokens, revokeIngestToken } from './ingestTokens';
import { queryLatestPositions, queryTrackers } from './queries';
import { queryDayTrack } from './queryDayTrack';
import { simplifyTrack } from './simplifyTrack';

function createSinglePage<Item>(items: Item[]): List<Item> {
  return { items, next_cursor: null };
}

function registerMapRoutes(app: App, context: ServerContext): void {
  app.get(
    '/map-settings',
    { schema: { summary: 'Get the URL of the map style', response: { 200: MapSettingsSchema } } },
    () => ({ style_url: context.settings.mapStyleUrl }),
  );

  app.get(
    '/positions/latest',
    {
      schema: {
        summary: 'List the latest position of each active asset',
        response: { 200: createListSchema(PositionSchema) },
      },
    },
    async ({ actor }) => createSinglePage(await runReadTransaction(context, actor, queryLatestPositions)),
  );

  app.get(
    '/assets/:id/positions',
    {
      schema: {
        summary: "List an asset's positions on one day, simplified to at most 1,500",
        params: IdParamsSchema,
        querystring: v.object({ date: DateSchema }),
        response: { 200: createListSchema(PositionSchema) },
      },
    },
    async ({ actor, params, query }) => {
      const track = await runReadTransaction(context, actor, (scope) => queryDayTrack(scope, params.id, query.date));
      return createSinglePage(simplifyTrack(track));
    },
  );
}

function registerTrackerRoutes(app: App, context: ServerContext): void {
  const config = { access: 'admin' } as const;

  app.get(
    '/trackers',
    {
      config,
      schema: { summary: 'List trackers with their last contact', response: { 200: createListSchema(TrackerSchema) } },
    },
    async ({ actor }) => createSinglePage(await runReadTransaction(context, actor, queryTrackers)),
  );

  app.get(
    '/ingest-tokens',
    { config, schema: { summary: 'List ingest tokens', response: { 200: createListSchema(IngestTokenSchema) } } },
    async ({ actor }) => createSinglePage(await runReadTransaction(context, actor, queryIngestTokens)),
  );

  app.post(
    '/ingest-tokens',
    {
      config,
      schema: {
        summary: 'Create an ingest token, which only this response holds',
        body: IngestTokenInputSchema,
        response: { 200: CreatedIngestTokenSchema },
      },
    },
    ({ actor, body }) => runUnsyncedTransaction(context, actor, (scope) => createIngestToken(scope, body.name)),
  );

  app.delete(
    '/ingest-tokens/:id',
    { config, schema: { summary: 'Revoke an ingest token', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      await runUnsyncedTransaction(context, actor, (scope) => revokeIngestToken(scope, params.id));
      return reply.status(204).send();
    },
  );
}

export function registerPositionRoutes(app: App, context: ServerContext): void {
  registerIngestRoutes(app, context);
  registerMapRoutes(app, context);
  registerTrackerRoutes(app, context);
}
