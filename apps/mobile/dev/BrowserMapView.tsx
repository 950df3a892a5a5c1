import type { Coordinates } from '@groundworks/domain/positions/schemas';
import type { ReactNode } from 'react';
import { type Point, projectCoordinates, unprojectPoint } from '../src/features/positions/map/projection';
import { type MapViewProps, MARKER_ANCHOR_OFFSET } from '../src/ports/MapView';

const TERRAIN_IMAGE = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900">
  <path d="M0 0h900v900H0z" fill="#E9E7DF"/>
  <path d="M530 40c-30 120 10 170 50 220s10 190 60 230 170-30 170-220S560-40 530 40z" fill="#BDD8E9"/>
  <path d="M290 402h72v42h-72zM280 170h70v50h-70zM210 610c70-40 160-20 150 50s-120 100-160 50-30-80 10-100z" fill="#D2E2C2"/>
  <path d="M380 0l45 340 38 132-43 210-40 218M0 520l463-48 200 80 237-32M420 682l480 70M0 290l416-20" fill="none" stroke="#fff" stroke-width="8"/>
</svg>`;
const background = `url("data:image/svg+xml,${encodeURIComponent(TERRAIN_IMAGE)}") center`;

/** Projects the markers and the track over a fixed picture. Drag to pan, and scroll to zoom. */
export function BrowserMapView({ camera, onCameraChange, markers = [], track }: MapViewProps): ReactNode {
  const { zoom } = camera;
  const center = projectCoordinates(camera.center, zoom);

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
