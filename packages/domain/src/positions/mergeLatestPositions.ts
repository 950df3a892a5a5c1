import type { Position } from './schemas';

/** Updates and returns `positionsByAssetId`. An asset's entry follows the latest `at`, in any order of arrival. */
export function mergeLatestPositions(
  positionsByAssetId: Map<string, Position>,
  positions: Iterable<Position>,
): Map<string, Position> {
  for (const position of positions) {
    const latestPosition = positionsByAssetId.get(position.asset_id);
    if (!latestPosition || position.at >= latestPosition.at) positionsByAssetId.set(position.asset_id, position);
  }
  return positionsByAssetId;
}
