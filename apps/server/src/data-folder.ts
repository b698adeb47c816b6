import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createContext, type Context } from './context';
import { openDatabase } from './database/open';

/** Opens, or creates, the folder that holds all of a server's state. Safe beside a running server. */
export async function openDataFolder(folder: string): Promise<Context> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const db = await openDatabase(join(folder, 'server.sqlite'));
  return createContext({ db, filesFolder: join(folder, 'files') });
}
