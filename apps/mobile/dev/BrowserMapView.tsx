import type { Coordinates } from '@groundworks/domain/positions/schemas';
import type { ReactNode } from 'react';
import { type Point, projectCoordinates, unprojectPoint } from '../src/features/positions/map/projection';
import { type MapViewProps, MARKER_ANCHOR_OFFSET } from '../src/ports/MapView';

const TILE_IMAGE = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720">
  <path d="M0 0h720v720H0z" fill="#E9E7DF"/>
  <path d="M470 150c-30 90 10 150 20 200s150 70 170-30 20-220-70-230-105 20-120 60z" fill="#BDD8E9"/>
  <path d="M200 305h72v50h-72zM130 520c70-30 150-10 140 60s-120 90-160 40-30-80 20-100z" fill="#D2E2C2"/>
  <path d="M300 0l50 300 22 82 48 118-120 220M0 440l372-58M420 500l300-60M0 130l318-20" fill="none" stroke="#fff" stroke-width="8"/>
</svg>`;

/** Projects the markers and the track onto made-up terrain. Drag to pan, and scroll to zoom. */
export function BrowserMapView({ camera, onCameraChange, markers = [], track }: MapViewProps): ReactNode {
  const { zoom } = camera;
  const center = projectCoordinates(camera.center, zoom);
  const tilePosition = onCameraChange ? `${-center.x % 720}px ${-center.y % 720}px` : 'center';
  const background = `url("data:image/svg+xml,${encodeURIComponent(TILE_IMAGE)}") ${tilePosition}`;

  function getOffset(coordinates: Coordinates): Point {
    const { x, y } = projectCoordinates(coordinates, zoom);
    return { x: x - center.x, y: y - center.y };
  }
  const path = track?.lines.map(
    (line) => `M${line.flatMap((point) => [getOffset(point).x, getOffset(point).y]).join()}`,
  );

  return (
    <div
      style={{ position: 'absolute', inset: 0, overflow: 'hidden', userSelect: 'none', background }}
      onWheel={({ deltaY }) => onCameraChange?.({ ...camera, zoom: Math.min(19, Math.max(2, zoom - deltaY / 300)) })}
      onPointerMove={({ buttons, movementX, movementY }) => {
        const point = { x: center.x - movementX, y: center.y - movementY };
        if (buttons === 1) onCameraChange?.({ center: unprojectPoint(point, zoom), zoom });
      }}
    >
      <div style={{ position: 'absolute', left: '50%', top: '50%' }}>
        <svg style={{ position: 'absolute', overflow: 'visible' }} fill="none" strokeLinejoin="round">
          <path d={path?.join('')} stroke={track?.color} strokeWidth={4} />
        </svg>
        {markers.map(({ id, coordinates, accessibilityLabel, content, onPress }) => {
          const { x, y } = getOffset(coordinates);
          const position = { left: x, top: y - MARKER_ANCHOR_OFFSET, translate: '-50%', width: 'max-content' };
          return (
            <div
              key={id}
              role="button"
              aria-label={accessibilityLabel}
              onClick={onPress}
              style={{ position: 'absolute', ...position }}
            >
              {content}
            </div>
          );
        })}
      </div>
    </div>
  );
}
