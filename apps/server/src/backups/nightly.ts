import type { Backup } from '@shn/protocol';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import { DAY_MS } from '../jobs/queue';
import { SCRATCH_PREFIX, writeBackup } from './archive';

/** Only files with such a name are ever listed or removed. */
const NAME = /^notes-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z\.tar$/;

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
  const { SHN_BACKUP_DIR: folder, SHN_BACKUP_KEEP: keep } = context.config;
  if (!folder) return;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await removeAbandonedScratch(folder);
  const stamp = context
    .now()
    .toISOString()
    .replace(/:|\.\d+/g, '');
  await writeBackup(context, join(folder, `notes-${stamp}.tar`));
  for (const { name } of (await listBackups(folder)).slice(keep)) await rm(join(folder, name));
}

async function removeAbandonedScratch(folder: string): Promise<void> {
  for (const name of (await readdir(folder)).filter((name) => name.startsWith(SCRATCH_PREFIX))) {
    const path = join(folder, name);
    if (Date.now() - (await stat(path)).mtimeMs > DAY_MS) await rm(path, { recursive: true });
  }
}
