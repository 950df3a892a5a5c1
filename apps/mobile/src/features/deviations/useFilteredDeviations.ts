import type { Deviation, DeviationFilter } from '@groundworks/domain/deviations/schemas';
import { sortByNewest } from '@groundworks/domain/deviations/sortDeviations';
import { type OlderRecords, useOlderRecords } from '../../ui/useOlderRecords';
import { getFilterEntries, useClosedDeviations, useUnclosedDeviations } from './queries';

interface FilteredDeviations {
  /** Closed ones last, and otherwise newest first. Undefined while loading. */
  deviations: Deviation[] | undefined;
  /** Loads more closed ones. */
  olderRecords: OlderRecords;
}

export function useFilteredDeviations(filter: DeviationFilter): FilteredDeviations {
  const parameters = Object.fromEntries(getFilterEntries({ ...filter, status: 'closed' }));
  const olderRecords = useOlderRecords('deviations', '/deviations', parameters);
  const unclosedDeviations = useUnclosedDeviations(filter);
  const closedDeviations = useClosedDeviations(filter, olderRecords.maxCount);
  return {
    olderRecords,
    deviations: unclosedDeviations &&
      closedDeviations && [...sortByNewest(unclosedDeviations), ...sortByNewest(closedDeviations)],
  };
}
