import { redactTrip } from '@groundworks/domain/trips/redactTrip';
import type { GazetteerEntry, OdometerReading, Trip } from '@groundworks/domain/trips/schemas';
import { sql } from 'kysely';
import type { SyncSource } from '../../database/SyncSource';
import { selectGazetteerEntries } from './gazetteer';
import { selectOdometerReadings } from './odometerReadings';
import { selectVisibleTrips } from './queries';

export const tripSyncSource: SyncSource<Trip> = {
  selectVisible: selectVisibleTrips,
  redactRecord: redactTrip,
  // Under row-level security the planner has no statistics for an enum, so a plain OR on state reads the whole history.
  getInitialFilter: (windowStartDate, { companyId }) => sql`(date >= ${windowStartDate} OR id = ANY(ARRAY(
    SELECT id FROM trips WHERE company_id = ${companyId} AND state = 'unconfirmed'
  )))`,
};

export const odometerReadingSyncSource: SyncSource<OdometerReading> = {
  selectVisible: selectOdometerReadings,
  // Each vehicle's latest reading. Earlier ones load on demand.
  getInitialFilter: (_windowStartDate, { companyId }) => sql`id = ANY(ARRAY(
    SELECT (
      SELECT id FROM odometer_readings WHERE company_id = ${companyId} AND asset_id = assets.id ORDER BY at DESC LIMIT 1
    ) FROM assets WHERE company_id = ${companyId}
  ))`,
};

export const gazetteerSyncSource: SyncSource<GazetteerEntry> = { selectVisible: selectGazetteerEntries };
