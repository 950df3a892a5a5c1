import { expect, test } from 'vitest';
import { sortWorkLines } from '../../src/work-book/sortWorkLines';

const eriksHours = { user_id: 'erik', hours: 8 };
const omarsHours = { user_id: 'omar', hours: 4 };
const omarsLoads = { user_id: 'omar', hours: 0 };

test('follows the order of userIds', () => {
  expect(sortWorkLines([eriksHours, omarsHours], ['omar', 'erik'])).toEqual([omarsHours, eriksHours]);
});

test("puts a user's hours before their materials", () => {
  expect(sortWorkLines([omarsLoads, omarsHours], ['omar'])).toEqual([omarsHours, omarsLoads]);
});
