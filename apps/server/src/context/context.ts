import { Mutex } from 'async-mutex';
import { dirname } from 'node:path';
import type { Db } from '../database/schema';
import { Bus } from './bus';
import { readConfig, type Config } from './config';
import { GuessLimiter } from './guess-limiter';
import { ChangeHub } from './hub';
import { createLog, type Log } from './log';

/** With scrypt's r = 8 and p = 3, one of the settings that OWASP recommends; it takes 32 MB. */
const DEFAULT_PASSWORD_COST = 15;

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
  guesses: GuessLimiter;
  /** Locked while the database is scrubbed, which only one may do at a time. */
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
