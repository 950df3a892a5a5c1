import { MINUTE_MS } from '@groundworks/domain/common/dates';
import { STOP_TIMEOUT_MS } from '@groundworks/domain/trips/detectTrips';
import { sql } from 'kysely';
import * as v from 'valibot';
import { runReadTransaction, runUnsyncedTransaction, type TenantScope } from '../../database/transactions';
import { enqueueTask } from '../../tasks/enqueueTask';
import type { Task } from '../../tasks/Task';
import { detectVehicleTrips } from './detectVehicleTrips';

// Lets a stream of late positions be detected in batches.
const MIN_TASK_INTERVAL_MS = 2000;

async function queryDueAssetIds(scope: TenantScope): Promise<string[]> {
  const requests = await scope.transaction
    .selectFrom('trip_detection_requests')
    .select('asset_id')
    .distinct()
    .where('company_id', '=', scope.companyId)
    .where('from_at', '<=', new Date(scope.now.getTime() - STOP_TIMEOUT_MS).toISOString())
    .execute();
  return requests.map((request) => request.asset_id);
}

async function enqueueNextDetection(scope: TenantScope): Promise<void> {
  const earliestRequest = await scope.transaction
    .selectFrom('trip_detection_requests')
    .select('from_at')
    .where('company_id', '=', scope.companyId)
    .orderBy('from_at')
    .limit(1)
    .executeTakeFirst();
  if (!earliestRequest) return;

  const requestDueMs = Date.parse(earliestRequest.from_at) + STOP_TIMEOUT_MS;
  // Rounding gives concurrent tasks the same key, so they leave one successor.
  const nextIntervalMs = (Math.floor(scope.now.getTime() / MIN_TASK_INTERVAL_MS) + 1) * MIN_TASK_INTERVAL_MS;
  const dueAt = new Date(Math.max(requestDueMs, nextIntervalMs));
  await sql`SELECT enqueue_trip_detection(${scope.companyId}, ${dueAt}, ${scope.now})`.execute(scope.transaction);
}

export const detectTripsTask: Task<{ companyId: string }> = {
  // The SQL function enqueue_trip_detection has this name too.
  name: 'detect_trips',
  payloadSchema: v.object({ companyId: v.string() }),
  async run(context, tenant): Promise<void> {
    // One vehicle's failure must not hold up the others.
    const errors: unknown[] = [];
    for (const assetId of await runReadTransaction(context, tenant, queryDueAssetIds)) {
      await detectVehicleTrips(context, tenant.companyId, assetId).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw new AggregateError(errors, `trip detection failed for ${errors.length} vehicles`);
    await runUnsyncedTransaction(context, tenant, enqueueNextDetection);
  },
};

/** Each detection task schedules the next. This restarts the chain when a task failed, or its process was killed. */
export const resumeTripDetectionTask: Task = {
  name: 'resume_trip_detection',
  payloadSchema: v.unknown(),
  schedule: '* * * * *',
  async run({ database, clock }): Promise<void> {
    const overdueTenants = await database
      .selectFrom('trip_detection_requests')
      .select('company_id as companyId')
      .distinct()
      .where('from_at', '<', new Date(clock.getCurrentTime().getTime() - STOP_TIMEOUT_MS - MINUTE_MS).toISOString())
      .execute();
    for (const tenant of overdueTenants) {
      await enqueueTask(database, detectTripsTask, tenant, { key: `${detectTripsTask.name}:${tenant.companyId}` });
    }
  },
};
