import type { Asset } from '@groundworks/domain/assets/schemas';
import { type AssetStatus, getAssetStatus } from '@groundworks/domain/positions/getAssetStatus';
import type { Position } from '@groundworks/domain/positions/schemas';

export interface FleetItem {
  id: string;
  asset: Asset;
  position: Position | null;
  status: AssetStatus;
}

export interface LocatedFleetItem extends FleetItem {
  position: Position;
}

export function createFleetItems(
  assets: Asset[],
  positionsByAssetId: ReadonlyMap<string, Position>,
  now: Date,
): FleetItem[] {
  return assets
    .filter((asset) => asset.is_active)
    .map((asset) => {
      const position = positionsByAssetId.get(asset.id) ?? null;
      return { id: asset.id, asset, position, status: getAssetStatus(position, now) };
    });
}

export function hasPosition(item: FleetItem): item is LocatedFleetItem {
  return item.position !== null;
}
