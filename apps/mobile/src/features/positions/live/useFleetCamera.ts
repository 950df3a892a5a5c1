import type { Coordinates } from '@groundworks/domain/positions/schemas';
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
  // Later positions don't move the camera, but a change of the map's size does.
  const [fittedPositions, setFittedPositions] = useState<Coordinates[]>([]);
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const [target, setTarget] = useState<{ assetId: string; zoom: number } | null>(null);
  const positions = items.map((item) => item.position);
  if (fittedPositions.length === 0 && positions.length > 0) setFittedPositions(positions);

  function getCamera(): MapCamera {
    const targetItem = target && items.find((item) => item.id === target.assetId);
    if (targetItem) return { center: targetItem.position, zoom: target.zoom };
    if (movedCamera) return movedCamera;
    return fitCamera(fittedPositions.length > 0 ? fittedPositions : getActiveSitePins(projects), mapSize);
  }

  const camera = getCamera();
  return {
    camera,
    moveCamera(nextCamera): void {
      setMovedCamera(nextCamera);
      setTarget(null);
    },
    followAsset: (assetId, minimumZoom) => setTarget({ assetId, zoom: Math.max(camera.zoom, minimumZoom) }),
    fitFleet(): void {
      setFittedPositions(positions);
      setMovedCamera(null);
      setTarget(null);
    },
  };
}
