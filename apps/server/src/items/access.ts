import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../database/schema';
import { isShut } from '../shares/shut-notes';

type Items = SelectQueryBuilder<Tables, 'memberships' | 'items', object>;

/** Every read of items starts here, so that none can forget whose items it may see. */
export function itemsVisibleTo(db: Db, userId: string): Items {
  return itemsKnownTo(db, userId)
    .where('memberships.role', '!=', 'revoked')
    .where((is) => is.or([is('memberships.role', '=', 'owner'), is.not(isShut('memberships'))]));
}

/** Also those that were once shared with the user, whose ids are not free for their own items. */
export function itemsKnownTo(db: Db, userId: string): Items {
  return db
    .selectFrom('memberships')
    .innerJoin('items', (join) =>
      join
        .onRef('items.owner_id', '=', 'memberships.owner_id')
        .onRef('items.id', '=', 'memberships.item_id'),
    )
    .where('memberships.user_id', '=', userId);
}
