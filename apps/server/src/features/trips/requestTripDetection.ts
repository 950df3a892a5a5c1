import { STOP_TIMEOUT_MS } from '@groundworks/domain/trips/detectTrips';
import type { TimeRange } from '@groundworks/domain/trips/timeRanges';
import { sql } from 'kysely';
import type { TenantScope } from '../../database/transactions';

interface DetectionRange extends TimeRange {
  assetId: string;
}

export async function requestTripDetection(scope: TenantScope, ranges: DetectionRange[]): Promise<void> {
  const { companyId, now, transaction } = scope;
  const rows = ranges.map(({ assetId, from, to }) => sql`(${companyId}, ${assetId}, ${from}, ${to})`);
  const requests = sql`ARRAY[${sql.join(rows)}]::trip_detection_requests[]`;
  await sql`SELECT request_trip_detection(${companyId}, ${requests}, ${now}, ${`${STOP_TIMEOUT_MS} ms`})`.execute(
    transaction,
  );
}
