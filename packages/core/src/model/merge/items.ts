import { markingUnlinked, withoutUnlinked } from '../file-links';
import type { ItemType, NotePayload, Payload } from '../payloads';
import { sameText, type NoteText } from '../text';
import { mergeFields } from './fields';
import { mergeText, type MergeTools, type Sides } from './text';

export interface Merged {
  payload: Payload | null;
  /** My version of a note, if its text is not in `payload`, and the text that both sides began with. */
  loser?: { note: NotePayload; base: NoteText | null };
}

/** What an item with two versions becomes. */
export function mergeItem(type: ItemType, sides: Sides<Payload | null>, tools: MergeTools): Merged {
  const payload = mergeFields(type, sides);
  if (type !== 'note' || !payload || !sides.mine || !sides.theirs) return { payload };
  return mergeNote(payload as NotePayload, sides as Sides<NotePayload>, tools);
}

/** Adds text, files and document to a note's merged fields. */
function mergeNote(fields: NotePayload, sides: Sides<NotePayload>, tools: MergeTools): Merged {
  const { mine, theirs } = sides;
  const base = baseOfText(sides);
  const text = mergeText({ base, mine, theirs }, tools);
  const { title, body } = text ?? theirs;
  const isDatedAsMine = text?.live
    ? body !== theirs.body && mine.updatedAt > theirs.updatedAt
    : base && sameText(base, theirs);
  const { updatedAt, editedBy } = isDatedAsMine ? mine : theirs;
  const files = new Map([...mine.files, ...theirs.files].map((file) => [file.id, file]));
  const note = { ...fields, title, body, updatedAt, files: [...files.values()] };
  if (editedBy) note.editedBy = editedBy;
  if (mine.foldedIds && theirs.foldedIds)
    note.foldedIds = [...new Set([...theirs.foldedIds, ...mine.foldedIds])];

  if (text?.live) {
    const pruned = sides.base ? withoutUnlinked(note, sides.base) : note;
    return { payload: markingUnlinked({ ...pruned, live: text.live }, mine, theirs) };
  }

  const payload = withoutUnlinked(note, mine, theirs);
  if (theirs.live) payload.live = tools.documents().afterEdit(theirs.live, theirs.body, body);
  // With my document beside another text, each device would write that text into it, and double it.
  else if (body !== mine.body) delete payload.live;
  else if (mine.live) payload.live = mine.live;
  return text ? { payload } : { payload, loser: { note: mine, base } };
}

/**
 * The base, unless their text cannot have come from it. Say I restored a note from Trash, while
 * elsewhere it expired and was revived from an older text. A merge against the base would then take
 * the lines which that text lacks for a deletion.
 */
function baseOfText({ base, mine, theirs }: Sides<NotePayload>): NotePayload | null {
  if (!base?.deletedAt || mine.deletedAt || theirs.revivedAfter === base.revivedAfter) return base;
  return theirs.title.includes(base.title) && theirs.body.includes(base.body) ? base : null;
}
