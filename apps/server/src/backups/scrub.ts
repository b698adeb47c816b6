// Backups hold what a user has since encrypted. That alone is taken out of them, so that everyone
// else keeps their history. Those in a folder that the operator chose are left to the operator.
import { parseResourceId, type Keyring } from '@shn/protocol';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { inSlices } from '../database/transaction';
import { advanceFeed } from '../items/feed';
import { enqueueOnce, type JobHandler } from '../jobs/queue';
import { describeSafely } from '../monitoring/log';
import { FileStore } from '../resources/file-store';
import { amendBackup, type OpenBackup } from './archive';
import { backupFolderOf, listBackups } from './nightly';
import { removeScratch } from './scratch';

/** Less than the time that it takes for a dead replica's job to be taken over. */
const ABANDONED_MS = 30_000;
const ITEMS_AT_ONCE = 100;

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
  // The payload tells it from tonight's, which is waiting too.
  await enqueueOnce(context, { kind: 'backup', payload: 'after-conversion' });
}

/** Its payload is a user's id. One backup that cannot be read does not keep it from the others. */
export const scrubBackups: JobHandler = async (context, payload) => {
  const [id, folder] = [z.string().parse(payload), backupFolderOf(context)];
  const keyring = await findKeyring(context.db, id);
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

/** Null for an account that has none, and undefined if there is no such account. */
async function findKeyring(db: Db, userId: string): Promise<Keyring | null | undefined> {
  const user = db.selectFrom('users').select('keyring').where('id', '=', userId);
  const json = (await user.executeTakeFirst())?.keyring;
  return typeof json === 'string' ? (JSON.parse(json) as Keyring) : json;
}

/** Returns whether it changed anything. */
async function scrub({ db, filesFolder }: OpenBackup, account: Account): Promise<boolean> {
  const { id, keyring } = account;
  const backedUp = await findKeyring(db, id);
  if (backedUp === undefined) return false;
  // The server itself has been put back to an earlier time, and this may be all that is left of the later.
  if (backedUp?.isOn && backedUp.serial > keyring.serial) return false;
  const removed =
    (await removeItemsNotUnder(db, id, keyring.keyId)) +
    (await removePlainFiles(new FileStore(filesFolder, id), account.files));
  if (removed === 0 && backedUp?.secrets === keyring.secrets) return false;

  // A server that is restored from this goes on refusing the account's plain text. It knows none
  // of its devices' cursors either, so each of them offers it everything.
  await db
    .updateTable('users')
    .set({ keyring: JSON.stringify(keyring) })
    .where('id', '=', id)
    .execute();
  await db.deleteFrom('feed_marks').where('user_id', '=', id).execute();
  await advanceFeed(db, id, 1);
  await db
    .deleteFrom('links')
    .where('owner_id', '=', id)
    .where('key_id', 'is not', keyring.keyId)
    .execute();
  return true;
}

/** Their guests' memberships stay, so that a roster which comes back without one tells them so. */
async function removeItemsNotUnder(db: Db, userId: string, keyId: string): Promise<number> {
  let [last, removed] = ['', 0];
  await inSlices(db, async (tx) => {
    const items = await tx
      .selectFrom('items')
      .select(['id', 'key_id'])
      .where('owner_id', '=', userId)
      .where('id', '>', last)
      .orderBy('id')
      .limit(ITEMS_AT_ONCE)
      .execute();
    const ids = items.filter(({ key_id }) => key_id !== keyId).map(({ id }) => id);
    await tx.deleteFrom('items').where('owner_id', '=', userId).where('id', 'in', ids).execute();
    await tx
      .deleteFrom('memberships')
      .where('user_id', '=', userId)
      .where('item_id', 'in', ids)
      .execute();
    removed += ids.length;
    last = items.at(-1)?.id ?? '';
    return items.length > 0;
  });
  return removed;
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
