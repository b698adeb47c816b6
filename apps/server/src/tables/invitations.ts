import { insertAll } from '../database/insert-all';
import type { Db, Tables } from '../database/schema';
import type { ItemKey } from './memberships';

export type InvitationRow = Tables['invitations'];

/** Replaces the invitations to an item. Returns the users who had one or have one now. */
export async function replaceInvitations(
  tx: Db,
  { owner_id, id: item_id }: ItemKey,
  invitations: InvitationRow[],
): Promise<string[]> {
  const ofItem = { owner_id, item_id };
  const before = await tx
    .selectFrom('invitations')
    .select('user_id')
    .where((is) => is.and(ofItem))
    .execute();
  if (before.length > 0)
    await tx
      .deleteFrom('invitations')
      .where((is) => is.and(ofItem))
      .execute();
  await insertAll(tx, 'invitations', invitations);
  return [...before, ...invitations].map(({ user_id }) => user_id);
}

/** Each with the address and name of whoever it is from. */
export function listInvitations(
  db: Db,
  userId: string,
): Promise<(InvitationRow & { email: string; display_name: string | null })[]> {
  return db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'owner_id')
    .selectAll('invitations')
    .select(['email', 'display_name'])
    .where('user_id', '=', userId)
    .orderBy('share_id')
    .execute();
}

/** The item of a waiting share that the user gave or received. */
export function findInvitedItem(
  db: Db,
  userId: string,
  shareId: string,
  itemId?: string,
): Promise<ItemKey | undefined> {
  return db
    .selectFrom('invitations')
    .select(['item_id as id', 'owner_id'])
    .where('share_id', '=', shareId)
    .where((is) =>
      itemId
        ? is.and({ user_id: userId, item_id: itemId })
        : is.or({ user_id: userId, owner_id: userId }),
    )
    .executeTakeFirst();
}

/** The ids of the shares of an owner's notebooks that wait. */
export async function listUnanswered(db: Db, owner_id: string): Promise<string[]> {
  const waiting = db.selectFrom('invitations').select('share_id').orderBy('share_id');
  const rows = await waiting.where((is) => is.and({ owner_id, type: 'notebook' })).execute();
  return rows.map(({ share_id }) => share_id);
}
