import { type WorkTotals, WorkTotalsSchema } from '@groundworks/domain/work-book/schemas';
import { type CachedResponse, useCachedResponse } from '../../sync/useCachedResponse';

/** The server computes these, because the phone holds only the recent lines. */
export function useProjectTotals(projectId: string): CachedResponse<WorkTotals> {
  return useCachedResponse(`/projects/${projectId}/work-totals`, WorkTotalsSchema, { refetchesAfterSync: true });
}
