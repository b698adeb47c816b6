import { canBeInText, rewriteTags } from '@shn/markdown/text';
import { CoreError } from '../../model';
import { mergeByLines } from '../../model/diff/three-way';
import { editItems, sql, type Sql, type Transaction } from '../../store';
import { isFromText } from '../../store/tag-ids';
import { BORROWED_ITEMS, READ_ONLY_ITEMS } from '../../trust';

/** Takes a change back, as part of a later transaction. */
export type Reversal = (later: Transaction) => Promise<void>;

/** A tag's change reaches the text of other people's notes only if the user has agreed to that. */
export interface Reach {
  includesOthers?: boolean;
}

/** The set of notes that have one of these tags in their text. */
export const notesWithInText = (tagIds: Sql): Sql => sql`(
  SELECT id FROM notes WHERE +state != 'absent' AND row IN (
    SELECT note_row FROM note_tags WHERE tag_id IN ${tagIds} AND ${isFromText(sql`+tag_id`)}))`;

export const outOfReach = ({ includesOthers }: Reach): Sql =>
  includesOthers ? READ_ONLY_ITEMS : BORROWED_ITEMS;

/** Gives each `#tag` in these notes the name that `nameFor` answers; null removes it. */
export async function rewriteInText(
  tx: Transaction,
  noteIds: string[],
  nameFor: (name: string) => string | null,
): Promise<{ editedNotes: number; reverse: Reversal }> {
  const edits = new Map<string, { before: string; after: string }>();
  await editItems(tx, 'note', noteIds, (note, id) => {
    const after = rewriteTags(note.body, (name) => {
      const next = nameFor(name);
      if (next !== null && !canBeInText(next)) throw new CoreError('tag-not-for-text');
      return next;
    });
    if (after !== note.body) edits.set(id, { before: note.body, after });
    note.body = after;
  });

  const reverse: Reversal = async (later) => {
    const closed = new Set(await later.ids(READ_ONLY_ITEMS));
    const ids = [...edits.keys()].filter((id) => !closed.has(id));
    await editItems(later, 'note', ids, (note, id) => {
      const { before = '', after = '' } = edits.get(id) ?? {};
      const text = (body: string) => ({ title: '', body });
      // What was written since stays. A note in which the same line has changed again is left alone.
      const merged = mergeByLines(text(after), text(note.body), text(before));
      if (!merged.overlaps) note.body = merged.body;
    });
  };
  return { editedNotes: edits.size, reverse };
}
