import { expect, test } from 'vitest';
import { addNewerPage, addOlderPage, findMissingNumber, getInitialRange } from '../../src/chat/messageRanges';

test.each([
  { latestNumber: 0, firstUnreadNumber: null, expected: { first: 1, last: 0, isOpenEnded: true } },
  { latestNumber: 7, firstUnreadNumber: 1, expected: { first: 1, last: 7, isOpenEnded: true } },
  { latestNumber: 10_000, firstUnreadNumber: null, expected: { first: 9951, last: 10_000, isOpenEnded: true } },
  { latestNumber: 10_000, firstUnreadNumber: 9990, expected: { first: 9951, last: 10_000, isOpenEnded: true } },
  { latestNumber: 10_000, firstUnreadNumber: 5000, expected: { first: 4980, last: 5029, isOpenEnded: false } },
])(
  'starts with one page for $latestNumber messages, unread from $firstUnreadNumber',
  ({ latestNumber, firstUnreadNumber, expected }) => {
    expect(getInitialRange(latestNumber, firstUnreadNumber)).toEqual(expected);
  },
);

test('stops adding older pages at the first message', () => {
  expect(addOlderPage({ first: 20, last: 69, isOpenEnded: true }).first).toBe(1);
});

test('adds the last newer page without opening the range', () => {
  expect(addNewerPage({ first: 1, last: 50, isOpenEnded: false }, 70)).toEqual({
    first: 1,
    last: 70,
    isOpenEnded: false,
  });
});

test('opens a range that reaches the latest message', () => {
  expect(addNewerPage({ first: 1, last: 70, isOpenEnded: false }, 70).isOpenEnded).toBe(true);
});

test.each([
  { storedNumbers: [3, 4, 5], expected: null },
  { storedNumbers: [], expected: 5 },
  { storedNumbers: [5], expected: 4 },
  { storedNumbers: [3, 4, 5, 8], expected: 7 },
])('finds $expected missing among $storedNumbers', ({ storedNumbers, expected }) => {
  expect(findMissingNumber({ first: 3, last: 5, isOpenEnded: true }, storedNumbers)).toBe(expected);
});
