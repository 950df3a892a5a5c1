import type { ReportSend } from '@groundworks/domain/reports/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { sql } from 'kysely';
import type { SyncSource } from '../../database/SyncSource';
import { selectReportSends } from './queries';

export const reportSendSyncSource: SyncSource<ReportSend> = {
  selectVisible: (scope) => selectReportSends(scope).where(sql.lit(hasRole(scope, 'foreman'))),
  getInitialFilter: (windowStartDate) => sql`(status <> 'sent' OR created_at >= ${windowStartDate}::date - 1)`,
};
