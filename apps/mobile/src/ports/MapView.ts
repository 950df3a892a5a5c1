import type { Coordinates } from '@groundworks/domain/positions/schemas';
import type { ComponentType, ReactNode } from 'react';

/** The distance from the top edge of a marker's content to the point that lies on its coordinates. */
export const MARKER_ANCHOR_OFFSET = 28;

/** North is always up. At `zoom` 0 the world is 512 dp wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  content: ReactNode;
  onPress: () => void;
}

export interface MapTrack {
  /** Each line has at least two points. */
  lines: Coordinates[][];
  color: string;
}

export interface MapViewProps {
  /** Null draws the markers and the track on a plain background. */
  styleUrl: string | null;
  onStyleError: () => void;
  camera: MapCamera;
  /** Called when a gesture begins, and when the map has stopped. Without it, the map takes no gestures. */
  onCameraChange?: (camera: MapCamera) => void;
  /** Also calls `onCameraChange` while the map moves. */
  reportsEveryFrame?: boolean;
  /** Each is a native view, so pass only those near the viewport. */
  markers?: MapMarker[];
  track?: MapTrack;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;
