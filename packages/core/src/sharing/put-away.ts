// An edit beats a deletion that did not see it, but it gives nobody access back: a member's edit does
// not bring the owner's note back, and the owner's own brings it back without its public links.
import type { Version } from '../model/items';
import type { NotePayload, Payload } from '../model/payloads';
import { sameText } from '../model/text';
import { endLinks } from '../publishing/link-rows';
import type { Transaction } from '../store/transaction';
import type { Base } from '../sync/outbox';
import { loadStanding, membersOf } from './standing';
import { keepPrivately, keepUnsentFiles } from './withdraw';

/** Whether an item is in Trash or deleted for good. */
export const isPutAway = (payload?: Payload | null): boolean => !payload || !!payload.deletedAt;

interface Sides {
  base: Base | undefined;
  mine: Version;
  theirs: Version;
}

/** For a member who is about to take the owner's deletion: keeps what only their version has. */
export async function keepUnsentEdit(
  tx: Transaction,
  { base, mine, theirs }: Sides,
): Promise<void> {
  if (mine.type !== 'note' || !mine.payload) return;
  const note = mine.payload;
  const others = [base?.payload, theirs.payload] as (NotePayload | null | undefined)[];
  const isElsewhere = others.some((other) => other && sameText(other, note));
  await (isElsewhere ? keepUnsentFiles : keepPrivately)(tx, mine.id, note, 'deleted');
}

/** For the owner: what a merge that came to `merged` is to store. */
export async function limitComeback(
  tx: Transaction,
  { base, mine, theirs }: Sides,
  merged: Payload | null,
): Promise<Payload | null> {
  if (mine.type !== 'note' || !merged) return merged;
  const isMineAway = isPutAway(mine.payload);
  if (!isMineAway && !isPutAway(theirs.payload)) return merged;

  const hasEditors = membersOf(await loadStanding(tx, mine.id)).some(
    (it) => it.permission === 'edit',
  );
  // The server took that edit first, and its author may hold no copy. So it is kept, in Trash.
  const staysAway = isMineAway && hasEditors && base && !isPutAway(base.payload);
  const deletedAt = staysAway ? (mine.payload?.deletedAt ?? tx.now) : merged.deletedAt;
  if (!deletedAt || !mine.payload) await endLinks(tx, mine.id);
  return { ...merged, deletedAt } as Payload;
}
