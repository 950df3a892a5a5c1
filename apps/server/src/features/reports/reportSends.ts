import { canRetryReportSend } from '@groundworks/domain/reports/canRetryReportSend';
import type { ReportSend, ReportSendInput } from '@groundworks/domain/reports/schemas';
import type { ActorScope, TenantScope } from '../../database/transactions';
import { enqueueTask } from '../../tasks/enqueueTask';
import { countReportMail } from '../auth/usageLimits';
import { findReportSend, getReportSend, insertReportSend, updateReportSend } from './queries';
import { queryReport } from './queryReport';
import { assertPhotoCount } from './reportSummary';
import { sendReportTask } from './sendReport';

async function enqueueSend(scope: TenantScope, { id: sendId, recipient }: ReportSend): Promise<void> {
  const { transaction, companyId } = scope;
  await countReportMail(scope, recipient);
  await enqueueTask(transaction, sendReportTask, { companyId, sendId }, { key: `send_report:${sendId}` });
}

/** A send is written once. A repeated request gets the stored send, and causes no second e-mail. */
export async function requestReportSend(scope: ActorScope, id: string, input: ReportSendInput): Promise<ReportSend> {
  const storedSend = await findReportSend(scope, id);
  if (storedSend) return storedSend;

  const request = { ...input, sender_id: scope.userId };
  const report = await queryReport(scope, request);
  assertPhotoCount(report);
  const send = await insertReportSend(scope, { ...request, id, language: report.language });
  await enqueueSend(scope, send);
  return send;
}

/** Leaves a send that is sent or in progress as it is, so a repeated request causes no second e-mail. */
export async function retryReportSend(scope: TenantScope, id: string): Promise<ReportSend> {
  const send = await getReportSend(scope, id);
  if (!canRetryReportSend(send, scope.now)) return send;

  await enqueueSend(scope, send);
  return updateReportSend(scope, id, { status: 'queued', failure_reason: null, queued_at: scope.now.toISOString() });
}
