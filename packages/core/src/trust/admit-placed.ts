import type { Item } from '@shn/protocol';
import type { Admission, Reading } from './admit';
import type { Keys } from './keychain';
import { isHijack, isSignedByOwner, type Knowledge } from './knowledge';
import { isBorrowing, type Access } from './access';

/**
 * Decides under which key an item in a shared notebook must open. `space` is what the device believes
 * of that notebook, and `reading` what came of it if it arrived along with the item.
 */
export function admitPlaced(
  item: Item,
  { access: space, reading }: Partial<Admission>,
  keys: Keys,
  knowledge: Knowledge,
): Reading {
  if (item.type !== 'note' && item.type !== 'notebook') return 'tampered';
  if (knowledge.notes.has(item.spaceId ?? '')) return 'tampered';
  if (reading === 'locked') return 'locked';
  if (!space || space.role === 'revoked') return 'awaits-owner';
  if (isForgedMove(item, space, keys, knowledge)) return 'tampered';

  const isOwner = space.role === 'owner';
  const seal = space.roster?.seal;
  if (!item.cipherText) return isOwner ? 'own' : seal ? 'awaits-owner' : 'plain';
  const spaceKey = Object.hasOwn(space.epochs, item.epoch ?? '') && space.epochs[item.epoch ?? ''];
  if (spaceKey) return { spaceKey };
  // A roster carries every former key that its owner's present master key has sealed.
  const shouldOpen = typeof reading === 'object' && item.keyId === seal?.keyId;
  return shouldOpen ? 'tampered' : isOwner ? 'unverified' : 'awaits-owner';
}

/** Whether no owner could have moved the item to `space` from where this device has it. */
function isForgedMove({ id }: Item, space: Access, keys: Keys, knowledge: Knowledge): boolean {
  const known = knowledge.accesses.get(id);
  if (known?.spaceId === space.spaceId) return false;
  if (space.role === 'owner' || !space.roster) return isBorrowing(known);
  if (isHijack(id, space.roster, keys, knowledge)) return true;
  const isDecrypted = isBorrowing(known) && !!known?.roster?.seal && !space.roster.seal;
  return isDecrypted && !isSignedByOwner(space.spaceId, space.roster, keys, knowledge);
}
