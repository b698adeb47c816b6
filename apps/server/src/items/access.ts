import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../database/schema';

/** Every read of items starts here, so that none can forget whose items it may see. */
export function itemsVisibleTo(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'memberships' | 'items', object> {
  return db
    .selectFrom('memberships')
    .innerJoin('items', (join) =>
      join
        .onRef('items.owner_id', '=', 'memberships.owner_id')
        .onRef('items.id', '=', 'memberships.item_id'),
    )
    .where('memberships.user_id', '=', userId);
}
