import { expect, test } from 'vitest';
import { getNextUpdatedAt } from '../../src/sync/getNextUpdatedAt';

const editedVersion = { updated_at: '2026-05-12T07:00:00.000Z' };

test('uses the clock when it is ahead of the edited version', () => {
  expect(getNextUpdatedAt(editedVersion, new Date('2026-05-12T08:00:00Z'))).toBe('2026-05-12T08:00:00.000Z');
});

test('is 1 ms after the edited version when the clock is behind it', () => {
  expect(getNextUpdatedAt(editedVersion, new Date('2020-01-01T00:00:00Z'))).toBe('2026-05-12T07:00:00.001Z');
});
