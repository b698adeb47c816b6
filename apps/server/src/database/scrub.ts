import { sql } from 'kysely';
import type { Db } from './schema';

/** Rewrites the database, so that replaced rows are gone from its free pages and its log too. */
export async function scrubDatabase(db: Db): Promise<void> {
  await sql`VACUUM`.execute(db);
  const { rows } = await sql<{ busy: number }>`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
  if (rows[0]?.busy) throw new Error('Another process kept the write-ahead log from being emptied');
}
