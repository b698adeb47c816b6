import { sameText, type NoteFile, type NoteText, type Version } from '../../model';
import { loadVersions, putItems, requireNote, type Transaction } from '../../store';
import { keepVersions } from './record';

/** Replaces a note's text in one go. Unlike typing, this always keeps the old text in history. */
export async function replaceText(
  tx: Transaction,
  id: string,
  { title, body }: NoteText,
  addedFiles: NoteFile[] = [],
): Promise<void> {
  const note = await requireNote(tx, id);
  if (sameText(note, { title, body })) return;
  const stored = (await loadVersions(tx, [id])).get(id) as Version;
  await keepVersions(tx, [{ stored, old: note, next: { title, body } }], 0);
  const files = [...note.files, ...addedFiles];
  await putItems(tx, [
    { id, type: 'note', payload: { ...note, title, body, files, updatedAt: tx.now } },
  ]);
}
