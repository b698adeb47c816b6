import { linkToFile } from '@shn/markdown/text';
import { CoreError } from '../../model';
import { editItems, type Transaction } from '../../store';
import { loadFiles } from '../../sync/files/file-rows';

/** Adds a paragraph that links to a stored file. */
export async function linkFile(tx: Transaction, noteId: string, fileId: string): Promise<void> {
  const stored = (await loadFiles(tx, [fileId])).get(fileId);
  if (!stored) throw new CoreError('file-not-here');
  await editItems(tx, 'note', [noteId], (note) => {
    const gap = /(^|\n\n)$/.test(note.body) ? '' : note.body.endsWith('\n') ? '\n' : '\n\n';
    note.body += `${gap}${linkToFile(stored.file)}\n`;
    note.updatedAt = tx.now;
  });
}
