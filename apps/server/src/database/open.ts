import { DEFAULT_MIGRATION_TABLE, Kysely, Migrator, sql } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Db, Tables } from './schema';
import { sqliteDialect } from './sqlite';

export class NewerDataError extends Error {
  constructor(place: string) {
    super(`${place} was written by a newer version, and is untouched; update the server to use it`);
  }
}

/** Opens a MariaDB URL, a SQLite file or `:memory:`, and brings its schema up to date. */
export async function openDatabase(location: string): Promise<Db> {
  const isUrl = /^(mariadb|mysql):\/\//i.test(location);
  // The URL holds a password.
  const place = isUrl ? 'SHN_DATABASE_URL' : location;
  let db: Db | undefined;
  try {
    const dialect = isUrl
      ? await (await import('./mariadb')).mariaDbDialect(location)
      : sqliteDialect(location);
    db = new Kysely<Tables>({ dialect });
    if (await hasUnknownMigration(db)) throw new NewerDataError(place);
    // The migrator holds a lock in the database, so replicas that start together take turns.
    const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error instanceof Error) throw error;
    return db;
  } catch (cause) {
    await db?.destroy();
    if (cause instanceof NewerDataError) throw cause;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot open ${place}: ${message || code}`, { cause });
  }
}

async function hasUnknownMigration(db: Db): Promise<boolean> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return false;
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  return rows.some(({ name }) => !(name in MIGRATIONS));
}
