import { filesWith, newLinks, withoutUnlinked } from '../attachments/linked-files';
import { mergeUnasked } from '../conflicts/auto-merge';
import { createConflictCopy, findCopyHolding } from '../conflicts/copies';
import { compacted, stateAfterEdit } from '../live/in-step';
import { mergeVersions } from '../live/merge-versions';
import { checkTitle } from '../model/names';
import type { LiveState, NotePayload } from '../model/payloads';
import { sameText, withUnixLineEnds, type NoteText } from '../model/text';
import { endLinks } from '../publishing/link-rows';
import { isPutAway } from '../sharing/put-away';
import { isGuest, loadStanding, mayWrite } from '../sharing/standing';
import { keepPrivately } from '../sharing/withdraw';
import { loadPayload } from '../store/item-rows';
import type { Transaction } from '../store/transaction';
import { findJustDeleted } from '../sync/deletion-guard';
import { revive, type Origin } from '../sync/origins';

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
  // An edit beats a delete that did not see it.
  const stored = await loadPayload(tx, 'note', id);
  const current = stored ?? loaded;
  const edited = (note: NotePayload): NotePayload => ({
    ...note,
    ...text,
    updatedAt: tx.now,
    deletedAt: loaded.deletedAt && note.deletedAt,
  });
  // With no stored version under it, nothing else would notice a link that this edit has removed.
  const apart = (note: NotePayload) => withoutUnlinked(note, loaded);
  const save = async (note: NotePayload) => {
    if (isPutAway(stored) && !note.deletedAt) await endLinks(tx, id);
    return overwrite(
      tx,
      id,
      stored ? note : await revive(tx, apart(note), await originOf(tx, edit)),
    );
  };

  // What the editor shows. If the stored text differs from it, the draft is offered that next.
  const asTyped = { id, note: { ...loaded, ...text } };
  if (sameText(loaded, text) && !edit.live) return asTyped;
  const standing = await loadStanding(tx, id);
  if (!mayWrite(standing) || (isGuest(standing) && isPutAway(stored))) {
    if (sameText(loaded, text)) return asTyped;
    return keepPrivately(tx, id, apart(edited(loaded)), mayWrite(standing) ? 'deleted' : 'ended');
  }

  const read = edit.live ?? loaded.live;
  if (read && current.live) {
    const live = edit.live ?? (await stateAfterEdit(read, loaded.body, text.body));
    const typed = { ...asTyped.note, live };
    const title = text.title === loaded.title ? current.title : text.title;
    const merged = {
      ...edited(current),
      ...(await mergeVersions(tx, loaded, current, typed)),
      title,
    };
    const ownLinks = edit.live ? edit.ownLinks : newLinks(loaded.body, text.body);
    if (ownLinks && !isGuest(standing)) merged.files = await filesWith(tx, merged, ownLinks);
    const isNew = merged.live?.state !== current.live.state || title !== current.title;
    // An open editor would have to reload, so its draft does this when it closes.
    if (isNew && merged.live && !edit.live)
      merged.live = await compacted(tx, merged.live, merged.body);
    if (isNew || !stored) await save(merged);
    return { id, note: typed };
  }

  if (sameText(current, text) || sameText(loaded, text)) return asTyped;
  if (sameText(current, loaded)) return save(edited(current));

  // Sync may just have moved the loaded text to a conflict copy; the typing belongs with it.
  const copy = await findCopyHolding(tx, id, loaded);
  if (copy) {
    const title = text.title === loaded.title ? copy.note.title : text.title;
    return overwrite(tx, copy.id, { ...edited(copy.note), title });
  }

  const both = await mergeUnasked(tx, loaded, text, current);
  if (both) return save({ ...edited(current), ...both }).then(() => asTyped);
  return createConflictCopy(tx, {
    copyId: tx.newId(),
    noteId: id,
    note: apart(edited(loaded)),
    base: loaded,
  });
}

/** An editor that was behind, or stayed open for long, came from a write that this device cannot name. */
async function originOf(tx: Transaction, { id, loaded }: TextEdit): Promise<Origin> {
  const deleted = await findJustDeleted(tx, id);
  if (deleted && sameText(deleted.text, loaded)) return deleted;
  return { noteId: id, writeId: tx.newId(), text: loaded };
}

async function overwrite(tx: Transaction, id: string, note: NotePayload): Promise<SavedText> {
  await tx.put([{ id, type: 'note', payload: note }]);
  return { id, note };
}
