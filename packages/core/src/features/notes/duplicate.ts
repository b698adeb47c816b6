import { CoreError, filingIdOf, shortenTitle, UNFILED, type NotePayload } from '../../model';
import { mentionedIds, withoutCut } from '../../model/file-links';
import { editFilings, editItems, loadPayload, requireNote, sql } from '../../store';
import type { Transaction } from '../../store';
import { loadFiles } from '../../sync/files/file-rows';
import { BORROWED_ITEMS } from '../../trust';
import { loadLiveTree } from '../notebooks/tree';
import { createNote } from './create';

/**
 * Makes a new note beside this one, with its text, files, tags and to-do. It has no readers that the
 * original lacks, and someone else's note is copied only within their shared notebook.
 */
export async function duplicateNote(tx: Transaction, id: string, suffix: string): Promise<string> {
  const note = withoutCut(await requireNote(tx, id));
  const { tagIds } = (await loadPayload(tx, 'filing', filingIdOf(id))) ?? UNFILED;
  const [homeId] = await tx.column<string | null>(
    sql`SELECT notebook_id FROM notes WHERE id = ${id}`,
  );
  const home = (await loadLiveTree(tx)).find(
    (notebook) => notebook.id === homeId && notebook.spaceId === (note.place?.spaceId ?? null),
  );
  if (!home?.spaceId && (await tx.has(BORROWED_ITEMS, id))) throw new CoreError('read-only');

  const { files, isTodo, todoDone, dueAt, recurrence } = note;
  const title = note.title && shortenTitle(note.title, suffix.length) + suffix;
  const body = await withoutStrayFiles(tx, note);
  const copyId = await createNote(tx, { title, body, notebookId: home?.id });
  await editItems(tx, 'note', [copyId], (copy) =>
    Object.assign(copy, { files, isTodo, todoDone, dueAt, recurrence }),
  );
  await editFilings(tx, [copyId], (filing) => (filing.tagIds = tagIds));
  return copyId;
}

/**
 * A new note lists each file that it links to, which hands its readers the file's key. An editor may have
 * written a link to a private file, so links to files that the original does not list lead nowhere.
 */
async function withoutStrayFiles(tx: Transaction, { body, files }: NotePayload): Promise<string> {
  const unlisted = [...mentionedIds(body)].filter((id) => !files.some((file) => file.id === id));
  const strays = await loadFiles(tx, unlisted);
  return body.replace(/:\/([0-9a-z-]+)/g, (link, id: string) => (strays.has(id) ? '' : link));
}
