import type { Asset } from '@groundworks/domain/assets/schemas';
import { getLocalTime, MINUTE_MS } from '@groundworks/domain/common/dates';
import { getCurrentJobs } from '@groundworks/domain/my-day/getCurrentJobs';
import { getTodos, type Todo } from '@groundworks/domain/my-day/getTodos';
import type { Job } from '@groundworks/domain/planning/schemas';
import { sortByShiftStart } from '@groundworks/domain/planning/shifts';
import { useReferenceData } from '../../session/ReferenceData';
import { useCurrentTime, useToday } from '../../session/useCurrentTime';
import { type DeviationTodo, useDeviationTodos } from '../deviations/useDeviationTodos';
import { useDayRecords } from './queries';

export interface MyDay {
  jobs: Job[];
  assignedAssets: Asset[];
  /** Due before the work starts. */
  checkTodos: Todo[];
  deviationTodos: DeviationTodo[];
  /** Trips, diary entries and hours. */
  reportingTodos: Todo[];
}

/** Returns undefined while loading. */
export function useMyDay(): MyDay | undefined {
  const { company, currentUser, assets } = useReferenceData();
  const today = useToday();
  const time = getLocalTime(useCurrentTime(MINUTE_MS), company.time_zone);
  const records = useDayRecords(currentUser.id, today);
  const deviationTodos = useDeviationTodos();
  if (!records) return undefined;

  const jobs = getCurrentJobs(records.jobs, today, time);
  const earlierJobs = sortByShiftStart(records.jobs).filter((job) => !jobs.includes(job));
  const todos = getTodos({ ...records, jobs }, assets, earlierJobs);
  return {
    jobs,
    assignedAssets: assets.filter((asset) => jobs.some((job) => job.asset_id === asset.id)),
    checkTodos: todos.filter((todo) => todo.kind === 'check_missing'),
    deviationTodos,
    reportingTodos: todos.filter((todo) => todo.kind !== 'check_missing'),
  };
}
