import type { Deviation, DeviationFilter } from '@groundworks/domain/deviations/schemas';
import { Q } from '@nozbe/watermelondb';
import { useRecords } from '../../database/useRecords';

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

/** Returns the latest `maxCount` that the phone holds. */
export function useClosedDeviations(filter: DeviationFilter, maxCount: number): Deviation[] | undefined {
  return useRecords(
    'deviations',
    [Q.where('status', 'closed'), ...getFilterClauses(filter), Q.sortBy('date', Q.desc), Q.take(maxCount)],
    { keepsPreviousResult: true },
  );
}
