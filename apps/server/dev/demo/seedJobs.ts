import { addDaysToDate } from '@groundworks/domain/common/dates';
import { getNextWorkDate, isWorkWeekday } from '@groundworks/domain/planning/calendar';
import { isDeleted } from '../../src/database/tombstones';
import type { TenantScope } from '../../src/database/transactions';
import { publishPlan } from '../../src/features/planning/publishPlan';
import { findJob, upsertJob } from '../../src/features/planning/queries';
import { type DemoContext, writeAsUser } from './DemoContext';
import { demoAssets, demoProjects, demoUsers, getDemoId } from './demoRecords';

const HISTORY_DAY_COUNT = 9;

const { sewer, schoolYard } = demoProjects;

export const demoAssignments = [
  {
    project_id: sewer.id,
    user_id: demoUsers.erik.id,
    asset_id: demoAssets.excavator.id,
    notes: 'Schakt mellan brunn 4 och 5. Infart via östra grinden.',
  },
  { project_id: sewer.id, user_id: demoUsers.omar.id, asset_id: demoAssets.truck.id, notes: '' },
  { project_id: sewer.id, user_id: demoUsers.lukasz.id, asset_id: null, notes: 'Rörläggning.' },
  { project_id: schoolYard.id, user_id: demoUsers.lina.id, asset_id: demoAssets.secondTruck.id, notes: '' },
  { project_id: schoolYard.id, user_id: demoUsers.jonas.id, asset_id: demoAssets.loader.id, notes: '' },
];

/** The weekdays before today on which the demo crew worked, oldest first. */
export function getPastWorkDates(today: string): string[] {
  const dates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    addDaysToDate(today, index - HISTORY_DAY_COUNT),
  );
  return dates.filter(isWorkWeekday);
}

/** Returns the number of inserted jobs. */
export async function insertMissingJobs(
  scope: TenantScope,
  date: string,
  assignments = demoAssignments,
): Promise<number> {
  let insertedCount = 0;
  for (const assignment of assignments) {
    const id = getDemoId(`job:${date}:${assignment.user_id}`);
    if ((await findJob(scope, id)) || (await isDeleted(scope, 'jobs', id))) continue;
    await upsertJob(scope, id, {
      ...assignment,
      date,
      start_time: '07:00',
      end_time: '16:00',
      updated_at: scope.now.toISOString(),
    });
    insertedCount++;
  }
  return insertedCount;
}

/** Publishes the past week, today and the sewer crew's next two days. The rest of tomorrow stays a draft. */
export async function seedJobs(context: DemoContext): Promise<void> {
  const tomorrow = addDaysToDate(context.today, 1);
  const sewerAssignments = demoAssignments.filter((assignment) => assignment.project_id === sewer.id);

  await writeAsUser(context, demoUsers.karin, async (scope) => {
    for (const date of [...getPastWorkDates(context.today), context.today]) {
      await insertMissingJobs(scope, date);
      await publishPlan(scope, date);
    }
    for (const date of [tomorrow, getNextWorkDate(tomorrow, [])]) {
      if ((await insertMissingJobs(scope, date, sewerAssignments)) > 0) await publishPlan(scope, date);
    }
    await insertMissingJobs(scope, tomorrow);
  });
}
