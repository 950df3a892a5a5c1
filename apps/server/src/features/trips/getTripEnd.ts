import type { Coordinates } from '@groundworks/domain/positions/schemas';
import type { ActorScope } from '../../database/transactions';
import { NotFoundError } from '../../http/HttpError';
import { getVisibleTrip } from './queries';
import { queryHiddenRanges } from './queryHiddenRanges';
import { findPosition } from './queryTrack';

/** Trips store no coordinates, so this answers only while the position exists and the actor may see it in history. */
export async function getTripEnd(scope: ActorScope, id: string): Promise<Coordinates> {
  const { asset_id, ended_at } = await getVisibleTrip(scope, id);
  const position = await findPosition(scope, asset_id, ended_at);
  const hiddenRanges = await queryHiddenRanges(scope, asset_id, ended_at, ended_at);
  if (!position || hiddenRanges.length > 0) throw new NotFoundError('end position of trip', id);
  return position;
}
