import type { AppLifecycle } from '../../src/ports/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private isActive = true;
  private readonly listeners = new Set<(isInForeground: boolean) => void>();

  isInForeground() {
    return this.isActive;
  }

  subscribeToForeground(listener: (isInForeground: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setForeground(isInForeground: boolean) {
    this.isActive = isInForeground;
    this.listeners.forEach((listener) => listener(isInForeground));
  }
}
