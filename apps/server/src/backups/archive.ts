import { sql } from 'kysely';
import { packTar, unpackTar, type TarSource } from 'modern-tar/fs';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, stat } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { dataFolderOf, type Context } from '../context/context';
import { copyDatabase, copyTables } from '../database/copy';
import { NewerDataError, openDatabase } from '../database/open';
import { restoreDatabase, type RestoreReport } from './restore';
import { withScratchIn } from './scratch';

// A backup is a data folder in a tar file, whichever database it came from.
const DATABASE = 'server.sqlite';
const FILES = 'files';

type Source = Pick<Context, 'databaseLocation' | 'filesFolder'>;
export type OpenBackup = Pick<Context, 'db' | 'filesFolder'>;

/** Safe while the server runs. `file` appears only when it is whole. */
export function writeBackup(
  { databaseLocation, filesFolder }: Source,
  file: string,
): Promise<void> {
  return withScratchIn(dirname(file), async (scratch) => {
    const [database, archive] = [join(scratch, DATABASE), join(scratch, 'archive')];
    const copy = await openDatabase(database);
    // A log would write everything twice, and end in one long wait for the disk.
    await sql`PRAGMA journal_mode = MEMORY`.execute(copy);
    await sql`PRAGMA synchronous = OFF`.execute(copy);
    await copyDatabase(databaseLocation, copy).finally(() => copy.destroy());

    // Files never change, so those listed now include all that the copied notes had.
    const files = (await listFiles(filesFolder)).filter((path) => !path.endsWith('.partial'));
    const sources = files.map((path): TarSource => ({
      type: 'file',
      source: join(filesFolder, path),
      target: join(FILES, path),
    }));
    // Last, so that an archive which was cut short cannot pass for a whole one.
    sources.push({ type: 'file', source: database, target: DATABASE });
    await pipeline(packTar(sources), createWriteStream(archive, { mode: 0o600, flush: true }));
    await rename(archive, file);
  });
}

/** Checks the whole backup before it changes anything. Files that the backup lacks are kept. */
export function restoreBackup(context: Context, file: string): Promise<RestoreReport> {
  const { filesFolder } = context;
  return withScratchIn(dataFolderOf(context), async (scratch) => {
    await unpack(file, scratch)
      .then(checkDatabase)
      .catch((cause: unknown) => {
        if (cause instanceof NewerDataError) throw new NewerDataError(file);
        const reason = (cause as Error).message;
        throw new Error(`${file} is not a whole backup, so nothing was changed (${reason})`, {
          cause,
        });
      });
    for (const path of await listFiles(join(scratch, FILES))) {
      await mkdir(dirname(join(filesFolder, path)), { recursive: true, mode: 0o700 });
      await rename(join(scratch, FILES, path), join(filesFolder, path));
    }
    return restoreDatabase(context, (tx) => copyTables(join(scratch, DATABASE), tx));
  });
}

/**
 * Packs a backup anew if `amend` says that it has changed something. Its rows are copied to a new
 * database, so nothing is left of those that were deleted.
 */
export function amendBackup(
  file: string,
  amend: (backup: OpenBackup) => Promise<boolean>,
): Promise<void> {
  return withScratchIn(dirname(file), async (scratch) => {
    const { mtimeMs } = await stat(file);
    const [databaseLocation, filesFolder] = [await unpack(file, scratch), join(scratch, FILES)];
    const db = await openDatabase(databaseLocation);
    if (!(await amend({ db, filesFolder }).finally(() => db.destroy()))) return;

    const amended = join(scratch, 'amended');
    await writeBackup({ databaseLocation, filesFolder }, amended);
    if ((await stat(file)).mtimeMs !== mtimeMs) throw new Error('It was replaced meanwhile');
    await rename(amended, file);
  });
}

/** Returns the path of its database. */
async function unpack(file: string, folder: string): Promise<string> {
  const filter = ({ type }: { type?: string }) => type === 'file';
  await pipeline(createReadStream(file), unpackTar(folder, { strict: true, filter, fmode: 0o600 }));
  const database = join(folder, DATABASE);
  if (!(await stat(database).catch(() => null))?.size) throw new Error('it holds no database');
  return database;
}

async function checkDatabase(database: string): Promise<void> {
  const db = await openDatabase(database);
  const { rows } = await sql<{ quick_check: string }>`PRAGMA quick_check`
    .execute(db)
    .finally(() => db.destroy());
  if (rows[0]?.quick_check !== 'ok') throw new Error('its database is damaged');
}

/** Paths from `folder`, which is made if need be. */
async function listFiles(folder: string): Promise<string[]> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => relative(folder, join(parentPath, name)));
}
