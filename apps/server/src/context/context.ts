import { Mutex } from 'async-mutex';
import { dirname } from 'node:path';
import { GuessLimiter } from './accounts/guess-limiter';
import { DEFAULT_PASSWORD_COST } from './accounts/passwords';
import { SetupCode } from './accounts/setup';
import { readConfig, type Config } from './config';
import type { Db } from './database/schema';
import { Bus } from './events/bus';
import { ChangeHub } from './events/hub';
import { createLog, type Log } from './monitoring/log';

/** Everything that a route needs from the world. One process can hold many. */
export interface Context {
  config: Config;
  db: Db;
  /** What `db` was opened from: a file or a URL. */
  databaseLocation: string;
  filesFolder: string;
  /** What makes PDFs of public notes, where the host has Chromium. */
  printer?: { chromium: string; webFolder: string };
  /** Reaches every replica. State that they must share is in `db`, never in memory. */
  bus: Bus;
  changes: ChangeHub;
  setupCode: SetupCode;
  guesses: GuessLimiter;
  sweeping: Mutex;
  log: Log;
  now: () => Date;
  /** log2 of scrypt's N for passwords set from now on. */
  passwordCost: number;
}

export function createContext(
  given: Pick<Context, 'db' | 'databaseLocation' | 'filesFolder'> & Partial<Context>,
): Context {
  const bus = given.bus ?? new Bus();
  return {
    config: readConfig({}),
    bus,
    changes: new ChangeHub(bus),
    setupCode: new SetupCode(given.db),
    guesses: new GuessLimiter(),
    sweeping: new Mutex(),
    log: createLog('silent'),
    now: () => new Date(),
    passwordCost: DEFAULT_PASSWORD_COST,
    ...given,
  };
}

export function dataFolderOf({ filesFolder }: Context): string {
  return dirname(filesFolder);
}

export async function closeContext({ bus, db }: Context): Promise<void> {
  await bus.close();
  await db.destroy();
}
