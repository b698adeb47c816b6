import { dequal } from 'dequal';
import type { FilingPayload, ItemType, Payload } from '../payloads';
import type { Sides } from './text';

/** Merges two payloads field by field, with no use of a clock. Null stands for a tombstone. */
export function mergeFields(
  type: ItemType,
  { base, mine, theirs }: Sides<Payload | null>,
): Payload | null {
  if (!mine || !theirs) {
    const survivor = mine ?? theirs;
    // An edit beats a deletion that did not see it.
    return survivor && wasEdited(base, survivor) ? survivor : null;
  }

  const fields = Object.keys({ ...mine, ...theirs }).map((key) => [
    key,
    dequal(theirs[key], base?.[key]) ? mine[key] : theirs[key],
  ]);
  const payload = Object.fromEntries(fields.filter(([, value]) => value !== undefined)) as Payload;
  const isInUse = (side: Payload) => !side.deletedAt && wasEdited(base, side);
  if (payload.deletedAt && (isInUse(mine) || isInUse(theirs))) payload.deletedAt = null;
  if (type === 'filing') payload.tagIds = mergeTags({ base, mine, theirs } as Sides<FilingPayload>);
  return payload;
}

/** Whether `side` changed anything, apart from moving the item to Trash. */
function wasEdited(base: Payload | null, side: Payload): boolean {
  return !base || !dequal(base, side.deletedAt ? { ...side, deletedAt: base.deletedAt } : side);
}

function mergeTags({ base, mine, theirs }: Sides<FilingPayload>): string[] {
  const wasRemoved = (id: string) =>
    base?.tagIds.includes(id) && !(mine.tagIds.includes(id) && theirs.tagIds.includes(id));
  return [...new Set([...theirs.tagIds, ...mine.tagIds])].filter((id) => !wasRemoved(id));
}
