import { openPorts } from '@shn/cli/platform';
import { createCore, type Core } from '@shn/core';
import { closeContext, createUser, openDataFolder, readConfig, type Context } from '@shn/server';
import Sqlite from 'better-sqlite3';
import { PASSWORD } from './account';
import { temporaryFolder } from './folders';

/** Opens a profile as the command does, without the cost of a process. */
export async function inProfile<Result>(
  folder: string,
  work: (core: Core) => Promise<Result>,
): Promise<Result> {
  const core = await createCore(openPorts(folder));
  return work(core).finally(() => core.close());
}

/** The same for a server's data folder. Passwords set here are cheap to check. */
export async function inDataFolder<Result>(
  folder: string,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const context = await openDataFolder(folder, readConfig({}));
  return work({ ...context, passwordCost: 4 }).finally(() => closeContext(context));
}

/** A new data folder with these accounts, for tests that are not about making one. */
export async function dataFolderWith(...emails: string[]): Promise<string> {
  const folder = temporaryFolder();
  await inDataFolder(folder, async (context) => {
    for (const email of emails)
      await createUser(context, { email, password: PASSWORD, isAdmin: false });
  });
  return folder;
}

/** What SQLite finds wrong with a database, its search index included: `ok` if nothing. */
export function integrityOf(file: string): unknown {
  const database = new Sqlite(file, { fileMustExist: true, timeout: 30_000 });
  const verdict = database.pragma('integrity_check', { simple: true });
  database.close();
  return verdict;
}
