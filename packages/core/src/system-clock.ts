/* eslint-disable no-restricted-globals -- The one adapter that is the same on every platform. */
import type { Clock } from './model';

export const systemClock: Clock = {
  now: () => new Date(),
  after(milliseconds, action) {
    const timer = setTimeout(action, milliseconds);
    return () => clearTimeout(timer);
  },
};
