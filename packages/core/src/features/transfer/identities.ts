import { fingerprint } from '@shn/formats';
import { isFilingId, noteIdOf } from '../../model';
import { ALL_ITEMS, DeviceValue, fieldOf, itemsWhere, sql } from '../../store';
import type { Queries, Transaction } from '../../store';
import { BORROWED_ITEMS } from '../../trust';

/** How ids here relate to the ids that notes and notebooks have in exports. */
export interface Identities {
  /** The id that an item is exported under. */
  outward: Map<string, string>;
  /** The item that an id in an export stands for. It may have been deleted since. */
  inward: Map<string, string>;
  /** The items that exist, in Trash or outside it. */
  present: Set<string>;
}

/**
 * An imported item goes by its source's id for ever, and any other by one derived from its own, so
 * it is known again after any number of exports and imports. A note's `sourceId` is in its filing,
 * which stays private when the note is shared, and outlives the note.
 */
export async function loadIdentities(db: Queries): Promise<Identities> {
  const present = await db.column<string>(
    sql`SELECT id FROM notes WHERE state != 'absent' UNION ALL SELECT id FROM notebooks`,
  );
  // Someone else's note may be out of sight too, but its id is not this account's to write under.
  const deleted = await db.column<string>(sql`
    SELECT id FROM notes
    WHERE state = 'absent' AND +id IN ${ALL_ITEMS} AND id NOT IN ${BORROWED_ITEMS}`);
  const imported = await db.all<{ id: string; sourceId: string | null }>(sql`
    SELECT id, ${fieldOf(sql`item.id`, 'sourceId')} AS sourceId
    FROM ${itemsWhere(sql`type IN ('filing', 'notebook')`)} AS item`);
  const sourceIds = new Map(
    imported.map(({ id, sourceId }) => [isFilingId(id) ? noteIdOf(id) : id, sourceId]),
  );

  const [outward, inward] = [new Map<string, string>(), new Map<string, string>()];
  const ids = [...present, ...deleted];
  const isImported = (id: string) => !!sourceIds.get(id);
  for (const id of [...ids.filter((id) => !isImported(id)), ...ids.filter(isImported)]) {
    // Two devices may each have imported the same file, or its original may be shared with this account.
    const sourceId = sourceIds.get(id) ?? '';
    const isFree = /^[0-9a-f]{32}$/.test(sourceId) && !inward.has(sourceId);
    const exported = isFree ? sourceId : fingerprint(id);
    outward.set(id, exported);
    inward.set(exported, id);
  }
  return { outward, inward, present: new Set(present) };
}

const importSalt = new DeviceValue<string>('import-salt');

/**
 * Mints ids that no other device would, but the same ones each time. An import that stops early
 * leaves links to notes that it never reached, and the next run must give those notes those ids.
 */
export async function idMinter(tx: Transaction): Promise<(sourceId: string) => string> {
  const salt = (await importSalt.get(tx)) ?? tx.newId();
  await importSalt.set(tx, salt);
  return (sourceId) =>
    fingerprint(salt, sourceId).replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
