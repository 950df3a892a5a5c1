import type { Project } from '@groundworks/domain/projects/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useReferenceData } from '../../session/ReferenceData';

/** Returns the project that the route's `projectId` parameter names. */
export function useProjectParameter(): Project | undefined {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  return useReferenceData().projectsById.get(projectId ?? null);
}
