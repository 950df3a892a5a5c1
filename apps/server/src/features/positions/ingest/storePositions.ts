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

/** The driver would quote and escape every element, which takes a fifth of a batch's time. */
function formatArray(values: (number | boolean | null)[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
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
  const fixes: Fix[] = [];
  const trackerIndexes: number[] = [];
  for (const [trackerIndex, tracker] of trackers.entries()) {
    for (const fix of tracker.fixes) {
      fixes.push(fix);
      trackerIndexes.push(trackerIndex);
    }
  }

  const storeCall = sql<StoreResult>`store_positions(
    token_hashes => ${tokens.map(hashSecretToken)},
    token_indexes => ${trackers.map((tracker) => tracker.tokenIndex)},
    tracker_ids => ${trackers.map((tracker) => tracker.trackerId)},
    tracker_indexes => ${formatArray(trackerIndexes)},
    times_ms => ${formatArray(fixes.map((fix) => fix.epoch_ms))},
    lats => ${formatArray(fixes.map((fix) => fix.lat))},
    lons => ${formatArray(fixes.map((fix) => fix.lon))},
    speeds_kmh => ${formatArray(fixes.map((fix) => fix.speed_kmh))},
    ignitions => ${formatArray(fixes.map((fix) => fix.ignition))},
    server_time => ${now},
    stop_timeout => ${`${STOP_TIMEOUT_MS} ms`}
  )`;
  return database.selectFrom(storeCall.as('result')).selectAll().executeTakeFirstOrThrow();
}
