import { sameText, type NoteText } from '../../model';
import { putItems, requireNote, type Transaction } from '../../store';
import { keepVersions } from './record';

/** Replaces a note's text in one go. Unlike typing, this always keeps the old text in history. */
export async function replaceText(
  tx: Transaction,
  id: string,
  { title, body }: NoteText,
): Promise<void> {
  const note = await requireNote(tx, id);
  if (sameText(note, { title, body })) return;
  await keepVersions(tx, [{ noteId: id, old: note, next: { title, body } }], 0);
  await putItems(tx, [{ id, type: 'note', payload: { ...note, title, body, updatedAt: tx.now } }]);
}
