import type { Clock } from '../ports/Clock';

export class SystemClock implements Clock {
  getCurrentTime(): Date {
    return new Date();
  }
}
