import type { Coordinates } from '@groundworks/domain/positions/schemas';
import type { MapCamera } from '../../../ports/MapView';
import { fitCamera, type Point, projectCoordinates, type Size } from './projection';

// A marker with a short label.
export const MIN_MARKER_SIZE: Size = { width: 104, height: 68 };

/** A cluster is drawn at the position of its first item. */
export type Cluster<Item> = [Item, ...Item[]];

/** Groups the items whose markers would overlap, and leaves out those more than half a map outside the viewport. */
export function clusterItems<Item extends { position: Coordinates }>(
  items: Item[],
  camera: MapCamera,
  mapSize: Size,
): Cluster<Item>[] {
  const center = projectCoordinates(camera.center, camera.zoom);
  const clusters: { point: Point; members: Cluster<Item> }[] = [];

  for (const item of items) {
    const point = projectCoordinates(item.position, camera.zoom);
    if (!isWithinRange(point, center, mapSize)) continue;
    const cluster = clusters.find((candidate) => isWithinRange(point, candidate.point, MIN_MARKER_SIZE));
    if (cluster) cluster.members.push(item);
    else clusters.push({ point, members: [item] });
  }
  return clusters.map((cluster) => cluster.members);
}

/** Returns the camera that separates the cluster's items, or null when they stand too close, as in a yard. */
export function getExpansionCamera(
  cluster: Cluster<{ position: Coordinates }>,
  camera: MapCamera,
  mapSize: Size,
): MapCamera | null {
  const positions = cluster.map((item) => item.position);
  const fittedCamera = fitCamera(positions, mapSize);
  return fittedCamera.zoom > camera.zoom && clusterItems(cluster, fittedCamera, mapSize).length > 1
    ? fittedCamera
    : null;
}

function isWithinRange(first: Point, second: Point, range: Size): boolean {
  return Math.abs(first.x - second.x) < range.width && Math.abs(first.y - second.y) < range.height;
}
