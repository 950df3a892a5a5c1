import { getMarkerWidths } from '../../src/features/positions/map/getMarkerWidths';
import { projectCoordinates, unprojectPoint } from '../../src/features/positions/map/projection';

const ZOOM = 12;
const ORIGIN = { lat: 59.3, lon: 18 };

function createOffsetLocation(offsetX: number, offsetY: number) {
  const { x, y } = projectCoordinates(ORIGIN, ZOOM);
  return unprojectPoint({ x: x + offsetX, y: y + offsetY }, ZOOM);
}

test('narrows two markers that stand side by side to their distance', () => {
  expect(getMarkerWidths([ORIGIN, createOffsetLocation(120.5, 10)], ZOOM)).toEqual([120, 120]);
});

test('gives the full width to markers that stand above each other', () => {
  expect(getMarkerWidths([ORIGIN, createOffsetLocation(10, 80)], ZOOM)).toEqual([200, 200]);
});
