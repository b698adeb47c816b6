import type { Backup } from '@shn/protocol';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { dataFolderOf, type Context } from '../context/context';
import { DAY_MS } from '../jobs/queue';
import { sumItemBytes } from '../tables/memberships';
import { listUsers } from '../tables/users';
import { writeBackup } from './archive';
import { removeScratch } from './scratch';

/** Only files with such a name are ever listed or removed. */
const NAME = /^notes-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z\.tar$/;

/** The most that backups in the data folder take of the space that would be free without them. */
const SHARE_OF_FREE_SPACE = 1 / 4;

export function backupFolderOf(context: Context): string {
  return context.config.SHN_BACKUP_DIR ?? join(dataFolderOf(context), 'backups');
}

/** Newest first. */
export async function listBackups(folder: string): Promise<Backup[]> {
  const names = existsSync(folder) ? (await readdir(folder)).filter((name) => NAME.test(name)) : [];
  const describe = async (name: string) => ({
    name,
    bytes: (await stat(join(folder, name))).size,
    madeAt: name.replace(NAME, '$1T$2:$3:$4Z'),
  });
  return Promise.all(names.sort().reverse().map(describe));
}

/** Old backups go only once the new one is whole. */
export async function backUpNightly(context: Context): Promise<void> {
  const [folder, { SHN_BACKUP_DIR, SHN_BACKUP_KEEP }] = [backupFolderOf(context), context.config];
  if (SHN_BACKUP_KEEP === 0) return;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await removeScratch(folder, DAY_MS);
  const keep = Math.min(SHN_BACKUP_KEEP, SHN_BACKUP_DIR ? Infinity : await countRoom(context));
  if (keep === 0) {
    throw new Error(
      'The data folder has too little room for a backup. Set SHN_BACKUP_DIR to another disk',
    );
  }
  await writeBackup(context, freeName(folder, context.now()));
  for (const { name } of surplusOf(await listBackups(folder), keep)) await rm(join(folder, name));
}

/** Two backups of a small server can fall into one second. */
function freeName(folder: string, time: Date): string {
  const file = join(folder, `notes-${time.toISOString().replace(/:|\.\d+/g, '')}.tar`);
  return existsSync(file) ? freeName(folder, new Date(time.getTime() + 1000)) : file;
}

/** Those beyond `keep`. Each day's first backup outlasts its later ones. `backups` is newest first. */
function surplusOf(backups: Backup[], keep: number): Backup[] {
  const dayOf = (index: number) => backups[index]?.madeAt.slice(0, 10);
  const further = backups.filter((_, index) => index > 0 && dayOf(index) === dayOf(index + 1));
  return [...backups.filter((it) => !further.includes(it)), ...further].slice(keep);
}

/** How many backups of today's size fit their share of the disk. */
async function countRoom(context: Context): Promise<number> {
  const [{ db }, folder] = [context, backupFolderOf(context)];
  const sum = (sizes: number[]) => sizes.reduce((total, size) => total + size, 0);
  const fileBytes = sum((await listUsers(db)).map(({ file_bytes }) => file_bytes));
  const backups = await listBackups(folder);
  const { bavail, bsize } = await statfs(folder);
  const room = (bavail * bsize + sum(backups.map(({ bytes }) => bytes))) * SHARE_OF_FREE_SPACE;
  return Math.floor(room / Math.max(1, fileBytes + (await sumItemBytes(db))));
}
