import { existsSync } from 'node:fs';
import { dataFolderOf, type Context } from '../context';
import { sqliteFileIn } from '../data-folder';
import { copyDatabase } from './copy';
import { isMariaDb } from './transaction';

/** Copies the data folder's SQLite database into an empty MariaDB. Returns the file that it read. */
export async function moveToMariaDb(context: Context): Promise<string> {
  const [{ db }, file] = [context, sqliteFileIn(dataFolderOf(context))];
  if (!isMariaDb(db)) throw new Error('Set SHN_DATABASE_URL to the MariaDB to move to');
  if (!existsSync(file)) throw new Error(`There is no database at ${file}`);
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Error('That MariaDB database already has accounts, so nothing was changed');
  }
  await copyDatabase(file, db);
  return file;
}
