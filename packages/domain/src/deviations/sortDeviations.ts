import { type Deviation, DEVIATION_SEVERITIES } from './schemas';

export function sortByNewest(deviations: Deviation[]): Deviation[] {
  return [...deviations].sort((first, second) => Date.parse(second.created_at) - Date.parse(first.created_at));
}

/** The most severe first, and within a severity the newest first. */
export function sortBySeverity(deviations: Deviation[]): Deviation[] {
  return sortByNewest(deviations).sort(
    (first, second) => DEVIATION_SEVERITIES.indexOf(second.severity) - DEVIATION_SEVERITIES.indexOf(first.severity),
  );
}
