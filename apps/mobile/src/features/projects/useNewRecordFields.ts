import type { Project } from '@groundworks/domain/projects/schemas';
import { useState } from 'react';
import { useDependencies } from '../../ports/Dependencies';

type NewRecordFields = Record<'id' | 'company_id' | 'project_id' | 'updated_at', string>;

/** The id is generated once per form, so a double tap on Save writes one record. */
export function useNewRecordFields(project: Project): NewRecordFields {
  const { idGenerator, clock } = useDependencies();
  const [fields] = useState(() => ({
    id: idGenerator.generateId(),
    company_id: project.company_id,
    project_id: project.id,
    updated_at: clock.getCurrentTime().toISOString(),
  }));
  return fields;
}
