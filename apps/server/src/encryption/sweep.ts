import { parseResourceId, resourceIdOf, type FileForm } from '@shn/protocol';
import { recountFiles } from '../accounts/quota';
import { getUser } from '../accounts/users';
import { planScrubbing } from '../backups/scrub';
import type { Context } from '../context';
import type { Db } from '../database/schema';
import { scrubDatabase } from '../database/scrub';
import { FileStore } from '../resources/file-store';
import { listUsedFiles } from '../resources/used';
import { readKeyring } from './keyring';

/** Removes what a conversion has left behind: files in the old form, and the remains of old rows. */
export async function sweep(context: Context, userId: string): Promise<void> {
  const { db } = context;
  const keyring = await readKeyring(db, userId);
  if (!keyring) return;
  const removed = await removeOldForms(context, userId, keyring.isOn ? 'sealed' : 'plain');
  await recountFiles(context, userId);
  if (!keyring.isOn) return;

  const { remains } = await getUser(db, userId);
  if (remains || removed > 0) await planScrubbing(context, userId);
  if (!remains) return;
  // Asked first: an item that is converted during the scrub leaves remains of its own.
  const isConverted = !(await holdsItemsNotUnder(db, userId, keyring.keyId));
  await scrubDatabase(db, { hadRows: remains === 'everywhere' });
  if (!isConverted) return;
  await db
    .updateTable('users')
    .set({ remains: null })
    .where('id', '=', userId)
    .where('keyring', '=', JSON.stringify(keyring))
    .execute();
}

/** Spares only the sole complete copy of a file that a note uses. Returns how many went. */
async function removeOldForms({ db, filesFolder }: Context, userId: string, wanted: FileForm) {
  const [files, used] = [new FileStore(filesFolder, userId), await listUsedFiles(db, userId)];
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

async function holdsItemsNotUnder(db: Db, userId: string, keyId: string): Promise<boolean> {
  const keys = await db
    .selectFrom('items')
    .select('key_id')
    .distinct()
    .where('owner_id', '=', userId)
    .execute();
  return keys.some(({ key_id }) => key_id !== keyId);
}
