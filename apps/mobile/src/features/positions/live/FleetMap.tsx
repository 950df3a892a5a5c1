import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useReferenceData } from '../../../session/ReferenceData';
import { useIsOnline } from '../../../sync/useSyncStatus';
import { ErrorNotice } from '../../../ui/Notice';
import { PageSheet } from '../../../ui/Sheet';
import { BaseMap } from '../map/BaseMap';
import { type Cluster, clusterItems, getExpansionCamera } from '../map/clusterItems';
import { getMarkerWidths } from '../map/getMarkerWidths';
import { STREET_ZOOM } from '../map/projection';
import { useMapSize } from '../map/useMapSize';
import { useLatestPositions } from '../useLatestPositions';
import { AssetPanel } from './AssetPanel';
import { createFleetMarker } from './createFleetMarker';
import { createFleetItems, hasPosition, type LocatedFleetItem } from './FleetItem';
import { FleetList } from './FleetList';
import { FleetMapControls } from './FleetMapControls';
import { NoPositionsNotice } from './NoPositionsNotice';
import { useFleetCamera } from './useFleetCamera';

/** Calls `onLink` for a link to `/map?assetId=`. It then clears the parameter, so that the same link works again. */
function useAssetLink(onLink: (assetId: string) => void): void {
  const { assetId } = useLocalSearchParams<{ assetId?: string }>();
  const handleLink = useEffectEvent(onLink);
  useEffect(() => {
    if (!assetId) return;
    handleLink(assetId);
    router.setParams({ assetId: '' });
  }, [assetId]);
}

export function FleetMap(): ReactNode {
  const { t, i18n } = useLingui();
  const { assets } = useReferenceData();
  const isOnline = useIsOnline();
  const { positionsByAssetId, now, isLoaded, error, refreshPositions } = useLatestPositions();
  const items = createFleetItems(assets, positionsByAssetId, now);
  const locatedItems = items.filter(hasPosition);
  const { mapSize, onLayout } = useMapSize();
  const { camera, moveCamera, followAsset, fitFleet } = useFleetCamera(locatedItems, mapSize);
  const [selectedId, setSelectedId] = useState<string>();
  const [list, setList] = useState({ isVisible: false, ids: new Set<string>() });
  const selectedItem = items.find((item) => item.id === selectedId);
  useAssetLink((assetId) => selectAsset(assetId, STREET_ZOOM));

  function showList(listedItems: { id: string }[]): void {
    setList({ isVisible: true, ids: new Set(listedItems.map((item) => item.id)) });
  }
  function selectAsset(assetId: string, minimumZoom: number): void {
    setList({ ...list, isVisible: false });
    setSelectedId(assetId);
    followAsset(assetId, minimumZoom);
  }
  function clearSelection(): void {
    setSelectedId(undefined);
    moveCamera(camera);
  }
  function openCluster(cluster: Cluster<LocatedFleetItem>): void {
    if (cluster.length === 1) return selectAsset(cluster[0].id, camera.zoom);
    const expansionCamera = getExpansionCamera(cluster, camera, mapSize);
    if (expansionCamera) moveCamera(expansionCamera);
    else showList(cluster);
  }

  // A cluster is drawn at its first item, so the selected asset goes first.
  const clusters = clusterItems(
    [...locatedItems].sort((first, second) => Number(second.id === selectedId) - Number(first.id === selectedId)),
    camera,
    mapSize,
  );
  const markerLocations = clusters.map(([item]) => item.position);
  const markerWidths = getMarkerWidths(markerLocations, camera.zoom);
  const markers = clusters.map((cluster, index) => ({
    ...createFleetMarker(i18n, cluster, selectedId, markerWidths[index]),
    onPress: () => openCluster(cluster),
  }));

  return (
    <>
      <BaseMap
        camera={camera}
        onCameraChange={moveCamera}
        markers={markers}
        hasPanel={selectedItem !== undefined}
        onLayout={onLayout}
      >
        <FleetMapControls onSearch={() => showList(items)} onShowAll={fitFleet}>
          {isOnline && <ErrorNotice error={error} onRetry={refreshPositions} />}
          {isLoaded && locatedItems.length === 0 && <NoPositionsNotice />}
        </FleetMapControls>
      </BaseMap>
      {selectedItem && <AssetPanel item={selectedItem} now={now} onClose={clearSelection} />}
      <PageSheet
        title={t`Machines and vehicles`}
        isVisible={list.isVisible}
        onClose={() => setList({ ...list, isVisible: false })}
      >
        <FleetList items={items.filter(({ id }) => list.ids.has(id))} onSelect={(id) => selectAsset(id, STREET_ZOOM)} />
      </PageSheet>
    </>
  );
}
