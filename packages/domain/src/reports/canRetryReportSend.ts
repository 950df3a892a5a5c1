import { MINUTE_MS } from '../common/dates';
import type { ReportSend } from './schemas';

// After a server crash, the task queue waits four hours before it runs the interrupted task again.
export const QUEUED_SEND_TIMEOUT_MS = 15 * MINUTE_MS;

export function canRetryReportSend({ status, queued_at }: ReportSend, now: Date): boolean {
  if (status === 'queued') return now.getTime() - Date.parse(queued_at) > QUEUED_SEND_TIMEOUT_MS;
  return status === 'failed';
}
