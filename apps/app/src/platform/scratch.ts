import type { Database, Files, Secrets } from '@shn/core';
import type { Zips } from '@shn/core/transfer';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabase } from './database';
import { openFiles, removeIfThere } from './files';
import { log } from './log';
import { secrets } from './secrets';
import { nativeZips } from './zips';

/** The phone's real adapters, on data that is nobody's. */
export interface Scratch {
  /** The caller closes it. */
  openDatabase: () => Promise<Database>;
  openFiles: () => Files;
  secrets: Secrets;
  zips: Zips;
}

const SECRET = 'scratch.';

const root = () => new Directory(Paths.cache, 'scratch');

/** A keychain cannot be listed, so each secret has an empty file of its name to be found by. */
function secretsIn(folder: Directory): Secrets {
  const own = (name: string) => `${SECRET}${folder.name}.${name}`;
  return {
    get: (name) => secrets.get(own(name)),
    async set(name, value) {
      new File(folder, own(name)).write('');
      await secrets.set(own(name), value);
    },
    remove: (name) => secrets.remove(own(name)),
  };
}

async function remove(folder: Directory): Promise<void> {
  if (!folder.exists) return;
  for (const { name } of folder.list()) if (name.startsWith(SECRET)) await secrets.remove(name);
  removeIfThere(folder);
}

export async function removeAllScratch(): Promise<void> {
  if (!root().exists) return;
  for (const { name } of root().list()) await remove(new Directory(root(), name));
}

/** Removes it when `work` ends and, since that may never happen, when `signal` gives up on it. */
export async function withScratch(
  signal: AbortSignal,
  work: (scratch: Scratch) => Promise<void>,
): Promise<void> {
  const folder = new Directory(root(), randomUUID());
  const clear = () => remove(folder).catch(log.failed('removing scratch data'));
  root().create({ idempotent: true });
  folder.create();
  signal.addEventListener('abort', () => void clear());
  try {
    await work({
      openDatabase: () => openDatabase('notes.sqlite', folder.uri),
      openFiles: () => openFiles(new Directory(folder, 'files')),
      secrets: secretsIn(folder),
      zips: nativeZips(folder),
    });
  } finally {
    await clear();
  }
}
