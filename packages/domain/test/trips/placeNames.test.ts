import { expect, test } from 'vitest';
import { getStartPlaceName } from '../../src/trips/placeNames';
import { getPointAtKm } from './createTrack';

const gazetteer = [{ name: 'Yard', ...getPointAtKm(0), radius_m: 200 }];

function createPosition(time: string, km: number, speed_kmh: number) {
  return { at: `2026-05-12T${time}:00.000Z`, ...getPointAtKm(km), speed_kmh, ignition: null };
}

test.each([
  ['stood in the yard', createPosition('06:59', 0, 0), 0.6, 'Yard'],
  ['went silent while it rolled into the yard', createPosition('05:00', 0, 9), 0.6, 'Yard'],
  ['drove past the yard', createPosition('06:59', 0, 40), 0.6, '59.20540, 18.00000'],
  ['last stood in a yard far away', createPosition('05:00', 0, 0), 3, '59.22698, 18.00000'],
  ['has no earlier position', undefined, 0.1, 'Yard'],
])('names the start of a vehicle that %s', (_name, previous, startKm, expectedName) => {
  expect(getStartPlaceName(previous, createPosition('07:00', startKm, 50), gazetteer)).toBe(expectedName);
});
