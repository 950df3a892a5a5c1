import type { Project } from '@groundworks/domain/projects/schemas';
import { useReferenceData } from '../../session/ReferenceData';
import { useArchive } from '../../sync/useArchive';
import { useIsOnline } from '../../sync/useSyncStatus';

/** For a picker that offers closed projects. The archived ones join the list when there is a connection. */
export function useAllProjects(): Project[] {
  useArchive({ isEnabled: useIsOnline() });
  return useReferenceData().projects;
}
