import { dequal } from 'dequal';
import { withoutCut } from '../file-links';
import { placeOf, withPlace } from '../payloads';
import type { FilingPayload, ItemType, NotePayload, Payload, Place } from '../payloads';
import type { Sides } from './text';

/** Merges two payloads field by field, with no use of a clock. Null stands for a tombstone. */
export function mergeFields(
  type: ItemType,
  { base, mine, theirs }: Sides<Payload | null>,
): Payload | null {
  if (!mine || !theirs) {
    const survivor = mine ?? theirs;
    // An edit beats a deletion that did not see it.
    return survivor && wasEdited(type, base, survivor) ? survivor : null;
  }

  const fields = Object.keys({ ...mine, ...theirs }).map((key) => [
    key,
    dequal(theirs[key], base?.[key]) ? mine[key] : theirs[key],
  ]);
  const payload = Object.fromEntries(fields.filter(([, value]) => value !== undefined)) as Payload;
  const isInUse = (side: Payload) => !side.deletedAt && wasEdited(type, base, side);
  if (payload.deletedAt && (isInUse(mine) || isInUse(theirs))) payload.deletedAt = null;
  // Moving an item into a shared notebook empties this field, and must not beat a move to a private one.
  const parent = type === 'filing' ? 'notebookId' : 'parentId';
  if (payload[parent] === null && mine[parent] !== base?.[parent]) payload[parent] = mine[parent];
  if (type === 'filing') {
    const filings = { base, mine, theirs } as Sides<FilingPayload>;
    payload.tagIds = mergeSet('tagIds', filings);
    if (mine.movedInto ?? theirs.movedInto) payload.movedInto = mergeSet('movedInto', filings);
  }
  return withPlace(payload, mergePlaces({ base, mine, theirs }));
}

/**
 * A move to another space beats a move within one. Where the sides chose different spaces, the item
 * is in neither, so that no text reaches people whom its writer did not choose.
 */
function mergePlaces({ base, mine, theirs }: Sides<Payload>): Place | undefined {
  const [was, my, their] = [placeOf(base), placeOf(mine), placeOf(theirs)];
  if (my?.spaceId === their?.spaceId) return dequal(their, was) ? my : their;
  if (!base) return undefined;
  return was?.spaceId === my?.spaceId ? their : was?.spaceId === their?.spaceId ? my : undefined;
}

/** Whether `side` changed anything, apart from moving the item, to Trash too, or sharing it. */
function wasEdited(type: ItemType, base: Payload | null, side: Payload): boolean {
  if (!base) return true;
  // Sharing saves a note with a new or salted document. What is typed in one shows in the body too.
  const contentOf = (payload: Payload) => ({
    ...(type === 'note' ? withoutCut(payload as NotePayload) : payload),
    ...{ live: null, place: null, conflictBase: null },
  });
  const untrashed = side.deletedAt ? { ...side, deletedAt: base.deletedAt } : side;
  return !dequal(contentOf(base), contentOf(untrashed as Payload));
}

function mergeSet(field: 'tagIds' | 'movedInto', sides: Sides<FilingPayload>): string[] {
  const [base = [], mine = [], theirs = []] = [
    sides.base?.[field],
    sides.mine[field],
    sides.theirs[field],
  ];
  const wasRemoved = (id: string) =>
    base.includes(id) && !(mine.includes(id) && theirs.includes(id));
  return [...new Set([...theirs, ...mine])].filter((id) => !wasRemoved(id));
}
