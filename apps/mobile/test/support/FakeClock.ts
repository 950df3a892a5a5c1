import type { Clock } from '../../src/ports/Clock';

/** Follows the system clock, shifted by an offset. Its timers fire only when a test advances it. */
export class FakeClock implements Clock {
  private offsetMs = 0;
  private readonly timers = new Set<{ remainingMs: number; callback: () => void }>();

  getCurrentTime() {
    return new Date(Date.now() + this.offsetMs);
  }

  startTimer(delayMs: number, callback: () => void) {
    const timer = { remainingMs: delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  advanceTime(durationMs: number) {
    this.offsetMs += durationMs;
    for (const timer of [...this.timers]) {
      timer.remainingMs -= durationMs;
      if (timer.remainingMs <= 0 && this.timers.delete(timer)) timer.callback();
    }
  }

  /** Sets the time without firing timers, like a device whose clock is wrong. */
  setTime(timestamp: string) {
    this.offsetMs = Date.parse(timestamp) - Date.now();
  }
}
