import { CoreError } from '../errors';
import { keepVersions } from '../history/record';
import { sameText, type NoteText } from '../model/text';
import { loadPayload } from '../store/item-rows';
import type { Transaction } from '../store/transaction';

/** Replaces a note's text in one go. Unlike typing, this always keeps the old text in history. */
export async function replaceText(
  tx: Transaction,
  id: string,
  { title, body }: NoteText,
): Promise<void> {
  const note = await loadPayload(tx, 'note', id);
  if (!note) throw new CoreError('note-not-found');
  if (sameText(note, { title, body })) return;
  await keepVersions(tx, [{ noteId: id, old: note, next: { title, body } }], 0);
  await tx.put([{ id, type: 'note', payload: { ...note, title, body, updatedAt: tx.now } }]);
}
