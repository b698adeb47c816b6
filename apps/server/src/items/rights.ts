import type { PushedItem, Refusal, Roster } from '@shn/protocol';
import { membersOf } from '../shares/members';
import { canBeShared, type ItemState } from '../tables/items';

/** A stored item, as the writer sees it. */
export interface Stored extends ItemState {
  parsedRoster: Roster | null;
  /** The key that the owner's items must be under, if encryption is on. */
  ownersKeyId: string | undefined;
}

/** A write, and what it is judged against. */
export interface Write {
  item: PushedItem;
  /** The item that it would replace. */
  current: Stored | undefined;
  /** The shared notebook that it would be in. `space` is undefined if the writer sees none of that id. */
  spaceId: string | null;
  space: Stored | undefined;
  /** That notebook's owner sees an item under this id. */
  isIdInUse: boolean;
}

export function isSomeoneElses({ item, current, space }: Write): boolean {
  return item.ownerId !== undefined || [current, space].some((it) => it && it.role !== 'owner');
}

/** Why this account may not make this write, if it may not. */
export function findRefusal(write: Write): Refusal | null {
  const refusal = isSomeoneElses(write) ? refuseMember(write) : refuseOwner(write);
  return refusal ?? (write.spaceId ? refusePlaced(write) : refuseRostered(write));
}

/** A note reaches its members unasked, so it must not turn into a notebook once it has. */
function refuseOwner({ item, current }: Write): Refusal | null {
  return current?.parsedRoster && item.type !== current.type ? 'invalid-request' : null;
}

/** An editor changes an item where it is, or adds a new one to a shared notebook. */
function refuseMember({ item, current, spaceId, space, isIdInUse }: Write): Refusal | null {
  const seat = current ?? space;
  const isEditor = seat?.role === 'edit' && (item.ownerId ?? seat.owner_id) === seat.owner_id;
  if (!isEditor || item.deleted || item.roster) return 'forbidden';
  const isAllowed = current
    ? item.type === current.type && spaceId === current.space_id && !bringsBack(item, current)
    : !isIdInUse && !seat.deleted && !seat.space_id;
  if (!isAllowed) return 'forbidden';
  return seat.is_shut || item.keyId !== seat.ownersKeyId ? 'keys-changed' : null;
}

/** Editors restore from Trash inside a shared notebook, but not the shared note or notebook itself. */
function bringsBack({ content }: PushedItem, { deleted, is_trashed, space_id }: Stored): boolean {
  const staysInTrash = typeof content === 'object' && !!content.deletedAt;
  return !!deleted || (!space_id && !!is_trashed && !staysInTrash);
}

function refusePlaced({ item, current, spaceId, space }: Write): Refusal | null {
  if (!canBeShared(item) || item.roster || spaceId === item.id) return 'invalid-request';
  if (!space?.parsedRoster) return 'keys-changed';
  if (space.type !== 'notebook') return 'invalid-request';
  const { seal } = space.parsedRoster;
  if (item.keyId !== seal?.keyId || item.epoch !== seal?.epoch) return 'keys-changed';
  // Moving in ends the item's own shares, so the writer must have seen them.
  const hasShares = current && membersOf(current).length > 0;
  return hasShares && item.rosterSerial !== current.parsedRoster?.serial ? 'keys-changed' : null;
}

function refuseRostered({ item, current }: Write): Refusal | null {
  const roster = item.roster ?? current?.parsedRoster;
  if (!roster) return null;
  if (!canBeShared(item)) return 'invalid-request';
  if (item.keyId !== roster.seal?.keyId) return 'keys-changed';

  // Cipher text is under the key of one roster. A script that writes in the clear need name none.
  const serial = current?.parsedRoster?.serial ?? 0;
  const named = item.rosterSerial ?? (item.keyId || item.roster ? 0 : serial);
  return current && named !== serial ? 'keys-changed' : null;
}
