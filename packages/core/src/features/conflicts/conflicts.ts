import { CoreError, mergeTitles, type NoteText } from '../../model';
import { mergeByLines, type MergedText } from '../../model/diff/three-way';
import { editItems, loadPayload, type Queries, type Store } from '../../store';
import { titleBeforeCopying } from '../../sync/pull/conflict-copies';
import { replaceText } from '../history/replace-text';

/** A conflict copy beside the note that it split from. */
export interface Conflict {
  noteId: string;
  note: NoteText;
  copy: NoteText;
  /** `overlaps` tells of the body alone. Its title is a suggestion, where the two differ. */
  merged: MergedText;
}

export type Resolution = 'note' | 'copy' | 'merged';

export class Conflicts {
  constructor(private readonly store: Store) {}

  /** Null unless both the copy and its note are here, outside Trash. */
  describe(copyId: string): Promise<Conflict | null> {
    return this.store.read((db) => loadConflict(db, copyId));
  }

  /**
   * Nothing is lost: the copy goes to Trash, and any text that is replaced to the note's history.
   * The title comes with the text, unless `titleOf` names another side.
   */
  resolve(copyId: string, keep: Resolution, titleOf: Resolution = keep): Promise<void> {
    return this.store.write(async (tx) => {
      const conflict = await loadConflict(tx, copyId);
      if (!conflict) throw new CoreError('note-not-found');
      await replaceText(tx, conflict.noteId, {
        title: conflict[titleOf].title,
        body: conflict[keep].body,
      });
      await editItems(tx, 'note', [copyId], (copy) => (copy.deletedAt = tx.now));
    });
  }
}

async function loadConflict(db: Queries, copyId: string): Promise<Conflict | null> {
  const stored = await loadPayload(db, 'note', copyId);
  const note = stored?.conflictOf && (await loadPayload(db, 'note', stored.conflictOf));
  if (!stored?.conflictOf || stored.deletedAt || !note || note.deletedAt) return null;
  const copy = { title: titleBeforeCopying(stored.title, note.title), body: stored.body };
  const base = stored.conflictBase ?? null;
  const title = mergeTitles(base?.title, note.title, copy.title);
  const merged = mergeByLines(base, { ...copy, title }, { ...note, title });
  return { noteId: stored.conflictOf, note, copy, merged };
}
