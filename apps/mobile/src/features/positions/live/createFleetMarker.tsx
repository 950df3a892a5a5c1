import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { MapMarker } from '../../../ports/MapView';
import { assetIcons } from '../../assets/assetIcons';
import type { Cluster } from '../map/clusterItems';
import { MAX_MARKER_WIDTH } from '../map/getMarkerWidths';
import { mapColors } from '../map/mapColors';
import { MarkerContent } from '../map/MarkerContent';
import type { LocatedFleetItem } from './FleetItem';

/** The label shows the status too, so that colour is not the only sign. */
function formatLabel(i18n: I18n, { asset: { name }, position, status }: LocatedFleetItem): string {
  const speed = Math.round(position.speed_kmh);
  if (status === 'moving') return i18n._(msg`${name} · ${speed} km/h`);
  return status === 'offline' ? i18n._(msg`${name} · offline`) : name;
}

/** Several assets are drawn as their count, unless the first one is selected. */
export function createFleetMarker(
  i18n: I18n,
  cluster: Cluster<LocatedFleetItem>,
  selectedId: string | undefined,
  availableWidth: number | undefined,
): Omit<MapMarker, 'onPress'> {
  const [item] = cluster;
  const otherCount = cluster.length - 1;
  const isSelected = item.id === selectedId;
  const isCountVisible = otherCount > 0 && !isSelected;
  const name = isCountVisible ? item.asset.name : formatLabel(i18n, item);
  // A truncated status can read as another one: "…kontakt" for "ingen kontakt", or "…8 km/h" for "38 km/h".
  const maxWidth = isCountVisible || item.status === 'idle' ? availableWidth : MAX_MARKER_WIDTH;
  const symbol = isCountVisible
    ? { color: mapColors.foreground, count: cluster.length }
    : { color: mapColors[item.status], icon: assetIcons[item.asset.kind], isSelected };

  return {
    id: item.id,
    coordinates: item.position,
    accessibilityLabel: otherCount > 0 ? i18n._(msg`${name} and ${otherCount} more`) : name,
    content: (
      <MarkerContent {...symbol} maxWidth={maxWidth} label={otherCount > 0 ? `${name} (+${otherCount})` : name} />
    ),
  };
}
