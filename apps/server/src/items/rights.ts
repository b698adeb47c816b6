import type { PushedItem, Refusal, Roster } from '@shn/protocol';
import type { SqlBool } from 'kysely';
import type { Tables } from '../database/schema';

/** For `LIKE`, the content of a plain item in Trash. Inside a text, these quotes would be escaped. */
export const IN_TRASH = '%"deletedAt":"%';

/** What the writer's account holds under an id. */
export interface Held {
  owner_id: string;
  type: string;
  role: Tables['memberships']['role'];
  roster: Roster | null;
  deleted: number;
  /** Known only of a plain note, and only for an editor. */
  is_trashed: SqlBool;
  is_shut: SqlBool;
  /** The key that the owner's items must be under, if encryption is on. */
  ownersKeyId: string | undefined;
}

export function isSomeoneElses(item: PushedItem, held: Held | undefined): boolean {
  return item.ownerId !== undefined || (held !== undefined && held.role !== 'owner');
}

/** Why this account may not make this write, if it may not. */
export function findRefusal(item: PushedItem, held: Held | undefined): Refusal | null {
  if (isSomeoneElses(item, held)) {
    const isEditor = held?.role === 'edit' && (item.ownerId ?? held.owner_id) === held.owner_id;
    if (!isEditor || item.deleted || item.roster || item.type !== held.type) return 'forbidden';
    if (bringsBack(item, held)) return 'forbidden';
    if (held.is_shut || item.keyId !== held.ownersKeyId) return 'keys-changed';
  }
  const roster = item.roster ?? held?.roster;
  if (!roster) return null;
  if (!canBeShared(item)) return 'invalid-request';
  if (item.keyId !== roster.seal?.keyId) return 'keys-changed';

  // Cipher text is under the key of one roster. A script that writes in the clear need name none.
  const serial = held?.roster?.serial ?? 0;
  const named = item.rosterSerial ?? (item.keyId || item.roster ? 0 : serial);
  return held && named !== serial ? 'keys-changed' : null;
}

function bringsBack({ content }: PushedItem, { deleted, is_trashed }: Held): boolean {
  const staysInTrash = typeof content === 'object' && !!content.deletedAt;
  return !!deleted || (!!is_trashed && !staysInTrash);
}

/** A member's account would lose the use of an id that the apps derive. */
export function canBeShared({ id, type }: Pick<PushedItem, 'id' | 'type'>): boolean {
  return type === 'note' && !/^(filing|00000000)-/.test(id);
}
