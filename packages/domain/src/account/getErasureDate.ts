import { DAY_MS, getLocalDate } from '../common/dates';

/** Leaves two days for retries within the 30 days that users are promised. */
export const ERASURE_DELAY_MS = 28 * DAY_MS;

export function getErasureDate(requestedAt: string, timeZone: string): string {
  return getLocalDate(new Date(Date.parse(requestedAt) + ERASURE_DELAY_MS), timeZone);
}
