import { DateSchema, IdParamsSchema, IdSchema } from '@groundworks/domain/common/fields';
import { createListSchema, listQueryEntries } from '@groundworks/domain/common/lists';
import {
  CopyResultSchema,
  JobInputSchema,
  JobSchema,
  PublishResultSchema,
  RepeatInputSchema,
} from '@groundworks/domain/planning/schemas';
import * as v from 'valibot';
import { runReadTransaction, runWriteTransaction } from '../../database/transactions';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { copyPlan, repeatJob } from './copyJobs';
import { publishPlan } from './publishPlan';
import { listJobs } from './queries';
import { removeJob } from './removeJob';
import { saveJob } from './saveJob';

const DateParamsSchema = v.object({ date: DateSchema });

function registerJobRoutes(app: App, context: ServerContext): void {
  app.get(
    '/jobs',
    {
      schema: {
        summary: 'List jobs',
        querystring: v.object({ ...listQueryEntries, project_id: v.optional(IdSchema) }),
        response: { 200: createListSchema(JobSchema) },
      },
    },
    ({ actor, query }) => runReadTransaction(context, actor, (scope) => listJobs(scope, query)),
  );

  app.put(
    '/jobs/:id',
    {
      config: { access: 'foreman' },
      schema: {
        summary: 'Create a draft job or replace a job',
        params: IdParamsSchema,
        body: JobInputSchema,
        response: { 200: JobSchema },
      },
    },
    ({ actor, params, body }) => runWriteTransaction(context, actor, (scope) => saveJob(scope, params.id, body)),
  );

  app.delete(
    '/jobs/:id',
    { config: { access: 'foreman' }, schema: { summary: 'Remove a job', params: IdParamsSchema } },
    async ({ actor, params }, reply) => {
      await runWriteTransaction(context, actor, (scope) => removeJob(scope, params.id));
      return reply.status(204).send();
    },
  );

  app.post(
    '/jobs/:id/repeat',
    {
      config: { access: 'foreman' },
      schema: {
        summary: 'Copy a job to later weekdays as drafts',
        params: IdParamsSchema,
        body: RepeatInputSchema,
        response: { 200: CopyResultSchema },
      },
    },
    ({ actor, params, body }) => runWriteTransaction(context, actor, (scope) => repeatJob(scope, params.id, body)),
  );
}

function registerPlanRoutes(app: App, context: ServerContext): void {
  app.post(
    '/plans/:date/copy',
    {
      config: { access: 'foreman' },
      schema: {
        summary: "Copy another day's jobs to this day as drafts",
        params: DateParamsSchema,
        body: v.object({ from: DateSchema }),
        response: { 200: CopyResultSchema },
      },
    },
    ({ actor, params, body }) =>
      runWriteTransaction(context, actor, (scope) => copyPlan(scope, body.from, params.date)),
  );

  app.post(
    '/plans/:date/publish',
    {
      config: { access: 'foreman' },
      schema: {
        summary: "Publish a day's draft jobs",
        params: DateParamsSchema,
        response: { 200: PublishResultSchema },
      },
    },
    async ({ actor, params }) => {
      const jobs = await runWriteTransaction(context, actor, (scope) => publishPlan(scope, params.date));
      return { published_count: jobs.length };
    },
  );
}

export function registerPlanningRoutes(app: App, context: ServerContext): void {
  registerJobRoutes(app, context);
  registerPlanRoutes(app, context);
}
