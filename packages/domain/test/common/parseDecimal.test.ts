import { expect, test } from 'vitest';
import { parseDecimal } from '../../src/common/parseDecimal';

test.each([
  ['7,5', 7.5],
  ['7.5', 7.5],
  [' 8 ', 8],
  [',5', 0.5],
  ['0,125', 0.125],
  ['1 250,5', 1250.5],
  ['1\u00a0250.5', 1250.5],
  ['1250,125', 1250.125],
  ['\u22123,5', -3.5],
])('parses %j as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ isValid: true, value });
});

test.each(['1,250', '1.250', '12,500'])('refuses %j as ambiguous', (text) => {
  expect(parseDecimal(text)).toEqual({ isValid: false, reason: 'ambiguous' });
});

test.each(['', '-', 'seven', '7,5,1', '1,250.5', '12 34', '1e3', '7:30'])('refuses %j as malformed', (text) => {
  expect(parseDecimal(text)).toEqual({ isValid: false, reason: 'malformed' });
});
