import { DEFAULT_PASSWORD_COST } from './accounts/passwords';
import { SetupCode } from './accounts/setup';
import type { Db } from './database/schema';
import { ChangeHub } from './events/hub';

/** Everything that a route needs from the world. One process can hold many. */
export interface Context {
  db: Db;
  filesFolder: string;
  changes: ChangeHub;
  setupCode: SetupCode;
  now: () => Date;
  /** log2 of scrypt's N for passwords set from now on. */
  passwordCost: number;
}

export function createContext(
  given: Pick<Context, 'db' | 'filesFolder'> & Partial<Context>,
): Context {
  return {
    changes: new ChangeHub(),
    setupCode: new SetupCode(),
    now: () => new Date(),
    passwordCost: DEFAULT_PASSWORD_COST,
    ...given,
  };
}
