import { addDaysToDate } from '@groundworks/domain/common/dates';
import type { DayRecords } from '@groundworks/domain/my-day/getTodos';
import { Q } from '@nozbe/watermelondb';
import { queryRecords } from '../../database/queryRecords';
import { useLocalQuery } from '../../database/useLocalQuery';

// Last night's shift may still be running, and on a Monday, Friday's hours may be missing.
const RECENT_DAY_OFFSETS = [-3, -2, -1, 0];
export function useDayRecords(userId: string, today: string): DayRecords | undefined {
  const isRecent = Q.where('date', Q.oneOf(RECENT_DAY_OFFSETS.map((offset) => addDaysToDate(today, offset))));
  const isOwn = Q.where('user_id', userId);

  return useLocalQuery({
    key: [userId, today],
    tables: ['jobs', 'checks', 'diary_entries', 'work_lines', 'trips'],
    async runQuery(database): Promise<DayRecords> {
      const [jobs, checks, diaryEntries, workLines, unconfirmedTrips] = await Promise.all([
        queryRecords(database, 'jobs', [isOwn, isRecent, Q.where('published', true)]),
        queryRecords(database, 'checks', [isOwn, isRecent]),
        queryRecords(database, 'diary_entries', [isRecent]),
        queryRecords(database, 'work_lines', [isOwn, isRecent]),
        queryRecords(database, 'trips', [Q.where('state', 'unconfirmed'), isOwn]),
      ]);
      return { jobs, checks, diaryEntries, workLines, unconfirmedTrips };
    },
  });
}
