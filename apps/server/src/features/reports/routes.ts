import { IdParamsSchema, IdSchema, LanguageSchema } from '@groundworks/domain/common/fields';
import { createListSchema, listQueryEntries } from '@groundworks/domain/common/lists';
import { createPeriodCheck } from '@groundworks/domain/reports/periods';
import {
  periodEntries,
  ReportSendInputSchema,
  ReportSendSchema,
  ReportSummarySchema,
} from '@groundworks/domain/reports/schemas';
import * as v from 'valibot';
import { runReadTransaction, runWriteTransaction } from '../../database/transactions';
import { sendDownload } from '../../documents/sendDownload';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { countDocument } from '../auth/usageLimits';
import { listReportSends } from './queries';
import { queryReport } from './queryReport';
import { readSentReport, renderPreview } from './reportDownloads';
import { requestReportSend, retryReportSend } from './reportSends';
import { summarizeReport } from './reportSummary';

const SummaryQuerySchema = v.pipe(v.object(periodEntries), createPeriodCheck());
const PreviewQuerySchema = v.pipe(
  v.object({ ...periodEntries, language: v.optional(LanguageSchema) }),
  createPeriodCheck(),
);

function registerPreviewRoutes(app: App, context: ServerContext): void {
  app.get(
    '/projects/:id/report-summary',
    {
      config: { access: 'foreman' },
      schema: {
        summary: "Count a report's records, and list the days that lack a diary entry",
        params: IdParamsSchema,
        querystring: SummaryQuerySchema,
        response: { 200: ReportSummarySchema },
      },
    },
    async ({ actor, params, query }) => {
      const request = { ...query, project_id: params.id, sender_id: actor.userId };
      return summarizeReport(await runReadTransaction(context, actor, (scope) => queryReport(scope, request)));
    },
  );

  app.get(
    '/projects/:id/report.pdf',
    {
      config: { access: 'foreman' },
      schema: { summary: 'Preview a report', params: IdParamsSchema, querystring: PreviewQuerySchema },
    },
    async ({ actor, params, query }, reply) => {
      const request = { ...query, project_id: params.id, sender_id: actor.userId };
      await countDocument(context, actor);
      return sendDownload(reply, await renderPreview(context, actor, request));
    },
  );
}

function registerSendRoutes(app: App, context: ServerContext): void {
  app.get(
    '/report-sends',
    {
      config: { access: 'foreman' },
      schema: {
        summary: 'List report sends',
        querystring: v.object({ ...listQueryEntries, project_id: v.optional(IdSchema) }),
        response: { 200: createListSchema(ReportSendSchema) },
      },
    },
    ({ actor, query }) => runReadTransaction(context, actor, (scope) => listReportSends(scope, query)),
  );

  app.put(
    '/report-sends/:id',
    {
      config: { access: 'foreman' },
      schema: {
        summary: 'Send a report by e-mail',
        params: IdParamsSchema,
        body: ReportSendInputSchema,
        response: { 200: ReportSendSchema },
      },
    },
    ({ actor, params, body }) =>
      runWriteTransaction(context, actor, (scope) => requestReportSend(scope, params.id, body)),
  );

  app.post(
    '/report-sends/:id/retry',
    {
      config: { access: 'foreman' },
      schema: { summary: 'Queue a failed send again', params: IdParamsSchema, response: { 200: ReportSendSchema } },
    },
    ({ actor, params }) => runWriteTransaction(context, actor, (scope) => retryReportSend(scope, params.id)),
  );

  app.get(
    '/report-sends/:id/report.pdf',
    { config: { access: 'foreman' }, schema: { summary: 'Download a report as it was sent', params: IdParamsSchema } },
    async ({ actor, params }, reply) => sendDownload(reply, await readSentReport(context, actor, params.id)),
  );
}

export function registerReportRoutes(app: App, context: ServerContext): void {
  registerPreviewRoutes(app, context);
  registerSendRoutes(app, context);
}
