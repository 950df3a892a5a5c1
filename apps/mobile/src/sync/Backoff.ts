import type { Clock } from '../ports/Clock';

const MIN_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** A retry timer whose delay doubles from 2 s to 5 min. */
export class Backoff {
  private failureCount = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onRetry: () => void,
  ) {}

  /** Does nothing when a retry is already scheduled. */
  scheduleRetry(): void {
    if (this.cancelTimer) return;
    const delayMs = Math.min(MIN_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    this.failureCount++;
    this.cancelTimer = this.clock.startTimer(delayMs, () => {
      this.cancelTimer = null;
      this.onRetry();
    });
  }

  /** Cancels the scheduled retry, and starts over from the shortest delay. */
  resetDelay(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.failureCount = 0;
  }
}
