import { DAY_MS } from '@groundworks/domain/common/dates';
import { type Position, POSITION_RETENTION_DAYS } from '@groundworks/domain/positions/schemas';
import { getTimeRange, isInRange } from '@groundworks/domain/trips/timeRanges';
import type { ActorScope } from '../../database/transactions';
import { getAsset } from '../assets/queries';
import { getCompany } from '../companies/queries';
import { queryHiddenRanges } from '../trips/queryHiddenRanges';
import { queryPositions } from './queries';

/** Returns the asset's positions on `date`, without those of other drivers' private trips. */
export async function queryDayTrack(scope: ActorScope, assetId: string, date: string): Promise<Position[]> {
  await getAsset(scope, assetId);
  const { from, to } = getTimeRange(date, date, (await getCompany(scope)).time_zone);
  const hiddenRanges = await queryHiddenRanges(scope, assetId, from, to);
  const positions = await queryPositions(scope, assetId, from, to);

  const retentionStart = new Date(scope.now.getTime() - POSITION_RETENTION_DAYS * DAY_MS).toISOString();
  return positions.filter(({ at }) => at >= retentionStart && !hiddenRanges.some((range) => isInRange(at, range)));
}
