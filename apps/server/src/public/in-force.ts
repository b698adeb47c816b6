import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import type { Db, Tables } from '../database/schema';
import { readActiveKeyId } from '../encryption/keyring';
import { isShut } from '../shares/shut-notes';

type Terms = Pick<Tables['links'], 'owner_id' | 'key_id' | 'expires_at'>;

/**
 * Each link beside its note, unless that is deleted or shut, or its owner is disabled. The rows
 * hold what `isInForce` needs.
 */
export function linksWithNotes(db: Db): SelectQueryBuilder<Tables, 'links' | 'items', Terms> {
  return db
    .selectFrom('links')
    .innerJoin('items', (join) =>
      join.onRef('items.owner_id', '=', 'links.owner_id').onRef('items.id', '=', 'links.item_id'),
    )
    .select(['links.owner_id', 'links.key_id', 'expires_at'])
    .where('deleted', '=', 0)
    .where((is) => is.not(isShut('links')))
    .where(
      'links.owner_id',
      'in',
      db.selectFrom('users').select('id').where('is_disabled', '=', 0),
    );
}

/** A link ends at its expiry, with the key that it was made under, or with the first key if it was plain. */
export async function isInForce({ db, now }: Context, link: Terms): Promise<boolean> {
  if (link.expires_at && new Date(link.expires_at) <= now()) return false;
  return (link.key_id ?? undefined) === (await readActiveKeyId(db, link.owner_id));
}
