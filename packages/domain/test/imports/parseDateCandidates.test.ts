import { expect, test } from 'vitest';
import { parseDateCandidates } from '../../src/imports/parseDateCandidates';

test.each([
  '2027-10-13',
  '2027-10-13 00:00',
  '2027-10-13T00:00:00',
  '2027/10/13',
  '20271013',
  '13/10/2027',
  '13.10.2027',
  '10/13/2027',
  '10/13/27',
  '13 oktober 2027',
  '13 okt. 2027',
  '13-Oct-27',
  'October 13, 2027',
])('reads %s as one date', (text) => {
  expect(parseDateCandidates(text)).toEqual(['2027-10-13']);
});

test('reads a date with dots as day first', () => {
  expect(parseDateCandidates('06.05.2027')).toEqual(['2027-05-06']);
});

test('reads a date whose day equals its month as one date', () => {
  expect(parseDateCandidates('05/05/2027')).toEqual(['2027-05-05']);
});

test.each([
  ['06/05/2027', ['2027-05-06', '2027-06-05']],
  ['27-10-13', ['2027-10-13', '2013-10-27']],
])('returns both readings of %s', (text, expectedDates) => {
  expect(parseDateCandidates(text)).toEqual(expectedDates);
});

test.each(['2027-02-30', '46673', 'oktober', '2027-10', 'vecka 41'])('finds no date in %s', (text) => {
  expect(parseDateCandidates(text)).toEqual([]);
});
