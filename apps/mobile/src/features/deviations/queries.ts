import type { Deviation, DeviationFilter } from '@groundworks/domain/deviations/schemas';
import { Q } from '@nozbe/watermelondb';
import { useRecords } from '../../database/useRecords';
import { useRecordsByDate } from '../../database/useRecordsByDate';

/** Leaves out the fields whose value is undefined. */
export function getFilterEntries(filter: DeviationFilter): [string, string][] {
  return Object.entries(filter).filter(([, value]) => value !== undefined);
}

function getFilterClauses(filter: DeviationFilter): Q.Clause[] {
  return getFilterEntries(filter).map(([field, value]) => Q.where(field, value));
}

/** The phone holds every visible deviation that is open or in progress, however old. */
export function useUnclosedDeviations(filter: DeviationFilter): Deviation[] | undefined {
  return useRecords('deviations', [Q.where('status', Q.oneOf(['open', 'in_progress'])), ...getFilterClauses(filter)], {
    keepsPreviousResult: true,
  });
}

/** Returns the latest `targetCount` that the phone holds, and the rest of the oldest one's date. */
export function useClosedDeviations(filter: DeviationFilter, targetCount: number): Deviation[] | undefined {
  const clauses = [Q.where('status', 'closed'), ...getFilterClauses(filter)];
  return useRecordsByDate('deviations', { clauses, order: Q.desc, targetCount });
}
