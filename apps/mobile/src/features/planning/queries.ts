import { addDaysToDate } from '@groundworks/domain/common/dates';
import { getNextWorkDate } from '@groundworks/domain/planning/calendar';
import type { Job } from '@groundworks/domain/planning/schemas';
import { sortByShiftStart } from '@groundworks/domain/planning/shifts';
import { Q } from '@nozbe/watermelondb';
import { useRecords } from '../../database/useRecords';
import { useRecordsByDate } from '../../database/useRecordsByDate';

// From a Friday to the Monday after it.
const MAX_DAYS_TO_NEXT_WORK_DATE = 3;
const SCHEDULED_JOB_COUNT = 200;

/** Both dates are inclusive. */
export function useJobsBetween(fromDate: string, toDate: string): Job[] | undefined {
  return useRecords('jobs', [Q.where('date', Q.gte(fromDate)), Q.where('date', Q.lte(toDate))]);
}

export function useNextWorkDay(today: string): { date: string; jobs: Job[] } | undefined {
  const jobs = useJobsBetween(addDaysToDate(today, 1), addDaysToDate(today, MAX_DAYS_TO_NEXT_WORK_DATE));
  if (!jobs) return undefined;
  const plannedDates = jobs.map((job) => job.date);
  const date = getNextWorkDate(today, plannedDates);
  return { date, jobs: jobs.filter((job) => job.date === date) };
}

/** Returns one user's published jobs from `fromDate` on, in order. */
export function useScheduledJobs(userId: string, fromDate: string): Job[] | undefined {
  const clauses = [Q.where('user_id', userId), Q.where('date', Q.gte(fromDate)), Q.where('published', true)];
  const jobs = useRecordsByDate('jobs', { clauses, order: Q.asc, targetCount: SCHEDULED_JOB_COUNT });
  return jobs && sortByShiftStart(jobs);
}

/** In the order of their start times. */
export function usePublishedJobs(date: string): Job[] | undefined {
  const jobs = useRecords('jobs', [Q.where('date', date), Q.where('published', true)]);
  return jobs && sortByShiftStart(jobs);
}

export function useHasPublishedJob(): boolean | undefined {
  const jobs = useRecords('jobs', [Q.where('published', true), Q.take(1)]);
  return jobs && jobs.length > 0;
}
