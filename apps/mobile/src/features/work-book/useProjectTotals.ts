import { type WorkTotals, WorkTotalsSchema } from '@groundworks/domain/work-book/schemas';
import { type ServerData, useServerData } from '../projects/useServerData';

export function useProjectTotals(projectId: string): ServerData<WorkTotals> {
  return useServerData(`/projects/${projectId}/work-totals`, WorkTotalsSchema);
}
