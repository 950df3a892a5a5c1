import { STOP_TIMEOUT_MS } from '@groundworks/domain/trips/detectTrips';
import type { TimeRange } from '@groundworks/domain/trips/timeRanges';
import { sql } from 'kysely';
import type { TenantScope } from '../../database/transactions';

export async function requestTripDetection(scope: TenantScope, assetId: string, range: TimeRange): Promise<void> {
  const { companyId, now, transaction } = scope;
  const requests = sql`ARRAY[(${companyId}, ${assetId}, ${range.from}, ${range.to})]::trip_detection_requests[]`;
  await sql`SELECT request_trip_detection(${requests}, ${now}, ${`${STOP_TIMEOUT_MS} ms`})`.execute(transaction);
}
