import { dequal } from 'dequal';
import type { Content } from '../model/items';
import type { FilingPayload, NotePayload, Payload } from '../model/payloads';
import { sameText, type NoteText } from '../model/text';

/** Two versions of one item, and the one they share. `base` is null when none is known. */
export interface Sides<Value> {
  base: Value | null;
  mine: Value;
  theirs: Value;
}

export interface MergedNote {
  note: NotePayload;
  /** Both sides changed the text: `note` has theirs, and mine needs a conflict copy. */
  losesMyText: boolean;
}

/**
 * Combines two versions that were made without knowledge of each other. Uses no clock. A note's text
 * and files are left to `mergeNote`.
 */
export function merge(
  type: Content['type'],
  { base, mine, theirs }: Sides<Payload | null>,
): Payload | null {
  if (!mine || !theirs) {
    const survivor = mine ?? theirs;
    // An edit beats a delete that did not see it.
    return survivor && wasEdited(base, survivor) ? survivor : null;
  }

  const sides = { base, mine, theirs };
  const payload = mergeFields(sides);
  const isKept = (side: Payload) => !side.deletedAt && wasEdited(base, side);
  if (payload.deletedAt && (isKept(mine) || isKept(theirs))) payload.deletedAt = null;

  if (type === 'filing') payload.tagIds = mergeTags(sides as Sides<FilingPayload>);
  return payload;
}

/** Whether `side` changed anything, apart from moving the item to Trash. */
function wasEdited(base: Payload | null, side: Payload): boolean {
  return !base || !dequal(base, side.deletedAt ? { ...side, deletedAt: base.deletedAt } : side);
}

/** Each field comes from the side that changed it; if both did, from the one the server has. */
function mergeFields({ base, mine, theirs }: Sides<Payload>): Payload {
  const fields = Object.keys({ ...mine, ...theirs }).map((key) => [
    key,
    dequal(theirs[key], base?.[key]) ? mine[key] : theirs[key],
  ]);
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined)) as Payload;
}

/**
 * The text that both sides started from, if that is known. While I restored a note from Trash, it may
 * have expired there, and been revived by a device that never had the text which I restored.
 */
export function commonText(
  base: NotePayload,
  mine: NotePayload,
  theirs: NotePayload,
): NotePayload | null {
  if (!base.deletedAt || mine.deletedAt || theirs.revivedAfter === base.revivedAfter) return base;
  return theirs.title.includes(base.title) && theirs.body.includes(base.body) ? base : null;
}

/** Completes a note's merged fields. `start` is the text that both sides began with, if it is known. */
export function mergeNote(
  { revivedFrom: _, ...fields }: NotePayload,
  { start, mine, theirs }: { start: NoteText | null; mine: NotePayload; theirs: NotePayload },
): MergedNote {
  const isUnchanged = (side: NotePayload) => start !== null && sameText(start, side);
  const { title, body, updatedAt } = isUnchanged(theirs) ? mine : theirs;
  // It tells where a text came from, so it goes with that text.
  const { revivedFrom } = sameText({ title, body }, theirs) ? theirs : mine;
  // Whichever text wins must find its files.
  const files = [
    ...new Map([...mine.files, ...theirs.files].map((file) => [file.id, file])).values(),
  ];
  const folded = mine.foldedIds &&
    theirs.foldedIds && { foldedIds: [...new Set([...theirs.foldedIds, ...mine.foldedIds])] };
  return {
    note: {
      ...fields,
      ...folded,
      ...(revivedFrom && { revivedFrom }),
      title,
      body,
      updatedAt,
      files,
    },
    losesMyText: !isUnchanged(mine) && !isUnchanged(theirs) && !sameText(mine, theirs),
  };
}

function mergeTags({ base, mine, theirs }: Sides<FilingPayload>): string[] {
  const wasRemoved = (id: string) =>
    base?.tagIds.includes(id) && !(mine.tagIds.includes(id) && theirs.tagIds.includes(id));
  return [...new Set([...theirs.tagIds, ...mine.tagIds])].filter((id) => !wasRemoved(id));
}
