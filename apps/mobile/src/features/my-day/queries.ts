import { addDaysToDate } from '@groundworks/domain/common/dates';
import type { DayRecords } from '@groundworks/domain/my-day/getTodos';
import type { Job } from '@groundworks/domain/planning/schemas';
import { Q } from '@nozbe/watermelondb';
import { queryRecords } from '../../database/queryRecords';
import { useLocalQuery } from '../../database/useLocalQuery';
import { useRecords } from '../../database/useRecords';

// Last night's shift may still be running, and on a Monday, Friday's hours may be missing.
const RECENT_DAY_OFFSETS = [-3, -2, -1, 0];

const isPublished = Q.where('published', true);
const isUnconfirmed = Q.where('state', 'unconfirmed');

function getRecentDateClause(today: string): Q.Clause {
  return Q.where('date', Q.oneOf(RECENT_DAY_OFFSETS.map((offset) => addDaysToDate(today, offset))));
}

/** Stays defined when `today` changes, so that midnight does not unmount a form that was prefilled from it. */
export function useRecentJobs(userId: string, today: string): Job[] | undefined {
  const clauses = [Q.where('user_id', userId), getRecentDateClause(today), isPublished];
  return useRecords('jobs', clauses, { keepsPreviousResult: true });
}

export function useDayRecords(userId: string, today: string): DayRecords | undefined {
  const isRecent = getRecentDateClause(today);
  const isOwn = Q.where('user_id', userId);

  return useLocalQuery({
    key: [userId, today],
    tables: ['jobs', 'checks', 'diary_entries', 'work_lines', 'trips'],
    async runQuery(database): Promise<DayRecords> {
      const [jobs, checks, diaryEntries, workLines, unconfirmedTrips, unassignedTrips] = await Promise.all([
        queryRecords(database, 'jobs', [isOwn, isRecent, isPublished]),
        queryRecords(database, 'checks', [isOwn, isRecent]),
        queryRecords(database, 'diary_entries', [isRecent]),
        queryRecords(database, 'work_lines', [isOwn, isRecent]),
        queryRecords(database, 'trips', [isUnconfirmed, isOwn]),
        queryRecords(database, 'trips', [isUnconfirmed, Q.where('user_id', null)]),
      ]);
      return { jobs, checks, diaryEntries, workLines, unconfirmedTrips, unassignedTrips };
    },
  });
}
