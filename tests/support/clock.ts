import type { Clock, Stop } from '@shn/core';
import { setImmediate } from 'node:timers/promises';

/** A clock that tests move by hand. Each reading is a millisecond later, as on a real one. */
export class TestClock implements Clock {
  private time = Date.parse('2027-03-02T12:00:00Z');
  private timers = new Set<{ due: number; action: () => void }>();

  readonly now = (): Date => new Date(this.time++);

  after(milliseconds: number, action: () => void): Stop {
    const timer = { due: this.time + milliseconds, action };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Changes the time without running timers, like a user who resets the device's clock. */
  skew(milliseconds: number): void {
    this.time += milliseconds;
    for (const timer of this.timers) timer.due += milliseconds;
  }

  /** Lets time pass, and the timers that fall due start their work. */
  async advance(milliseconds: number): Promise<void> {
    this.time += milliseconds;
    for (const timer of [...this.timers]) {
      if (timer.due <= this.time && this.timers.delete(timer)) timer.action();
    }
    await setImmediate();
  }
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;
