import type { Coordinates } from '@groundworks/domain/positions/schemas';
import type { Project } from '@groundworks/domain/projects/schemas';
import type { MapCamera } from '../../../ports/MapView';
import { projectDistance } from '../map/projection';

const MAX_PIN_ZOOM = 17;

export const DEFAULT_RADIUS_METERS = 200;

export interface Pin extends Coordinates {
  radius_m: number;
}

/** Six decimals are about 0.1 m. */
export function createPin({ lat, lon }: Coordinates, radius_m: number): Pin {
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)), radius_m };
}

export function getProjectPin({ lat, lon, radius_m }: Pick<Project, 'lat' | 'lon' | 'radius_m'>): Pin | null {
  return lat === null || lon === null ? null : { lat, lon, radius_m };
}

export function getActiveSitePins(projects: Project[]): Pin[] {
  return projects.filter((project) => project.status === 'active').flatMap((project) => getProjectPin(project) ?? []);
}

/** Returns the camera at which the pin's area is `diameter` dp wide. */
export function getPinCamera({ lat, lon, radius_m }: Pin, diameter: number): MapCamera {
  const center = { lat, lon };
  const zoom = Math.log2(diameter / projectDistance(2 * radius_m, { center, zoom: 0 }));
  return { center, zoom: Math.max(0, Math.min(MAX_PIN_ZOOM, zoom)) };
}
