import { DAY_MS } from '@groundworks/domain/common/dates';
import { type Position, POSITION_RETENTION_DAYS } from '@groundworks/domain/positions/schemas';
import { sql } from 'kysely';
import type { ActorScope, TenantScope } from '../../database/transactions';
import { getAsset } from '../assets/queries';
import { queryHiddenRanges } from '../trips/queryHiddenRanges';
import { queryPositions } from './queries';

/** Returns the first and last millisecond of `date` in the company's time zone. The day has 23 to 25 hours. */
function queryDayRange(scope: TenantScope, date: string): Promise<{ from: string; to: string }> {
  return scope.transaction
    .selectFrom('companies')
    .select([
      sql<string>`${date}::date::timestamp AT TIME ZONE time_zone`.as('from'),
      sql<string>`(${date}::date + 1)::timestamp AT TIME ZONE time_zone - interval '1 millisecond'`.as('to'),
    ])
    .where('company_id', '=', scope.companyId)
    .executeTakeFirstOrThrow();
}

/** Returns the asset's positions on `date`, without those of other drivers' private trips. */
export async function queryDayTrack(scope: ActorScope, assetId: string, date: string): Promise<Position[]> {
  await getAsset(scope, assetId);
  const { from, to } = await queryDayRange(scope, date);
  const hiddenRanges = await queryHiddenRanges(scope, assetId, from, to);
  const positions = await queryPositions(scope, assetId, from, to);

  const retentionStart = new Date(scope.now.getTime() - POSITION_RETENTION_DAYS * DAY_MS).toISOString();
  return positions.filter(
    ({ at }) => at >= retentionStart && !hiddenRanges.some((range) => at >= range.from && at <= range.to),
  );
}
