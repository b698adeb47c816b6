import { parseResourceId, resourceIdOf, type FileForm } from '@shn/protocol';
import { planScrubbing } from '../backups/scrub';
import type { Context } from '../context/context';
import { scrubDatabase } from '../database/scrub';
import { FileStore } from '../resources/file-store';
import { recountFiles } from '../resources/quota';
import { hasItemsNotUnder, listUsedFiles } from '../tables/items';
import { getUser, keyringOf, readUser, updateUser } from '../tables/users';
import { listVersionsNotUnder } from '../tables/versions';

/** Removes what a conversion has left behind: files in the old form, and the remains of old rows. */
export async function sweep(context: Context, userId: string): Promise<void> {
  const { db } = context;
  const keyring = keyringOf(await readUser(db, userId));
  if (!keyring) return;
  const removed = await removeOldForms(context, userId, keyring.isOn ? 'sealed' : 'plain');
  await recountFiles(context, userId);
  if (!keyring.isOn) return;

  const { remains } = await getUser(db, userId);
  if (remains || removed > 0) await planScrubbing(context, userId);
  if (!remains) return;
  // Asked first: an item that is converted during the scrub leaves remains of its own.
  const isConverted =
    !(await hasItemsNotUnder(db, userId, keyring.keyId)) &&
    (await listVersionsNotUnder(db, userId, keyring.keyId)).length === 0;
  await scrubDatabase(db, { hadRows: remains === 'everywhere' });
  if (!isConverted) return;
  await updateUser(db, userId, { remains: null }, { keyring: JSON.stringify(keyring) });
}

/** Spares only the sole complete copy of a file that a note uses. Returns how many went. */
async function removeOldForms({ db, filesFolder }: Context, userId: string, wanted: FileForm) {
  const [files, used] = [new FileStore(filesFolder, userId), await listUsedFiles(db, userId)];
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
