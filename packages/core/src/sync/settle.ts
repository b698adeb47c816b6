import { markingUnlinked, withoutUnlinked } from '../attachments/linked-files';
import { mergeUnasked } from '../conflicts/auto-merge';
import type { LosingVersion } from '../conflicts/copies';
import { stateAfterEdit } from '../live/in-step';
import { mergeVersions } from '../live/merge-versions';
import type { Version } from '../model/items';
import type { NotePayload, Payload } from '../model/payloads';
import type { Transaction } from '../store/transaction';
import { commonText, merge, mergeNote } from './merge';
import { findSharedOrigin, revive } from './origins';
import type { Base } from './outbox';

/** What an item with two versions becomes, and the text that needs a conflict copy, if any does. */
export async function settle(
  tx: Transaction,
  base: Base | undefined,
  winner: Version,
  loser: Version,
): Promise<{ payload: Payload | null; lost?: LosingVersion }> {
  const sides = { base: base?.payload ?? null, mine: loser.payload, theirs: winner.payload };
  const payload = merge(winner.type, sides);
  if (winner.type !== 'note' || loser.type !== 'note' || !loser.payload || !payload)
    return { payload };
  const [theirs, mine, shared] = [winner.payload, loser.payload, sides.base as NotePayload | null];

  if (!theirs) {
    if (!base || !shared || hasComeBackSince(base, mine)) return { payload };
    const origin = { noteId: loser.id, writeId: base.writeId, text: shared };
    return { payload: await revive(tx, mine, origin) };
  }

  const start = shared
    ? commonText(shared, mine, theirs)
    : await findSharedOrigin(tx, loser.id, [mine, theirs]);
  const { note, losesMyText } = mergeNote(payload as NotePayload, { start, mine, theirs });

  const document = await mergeVersions(tx, start, theirs, mine);
  if (document) {
    // Of two new titles, history keeps the other.
    const { title } = theirs.title === start?.title ? mine : theirs;
    const hasMine = document.body !== theirs.body && mine.updatedAt > theirs.updatedAt;
    const { updatedAt } = hasMine ? mine : theirs;
    const merged = { ...note, ...document, title, updatedAt };
    const pruned = shared ? withoutUnlinked(merged, shared) : merged;
    return { payload: markingUnlinked(pruned, mine, theirs) };
  }

  const both = losesMyText ? await mergeUnasked(tx, start, mine, note) : null;
  const kept = withoutUnlinked({ ...note, ...both }, mine, theirs);
  if (theirs.live) kept.live = await stateAfterEdit(theirs.live, theirs.body, kept.body);
  // Every device that still has my document would write their text into it, and so double that.
  else if (kept.body !== mine.body) delete kept.live;
  else if (mine.live) kept.live = mine.live;
  if (!losesMyText || both) return { payload: kept };
  // Named after the write that it keeps, so two devices holding that write make one copy.
  const lost = { copyId: loser.lineage[0], noteId: loser.id, note: mine, base: start };
  return { payload: kept, lost };
}

/** If so, its text may never have been that write's. A held note's base is the deletion itself. */
function hasComeBackSince({ writeId, payload }: Base, { revivedAfter }: NotePayload): boolean {
  return revivedAfter === writeId || revivedAfter !== payload?.revivedAfter;
}
