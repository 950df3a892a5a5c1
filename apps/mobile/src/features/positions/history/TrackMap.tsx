import type { Position } from '@groundworks/domain/positions/schemas';
import { summarizeTrack, type TimedPoint } from '@groundworks/domain/positions/summarizeTrack';
import { type ReactNode, useMemo, useState } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import type { MapCamera, MapMarker } from '../../../ports/MapView';
import { BaseMap } from '../map/BaseMap';
import { clusterItems } from '../map/clusterItems';
import { mapColors } from '../map/mapColors';
import { MarkerContent } from '../map/MarkerContent';
import { fitCamera } from '../map/projection';
import { useMapSize } from '../map/useMapSize';
import { formatPointTime } from './formatPointTime';
import { TrackPanel } from './TrackPanel';

/** One day's track. `positions` is not empty. */
export function TrackMap({ positions }: { positions: Position[] }): ReactNode {
  const formatters = useFormatters();
  const { mapSize, onLayout } = useMapSize();
  const summary = useMemo(() => summarizeTrack(positions), [positions]);
  const track = useMemo(() => ({ lines: summary.lines, color: mapColors.track }), [summary]);
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const camera = movedCamera ?? fitCamera(positions, mapSize);
  const { timedPoints } = summary;
  const selectedPoint = timedPoints[selectedIndex] ?? timedPoints[0];
  if (!selectedPoint) return null;

  function selectPoint(point: TimedPoint): void {
    setSelectedIndex(timedPoints.indexOf(point));
    if (movedCamera) setMovedCamera({ center: point.position, zoom: movedCamera.zoom });
  }

  function createMarker(point: TimedPoint): MapMarker {
    const label = formatPointTime(point, formatters);
    const color = point.stopEndedAt === null ? mapColors.track : mapColors.idle;
    return {
      id: point.position.at,
      coordinates: point.position,
      accessibilityLabel: label,
      content: <MarkerContent label={label} color={color} isSelected={point === selectedPoint} />,
      onPress: () => selectPoint(point),
    };
  }

  // Of the points that would overlap, only the first is drawn.
  const stops = timedPoints.filter((point) => point.stopEndedAt !== null);
  const pointsByPriority = [selectedPoint, ...timedPoints.slice(-1), ...stops, ...timedPoints];
  const markers = clusterItems(pointsByPriority, camera, mapSize).map(([point]) => createMarker(point));

  return (
    <>
      <BaseMap
        hasPanel
        camera={camera}
        onCameraChange={setMovedCamera}
        markers={markers}
        track={track}
        onLayout={onLayout}
      />
      <TrackPanel summary={summary} selectedPoint={selectedPoint} onSelect={selectPoint} />
    </>
  );
}
