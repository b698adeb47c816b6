import { parseResourceId, resourceIdOf, type FileForm } from '@shn/protocol';
import { renewDefaultBackups } from '../backups/nightly';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { scrubDatabase } from '../database/scrub';
import { FileStore } from '../resources/file-store';
import { readKeyring } from './keyring';

/** Removes what a conversion has left behind: files in the old form, and the remains of old rows. */
export async function sweep(context: Context, userId: string): Promise<void> {
  const { db, filesFolder } = context;
  const keyring = await readKeyring(db, userId);
  if (!keyring) return;
  const removed = await removeOldForms(
    db,
    userId,
    new FileStore(filesFolder, userId),
    keyring.isOn ? 'sealed' : 'plain',
  );
  if (keyring.isOn && removed > 0) await renewDefaultBackups(context);

  const { needs_scrub } = await db
    .selectFrom('users')
    .select('needs_scrub')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!needs_scrub) return;
  await scrubDatabase(db);
  if (await holdsItemsNotUnder(db, userId, keyring.isOn ? keyring.keyId : null)) return;
  if (keyring.isOn) await renewDefaultBackups(context);
  await db.updateTable('users').set({ needs_scrub: 0 }).where('id', '=', userId).execute();
}

/** Spares only the sole complete copy of a file that a note uses. Returns how many went. */
async function removeOldForms(db: Db, userId: string, files: FileStore, wanted: FileForm) {
  const lists = await db
    .selectFrom('items')
    .select('file_ids')
    .where('owner_id', '=', userId)
    .where('file_ids', 'is not', null)
    .execute();
  const used = new Set(lists.flatMap(({ file_ids }) => JSON.parse(file_ids ?? '[]') as string[]));
  // In someone else's note, a file stays in the form that the note's owner needs.
  const lent = await db
    .selectFrom('file_grants')
    .select('file_id')
    .where('holder_id', '=', userId)
    .where('owner_id', '!=', userId)
    .execute();
  for (const { file_id } of lent) used.add(file_id);
  const isComplete = async (id: string) => (await files.state(id)).complete;

  let removed = 0;
  for (const id of await files.list()) {
    const { fileId, form } = parseResourceId(id);
    if (form === wanted) continue;
    const isNeeded =
      used.has(fileId) &&
      (await isComplete(id)) &&
      !(await isComplete(resourceIdOf(fileId, wanted)));
    if (isNeeded) continue;
    await files.remove(id);
    removed++;
  }
  return removed;
}

async function holdsItemsNotUnder(db: Db, userId: string, keyId: string | null): Promise<boolean> {
  const keys = await db
    .selectFrom('items')
    .select('key_id')
    .distinct()
    .where('owner_id', '=', userId)
    .execute();
  return keys.some(({ key_id }) => key_id !== keyId);
}
