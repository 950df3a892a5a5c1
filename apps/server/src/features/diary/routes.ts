import { IdParamsSchema, IdSchema } from '@groundworks/domain/common/fields';
import { createListSchema, listQueryEntries } from '@groundworks/domain/common/lists';
import {
  type DiaryEntry,
  DiaryEntryInputSchema,
  DiaryEntrySchema,
  SiteWeatherSchema,
} from '@groundworks/domain/diary/schemas';
import * as v from 'valibot';
import { queryListPage } from '../../database/queryListPage';
import { runDeletionTransaction } from '../../database/tombstones';
import { runReadTransaction, runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { removeDiaryEntry, saveDiaryEntry } from './diaryEntries';
import { fetchSiteWeather } from './fetchSiteWeather';
import { selectPeriodDiaryEntries } from './queries';

export function registerDiaryRoutes(app: App, context: ServerContext): void {
  app.get(
    '/diary-entries',
    {
      schema: {
        summary: 'List diary entries',
        querystring: v.object({ ...listQueryEntries, project_id: v.optional(IdSchema) }),
        response: { 200: createListSchema(DiaryEntrySchema) },
      },
    },
    ({ actor, query }) =>
      runReadTransaction(context, actor, (scope) =>
        queryListPage<'date', DiaryEntry>(selectPeriodDiaryEntries(scope, query), 'date', query.cursor),
      ),
  );

  app.put(
    '/diary-entries/:id',
    {
      schema: {
        summary: 'Create or replace a diary entry',
        params: IdParamsSchema,
        body: DiaryEntryInputSchema,
        response: { 200: DiaryEntrySchema },
      },
    },
    ({ actor, params, body }) => runWriteTransaction(context, actor, (scope) => saveDiaryEntry(scope, params.id, body)),
  );

  app.delete(
    '/diary-entries/:id',
    { schema: { summary: 'Delete a diary entry', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      await runDeletionTransaction(context, actor, { table: 'diary_entries', id: params.id }, removeDiaryEntry);
      return reply.status(204).send();
    },
  );

  app.get(
    '/projects/:id/weather',
    {
      schema: {
        summary: "Get the current weather at a project's site",
        params: IdParamsSchema,
        response: { 200: SiteWeatherSchema },
      },
    },
    async ({ actor, params }) => ({ weather: await fetchSiteWeather(context, actor, params.id) }),
  );
}
