import type { VersionKey } from '@shn/protocol';
import type { ExpressionBuilder } from 'kysely';
import type { Db, Tables } from '../database/schema';
import { inSlices } from '../database/transaction';

export type VersionRow = Tables['versions'];
export type VersionFacts = Omit<VersionRow, 'data' | 'epoch'>;
export type NoteKey = Pick<VersionRow, 'owner_id' | 'item_id'>;
type RowKey = NoteKey & { id: string };

const FACTS = [
  ...(['owner_id', 'item_id', 'id', 'base_id', 'key_id'] as const),
  ...(['replaced_at', 'removed_at', 'length', 'bytes', 'audience'] as const),
];
const ROWS_AT_ONCE = 200;

type Is = ExpressionBuilder<Tables, 'versions'>;
const isOf =
  ({ owner_id, item_id }: NoteKey) =>
  (is: Is) =>
    is.and({ owner_id, item_id });
/** Null stands for no key. */
const isNotUnder = (keyId: string | null) => (is: Is) =>
  keyId === null
    ? is('key_id', 'is not', null)
    : is('key_id', 'is', null).or('key_id', '!=', keyId);

/** Oldest first. */
export function listVersionFacts(db: Db, note: NoteKey): Promise<VersionFacts[]> {
  const versions = db.selectFrom('versions').select(FACTS).where(isOf(note));
  return versions.orderBy('replaced_at').orderBy('id').execute();
}

export function findVersion(db: Db, key: RowKey): Promise<VersionRow | undefined> {
  const version = db.selectFrom('versions').selectAll().where(isOf(key));
  return version.where('id', '=', key.id).executeTakeFirst();
}

/** Some of the owner's versions that are not under this key, from behind `after` on. */
export function listVersionsNotUnder(
  db: Db,
  ownerId: string,
  keyId: string | null,
  { noteId = '', id = '' }: Partial<VersionKey> = {},
): Promise<VersionFacts[]> {
  return db
    .selectFrom('versions')
    .select(FACTS)
    .where('owner_id', '=', ownerId)
    .where('item_id', '>=', noteId)
    .where((is) => is('item_id', '>', noteId).or('id', '>', id))
    .where(isNotUnder(keyId))
    .orderBy('item_id')
    .orderBy('id')
    .limit(ROWS_AT_ONCE)
    .execute();
}

/** The owner's notes that have versions, the one whose newest is oldest first. */
export function listNotesWithVersions(db: Db, ownerId: string): Promise<NoteKey[]> {
  return db
    .selectFrom('versions')
    .select(['owner_id', 'item_id'])
    .where('owner_id', '=', ownerId)
    .groupBy(['owner_id', 'item_id'])
    .orderBy(({ fn }) => fn.max('replaced_at'))
    .execute();
}

export async function sumVersionBytes(db: Db, ownerId: string): Promise<number> {
  const versions = db.selectFrom('versions').where('owner_id', '=', ownerId);
  const sum = versions.select(({ fn }) => fn.sum<number | null>('bytes').as('bytes'));
  return (await sum.executeTakeFirstOrThrow()).bytes ?? 0;
}

export async function insertVersion(db: Db, row: VersionRow): Promise<void> {
  await db.insertInto('versions').values(row).execute();
}

export async function updateVersion(
  db: Db,
  key: RowKey,
  change: Partial<VersionRow>,
): Promise<void> {
  await db.updateTable('versions').set(change).where(isOf(key)).where('id', '=', key.id).execute();
}

/** Those that are stored against one of them go too. */
export async function deleteVersions(db: Db, note: NoteKey, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const versions = db.deleteFrom('versions').where(isOf(note));
  await versions.where((is) => is('id', 'in', ids).or('base_id', 'in', ids)).execute();
}

export async function deleteVersionsOf(db: Db, ownerId: string, noteIds: string[]): Promise<void> {
  if (noteIds.length === 0) return;
  const versions = db.deleteFrom('versions').where('owner_id', '=', ownerId);
  await versions.where('item_id', 'in', noteIds).execute();
}

/** Returns how many there were. */
export async function removeVersionsNotUnder(
  db: Db,
  ownerId: string,
  keyId: string,
): Promise<number> {
  let removed = 0;
  let after: VersionKey | undefined;
  await inSlices(db, async (tx) => {
    const versions = await listVersionsNotUnder(tx, ownerId, keyId, after);
    for (const version of versions) {
      await deleteVersions(tx, version, [version.id]);
      after = { noteId: version.item_id, id: version.id };
    }
    removed += versions.length;
    return versions.length > 0;
  });
  return removed;
}
