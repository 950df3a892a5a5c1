import { IdParamsSchema, LanguageSchema } from '@groundworks/domain/common/fields';
import { PDF_MIME, XLSX_MIME } from '@groundworks/domain/documents/files';
import { getLogFileName } from '@groundworks/domain/trips/getLogFileName';
import { LogPeriodSchema } from '@groundworks/domain/trips/schemas';
import * as v from 'valibot';
import { runReadTransaction } from '../../database/transactions';
import { sendDownload } from '../../documents/sendDownload';
import { writeXlsx } from '../../documents/writeXlsx';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { countDocument } from '../auth/usageLimits';
import { createDriversLogPdf } from './createDriversLogPdf';
import { createDriversLogSheets } from './createDriversLogSheets';
import { queryDriversLog } from './queryDriversLog';

const requestSchemas = {
  params: IdParamsSchema,
  querystring: v.object({ period: LogPeriodSchema, language: v.optional(LanguageSchema) }),
};

export function registerDriversLogRoutes(app: App, context: ServerContext): void {
  app.get(
    '/assets/:id/drivers-log.pdf',
    { schema: { summary: "Export a vehicle's driver's log for a month or a year as PDF", ...requestSchemas } },
    async ({ actor, params, query }, reply) => {
      await countDocument(context, actor);
      const log = await runReadTransaction(context, actor, (scope) => queryDriversLog(scope, params.id, query));
      const content = await context.pdfRenderer.renderPdf(createDriversLogPdf(log));
      return sendDownload(reply, { fileName: getLogFileName(log, 'pdf'), mime: PDF_MIME, content });
    },
  );

  app.get(
    '/assets/:id/drivers-log.xlsx',
    { schema: { summary: "Export a vehicle's driver's log for a month or a year as XLSX", ...requestSchemas } },
    async ({ actor, params, query }, reply) => {
      await countDocument(context, actor);
      const log = await runReadTransaction(context, actor, (scope) => queryDriversLog(scope, params.id, query));
      const content = await writeXlsx(createDriversLogSheets(log));
      return sendDownload(reply, { fileName: getLogFileName(log, 'xlsx'), mime: XLSX_MIME, content });
    },
  );
}
