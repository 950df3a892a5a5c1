import { DAY_MS, MINUTE_MS } from '@groundworks/domain/common/dates';
import { LatitudeSchema, LongitudeSchema, MAX_NAME_LENGTH } from '@groundworks/domain/common/fields';
import { POSITION_RETENTION_DAYS } from '@groundworks/domain/positions/schemas';
import * as v from 'valibot';
import type { RejectionCode } from './schemas';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_AGE_MS = POSITION_RETENTION_DAYS * DAY_MS;
// A tracker that derives its speed reports thousands of km/h when it regains the signal, at a correct position.
const MAX_SPEED_KMH = 100_000;
const MIN_DAYS_PER_MONTH = 28;

const TrackerRecordSchema = v.object({
  tracker_id: v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH), v.trim(), v.nonEmpty(), v.excludes('\0')),
  at: v.optional(v.unknown()),
  lat: v.optional(v.unknown()),
  lon: v.optional(v.unknown()),
  speed_kmh: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_SPEED_KMH)),
  ignition: v.nullish(v.boolean(), null),
});

export interface Fix {
  epoch_ms: number;
  lat: number;
  lon: number;
  speed_kmh: number;
  ignition: boolean | null;
}

export type ValidatedRecord =
  | { trackerId: string; fix: Fix; rejectionCode: null }
  | { trackerId: string | null; fix: null; rejectionCode: RejectionCode };

/** Returns the epoch milliseconds of an ISO 8601 timestamp with a UTC offset, or NaN. `TimestampSchema` is slower. */
function parseTimestamp(timestamp: unknown): number {
  if (typeof timestamp !== 'string' || !v.ISO_TIMESTAMP_REGEX.test(timestamp)) return NaN;
  // Date.parse turns 30 February into a day in March.
  const day = Number(timestamp.slice(8, 10));
  if (day > MIN_DAYS_PER_MONTH && new Date(timestamp.slice(0, 10)).getUTCDate() !== day) return NaN;
  return Date.parse(timestamp);
}

function rejectRecord(trackerId: string | null, rejectionCode: RejectionCode): ValidatedRecord {
  return { trackerId, fix: null, rejectionCode };
}

/** PostgreSQL must accept every value that this returns, because other requests share the record's commit. */
export function validateRecord(input: unknown, nowMs: number): ValidatedRecord {
  const result = v.safeParse(TrackerRecordSchema, input);
  if (!result.success) return rejectRecord(null, 'invalid_record');

  const { at, lat, lon, speed_kmh, ignition } = result.output;
  // UTF-8 can't encode half of a surrogate pair, and PostgreSQL must return the id as it was sent.
  const trackerId = result.output.tracker_id.replace(/\p{Surrogate}/gu, '\uFFFD');
  if (!v.is(LatitudeSchema, lat) || !v.is(LongitudeSchema, lon) || (lat === 0 && lon === 0)) {
    return rejectRecord(trackerId, 'invalid_coordinates');
  }

  const epoch_ms = parseTimestamp(at);
  if (Number.isNaN(epoch_ms)) return rejectRecord(trackerId, 'invalid_timestamp');
  if (epoch_ms > nowMs + MAX_CLOCK_SKEW_MS) return rejectRecord(trackerId, 'timestamp_in_future');
  if (epoch_ms < nowMs - MAX_AGE_MS) return rejectRecord(trackerId, 'timestamp_too_old');

  // A speed such as 1e-50 would underflow the column's type.
  const fix = { epoch_ms, lat, lon, speed_kmh: Math.round(speed_kmh * 1000) / 1000, ignition };
  return { trackerId, fix, rejectionCode: null };
}
