import type { PushedItem, Refusal, Roster } from '@shn/protocol';
import { canBeShared, type ItemState } from '../tables/items';

/** The stored item that a write would replace. */
export interface Current extends Omit<ItemState, 'roster'> {
  roster: Roster | null;
  /** The key that the owner's items must be under, if encryption is on. */
  ownersKeyId: string | undefined;
}

export function isSomeoneElses(item: PushedItem, current: Current | undefined): boolean {
  return item.ownerId !== undefined || (current !== undefined && current.role !== 'owner');
}

/** Why this account may not make this write, if it may not. */
export function findRefusal(item: PushedItem, current: Current | undefined): Refusal | null {
  if (isSomeoneElses(item, current)) {
    const isEditor =
      current?.role === 'edit' && (item.ownerId ?? current.owner_id) === current.owner_id;
    if (!isEditor || item.deleted || item.roster || item.type !== current.type) return 'forbidden';
    if (bringsBack(item, current)) return 'forbidden';
    if (current.is_shut || item.keyId !== current.ownersKeyId) return 'keys-changed';
  }
  const roster = item.roster ?? current?.roster;
  if (!roster) return null;
  if (!canBeShared(item)) return 'invalid-request';
  if (item.keyId !== roster.seal?.keyId) return 'keys-changed';

  // Cipher text is under the key of one roster. A script that writes in the clear need name none.
  const serial = current?.roster?.serial ?? 0;
  const named = item.rosterSerial ?? (item.keyId || item.roster ? 0 : serial);
  return current && named !== serial ? 'keys-changed' : null;
}

function bringsBack({ content }: PushedItem, { deleted, is_trashed }: Current): boolean {
  const staysInTrash = typeof content === 'object' && !!content.deletedAt;
  return !!deleted || (!!is_trashed && !staysInTrash);
}
