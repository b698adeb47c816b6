import type { Ports } from '../../model';
import type { Store, Transaction } from '../../store';
import { keepingSettings } from '../../store/settings';
import { copyToShelf, listShelves, withoutShelvedFiles } from '../../store/shelves';
import { listFileNames } from '../../sync/files/file-rows';
import { describeNotesInUse, disconnect, type NoteSet } from './ownership';

/** Puts the notes of a shelf, or none, in place of those in use. The device's settings stay. */
export async function replaceNotes(
  store: Store,
  tx: Transaction,
  fate: 'set-aside' | 'remove',
  shelfId: number | undefined,
): Promise<void> {
  await disconnect(tx);
  const notes = await describeNotesInUse(tx);
  if (fate === 'set-aside' && !notes.isEmpty) await copyToShelf(tx, notes);
  await keepingSettings(tx, () => store.replaceAll(tx, shelfId));
}

/** Runs `change` in a transaction, and then destroys the key and the files that it left unused. */
export async function changeNotes(
  store: Store,
  { keyStore, files }: Pick<Ports, 'keyStore' | 'files'>,
  change: (tx: Transaction) => Promise<void>,
): Promise<void> {
  const unused = await store.write(async (tx) => {
    const [{ keyId }, fileNames] = [await describeNotesInUse(tx), await listFileNames(tx)];
    await change(tx);
    const shelved = (await listShelves<NoteSet>(tx)).map(({ label }) => label);
    const sets = [await describeNotesInUse(tx), ...shelved];
    const namesInUse = new Set(await listFileNames(tx));
    return {
      keyId: sets.some((set) => set.keyId === keyId) ? null : keyId,
      fileNames: await withoutShelvedFiles(
        tx,
        fileNames.filter((name) => !namesInUse.has(name)),
      ),
    };
  });
  if (unused.keyId) await keyStore.forget(unused.keyId);
  for (const name of unused.fileNames) await files.remove(name);
}
