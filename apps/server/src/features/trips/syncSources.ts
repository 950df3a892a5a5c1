import type { GazetteerEntry, OdometerReading, Trip } from '@groundworks/domain/trips/schemas';
import { sql } from 'kysely';
import type { SyncSource } from '../../database/SyncSource';

export const tripSyncSource: SyncSource<Trip> = {
  selectVisible: (scope) =>
    scope.transaction
      .selectFrom('trips')
      .selectAll()
      .where('company_id', '=', scope.companyId)
      .where('user_id', '=', scope.userId),
  getInitialFilter: (windowStartDate) => sql`(state = 'unconfirmed' OR date >= ${windowStartDate})`,
};

export const odometerReadingSyncSource: SyncSource<OdometerReading> = {
  selectVisible: (scope) =>
    scope.transaction.selectFrom('odometer_readings').selectAll().where('company_id', '=', scope.companyId),
};

export const gazetteerSyncSource: SyncSource<GazetteerEntry> = {
  selectVisible: (scope) =>
    scope.transaction.selectFrom('gazetteer_entries').selectAll().where('company_id', '=', scope.companyId),
};
