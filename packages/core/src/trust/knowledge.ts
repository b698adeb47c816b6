import { isPlainnessSigned, isRosterSigned } from '@shn/crypto';
import type { Item, Roster } from '@shn/protocol';
import { hasFixedId, idsOf, isFilingId } from '../model';
import { ALL_ITEMS, among, itemsWhere, setOf, sql, type Queries } from '../store';
import { readOwner } from './account';
import type { Keys } from './keychain';
import { hasChangedKeys, loadPins, type Pins } from './pins';
import { isBorrowing, type Access } from './access';
import { loadAccesses, loadRosters } from './rosters';

/** What the device knows that bears on who may see some arriving items. */
export interface Knowledge {
  userId: string | undefined;
  /** By item, the space that the device's own version of it is in. */
  accesses: Map<string, Access>;
  /** The items' own rosters, and those of the shared notebooks that they claim to be in. */
  rosters: Map<string, Access>;
  pins: Pins;
  /** Those of the shared items that it has a version of. */
  present: Set<string>;
  /** Those of the spaces that they claim to be in which are notes, and so hold nothing. */
  notes: Set<string>;
}

export async function gatherKnowledge(db: Queries, items: Item[]): Promise<Knowledge> {
  // What was fetched while locked may be unlocked after signing out.
  const userId = (await readOwner(db))?.userId ?? undefined;
  const shared = setOf(idsOf(items.filter(({ roster, spaceId }) => roster ?? spaceId)));
  const spaceIds = new Set(items.flatMap(({ spaceId }) => spaceId ?? []));
  return {
    userId,
    accesses: await loadAccesses(db, idsOf(items)),
    rosters: await loadRosters(db, [...idsOf(items), ...spaceIds]),
    pins: await loadPins(db, userId ?? ''),
    present: new Set(await db.ids(among(shared, ALL_ITEMS))),
    notes: new Set([
      ...idsOf(items.filter(({ id, type }) => type === 'note' && spaceIds.has(id))),
      ...(await db.ids(itemsWhere(sql`id IN ${setOf([...spaceIds])} AND type = 'note'`))),
    ]),
  };
}

/**
 * Taking an item that the device has for one of this roster's owner would send its next edit to them.
 * So would taking one whose id the device derives when it first needs that item.
 */
export function isHijack(id: string, { owner }: Roster, keys: Keys, knowledge: Knowledge): boolean {
  if (hasFixedId(id) || isFilingId(id)) return true;
  const known = knowledge.accesses.get(id);
  if (!knowledge.present.has(id)) return false;
  return isBorrowing(known) ? known?.roster?.owner.email !== owner.email : keys.state.isRequired;
}

/** Whether its owner has signed this roster or, if it is plain, said that the space was so after it was last known sealed. */
export function isSignedByOwner(
  spaceId: string,
  roster: Roster,
  { primitives }: Keys,
  { pins, rosters }: Knowledge,
): boolean {
  const { owner, seal, plainAt } = roster;
  if (isRosterSigned(primitives, spaceId, roster)) return !hasChangedKeys(pins, owner);
  const known = rosters.get(spaceId)?.roster;
  if (seal || !plainAt || (known?.seal && plainAt.serial <= known.serial)) return false;
  const signer = { ...owner, publicKeys: plainAt.publicKeys };
  return isPlainnessSigned(primitives, spaceId, plainAt) && !hasChangedKeys(pins, signer);
}
