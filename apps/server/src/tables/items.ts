import { sql, type SqlBool } from 'kysely';
import { parseIds, type Db, type Tables } from '../database/schema';
import { inSlices } from '../database/transaction';
import { ApiError } from '../http/api-error';
import { HAS_EMPTIED_LINK, HAS_LINK } from './links';
import { removeFromFeed, type FeedRange, type ItemKey, type Membership } from './memberships';
import { grantsAccess, isShut } from './shut-notes';

export type ItemRow = Tables['items'];
export type SizedItem = ItemRow & { bytes: number };
/** The columns that say who may see an item. */
export type Audience = Pick<
  ItemRow,
  'id' | 'type' | 'owner_id' | 'roster' | 'left_share_ids' | 'space_id'
>;
/** A note without its content, as one user sees it. */
export type NoteAccess = Audience & Pick<SizedItem, 'bytes' | 'key_id'> & Pick<Membership, 'role'>;
/** What a write is judged against. */
export type ItemState = NoteAccess &
  Pick<ItemRow, 'epoch' | 'deleted' | 'revision' | 'lineage' | 'generation' | 'stored_at'> & {
    /** Known only of a plain note, and only for an editor. */
    is_trashed: SqlBool;
    is_shut: SqlBool;
  };
/** A note that has a roster or a link. It is discarded if it is deleted or in Trash. */
export type ExposedNote = NoteAccess & { isDiscarded: boolean };

const ACCESS = [
  'id',
  'type',
  'items.owner_id',
  'items.space_id',
  'roster',
  'left_share_ids',
  'bytes',
  'key_id',
  'role',
] as const;
/** For `LIKE`, the content of a plain item in Trash. Inside a text, these quotes would be escaped. */
const IN_TRASH = '%"deletedAt":"%';
const ITEMS_AT_ONCE = 100;

/** Each item, beside each entry that it has in a feed. */
const itemsInFeeds = (db: Db) =>
  db
    .selectFrom('items')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.owner_id', '=', 'items.owner_id')
        .onRef('memberships.item_id', '=', 'id'),
    );

/** Every read of content for a user starts here, so that none can forget whose items they may see. */
const itemsVisibleTo = (db: Db, userId: string) =>
  itemsInFeeds(db).where('user_id', '=', userId).where(grantsAccess);

export function listItemsInFeed(db: Db, { userId, after, end }: FeedRange): Promise<ItemRow[]> {
  return itemsVisibleTo(db, userId)
    .selectAll('items')
    .where('position', '>', after)
    .where('position', '<=', end)
    .orderBy('position')
    .execute();
}

export function findItem(db: Db, userId: string, id: string): Promise<SizedItem | undefined> {
  const item = itemsVisibleTo(db, userId).where('item_id', '=', id);
  return item.selectAll('items').select('bytes').executeTakeFirst();
}

export function findAccess(db: Db, userId: string, id: string): Promise<NoteAccess | undefined> {
  return itemsVisibleTo(db, userId).select(ACCESS).where('item_id', '=', id).executeTakeFirst();
}

/** A note or notebook that the user could share. */
export async function loadOwnItem(db: Db, userId: string, id: string): Promise<SizedItem> {
  const item = await findItem(db, userId, id);
  if (!item || !canBeShared(item)) throw new ApiError('not-found', 'There is no such note');
  if (item.owner_id !== userId) throw new ApiError('forbidden', 'Only its owner shares a note');
  return item;
}

export async function loadOwnNote(db: Db, userId: string, noteId: string): Promise<SizedItem> {
  const note = await loadOwnItem(db, userId, noteId);
  if (note.type !== 'note') throw new ApiError('not-found', 'There is no such note');
  return note;
}

/** Not under an id that the apps derive, which a member would need for an item of their own. */
export function canBeShared({ id, type }: Pick<ItemRow, 'id' | 'type'>): boolean {
  return (type === 'note' || type === 'notebook') && !/^(filing|00000000)-/.test(id);
}

/** Includes notes that are no longer shared with the user, whose ids are not free for their own items. */
export async function listItemStates(db: Db, userId: string, ids: string[]): Promise<ItemState[]> {
  if (ids.length === 0) return [];
  return itemsInFeeds(db)
    .select([...ACCESS, 'epoch', 'deleted', 'revision', 'lineage', 'generation', 'stored_at'])
    .select((is) =>
      is.and([is('role', '=', 'edit'), is('content', 'like', IN_TRASH)]).as('is_trashed'),
    )
    .select(isShut('memberships').as('is_shut'))
    .where('user_id', '=', userId)
    .where('item_id', 'in', ids)
    .execute();
}

/** The owner's notes and notebooks that are or were shared. */
export function listSharedNotes(db: Db, ownerId: string): Promise<NoteAccess[]> {
  const own = itemsVisibleTo(db, ownerId).where('role', '=', 'owner');
  return own.select(ACCESS).where('roster', 'is not', null).execute();
}

/** The items with a roster that the user can see, whoever owns them. */
export function listRosters(db: Db, userId: string): Promise<NoteAccess[]> {
  return itemsVisibleTo(db, userId).select(ACCESS).where('roster', 'is not', null).execute();
}

export function listOwnShutNotes(
  db: Db,
  ownerId: string,
  ids: string[],
): Promise<(NoteAccess & { demoted_ids: string })[]> {
  return itemsInFeeds(db)
    .innerJoin('shut_notes as shut', (join) =>
      join.onRef('shut.owner_id', '=', 'items.owner_id').onRef('shut.item_id', '=', 'id'),
    )
    .select([...ACCESS, 'demoted_ids'])
    .where((is) => is.and({ 'shut.owner_id': ownerId, user_id: ownerId }))
    .where('shut.item_id', 'in', ids)
    .execute();
}

export function listExposedNotes(db: Db): Promise<ExposedNote[]> {
  const isDiscarded = sql<boolean>`(deleted = 1 OR coalesce(content, '') LIKE ${IN_TRASH} OR ${HAS_EMPTIED_LINK})`;
  return itemsInFeeds(db)
    .select([...ACCESS, isDiscarded.as('isDiscarded')])
    .whereRef('user_id', '=', 'items.owner_id')
    .where((is) => is('roster', 'is not', null).or(HAS_LINK))
    .execute();
}

/** Every item that is in a shared notebook. */
export function listPlacedItems(db: Db): Promise<(ItemKey & Pick<ItemRow, 'space_id'>)[]> {
  const items = db.selectFrom('items').select(['owner_id', 'id', 'space_id']);
  return items.where('space_id', 'is not', null).execute();
}

/** The owner's plain items that have lain in Trash since before `cutoff`, each read when it is asked for. */
export async function* readOldTrash(
  db: Db,
  ownerId: string,
  cutoff: string,
): AsyncIterable<ItemRow> {
  const trash = db
    .selectFrom('items')
    .where('owner_id', '=', ownerId)
    .where('type', 'in', ['note', 'notebook'])
    // An editor may have put a shared note there, so that is for its owner's devices to judge.
    .where('roster', 'is', null)
    .where('space_id', 'is', null)
    .where('stored_at', '<', cutoff)
    .where('content', 'like', IN_TRASH);
  for (const { id } of await trash.select('id').execute())
    yield* await trash.where('id', '=', id).selectAll().execute();
}

/** The ids of the files that one account's notes list, or that anyone's do. */
export async function listUsedFiles(db: Db, ownerId: string): Promise<Set<string>> {
  const own = db.selectFrom('items').select('file_ids').where('owner_id', '=', ownerId);
  const lists = await own.where('file_ids', 'is not', null).execute();
  return new Set(lists.flatMap(({ file_ids }) => parseIds(file_ids)));
}

export async function hasItemsNotUnder(db: Db, userId: string, keyId: string): Promise<boolean> {
  const keys = await db
    .selectFrom('items')
    .select('key_id')
    .distinct()
    .where('owner_id', '=', userId)
    .execute();
  return keys.some(({ key_id }) => key_id !== keyId);
}

export async function putItems(db: Db, rows: ItemRow[]): Promise<void> {
  await db.replaceInto('items').values(rows).execute();
}

export async function updateItem(
  db: Db,
  { owner_id, id }: ItemKey,
  change: Partial<ItemRow>,
): Promise<void> {
  await db
    .updateTable('items')
    .set(change)
    .where((is) => is.and({ owner_id, id }))
    .execute();
}

/** Members' feeds keep their entries, so that one who is off the roster when the note returns is told. */
export async function removeItemsNotUnder(db: Db, userId: string, keyId: string): Promise<number> {
  let [last, removed] = ['', 0];
  await inSlices(db, async (tx) => {
    const items = await tx
      .selectFrom('items')
      .select(['id', 'key_id'])
      .where('owner_id', '=', userId)
      .where('id', '>', last)
      .orderBy('id')
      .limit(ITEMS_AT_ONCE)
      .execute();
    const ids = items.filter(({ key_id }) => key_id !== keyId).map(({ id }) => id);
    await tx.deleteFrom('items').where('owner_id', '=', userId).where('id', 'in', ids).execute();
    await removeFromFeed(tx, userId, ids);
    removed += ids.length;
    last = items.at(-1)?.id ?? '';
    return items.length > 0;
  });
  return removed;
}
