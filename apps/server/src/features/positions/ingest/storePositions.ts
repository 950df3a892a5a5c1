import type { Position } from '@groundworks/domain/positions/schemas';
import { STOP_TIMEOUT_MS } from '@groundworks/domain/trips/detectTrips';
import { sql } from 'kysely';
import type { Database } from '../../../database/connectDatabase';
import type { Fix } from './validateRecord';

interface Tracker {
  company_id: string;
  tracker_id: string;
}

export interface TrackerFixes extends Tracker {
  fixes: Fix[];
}

export interface CompanyPosition extends Position {
  company_id: string;
}

interface StoreResult {
  unknown_trackers: Tracker[];
  /** The positions that became their asset's latest. */
  new_latest_positions: CompanyPosition[];
}

/**
 * Stores the fixes of known trackers, records the contact with every tracker and requests trip detection, in one
 * statement. That statement restricts its transaction to the trackers' companies. `trackers` must have no duplicates.
 */
export function storePositions(database: Database, trackers: TrackerFixes[], now: Date): Promise<StoreResult> {
  const fixes = trackers.flatMap((tracker) => tracker.fixes);
  const storeCall = sql<StoreResult>`store_positions(
    company_ids => ${trackers.map((tracker) => tracker.company_id)},
    tracker_ids => ${trackers.map((tracker) => tracker.tracker_id)},
    tracker_indexes => ${trackers.flatMap((tracker, index) => tracker.fixes.map(() => index))},
    times_ms => ${fixes.map((fix) => fix.epoch_ms)},
    lats => ${fixes.map((fix) => fix.lat)},
    lons => ${fixes.map((fix) => fix.lon)},
    speeds_kmh => ${fixes.map((fix) => fix.speed_kmh)},
    ignitions => ${fixes.map((fix) => fix.ignition)},
    server_time => ${now},
    stop_timeout => ${`${STOP_TIMEOUT_MS} ms`}
  )`;
  return database.selectFrom(storeCall.as('result')).selectAll().executeTakeFirstOrThrow();
}
