import type { AssetStatus } from '@groundworks/domain/positions/getAssetStatus';
import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { MapMarker } from '../../../ports/MapView';
import { assetIcons } from '../../assets/assetIcons';
import type { Cluster } from '../map/clusterItems';
import { mapColors } from '../map/mapColors';
import { MarkerContent } from '../map/MarkerContent';
import type { LocatedFleetItem } from './FleetItem';

type MarkerAppearance = Omit<MapMarker, 'onPress'>;

function createAssetMarker(i18n: I18n, item: LocatedFleetItem, isSelected: boolean): MarkerAppearance {
  const { id, asset, position, status } = item;
  const { name } = asset;
  const speed = Math.round(position.speed_kmh);
  // The label shows the status too, so that colour is not the only sign.
  const labels: Record<AssetStatus, string> = {
    moving: i18n._(msg`${name} · ${speed} km/h`),
    idle: name,
    offline: i18n._(msg`${name} · offline`),
  };
  const label = labels[status];
  return {
    id,
    coordinates: position,
    accessibilityLabel: label,
    content: (
      <MarkerContent label={label} color={mapColors[status]} icon={assetIcons[asset.kind]} isSelected={isSelected} />
    ),
  };
}

function createClusterMarker(i18n: I18n, cluster: Cluster<LocatedFleetItem>): MarkerAppearance {
  const [{ id, asset, position }] = cluster;
  const { name } = asset;
  const otherCount = cluster.length - 1;
  return {
    id,
    coordinates: position,
    accessibilityLabel: i18n._(msg`${name} and ${otherCount} more`),
    content: <MarkerContent label={`${name} +${otherCount}`} color={mapColors.foreground} count={cluster.length} />,
  };
}

export function createFleetMarker(
  i18n: I18n,
  cluster: Cluster<LocatedFleetItem>,
  selectedId: string | undefined,
): MarkerAppearance {
  const [item] = cluster;
  return cluster.length > 1
    ? createClusterMarker(i18n, cluster)
    : createAssetMarker(i18n, item, item.id === selectedId);
}
