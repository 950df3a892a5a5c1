import { setTimeout } from 'node:timers/promises';
import { getLocalDate, MINUTE_MS } from '@groundworks/domain/common/dates';
import { getDate, TEST_TIME_ZONE } from './fixtures';

const MAX_TEST_FILE_DURATION_MS = 5 * MINUTE_MS;

/** Delays a test file that could run across midnight, so that "today" is one date throughout it. */
export async function waitForStableDate() {
  while (getLocalDate(new Date(Date.now() + MAX_TEST_FILE_DURATION_MS), TEST_TIME_ZONE) !== getDate()) {
    await setTimeout(1000);
  }
}
