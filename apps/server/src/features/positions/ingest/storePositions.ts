import type { Position } from '@groundworks/domain/positions/schemas';
import { STOP_TIMEOUT_MS } from '@groundworks/domain/trips/detectTrips';
import { sql } from 'kysely';
import type { Database } from '../../../database/connectDatabase';
import { hashSecretToken } from '../../../http/secretTokens';
import type { Fix } from './validateRecord';

export interface TrackerFixes {
  /** The index of the token that sent the fixes. */
  tokenIndex: number;
  trackerId: string;
  fixes: Fix[];
}

export interface CompanyPosition extends Position {
  company_id: string;
}

interface StoreResult {
  /** One for each token. Null for a token that is invalid or revoked. */
  company_ids: (string | null)[];
  unknown_trackers: { company_id: string; tracker_id: string }[];
  /** The positions that became their asset's latest. */
  new_latest_positions: CompanyPosition[];
}

/**
 * In one statement: looks up `tokens`, restricts the transaction to their companies, stores the fixes of known trackers,
 * records the contact with every tracker, and requests trip detection. Nothing is cached, so a revoked token or a
 * changed `tracker_id` holds in every process.
 */
export function storePositions(
  database: Database,
  tokens: string[],
  trackers: TrackerFixes[],
  now: Date,
): Promise<StoreResult> {
  const fixes = trackers.flatMap((tracker) => tracker.fixes);
  const storeCall = sql<StoreResult>`store_positions(
    token_hashes => ${tokens.map(hashSecretToken)},
    token_indexes => ${trackers.map((tracker) => tracker.tokenIndex)},
    tracker_ids => ${trackers.map((tracker) => tracker.trackerId)},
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
