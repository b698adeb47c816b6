import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  Migrator,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import type { DatabaseConnection } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Db, Tables } from './schema';

/** Opens a SQLite file (or `:memory:`) and brings its schema up to date. */
export async function openDatabase(file: string): Promise<Db> {
  const database = new Sqlite(file, { timeout: 30_000 });
  database.pragma('journal_mode = WAL');
  // An acknowledged write must survive a power cut.
  database.pragma('synchronous = FULL');

  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new WriteLockingDriver({ database });
  dialect.createAdapter = () => new AtomicMigrationsAdapter();
  const db = new Kysely<Tables>({ dialect });

  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error) {
    await db.destroy();
    throw new Error(`Cannot open ${file}: ${error.message}`, { cause: error });
  }
  return db;
}

/** A plain BEGIN fails, where it should wait, when `shn admin` writes at the same moment. */
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('BEGIN IMMEDIATE'));
  }
}

/** SQLite can roll schema changes back, so a migration that is cut short leaves nothing behind. */
class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}
