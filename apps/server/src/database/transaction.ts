import { MysqlAdapter } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import type { Db } from './schema';

const ATTEMPTS = 5;
const SLICE_MS = 40;

export function isMariaDb(db: Db): boolean {
  return db.getExecutor().adapter instanceof MysqlAdapter;
}

/** Runs `work` in a transaction, and again if MariaDB ended that to break a deadlock. */
export async function transact<T>(db: Db, work: (tx: Db) => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      const isDeadlock = (error as NodeJS.ErrnoException).code === 'ER_LOCK_DEADLOCK';
      if (!isDeadlock || attempt === ATTEMPTS) throw error;
    }
  }
}

/**
 * Repeats `step` until it gives false. SQLite works on the server's only thread, so a long job is cut
 * into short transactions, between which requests get their turn.
 */
export async function inSlices(db: Db, step: (tx: Db) => Promise<boolean>): Promise<void> {
  const slice = async (tx: Db) => {
    const end = performance.now() + SLICE_MS;
    while (await step(tx)) if (performance.now() > end) return true;
    return false;
  };
  while (await db.transaction().execute(slice)) await setImmediate();
}
