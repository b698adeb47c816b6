import { existsSync } from 'node:fs';
import { dataFolderOf, type Context } from '../context/context';
import { sqliteFileIn } from '../context/data-folder';
import { copyDatabase } from '../database/copy';
import { isMariaDb } from '../database/transaction';
import { listUsers } from '../tables/users';

/** Copies the data folder's SQLite database into an empty MariaDB. Returns the file that it read. */
export async function moveToMariaDb(context: Context): Promise<string> {
  const [{ db }, file] = [context, sqliteFileIn(dataFolderOf(context))];
  if (!isMariaDb(db)) throw new Error('Set SHN_DATABASE_URL to the MariaDB to move to');
  if (!existsSync(file)) throw new Error(`There is no database at ${file}`);
  if ((await listUsers(db)).length > 0) {
    throw new Error('That MariaDB database already has accounts, so nothing was changed');
  }
  await copyDatabase(file, db);
  return file;
}
