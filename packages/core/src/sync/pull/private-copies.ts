import { linkToFile } from '@shn/markdown/text';
import { filingIdOf, idsOf, UNFILED, type NotePayload } from '../../model';
import { loadPayload, putItems, setOf, type Transaction } from '../../store';
import { loadAccess, readKeyState } from '../../trust';
import { findUnsentFiles } from '../files/borrowed';
import { loadFiles } from '../files/file-rows';
import { recordKept, type KeptReason } from '../state/kept-notes';

/**
 * Text goes up before its files, so a file can be on this device alone. A note of links keeps it,
 * and uploads it to where the shared note's members look for it.
 */
export async function keepUnsentFiles(
  tx: Transaction,
  sharedId: string,
  note: NotePayload,
  reason: KeptReason,
): Promise<void> {
  const files = await findUnsentFiles(tx, setOf(idsOf(note.files)));
  if (files.length === 0) return;
  const body = files.map(linkToFile).join('\n\n');
  await keepPrivately(tx, sharedId, { ...note, body, files }, reason);
}

/** Makes a note of this account's own from text that can no longer go into someone else's. */
export async function keepPrivately(
  tx: Transaction,
  sharedId: string,
  { live, ...shared }: NotePayload,
  reason: KeptReason,
): Promise<{ id: string; note: NotePayload }> {
  const id = tx.newId();
  const known = await loadFiles(tx, idsOf(shared.files));
  const files = shared.files.filter((file) => known.has(file.id));
  const note = { ...shared, files, deletedAt: null, dailyDate: null, conflictOf: null };
  const filing = (await loadPayload(tx, 'filing', filingIdOf(sharedId))) ?? UNFILED;
  await putItems(tx, [
    { id: filingIdOf(id), type: 'filing', payload: filing },
    { id, type: 'note', payload: note },
  ]);
  const wasSealed = !!(await loadAccess(tx, sharedId))?.roster?.seal;
  await recordKept(tx, {
    id,
    reason,
    isWithheld: wasSealed && !(await readKeyState(tx)).isRequired,
  });
  return { id, note };
}
