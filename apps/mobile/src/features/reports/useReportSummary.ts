import type { Period } from '@groundworks/domain/reports/periods';
import { type ReportSummary, ReportSummarySchema } from '@groundworks/domain/reports/schemas';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../../session/SessionContext';
import { useSyncStatus } from '../../sync/useSyncStatus';

/** Fetches again after each pull, because a colleague may have added records. */
export function useReportSummary(projectId: string, { from, to }: Period): UseQueryResult<ReportSummary> {
  const { api } = useSession();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const path = `/projects/${projectId}/report-summary?from=${from}&to=${to}`;
  return useQuery({
    queryKey: [path, lastSyncedAt],
    queryFn: () => api.fetchJson({ method: 'GET', path }, ReportSummarySchema),
    placeholderData: keepPreviousData,
  });
}
