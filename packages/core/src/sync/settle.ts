import { mergeUnasked } from '../conflicts/auto-merge';
import type { LosingVersion } from '../conflicts/copies';
import { mergeDocuments, stateWithBody } from '../live/in-step';
import type { Version } from '../model/items';
import type { NotePayload, Payload } from '../model/payloads';
import type { Transaction } from '../store/transaction';
import { commonText, merge } from './merge';

/** What an item with two versions becomes, and the text that needs a conflict copy, if any does. */
export async function settle(
  tx: Transaction,
  base: Payload | null,
  winner: Version,
  loser: Version,
): Promise<{ payload: Payload | null; lost?: LosingVersion }> {
  const { payload, losesMyText } = merge(winner.type, {
    base,
    mine: loser.payload,
    theirs: winner.payload,
  });
  if (winner.type !== 'note' || loser.type !== 'note' || !winner.payload || !loser.payload)
    return { payload };
  const [theirs, note, fields] = [winner.payload, loser.payload, payload as NotePayload];
  const start = commonText({ base: base as NotePayload | null, mine: note, theirs });

  const document = await mergeDocuments(theirs, note);
  if (document) {
    // Of two new titles, history keeps the other.
    const { title } = theirs.title === start?.title ? note : theirs;
    const hasMine = document.body !== theirs.body && note.updatedAt > theirs.updatedAt;
    const { updatedAt } = hasMine ? note : theirs;
    return { payload: { ...fields, ...document, title, updatedAt } };
  }

  const both = losesMyText ? await mergeUnasked(tx, start, note, fields) : null;
  const kept = { ...fields, ...both };
  const live = theirs.live ?? note.live;
  if (live) kept.live = await stateWithBody(live, kept.body);
  if (!losesMyText || both) return { payload: kept };
  // Named after the write that it keeps, so two devices holding that write make one copy.
  return { payload: kept, lost: { copyId: loser.lineage[0], noteId: loser.id, note, base: start } };
}
