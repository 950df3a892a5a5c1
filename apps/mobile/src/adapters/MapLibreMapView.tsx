import type { Coordinates } from '@groundworks/domain/positions/schemas';
import {
  Camera,
  GeoJSONSource,
  Layer,
  type LngLat,
  Map as MapLibreMap,
  Marker,
  type StyleSpecification,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  type MapCamera,
  type MapMarker,
  type MapTrack,
  type MapViewProps,
  MARKER_ANCHOR_OFFSET,
} from '../ports/MapView';

const CAMERA_ANIMATION = { duration: 400, easing: 'ease' } as const;
const MAX_ZOOM = 19;
const ZOOM_TOLERANCE = 0.1;
const LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

// On Android, MapLibre adds no marker until a style has loaded.
const BLANK_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [{ id: 'background', type: 'background', paint: { 'background-color': '#E9E7DF' } }],
};

function convertToLngLat({ lat, lon }: Coordinates): LngLat {
  return [lon, lat];
}

const TrackLayers = memo(function TrackLayers({ track }: { track: MapTrack }): ReactNode {
  const coordinates = track.lines.map((line) => line.map(convertToLngLat));
  return (
    <GeoJSONSource id="track" data={{ type: 'MultiLineString', coordinates }}>
      <Layer id="track-casing" type="line" layout={LINE_LAYOUT} paint={{ 'line-color': '#FFFFFF', 'line-width': 8 }} />
      <Layer id="track-line" type="line" layout={LINE_LAYOUT} paint={{ 'line-color': track.color, 'line-width': 4 }} />
    </GeoJSONSource>
  );
});

function renderMarker({ id, coordinates, accessibilityLabel, content, onPress }: MapMarker): ReactNode {
  return (
    <Marker
      key={id}
      lngLat={convertToLngLat(coordinates)}
      anchor="top"
      offset={[0, -MARKER_ANCHOR_OFFSET]}
      onPress={() => onPress()}
    >
      <View
        accessible
        role="button"
        aria-label={accessibilityLabel}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onPress()}
      >
        {content}
      </View>
    </Marker>
  );
}

export function MapLibreMapView(props: MapViewProps): ReactNode {
  const { styleUrl, onStyleError, camera, onCameraChange, markers = [], track } = props;
  const [gestureCamera, setGestureCamera] = useState<MapCamera | null>(null);
  const isInteractive = onCameraChange !== undefined;
  const viewState = { center: convertToLngLat(camera.center), zoom: camera.zoom };

  function handleRegionChange({ center: [lon, lat], zoom, userInteraction, animated }: ViewStateChangeEvent): void {
    // Android can report the zoom of a double tap as the SDK's own animation.
    const isDoubleTapZoom = animated && Math.abs(zoom - camera.zoom) > ZOOM_TOLERANCE;
    if (!userInteraction && !isDoubleTapZoom) return;
    const nextCamera = { center: { lat, lon }, zoom };
    setGestureCamera(nextCamera);
    onCameraChange?.(nextCamera);
  }

  return (
    <MapLibreMap
      mapStyle={styleUrl ?? BLANK_STYLE}
      // A SurfaceView ignores its parent's rounded corners and screen transitions.
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      logo={false}
      attribution={isInteractive}
      attributionPosition={{ bottom: 24, left: 8 }}
      onRegionDidChange={(event) => handleRegionChange(event.nativeEvent)}
      onDidFailLoadingMap={() => onStyleError()}
    >
      {/* Sending the user's own camera back would interrupt the next gesture. */}
      <Camera
        initialViewState={viewState}
        maxZoom={MAX_ZOOM}
        {...(camera !== gestureCamera && { ...viewState, ...CAMERA_ANIMATION })}
      />
      {track && track.lines.length > 0 && <TrackLayers track={track} />}
      {markers.map(renderMarker)}
    </MapLibreMap>
  );
}
