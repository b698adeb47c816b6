import { sql } from 'kysely';
import type { Db } from './schema';
import { isMariaDb } from './transaction';

/** Rewrites the database, so that replaced rows are gone from its free pages and its log too. */
export async function scrubDatabase(db: Db): Promise<void> {
  if (isMariaDb(db)) {
    // Its logs are beyond a client's reach; docs/self-hosting.md tells the operator.
    await sql`ALTER TABLE items FORCE`.execute(db);
    return;
  }
  await sql`VACUUM`.execute(db);
  const { rows } = await sql<{ busy: number }>`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
  if (rows[0]?.busy) throw new Error('Another process kept the write-ahead log from being emptied');
}
