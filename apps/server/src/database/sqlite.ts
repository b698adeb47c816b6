import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Dialect } from 'kysely';

export function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file, { timeout: 30_000 });
  database.pragma('journal_mode = WAL');
  // An acknowledged write must survive a power cut.
  database.pragma('synchronous = FULL');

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
