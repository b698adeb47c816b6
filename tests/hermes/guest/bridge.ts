import type { GiveWay } from '@shn/core';
import type { DeferredCalls, ImmediateCalls } from '../native';

/** A scenario's only way out of JavaScript. What holds the thread on a phone answers at once. */
export interface Bridge {
  immediate: ImmediateCalls;
  deferred: DeferredCalls;
  giveWay: GiveWay;
  /** Times the work, where that is wanted. */
  measure<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
}

/** An object with every method, each of which goes to `handle`. */
export function forwardingTo(handle: (name: string, args: unknown[]) => unknown): never {
  const get =
    (_target: object, name: string) =>
    (...args: unknown[]) =>
      handle(name, args);
  return new Proxy({}, { get }) as never;
}
