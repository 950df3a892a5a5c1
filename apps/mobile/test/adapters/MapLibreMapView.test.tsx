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

function getProps(type: string) {
  return screen.UNSAFE_getByType(type).props;
}

function fireRegionChange(overrides: object) {
  const nativeEvent = { center: [17, 58], zoom: 12, animated: false, userInteraction: false, ...overrides };
  fireEvent(screen.UNSAFE_getByType('Map'), 'regionDidChange', { nativeEvent });
}

function renderMarker() {
  const marker = { id: 'van', coordinates, accessibilityLabel: 'Van 4', content: null, onPress: jest.fn() };
  render(<MapLibreMapView {...defaultProps} markers={[marker]} />);
  return marker;
}

test('passes the camera and the markers with the longitude first', () => {
  renderMarker();

  expect(getProps('Camera')).toMatchObject({ center: [18.1, 59.3], zoom: 12 });
  expect(getProps('Marker').lngLat).toEqual([18.1, 59.3]);
});

test('draws the track as GeoJSON', () => {
  render(<MapLibreMapView {...defaultProps} track={{ lines: [[coordinates, { lat: 60, lon: 19 }]], color: 'blue' }} />);

  expect(getProps('GeoJSONSource').data.coordinates.flat(2)).toEqual([18.1, 59.3, 19, 60]);
});

test.each(['press', 'accessibilityAction'])('activates a marker on %s', (eventName) => {
  const marker = renderMarker();

  fireEvent(screen.getByRole('button', { name: 'Van 4' }), eventName);

  expect(marker.onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['a drag', { userInteraction: true }, [[{ center: { lat: 58, lon: 17 }, zoom: 12 }]]],
  ['a double tap on Android', { animated: true, zoom: 13 }, [[{ center: { lat: 58, lon: 17 }, zoom: 13 }]]],
  ["the app's own animation", { animated: true }, []],
  ['the first layout', { zoom: 0 }, []],
])('reports the expected camera changes after %s', (_name, event, expectedCalls) => {
  const onCameraChange = jest.fn();
  render(<MapLibreMapView {...defaultProps} onCameraChange={onCameraChange} />);

  fireRegionChange(event);

  expect(onCameraChange.mock.calls).toEqual(expectedCalls);
});

test("does not send a gesture's camera back to the map", () => {
  function ControlledMap() {
    const [camera, setCamera] = useState(defaultProps.camera);
    return <MapLibreMapView {...defaultProps} camera={camera} onCameraChange={setCamera} />;
  }
  render(<ControlledMap />);

  fireRegionChange({ userInteraction: true });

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

  fireEvent(screen.UNSAFE_getByType('Map'), 'didFailLoadingMap');

  expect(onStyleError).toHaveBeenCalledTimes(1);
});
