import { Kysely, Migrator } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Db, Tables } from './schema';
import { sqliteDialect } from './sqlite';

/** Opens a MariaDB URL, a SQLite file or `:memory:`, and brings its schema up to date. */
export async function openDatabase(location: string): Promise<Db> {
  const isUrl = /^(mariadb|mysql):\/\//i.test(location);
  let db: Db | undefined;
  try {
    const dialect = isUrl
      ? await (await import('./mariadb')).mariaDbDialect(location)
      : sqliteDialect(location);
    db = new Kysely<Tables>({ dialect });
    // The migrator holds a lock in the database, so replicas that start together take turns.
    const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error instanceof Error) throw error;
    return db;
  } catch (cause) {
    await db?.destroy();
    const { message, code } = cause as NodeJS.ErrnoException;
    // The URL holds a password.
    throw new Error(`Cannot open ${isUrl ? 'SHN_DATABASE_URL' : location}: ${message || code}`, {
      cause,
    });
  }
}
