import { compareCodeUnits } from '@groundworks/domain/common/compareCodeUnits';
import type { Coordinates } from '@groundworks/domain/positions/schemas';
import {
  Camera,
  GeoJSONSource,
  Layer,
  type LngLat,
  Map as MapLibreMap,
  type MapProps,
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
      // On iOS, each marker leaves an empty view in the map's top left corner, which would block gestures there.
      style={{ pointerEvents: 'box-none' }}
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

function useStyleEvents({ styleUrl, onStyleError }: MapViewProps): {
  isStyleLoaded: boolean;
  styleHandlers: Partial<MapProps>;
} {
  const [loadedStyleUrl, setLoadedStyleUrl] = useState<string | null>();
  const isStyleLoaded = loadedStyleUrl === styleUrl;

  function handleFailure(): void {
    // Without coverage, a style that has loaded from the cache then fails to revalidate. It remains usable.
    if (isStyleLoaded) return;
    setLoadedStyleUrl(undefined);
    onStyleError();
  }

  return {
    isStyleLoaded,
    styleHandlers: { onDidFinishLoadingStyle: () => setLoadedStyleUrl(styleUrl), onDidFailLoadingMap: handleFailure },
  };
}

function useGestureEvents({ camera, onCameraChange, reportsEveryFrame }: MapViewProps): {
  isGestureCamera: boolean;
  gestureHandlers: Partial<MapProps>;
} {
  const [gestureCamera, setGestureCamera] = useState<MapCamera>();

  function reportGesture({ center: [lon, lat], zoom, userInteraction }: ViewStateChangeEvent): void {
    if (!userInteraction) return;
    const nextCamera = { center: { lat, lon }, zoom };
    setGestureCamera(nextCamera);
    onCameraChange?.(nextCamera);
  }

  function reportGestureEnd(event: ViewStateChangeEvent): void {
    // Android can report the zoom of a double tap as the SDK's own animation.
    const isDoubleTapZoom = event.animated && Math.abs(event.zoom - camera.zoom) > ZOOM_TOLERANCE;
    reportGesture({ ...event, userInteraction: event.userInteraction || isDoubleTapZoom });
  }

  return {
    isGestureCamera: camera === gestureCamera,
    gestureHandlers: {
      onRegionWillChange: ({ nativeEvent }) => reportGesture(nativeEvent),
      onRegionIsChanging: reportsEveryFrame ? ({ nativeEvent }) => reportGesture(nativeEvent) : undefined,
      onRegionDidChange: ({ nativeEvent }) => reportGestureEnd(nativeEvent),
    },
  };
}

export function MapLibreMapView(props: MapViewProps): ReactNode {
  const { styleUrl, camera, onCameraChange, markers = [], track } = props;
  const { isStyleLoaded, styleHandlers } = useStyleEvents(props);
  const { isGestureCamera, gestureHandlers } = useGestureEvents(props);
  const isInteractive = onCameraChange !== undefined;
  const viewState = { center: convertToLngLat(camera.center), zoom: camera.zoom };
  // On Android, a marker that has moved among its siblings is no longer centred again when its width changes.
  const sortedMarkers = [...markers].sort((first, second) => compareCodeUnits(first.id, second.id));

  return (
    <MapLibreMap
      {...styleHandlers}
      {...gestureHandlers}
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
    >
      {/* Sending the user's own camera back would interrupt the gesture. */}
      <Camera
        initialViewState={viewState}
        maxZoom={MAX_ZOOM}
        {...(!isGestureCamera && { ...viewState, ...CAMERA_ANIMATION })}
      />
      {/* On Android, a source loses its layers when the style is replaced before it has loaded. */}
      {isStyleLoaded && track && track.lines.length > 0 && <TrackLayers track={track} />}
      {sortedMarkers.map(renderMarker)}
    </MapLibreMap>
  );
}
