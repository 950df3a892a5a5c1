import type { Clock } from '../../src/ports/Clock';

/** Follows the system clock, shifted by an offset. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getCurrentTime() {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceTime(durationMs: number) {
    this.offsetMs += durationMs;
  }

  setTime(timestamp: string) {
    this.offsetMs = Date.parse(timestamp) - Date.now();
  }

  resetTime() {
    this.offsetMs = 0;
  }
}
