import { sameText, type Content, type NotePayload } from '../../model';
import { authorOf } from '../../model/past-text';
import type { Hooks } from '../../store/transaction';
import { readOwner } from '../../trust';

/** A note says who last changed its text, so that whichever device replaces that can name them. */
export function withAuthors(device: string): Hooks['editRules'][number] {
  return async (tx, edits, before) => {
    if (!edits.some(({ type }) => type === 'note')) return edits;
    const me = { email: (await readOwner(tx))?.email.toLowerCase() ?? null, device };
    return edits.map((edit): Content => {
      if (edit.type !== 'note' || !edit.payload) return edit;
      const old = before.get(edit.id)?.payload as NotePayload | null | undefined;
      const author = old && sameText(old, edit.payload) ? authorOf(old) : me;
      if (!author) return edit;
      const editedBy = { ...author, at: edit.payload.updatedAt };
      return { ...edit, payload: { ...edit.payload, editedBy } };
    });
  };
}
