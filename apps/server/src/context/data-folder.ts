import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase } from '../database/open';
import { Bus } from './bus';
import type { Config } from './config';
import { createContext, type Context } from './context';
import { createLog } from './log';

export function sqliteFileIn(dataFolder: string): string {
  return join(dataFolder, 'server.sqlite');
}

/** Opens, or creates, a server's state. Safe beside a running server. */
export async function openDataFolder(folder: string, config: Config): Promise<Context> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const log = createLog(config.SHN_LOG_LEVEL);
  const databaseLocation = config.SHN_DATABASE_URL ?? sqliteFileIn(folder);
  const db = await openDatabase(databaseLocation);
  try {
    const bus = config.SHN_REDIS_URL
      ? await (await import('./redis-bus')).RedisBus.connect(config.SHN_REDIS_URL, log)
      : new Bus();
    return createContext({
      config,
      db,
      databaseLocation,
      bus,
      log,
      filesFolder: join(folder, 'files'),
    });
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
