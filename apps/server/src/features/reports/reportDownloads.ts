import { PDF_MIME } from '@groundworks/domain/documents/files';
import { getReportFileName } from '@groundworks/domain/reports/getReportFileName';
import { runReadTransaction, type Tenant } from '../../database/transactions';
import type { Download } from '../../documents/sendDownload';
import { NotFoundError } from '../../http/HttpError';
import type { ServerContext } from '../../ServerContext';
import { getProject } from '../projects/queries';
import { getReportSend } from './queries';
import { queryReport, type ReportRequest } from './queryReport';
import { renderReport } from './renderReport';

export async function renderPreview(context: ServerContext, tenant: Tenant, request: ReportRequest): Promise<Download> {
  const report = await runReadTransaction(context, tenant, (scope) => queryReport(scope, request));
  return {
    fileName: getReportFileName(report.project.name, report),
    mime: PDF_MIME,
    content: await renderReport(context, report),
  };
}

export async function readSentReport(context: ServerContext, tenant: Tenant, sendId: string): Promise<Download> {
  const { objectKey, fileName } = await runReadTransaction(context, tenant, async (scope) => {
    const send = await getReportSend(scope, sendId);
    const project = await getProject(scope, send.project_id);
    return { objectKey: send.object_key, fileName: getReportFileName(project.name, send) };
  });
  if (objectKey === null) throw new NotFoundError('the PDF of report send', sendId);
  return { fileName, mime: PDF_MIME, content: await context.fileStore.readFile(objectKey) };
}
