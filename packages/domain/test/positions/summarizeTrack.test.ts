import { expect, test } from 'vitest';
import { summarizeTrack } from '../../src/positions/summarizeTrack';

function summarizeRows(rows: [time: string, metersNorth: number, speed_kmh: number][]) {
  return summarizeTrack(
    rows.map(([time, metersNorth, speed_kmh]) => ({
      at: `2026-05-12T${time}:00.000Z`,
      lat: 59 + metersNorth / 111_195,
      lon: 18,
      speed_kmh,
    })),
  );
}

function getTimes({ timedPoints }) {
  return timedPoints.map(({ position, stopEndedAt }) =>
    [position.at, stopEndedAt].flatMap((at) => at?.slice(11, 16) ?? []).join('-'),
  );
}

test('times the start, the end and a point every five minutes', () => {
  const summary = summarizeRows([
    ['07:00', 0, 60],
    ['07:03', 3000, 60],
    ['07:05', 5000, 60],
    ['07:06', 6000, 60],
    ['07:07', 7000, 60],
  ]);

  expect(getTimes(summary)).toEqual(['07:00', '07:05', '07:07']);
});

test('gives a stop one point with its arrival and departure', () => {
  const summary = summarizeRows([
    ['07:00', 0, 60],
    ['07:01', 1000, 0],
    ['09:00', 1020, 0],
    ['11:30', 1010, 20],
    ['11:31', 2000, 60],
  ]);

  expect(getTimes(summary)).toEqual(['07:00', '07:01-11:30', '11:31']);
});

test('keeps a stop whole when the asset drifts away from where it approached', () => {
  const summary = summarizeRows([
    ['07:00', 0, 20],
    ['07:01', 70, 0],
    ['07:10', 70, 0],
    ['07:11', 85, 0],
    ['07:20', 70, 0],
  ]);

  expect(getTimes(summary)).toEqual(['07:00-07:20']);
});

test.each([
  ['a stop until the tracker wakes nearby', '11:30', 1400, ['07:00', '07:01-11:30', '11:30']],
  ['no stop when the next position is far away', '11:30', 9000, ['07:00', '11:30']],
  ['no stop when the distance implies driving', '07:08', 2900, ['07:00', '07:08']],
])('shows silence as %s', (_name, nextTime, nextMetersNorth, expectedTimes) => {
  const summary = summarizeRows([
    ['07:00', 0, 60],
    ['07:01', 1000, 0],
    [nextTime, nextMetersNorth, 50],
  ]);

  expect(getTimes(summary)).toEqual(expectedTimes);
});

test('draws no line across a gap', () => {
  const { lines } = summarizeRows([
    ['07:00', 0, 60],
    ['07:01', 1000, 60],
    ['08:00', 9000, 60],
    ['08:01', 10_000, 60],
    ['08:02', 11_000, 60],
  ]);

  expect(lines.map((line) => line.length)).toEqual([2, 3]);
});

test('counts no distance for the drift of a standing asset', () => {
  const { km } = summarizeRows([
    ['07:00', 0, 60],
    ['07:01', 1000, 0],
    ['07:02', 1040, 0],
    ['07:03', 1000, 0],
  ]);

  expect(km).toBeCloseTo(1, 2);
});
