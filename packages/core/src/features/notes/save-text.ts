import { checkTitle, isPutAway, mergeTitles, sameText, withUnixLineEnds } from '../../model';
import type { LiveState, NotePayload, NoteText } from '../../model';
import { newLinks, withoutUnlinked } from '../../model/file-links';
import { mergeText } from '../../model/merge/text';
import { loadPayload, putItems, type Transaction } from '../../store';
import { compacted, loadForEditing, loadMergeTools } from '../../store/documents';
import { filesWith } from '../../sync/files/linked-files';
import { createConflictCopy, findCopyHolding } from '../../sync/pull/conflict-copies';
import { findKeptHolding, keepPrivately } from '../../sync/pull/private-copies';
import { endLinks } from '../../sync/state/public-links';
import { isBorrowing, loadAccess } from '../../trust';
import { whyShutOut } from './changing-rights';

export interface TextEdit {
  id: string;
  /** The version that the writer was looking at. */
  loaded: NotePayload;
  text: NoteText;
  /** From a live editor, the document that holds `text`. */
  live?: LiveState;
  /** With `live`, the ids that this typist has linked to, as against the others in the note. */
  ownLinks?: string[];
}

export interface SavedText {
  /** The note that took the text. */
  id: string;
  note: NotePayload;
}

/** Saves typed text without ever overwriting text that the typist has not seen. */
export async function saveText(tx: Transaction, edit: TextEdit): Promise<SavedText> {
  const { id, loaded } = edit;
  const text = { title: edit.text.title, body: withUnixLineEnds(edit.text.body) };
  // A title that came over the limit from elsewhere must not keep the body from being saved.
  if (text.title !== loaded.title) checkTitle(text.title);
  // What the editor shows. If the stored text differs from it, the draft is offered that next.
  const asTyped = { id, note: { ...loaded, ...text } };
  const isUnchanged = sameText(loaded, text);
  if (isUnchanged && !edit.live) return asTyped;

  // An edit beats a deletion that did not see it.
  const stored = await (edit.live ? loadForEditing(tx, id) : loadPayload(tx, 'note', id));
  const current = stored ?? loaded;
  const edited = (note: NotePayload): NotePayload => ({
    ...note,
    ...text,
    updatedAt: tx.now,
    deletedAt: loaded.deletedAt && note.deletedAt,
  });
  // A note that has no stored version to compare with must drop the files that lost their links here.
  const standalone = (note: NotePayload) => withoutUnlinked(note, loaded);

  const access = await loadAccess(tx, id);
  const reason = whyShutOut(access, stored);
  if (reason) {
    if (isUnchanged) return asTyped;
    // Sync may just have kept the loaded text; the typing belongs with it.
    const kept = await findKeptHolding(tx, id, loaded);
    if (kept) return overwrite(tx, kept.id, edited(kept.note));
    return keepPrivately(tx, id, standalone(edited(loaded)), reason);
  }

  const read = current.live && (edit.live ?? loaded.live);
  const hasMovedOn = !sameText(current, loaded) && !sameText(current, text);
  if (!read && !isUnchanged && hasMovedOn) {
    // Sync may just have moved the loaded text to a conflict copy; the typing belongs with it.
    const copy = await findCopyHolding(tx, id, loaded);
    const title = mergeTitles(loaded.title, text.title, copy?.note.title ?? '');
    if (copy) return overwrite(tx, copy.id, { ...edited(copy.note), title });
  }

  const tools = await loadMergeTools(tx, read || hasMovedOn ? [current] : []);
  const live = read && (edit.live ?? tools.documents().afterEdit(read, loaded.body, text.body));
  const merged = mergeText({ base: loaded, mine: { ...text, live }, theirs: current }, tools);
  if (!merged) {
    const note = standalone(edited(loaded));
    return createConflictCopy(tx, { copyId: tx.newId(), noteId: id, note, base: loaded });
  }

  // The typist's own title stands, since it is on their screen.
  const title = mergeTitles(loaded.title, text.title, merged.title);
  const note = { ...edited(current), ...merged, title };
  const isNew = !sameText(note, current) || note.live?.state !== current.live?.state;
  if (merged.live) {
    const ownLinks = edit.live ? edit.ownLinks : newLinks(loaded.body, text.body);
    if (ownLinks && !isBorrowing(access)) note.files = await filesWith(tx, note, ownLinks);
    // An open editor would have to reload, so its draft does this when it closes.
    if (isNew && !edit.live) note.live = await compacted(tx, merged.live, note.body);
  }
  if (isNew || (live && !stored)) {
    if (isPutAway(stored) && !note.deletedAt) await endLinks(tx, id);
    await overwrite(tx, id, stored ? note : standalone(note));
  }
  if (live) return { id, note: { ...asTyped.note, live } };
  return isNew && sameText(note, text) ? { id, note } : asTyped;
}

async function overwrite(tx: Transaction, id: string, note: NotePayload): Promise<SavedText> {
  await putItems(tx, [{ id, type: 'note', payload: note }]);
  return { id, note };
}
