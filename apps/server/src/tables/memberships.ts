import { LIMITS, type Lineage } from '@shn/protocol';
import { sql, type Insertable } from 'kysely';
import type { Db, Tables } from '../database/schema';
import { advanceFeed } from './feed-marks';

export type Membership = Omit<Insertable<Tables['memberships']>, 'position'>;

const ENTRY = ['user_id', 'item_id', 'owner_id', 'role', 'share_id', 'space_id', 'bytes'] as const;
export type Entry = Pick<Tables['memberships'], (typeof ENTRY)[number]>;

/** The positions of a user's feed that are above `after`, up to and including `end`. */
export type FeedRange = { userId: string; after: number; end: number };

/** Names an item. Its id alone does not, since two accounts can each have an item with that id. */
export type ItemKey = Pick<Tables['items'], 'owner_id' | 'id'>;

const entriesOf = (db: Db, userId: string) =>
  db.selectFrom('memberships').where('user_id', '=', userId);
const entriesIn = (db: Db, { userId, after, end }: FeedRange) =>
  entriesOf(db, userId).where('position', '>', after).where('position', '<=', end);
const usersOf = (db: Db, itemId: string) =>
  db.selectFrom('memberships').select('user_id').where('item_id', '=', itemId);
const userIdOf = ({ user_id }: { user_id: string }) => user_id;

/** Moves items to the end of one user's feed. */
export async function appendToFeed(tx: Db, userId: string, entries: Membership[]): Promise<void> {
  const first = (await advanceFeed(tx, userId, entries.length)) - entries.length + 1;
  const rows = entries.map((entry, index) => ({ ...entry, position: first + index }));
  while (rows.length > 0)
    await tx.replaceInto('memberships').values(rows.splice(0, LIMITS.batchItems)).execute();
}

/** Has the user's devices read an item again. It changes no rights. */
export async function moveToEndOfFeed(tx: Db, user_id: string, item_id: string): Promise<void> {
  const update = tx.updateTable('memberships').set({ position: await advanceFeed(tx, user_id, 1) });
  await update.where((is) => is.and({ user_id, item_id })).execute();
}

/** The position at which a page is full, or else the end of the range. */
export async function findPageEnd(db: Db, range: FeedRange, scale: number): Promise<number> {
  const [mostItems, mostBytes] = [LIMITS.batchItems * scale, LIMITS.batchBytes * scale];
  const entries = await entriesIn(db, range)
    .select(['position', 'bytes'])
    .orderBy('position')
    .limit(mostItems)
    .execute();

  let bytes = 0;
  for (const [index, entry] of entries.entries()) {
    bytes += entry.bytes;
    if (bytes >= mostBytes || index === mostItems - 1) return entry.position;
  }
  return range.end;
}

/** The notes in this part of the feed that are no longer shared with the user. */
export async function findWithdrawn(
  db: Db,
  range: FeedRange,
): Promise<{ id: string; lineage?: Lineage }[]> {
  const rows = await entriesIn(db, range)
    .select(['item_id', 'last_lineage'])
    .where('role', '=', 'revoked')
    .execute();
  return rows.map(({ item_id, last_lineage }) => ({
    id: item_id,
    lineage: last_lineage ? (JSON.parse(last_lineage) as Lineage) : undefined,
  }));
}

/** The size of the items that one user owns, or of every entry in every feed. */
export async function sumItemBytes(db: Db, ownerId?: string): Promise<number> {
  const entries = ownerId
    ? entriesOf(db, ownerId).where('role', '=', 'owner')
    : db.selectFrom('memberships');
  const sum = entries.select(({ fn }) => fn.sum<number | null>('bytes').as('bytes'));
  return (await sum.executeTakeFirstOrThrow()).bytes ?? 0;
}

/** Everyone else whose feed has one of these items of the user's feed. */
export async function listOtherReaders(db: Db, userId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const readers = await db
    .selectFrom('memberships as mine')
    .innerJoin('memberships as theirs', (join) =>
      join
        .onRef('theirs.item_id', '=', 'mine.item_id')
        .onRef('theirs.owner_id', '=', 'mine.owner_id'),
    )
    .select('theirs.user_id')
    .distinct()
    .where('mine.user_id', '=', userId)
    .where('mine.item_id', 'in', ids)
    .where('theirs.user_id', '!=', userId)
    .execute();
  return readers.map(userIdOf);
}

/** Every feed's entries under these ids, whoever owns the item. */
export async function listEntries(db: Db, ids: string[]): Promise<Entry[]> {
  if (ids.length === 0) return [];
  return db.selectFrom('memberships').select(ENTRY).where('item_id', 'in', ids).execute();
}

/** One user's entries for what is in a shared notebook. */
export function listEntriesIn(db: Db, userId: string, space: ItemKey): Promise<Entry[]> {
  return entriesOf(db, userId)
    .select(ENTRY)
    .where('space_id', '=', space.id)
    .where('owner_id', '=', space.owner_id)
    .execute();
}

/** The ids in a shared notebook under which the user sees something else. */
export async function listIdsTaken(db: Db, userId: string, space: ItemKey): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships as owners')
    .crossJoin('memberships as theirs')
    .select('owners.item_id')
    .where('owners.space_id', '=', space.id)
    .where('owners.user_id', '=', space.owner_id)
    .whereRef('theirs.item_id', '=', 'owners.item_id')
    .where('theirs.user_id', '=', userId)
    .where('theirs.owner_id', '!=', space.owner_id)
    .where('theirs.role', '!=', 'revoked')
    .execute();
  return rows.map(({ item_id }) => item_id);
}

/** The notes and notebooks that others have shared with the user, without what is in those. */
export function listReceived(db: Db, userId: string): Promise<Entry[]> {
  // The index of shares has only a few rows that are not null.
  return db
    .selectFrom('memberships')
    .select(ENTRY)
    .where('share_id', '>', '')
    .where(sql<boolean>`+user_id = ${userId} AND +space_id IS NULL`)
    .execute();
}

/** Those who see a different item under this one's id, and so cannot be given this one. */
export async function listUsersWithSameId(db: Db, { id, owner_id }: ItemKey): Promise<string[]> {
  const others = usersOf(db, id).where('owner_id', '!=', owner_id);
  return (await others.where('role', '!=', 'revoked').execute()).map(userIdOf);
}

/** The item of a share that the user gave or received. With `noteId`, only one that they received. */
export function findShare(
  db: Db,
  userId: string,
  shareId: string,
  noteId?: string,
): Promise<ItemKey | undefined> {
  return db
    .selectFrom('memberships')
    .select(['item_id as id', 'owner_id'])
    .where('share_id', '=', shareId)
    .where(sql<boolean>`+space_id IS NULL`)
    .where((is) =>
      noteId
        ? is.and({ user_id: userId, item_id: noteId })
        : is.or({ user_id: userId, owner_id: userId }),
    )
    .executeTakeFirst();
}

export async function removeFromFeed(db: Db, userId: string, ids: string[]): Promise<void> {
  await db
    .deleteFrom('memberships')
    .where('user_id', '=', userId)
    .where('item_id', 'in', ids)
    .execute();
}

/** Points former members' entries for an owner's notes at those notes under their new owner. */
export async function reassignRevoked(db: Db, ownerId: string, owner_id: string): Promise<void> {
  const update = db.updateTable('memberships').set({ owner_id });
  await update.where('owner_id', '=', ownerId).where('role', '=', 'revoked').execute();
}
