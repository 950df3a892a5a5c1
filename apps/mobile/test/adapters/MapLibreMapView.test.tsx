import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { MapLibreMapView } from '../../src/adapters/MapLibreMapView';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  Marker: 'Marker',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
}));

const coordinates = { lat: 59.3, lon: 18.1 };
const defaultProps = { styleUrl: 'https://tiles.example/style', camera: { center: coordinates, zoom: 12 } };
const track = { lines: [[coordinates, { lat: 60, lon: 19 }]], color: 'blue' };
const gestureCamera = { center: { lat: 58, lon: 17 }, zoom: 12 };

function getProps(type: string) {
  return screen.UNSAFE_getByType(type).props;
}

function fireMapEvent(eventName: string, nativeEvent?: object) {
  fireEvent(screen.UNSAFE_getByType('Map'), eventName, { nativeEvent });
}

function fireRegionEvent(eventName: string, overrides: object) {
  fireMapEvent(eventName, { center: [17, 58], zoom: 12, animated: false, userInteraction: false, ...overrides });
}

function createMarker(name: string) {
  return { id: name, coordinates, accessibilityLabel: name, content: null, onPress: jest.fn() };
}

function renderMarker() {
  const marker = createMarker('Van 4');
  render(<MapLibreMapView {...defaultProps} markers={[marker]} />);
  return marker;
}

test('passes the camera and the markers with the longitude first', () => {
  renderMarker();

  expect(getProps('Camera')).toMatchObject({ center: [18.1, 59.3], zoom: 12 });
  expect(getProps('Marker').lngLat).toEqual([18.1, 59.3]);
});

test('draws the track as GeoJSON', () => {
  render(<MapLibreMapView {...defaultProps} track={track} />);

  fireMapEvent('didFinishLoadingStyle');

  expect(getProps('GeoJSONSource').data.coordinates.flat(2)).toEqual([18.1, 59.3, 19, 60]);
});

test('adds no track while the blank style loads again after a failure', () => {
  render(<MapLibreMapView {...defaultProps} track={track} styleUrl={null} />);
  fireMapEvent('didFinishLoadingStyle');
  screen.rerender(<MapLibreMapView {...defaultProps} track={track} onStyleError={jest.fn()} />);
  fireMapEvent('didFailLoadingMap');

  screen.rerender(<MapLibreMapView {...defaultProps} track={track} styleUrl={null} />);

  expect(screen.UNSAFE_queryByType('GeoJSONSource')).toBeNull();
});

test('renders markers in the order of their ids', () => {
  render(<MapLibreMapView {...defaultProps} markers={[createMarker('Van 4'), createMarker('Truck 2')]} />);

  expect(screen.getAllByRole('button')[0]).toHaveAccessibleName('Truck 2');
});

test("activates a marker on the library's press event", () => {
  const marker = renderMarker();

  getProps('Marker').onPress();

  expect(marker.onPress).toHaveBeenCalledTimes(1);
});

test('activates a marker from a screen reader', () => {
  const marker = renderMarker();

  fireEvent(screen.getByRole('button', { name: 'Van 4' }), 'accessibilityAction');

  expect(marker.onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['the start of a drag', 'regionWillChange', { userInteraction: true }, [gestureCamera]],
  ['a frame of a drag', 'regionIsChanging', { userInteraction: true }, []],
  ['the end of a drag', 'regionDidChange', { userInteraction: true }, [gestureCamera]],
  ['a double tap on Android', 'regionDidChange', { animated: true, zoom: 13 }, [{ ...gestureCamera, zoom: 13 }]],
  ["the start of the app's animation", 'regionWillChange', { animated: true, zoom: 9 }, []],
  ["the end of the app's animation", 'regionDidChange', { animated: true }, []],
  ['the first layout', 'regionDidChange', { zoom: 0 }, []],
])('reports the expected cameras for %s', (_name, eventName, event, expectedCameras) => {
  const onCameraChange = jest.fn();
  render(<MapLibreMapView {...defaultProps} onCameraChange={onCameraChange} />);

  fireRegionEvent(eventName, event);

  expect(onCameraChange.mock.calls.flat()).toEqual(expectedCameras);
});

test('reports a frame of a drag with reportsEveryFrame', () => {
  const onCameraChange = jest.fn();
  render(<MapLibreMapView {...defaultProps} onCameraChange={onCameraChange} reportsEveryFrame />);

  fireRegionEvent('regionIsChanging', { userInteraction: true });

  expect(onCameraChange).toHaveBeenCalledWith(gestureCamera);
});

test("does not send a gesture's camera back to the map", () => {
  function ControlledMap() {
    const [camera, setCamera] = useState(defaultProps.camera);
    return <MapLibreMapView {...defaultProps} camera={camera} onCameraChange={setCamera} />;
  }
  render(<ControlledMap />);

  fireRegionEvent('regionDidChange', { userInteraction: true });

  expect(getProps('Camera').center).toBeUndefined();
});

test('takes no gestures without onCameraChange', () => {
  render(<MapLibreMapView {...defaultProps} />);

  expect(getProps('Map')).toMatchObject({ dragPan: false, touchZoom: false, doubleTapZoom: false });
});

test('uses a style that needs no network when there is no URL', () => {
  render(<MapLibreMapView {...defaultProps} styleUrl={null} />);

  expect(getProps('Map').mapStyle).toMatchObject({ version: 8, layers: [{ type: 'background' }] });
});

test('reports a style that fails to load', () => {
  const onStyleError = jest.fn();
  render(<MapLibreMapView {...defaultProps} onStyleError={onStyleError} />);

  fireMapEvent('didFailLoadingMap');

  expect(onStyleError).toHaveBeenCalledTimes(1);
});

test('keeps a cached style that fails to revalidate', () => {
  const onStyleError = jest.fn();
  render(<MapLibreMapView {...defaultProps} onStyleError={onStyleError} />);
  fireMapEvent('didFinishLoadingStyle');

  fireMapEvent('didFailLoadingMap');

  expect(onStyleError).not.toHaveBeenCalled();
});
