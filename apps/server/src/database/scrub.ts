import { sql } from 'kysely';
import { setTimeout } from 'node:timers/promises';
import { dropSpare, rebuildTable, TEXT_TABLES, type TextTable } from './rebuild-table';
import type { Db } from './schema';
import { BUSY_TIMEOUT_MS } from './sqlite';
import { isMariaDb } from './transaction';

/** The last step must wait for a backup that is copying the database. */
const PATIENCE = { tries: 300, milliseconds: 1000 };

/**
 * Rewrites the tables with text, so that nothing is left of their earlier rows. Requests go on meanwhile.
 * SQLite can be spared that for rows that a restore deleted, since it zeroed all of their pages.
 */
export async function scrubDatabase(db: Db, { hadRows = true } = {}): Promise<void> {
  for (const table of TEXT_TABLES) {
    if (isMariaDb(db)) await patiently(() => forceRebuild(db, table));
    else await (hadRows ? rebuildTable(db, table) : dropSpare(db));
  }
  if (!isMariaDb(db)) await patiently(() => emptyLog(db));
}

async function patiently(attempt: () => Promise<boolean>): Promise<void> {
  for (let tried = 0; tried < PATIENCE.tries; tried++) {
    if (await attempt()) return;
    await setTimeout(PATIENCE.milliseconds);
  }
  throw new Error('A long reader kept the database from being scrubbed');
}

/**
 * False while the table is being read: every other query would queue behind a longer wait. MariaDB's
 * logs are beyond a client's reach, and docs/self-hosting.md tells the operator so.
 */
async function forceRebuild(db: Db, table: TextTable): Promise<boolean> {
  try {
    await sql`ALTER TABLE ${sql.table(table)} WAIT 1 FORCE`.execute(db);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ER_LOCK_WAIT_TIMEOUT') return false;
    throw error;
  }
}

/** False while it is being read. SQLite's own waiting would stop the server, and so that reader too. */
function emptyLog(db: Db): Promise<boolean> {
  return db.connection().execute(async (connection) => {
    const waitFor = (ms: number) => sql`PRAGMA busy_timeout = ${sql.lit(ms)}`.execute(connection);
    await waitFor(0);
    const { rows } = await sql<{ busy: number }>`PRAGMA wal_checkpoint(TRUNCATE)`
      .execute(connection)
      .finally(() => waitFor(BUSY_TIMEOUT_MS));
    return !rows[0]?.busy;
  });
}
