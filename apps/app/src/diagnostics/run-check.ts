import { systemClock } from '@shn/core';
import {
  Blocked,
  CHECKS,
  type Check,
  type CheckName,
  type Obstacle,
  type Surroundings,
} from './checks';

/** Deriving three keys from a password takes an old phone many seconds. */
export const TIME_LIMIT_SECONDS = 45;

export type Result =
  | { state: 'running' | 'passed' | 'timedOut' }
  | { state: 'failed'; cause: string }
  | { state: 'blocked'; obstacle: Obstacle };

export type Results = Partial<Record<CheckName, Result>>;

function resultOf(error: unknown): Result {
  if (error instanceof Blocked) return { state: 'blocked', obstacle: error.obstacle };
  return { state: 'failed', cause: error instanceof Error ? error.message : String(error) };
}

/** Always resolves, and in time, whatever the check does. Aborting `controller` ends it at once. */
export function runCheck(
  name: CheckName,
  controller: AbortController,
  around: Surroundings,
): Promise<Result> {
  const check: Check = CHECKS[name];
  const stopTimer = systemClock.after(TIME_LIMIT_SECONDS * 1000, () => controller.abort());
  return new Promise<Result>((resolve, reject) => {
    controller.signal.addEventListener('abort', () => resolve({ state: 'timedOut' }));
    check(controller.signal, around).then(() => resolve({ state: 'passed' }), reject);
  })
    .catch(resultOf)
    .finally(stopTimer);
}
