import type { WorkLine } from '@groundworks/domain/work-book/schemas';
import { Q } from '@nozbe/watermelondb';
import type { LocalDatabase } from '../../database/openDatabase';
import { queryRecords } from '../../database/queryRecords';
import { useRecords } from '../../database/useRecords';

const MAX_MATERIAL_LINE_COUNT = 200;

/** Returns a project's latest lines that name a material, newest first. */
export function useMaterialLines(projectId: string): WorkLine[] | undefined {
  return useRecords('work_lines', [
    Q.where('project_id', projectId),
    Q.where('material', Q.notEq(null)),
    Q.sortBy('date', Q.desc),
    Q.take(MAX_MATERIAL_LINE_COUNT),
  ]);
}

export function queryUserDayLines(
  database: LocalDatabase,
  { user_id, date, project_id }: Pick<WorkLine, 'user_id' | 'date' | 'project_id'>,
): Promise<WorkLine[]> {
  return queryRecords(database, 'work_lines', [
    Q.where('user_id', user_id),
    Q.where('date', date),
    Q.where('project_id', project_id),
  ]);
}
