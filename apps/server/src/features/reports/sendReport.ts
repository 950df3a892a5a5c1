import { buffer } from 'node:stream/consumers';
import type { FailureReason } from '@groundworks/domain/reports/schemas';
import * as v from 'valibot';
import { isDatabaseUnavailable } from '../../database/connectionErrors';
import { runReadTransaction, runWriteTransaction } from '../../database/transactions';
import { type Mail, MailRejectedError } from '../../ports/Mailer';
import type { ServerContext } from '../../ServerContext';
import type { Task } from '../../tasks/Task';
import { composeReportMail } from './composeReportMail';
import { getReportSend, type ReportSendRow, updateReportSend } from './queries';
import { queryReport, type Report } from './queryReport';
import { renderReport } from './renderReport';

const PayloadSchema = v.object({ companyId: v.string(), sendId: v.string() });
type Payload = v.InferOutput<typeof PayloadSchema>;

/** The PDF is rendered once and stored before it is sent, so every attempt sends the file that is kept. */
async function loadOrRenderPdf(context: ServerContext, send: ReportSendRow, report: Report): Promise<Buffer> {
  if (send.object_key !== null) return buffer(await context.fileStore.readFile(send.object_key));

  const pdf = await renderReport(context, report);
  const objectKey = `${send.company_id}/report-${send.id}.pdf`;
  await context.fileStore.writeFile(objectKey, pdf);
  await runWriteTransaction(context, { companyId: send.company_id }, (scope) =>
    updateReportSend(scope, send.id, { object_key: objectKey }),
  );
  return pdf;
}

/** Returns null when the mail server has accepted the e-mail. */
async function deliverReport(
  context: ServerContext,
  send: ReportSendRow,
  report: Report,
): Promise<FailureReason | null> {
  let mail: Mail;
  try {
    mail = composeReportMail(send, report, await loadOrRenderPdf(context, send, report));
  } catch (error) {
    // The task runs again after an outage, so the send stays queued.
    if (isDatabaseUnavailable(error)) throw error;
    context.errorReporter.reportError(error, { companyId: send.company_id });
    return 'render_failed';
  }

  try {
    await context.mailer.sendMail(mail);
    return null;
  } catch (error) {
    context.logger.warn({ err: error, sendId: send.id }, 'report e-mail failed');
    return error instanceof MailRejectedError ? error.reason : 'mail_unavailable';
  }
}

/** The send stays queued until its outcome is stored, so a crash can repeat the e-mail but never lose it. */
async function sendReport(context: ServerContext, { companyId, sendId }: Payload): Promise<void> {
  const send = await runReadTransaction(context, { companyId }, (scope) => getReportSend(scope, sendId));
  if (send.status !== 'queued') return;

  const report = await runReadTransaction(context, { companyId }, (scope) => queryReport(scope, send));
  const failureReason = await deliverReport(context, send, report);
  await runWriteTransaction(context, { companyId }, (scope) =>
    failureReason === null
      ? updateReportSend(scope, sendId, { status: 'sent', sent_at: scope.now.toISOString() })
      : updateReportSend(scope, sendId, { status: 'failed', failure_reason: failureReason }),
  );
}

export const sendReportTask: Task<Payload> = { name: 'send_report', payloadSchema: PayloadSchema, run: sendReport };
