// Backups hold what a user has since encrypted. That alone is taken out of them, so that everyone
// else keeps their history. Those in a folder that the operator chose are left to the operator.
import { parseResourceId, type Keyring } from '@shn/protocol';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';
import type { Context } from '../context/context';
import { describeSafely } from '../context/log';
import { enqueueOnce, type JobHandler } from '../jobs/queue';
import { FileStore } from '../resources/file-store';
import { forgetCursors } from '../tables/feed-marks';
import { removeItemsNotUnder } from '../tables/items';
import { removeLinksNotUnder } from '../tables/links';
import { findUser, keyringOf, updateUser } from '../tables/users';
import { removeVersionsNotUnder } from '../tables/versions';
import { amendBackup, type OpenBackup } from './archive';
import { backupFolderOf, listBackups } from './nightly';
import { removeScratch } from './scratch';

/** Less than the time that it takes for a dead replica's job to be taken over. */
const ABANDONED_MS = 30_000;

interface Account {
  id: string;
  keyring: Keyring;
  /** The account's files on the running server. */
  files: FileStore;
}

function hasDefaultBackups(context: Context): boolean {
  return !context.config.SHN_BACKUP_DIR && existsSync(backupFolderOf(context));
}

/** The scrub leaves the user in no backup, so a new one follows it. */
export async function planScrubbing(context: Context, userId: string): Promise<void> {
  if (!hasDefaultBackups(context)) return;
  // Each unpacks every backup, and the nightly one waits meanwhile.
  await enqueueOnce(context, { kind: 'scrub-backups', payload: userId });
  // Without a payload of its own, it would count as the nightly backup that is already waiting.
  await enqueueOnce(context, { kind: 'backup', payload: 'after-conversion' });
}

/** Its payload is a user's id. One backup that cannot be read does not keep it from the others. */
export const scrubBackups: JobHandler = async (context, payload) => {
  const [id, folder] = [z.string().parse(payload), backupFolderOf(context)];
  const user = await findUser(context.db, id, 'id');
  const keyring = user && keyringOf(user);
  if (!keyring?.isOn || !hasDefaultBackups(context)) return;
  const account = { id, keyring, files: new FileStore(context.filesFolder, id) };

  await removeScratch(folder, ABANDONED_MS);
  const failures: string[] = [];
  for (const { name } of await listBackups(folder)) {
    await amendBackup(join(folder, name), (backup) => scrub(backup, account)).catch(
      (error: unknown) => failures.push(`${name}: ${describeSafely(error)}`),
    );
  }
  if (failures.length > 0) throw new Error(failures.join('; '));
};

/** Returns whether it changed anything. */
async function scrub({ db, filesFolder }: OpenBackup, account: Account): Promise<boolean> {
  const { id, keyring } = account;
  const user = await findUser(db, id, 'id');
  if (!user) return false;
  const backedUp = keyringOf(user);
  // The server was restored to a time before this backup, which may be the only copy of later work.
  if (backedUp?.isOn && backedUp.serial > keyring.serial) return false;
  const removed =
    (await removeItemsNotUnder(db, id, keyring.keyId)) +
    (await removeVersionsNotUnder(db, id, keyring.keyId)) +
    (await removePlainFiles(new FileStore(filesFolder, id), account.files));
  if (removed === 0 && backedUp?.secrets === keyring.secrets) return false;

  // So that a server which is restored from this backup goes on refusing the account's plain text.
  await updateUser(db, id, { keyring: JSON.stringify(keyring) });
  await forgetCursors(db, id);
  await removeLinksNotUnder(db, id, keyring.keyId);
  return true;
}

/** Spares those that the server itself still needs in the clear, as for someone else's plain note. */
async function removePlainFiles(backedUp: FileStore, present: FileStore): Promise<number> {
  let removed = 0;
  for (const id of await backedUp.list()) {
    if (parseResourceId(id).form === 'sealed' || (await present.state(id)).complete) continue;
    await backedUp.remove(id);
    removed++;
  }
  return removed;
}
