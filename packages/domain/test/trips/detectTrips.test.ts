import fc from 'fast-check';
import { expect, test } from 'vitest';
import { detectTrips, splitAtStops } from '../../src/trips/detectTrips';
import { createDrive, createStop, createTrack, type Leg, summarizeTrips } from './createTrack';
import { legsArbitrary } from './legsArbitrary';

const START = '2026-05-12T06:00:00.000Z';
const finalStop = createStop(6);
const driftLegs = Array.from({ length: 12 }, (_, index) => ({ minutes: 0.5, speedKmh: index % 2 === 0 ? 8 : -8 }));
const jumpLegs = [200, -200].map((speedKmh) => ({ minutes: 0.5, speedKmh, reportedSpeedKmh: 0 }));

// prettier-ignore
test.each<[string, Leg[], number[][]]>([
  ['ends a trip when its final stop began', [createStop(2), createDrive(10), finalStop], [[2, 12, 10]]],
  ['continues through a stop of 5 minutes', [createDrive(3), createStop(5), createDrive(2), finalStop], [[0, 10, 5]]],
  ['splits at a stop of over 5 minutes', [createDrive(3), createStop(5.5), createDrive(2), finalStop], [[0, 3, 3], [8.5, 10.5, 2]]],
  ['ignores movement at 5 km/h', [createDrive(30, { speedKmh: 5 }), finalStop], []],
  ['ignores movement with the ignition off', [createDrive(10, { ignition: false }), finalStop], []],
  ['ends a trip when the ignition stays off', [createDrive(3), createDrive(10, { ignition: false })], [[0, 3, 3]]],
  ['decides on speed alone without an ignition', [createDrive(3, { ignition: null }), finalStop], [[0, 3, 3]]],
  ['discards a trip under 0.5 km', [createDrive(1, { speedKmh: 29 }), finalStop], []],
  ['keeps a trip just over 0.5 km', [createDrive(1, { speedKmh: 31 }), finalStop], [[0, 1, 0.52]]],
  ['keeps a trip at 6 km/h', [createDrive(10, { speedKmh: 6 }), finalStop], [[0, 10, 1]]],
  ['discards drift within 100 m', [...driftLegs, finalStop], []],
  ['keeps a round trip', [createDrive(1), createDrive(1, { speedKmh: -60 }), finalStop], [[0, 2, 2]]],
  ['treats silence in one place as a stop', [createDrive(3), createStop(20, { isSilent: true, reportedSpeedKmh: 9 }), createDrive(2), finalStop], [[0, 3, 3], [23, 25, 2]]],
  ['counts a stop and the silence after it together', [createDrive(3), createStop(3), createStop(3, { isSilent: true }), createDrive(2), finalStop], [[0, 3, 3], [9, 11, 2]]],
  ['continues through silence that implies driving', [createDrive(3), createDrive(20, { isSilent: true }), finalStop], [[0, 23, 23]]],
  ['continues when the position before the silence stood still', [createDrive(3), createDrive(6, { isSilent: true, reportedSpeedKmh: 0 }), finalStop], [[0, 9, 9]]],
  ['continues through a short silence between two red lights', [createDrive(3), createStop(1), createDrive(4, { isSilent: true, reportedSpeedKmh: 0 }), createStop(1), createDrive(2), finalStop], [[0, 11, 9]]],
  ['ignores a position that jumps while the vehicle is parked', [createDrive(3), createStop(1), ...jumpLegs, finalStop], [[0, 3, 3]]],
  ['ends a trip at its last position when the tracker goes silent', [createDrive(3.5)], [[0, 3, 3]]],
  ['finds no trip without positions', [], []],
])('%s', (_name, legs, expectedTrips) => {
  expect(summarizeTrips(START, detectTrips(createTrack(START, legs)))).toEqual(expectedTrips);
});

test('finds the driving before and after an excluded trip', () => {
  const excludedTrip = { started_at: '2026-05-12T06:02:00.000Z', ended_at: '2026-05-12T06:07:00.000Z' };

  const trips = detectTrips(createTrack(START, [createDrive(10), finalStop]), [excludedTrip]);

  expect(summarizeTrips(START, trips)).toEqual([
    [0, 2, 2],
    [7, 10, 3],
  ]);
});

test('gives the same trips for any order and any duplicates', () => {
  fc.assert(
    fc.property(legsArbitrary, fc.gen(), (legs, generate) => {
      const track = createTrack(START, legs);
      const shuffledTrack = generate(fc.shuffledSubarray, [...track, ...track], { minLength: 2 * track.length });

      expect(detectTrips(shuffledTrack)).toEqual(detectTrips(track));
    }),
    { seed: 1 },
  );
});

test('gives the same trips when the track is cut at a stop that any suffix of it shows', () => {
  fc.assert(
    fc.property(legsArbitrary, fc.nat(), (legs, offset) => {
      const track = createTrack(START, legs);
      const suffixIndex = offset % track.length;
      const [, secondRun] = splitAtStops(track.slice(suffixIndex));
      fc.pre(secondRun !== undefined);
      const cutIndex = suffixIndex + secondRun.firstIndex;

      const trips = [...detectTrips(track.slice(0, cutIndex)), ...detectTrips(track.slice(cutIndex))];

      expect(trips).toEqual(detectTrips(track));
    }),
    { seed: 1, numRuns: 500 },
  );
});
