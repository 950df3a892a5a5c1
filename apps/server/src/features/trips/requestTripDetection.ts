import { STOP_TIMEOUT_MS } from '@groundworks/domain/trips/detectTrips';
import type { TimeRange } from '@groundworks/domain/trips/timeRanges';
import { type RawBuilder, sql } from 'kysely';
import type { TenantScope } from '../../database/transactions';

export const DETECT_TRIPS_TASK_NAME = 'detect_trips';

export interface DetectionRange extends TimeRange {
  assetId: string;
}

/** The key holds the due time, so equal timers merge and a later one never postpones an earlier one. */
export function createEnqueueCall({ companyId, now }: TenantScope, dueMs: number): RawBuilder<unknown> {
  return sql`enqueue_task(
    ${DETECT_TRIPS_TASK_NAME},
    ${JSON.stringify({ companyId })},
    ${`${DETECT_TRIPS_TASK_NAME}:${companyId}:${dueMs}`},
    now() + ${dueMs - now.getTime()} * interval '1 millisecond',
    NULL
  )`;
}

/**
 * Records the ranges in one statement. A range is due a stop timeout after its start, since no trip with those
 * positions can end sooner: late positions are due at once, and a live tracker needs one detection per timeout.
 *
 * No task is enqueued when a waiting request is due no later, because its task schedules the next one. The share lock
 * keeps that task from finishing before this transaction commits.
 */
export async function requestTripDetection(scope: TenantScope, ranges: DetectionRange[]): Promise<void> {
  if (ranges.length === 0) return;
  const earliestMs = ranges.reduce((minimum, range) => Math.min(minimum, Date.parse(range.from)), Infinity);
  const dueMs = Math.max(earliestMs + STOP_TIMEOUT_MS, scope.now.getTime());

  await sql`
    WITH inserted_requests AS (
      INSERT INTO trip_detection_requests (company_id, asset_id, from_at, to_at)
      SELECT ${scope.companyId}, * FROM unnest(
        ${ranges.map((range) => range.assetId)}::uuid[],
        ${ranges.map((range) => range.from)}::timestamptz[],
        ${ranges.map((range) => range.to)}::timestamptz[]
      )
    ), earlier_request AS (
      SELECT FROM trip_detection_requests
      WHERE company_id = ${scope.companyId} AND from_at <= ${new Date(dueMs - STOP_TIMEOUT_MS).toISOString()}
      ORDER BY from_at LIMIT 1 FOR KEY SHARE SKIP LOCKED
    )
    SELECT ${createEnqueueCall(scope, dueMs)} WHERE NOT EXISTS (SELECT FROM earlier_request)
  `.execute(scope.transaction);
}
