import type { Clock } from '../ports/Clock';

export class SystemClock implements Clock {
  getCurrentTime(): Date {
    return new Date();
  }

  startTimer(delayMs: number, callback: () => void): () => void {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  }
}
