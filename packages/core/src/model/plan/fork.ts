import { dequal } from 'dequal';
import type { Base, Pending, Version } from '../items';
import { mergeItem } from '../merge/items';
import { isPutAway, placeOf, withPlace, type NotePayload } from '../payloads';
import { sameText } from '../text';
import type { Action } from './actions';
import type { PlanTools, Trust } from './inputs';
import { findBase } from './relation';

/** Two versions of an item, neither of which builds on the other. */
export interface Fork {
  mine: Version;
  theirs: Version;
  pending: Pending | undefined;
  isBorrowed: boolean;
  trustsServer: boolean;
}

/** If there is no `merge` among the actions, the server's version is to be taken. */
export function planFork(fork: Fork, trust: Trust, tools: PlanTools): Action[] {
  const { mine, theirs, pending, isBorrowed, trustsServer } = fork;
  const base = findBase(theirs, mine, pending?.bases ?? []);
  // A reader cannot edit, and holding a deletion is no edit, so neither has anything to merge.
  if (trust.isReader || (pending?.isHeld && base?.payload === null)) return [];
  // Inside a shared notebook Trash is everyone's, so only a deletion for good is the owner's.
  const isOwnersDeletion = (it: Version) => (it.spaceId ? !it.payload : isPutAway(it.payload));
  if (isBorrowed && isOwnersDeletion(theirs)) return keepMembersEdit(fork, base);

  // The server's side wins a tie, unless it may be a replay so old that my lineage has forgotten it.
  const mayBeReplay = !trustsServer && !base?.payload && theirs.generation < mine.generation;
  const [first, second] = mayBeReplay ? [mine, theirs] : [theirs, mine];
  const sides = { base: base?.payload ?? null, theirs: first.payload, mine: second.payload };
  const merged = mergeItem(mine.type, sides, tools);
  const actions: Action[] = [];
  let { payload } = merged;
  // Only the owner moves an item to another space.
  if (payload && isBorrowed && mine.spaceId !== theirs.spaceId)
    payload = withPlace(payload, placeOf(theirs.payload));

  const wasPutAway = isPutAway(mine.payload) || isPutAway(theirs.payload);
  if (payload && wasPutAway && mine.type === 'note' && !isBorrowed) {
    // An editor must not undo the owner's deletion, but may have no copy. So the edit goes to Trash.
    if (trust.hasEditors && isOwnersDeletion(mine) && !isPutAway(base?.payload))
      payload = { ...(payload as NotePayload), deletedAt: mine.payload?.deletedAt ?? tools.now };
    if (!payload.deletedAt || !mine.payload) actions.push({ kind: 'end-links', id: mine.id });
  }

  // The copy takes the id of the write that it keeps, so two devices with that write make one copy.
  if (merged.loser)
    actions.push({ kind: 'copy', copyId: second.lineage[0], noteId: mine.id, ...merged.loser });
  // After a conflict, a new version tells other devices with the losing one that it has its copy.
  if (merged.loser || !dequal(payload, theirs.payload))
    actions.push({ kind: 'merge', payload, mine, theirs });
  return actions;
}

/** The owner's deletion stands. The member keeps whatever only their own version has. */
function keepMembersEdit({ mine, theirs }: Fork, base: Base | undefined): Action[] {
  if (mine.type !== 'note' || !mine.payload) return [];
  const { id, payload: note } = mine;
  const others = [base?.payload, theirs.payload] as (NotePayload | null | undefined)[];
  const hasNewText = !others.some((other) => other && sameText(other, note));
  return [{ kind: 'keep-privately', id, note, part: hasNewText ? 'all' : 'unsent-files' }];
}
