import type { Clock } from '../../services/clock/Clock';

/** Runs at the real clock's rate from a time that can be set. */
export class FakeClock implements Clock {
  private offsetMs = 0;
  private readonly listeners = new Set<() => void>();

  constructor(now?: Date) {
    if (now) this.setNow(now);
  }

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** Behaves as an app that returns to the foreground at `now`. */
  setNow(now: Date): void {
    this.offsetMs = now.getTime() - Date.now();
    this.listeners.forEach((listener) => listener());
  }

  subscribeToResume(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
