import type { Deviation } from '@groundworks/domain/deviations/schemas';
import { sql } from 'kysely';
import type { SyncSource } from '../../database/SyncSource';
import { selectVisibleDeviations } from './queries';

export const deviationSyncSource: SyncSource<Deviation> = {
  selectVisible: selectVisibleDeviations,
  getInitialFilter: (windowStartDate) => sql`(status <> 'closed' OR date >= ${windowStartDate})`,
};
