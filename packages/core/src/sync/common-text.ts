import type { NotePayload } from '../model/payloads';
import type { NoteText } from '../model/text';
import type { Transaction } from '../store/transaction';
import type { Base } from './outbox';

/** The text that two versions of a note both started from, if that is known. */
export function commonText(
  tx: Transaction,
  shared: Base | undefined,
  mine: NotePayload,
  theirs: NotePayload,
): NoteText | null {
  if (!shared) return null;
  const base = shared.payload as NotePayload | null;
  if (!base) {
    // Each came back from a deletion. If they began alike, one of them may still have that text.
    if (mine.revivedFrom !== theirs.revivedFrom) return null;
    return [mine, theirs].find((side) => tx.digestOf(side) === side.revivedFrom) ?? null;
  }
  if (!base.deletedAt || mine.deletedAt || theirs.revivedAfter === base.revivedAfter) return base;
  // While I restored it from Trash it expired there, and came back from a device that may never
  // have had the text which I restored.
  return theirs.title.includes(base.title) && theirs.body.includes(base.body) ? base : null;
}
