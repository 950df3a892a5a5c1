import { expect, test } from 'vitest';
import { getReaders } from '../../src/chat/getReaders';

const member = { user_id: 'erik', last_read_sequence_number: 5 };

test.each([
  [4, 1],
  [5, 1],
  [6, 0],
  [null, 0],
])('with a read cursor at 5, gives message %s a reader count of %i', (sequence_number, expectedCount) => {
  expect(getReaders({ sender_id: 'karin', sequence_number }, [member])).toHaveLength(expectedCount);
});

test('does not count the sender as a reader', () => {
  expect(getReaders({ sender_id: 'erik', sequence_number: 5 }, [member])).toEqual([]);
});
