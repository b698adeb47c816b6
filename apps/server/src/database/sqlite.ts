import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Dialect } from 'kysely';

/** How long a write waits for another process's. */
export const BUSY_TIMEOUT_MS = 30_000;

export function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  // Lets a rebuild give its room back. It only takes in a file that is still empty.
  if (database.pragma('page_count', { simple: true }) === 0)
    database.pragma('auto_vacuum = INCREMENTAL');
  database.pragma('journal_mode = WAL');
  // An acknowledged write must survive a power cut.
  database.pragma('synchronous = FULL');
  // Ids are random, so a batch touches index pages all over a large table. A longer log lets several
  // batches share the copying of those pages into the database.
  database.pragma('wal_autocheckpoint = 8000');
  // Otherwise each of those pages is also written to a temporary file, in case the statement fails.
  database.pragma('temp_store = MEMORY');
  // Text that has since been encrypted must not linger in free pages.
  database.pragma('secure_delete = ON');

  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new WriteLockingDriver(database);
  dialect.createAdapter = () => new AtomicMigrationsAdapter();
  return dialect;
}

class WriteLockingDriver extends SqliteDriver {
  constructor(private readonly database: Sqlite.Database) {
    super({ database });
  }

  /** A plain BEGIN fails, where it should wait, when `shn admin` writes at the same moment. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('BEGIN IMMEDIATE'));
  }

  /** On a full disk SQLite has rolled back already, and a second try would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }
}

/** SQLite can roll schema changes back, so a migration that is cut short leaves nothing behind. */
class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}
