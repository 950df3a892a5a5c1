import { useState } from 'react';
import type { MapCamera } from '../../../ports/MapView';
import { useReferenceData } from '../../../session/ReferenceData';
import { fitCamera, type Size } from '../map/projection';
import { getActiveSitePins } from '../pin/Pin';
import type { LocatedFleetItem } from './FleetItem';

interface FleetCamera {
  camera: MapCamera;
  /** Also stops following an asset. */
  moveCamera: (camera: MapCamera) => void;
  /** Keeps the asset at the centre until the camera is moved. */
  followAsset: (assetId: string, minimumZoom: number) => void;
  fitFleet: () => void;
}

/** Starts on the company's sites, and fits the fleet when its first positions arrive. */
export function useFleetCamera(items: LocatedFleetItem[], mapSize: Size): FleetCamera {
  const { projects } = useReferenceData();
  const [fixedCamera, setFixedCamera] = useState<MapCamera | null>(null);
  const [target, setTarget] = useState<{ assetId: string; zoom: number } | null>(null);

  function getFleetCamera(): MapCamera {
    return fitCamera(items.length > 0 ? items.map((item) => item.position) : getActiveSitePins(projects), mapSize);
  }
  function moveCamera(nextCamera: MapCamera): void {
    setFixedCamera(nextCamera);
    setTarget(null);
  }

  if (!fixedCamera && items.length > 0) setFixedCamera(getFleetCamera());
  const targetItem = target && items.find((item) => item.id === target.assetId);
  const camera = targetItem ? { center: targetItem.position, zoom: target.zoom } : (fixedCamera ?? getFleetCamera());

  return {
    camera,
    moveCamera,
    followAsset: (assetId, minimumZoom) => setTarget({ assetId, zoom: Math.max(camera.zoom, minimumZoom) }),
    fitFleet: () => moveCamera(getFleetCamera()),
  };
}
