import type { Project } from '@groundworks/domain/projects/schemas';
import { useNewRecordId } from '../../ui/forms/useNewRecordId';

type NewRecordFields = Record<'id' | 'company_id' | 'project_id' | 'updated_at', string>;

/** The outbox sets `updated_at`. */
export function useNewRecordFields(project: Project): NewRecordFields {
  return { id: useNewRecordId(), company_id: project.company_id, project_id: project.id, updated_at: '' };
}
