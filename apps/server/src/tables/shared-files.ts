import { insertAll } from '../database/insert-all';
import { parseIds, type Db, type Tables } from '../database/schema';
import { grantsAccess } from './shut-notes';

type SharedFile = Tables['shared_files'];
type Key = Omit<SharedFile, 'is_proven'>;
type Note = Pick<Tables['items'], 'id' | 'owner_id' | 'file_ids'>;

/**
 * Records the files that a shared note lists for the first time. An editor can list any id, that of a
 * private file too, so a listing counts at once only if its writer could read the file already.
 */
export async function recordListings(tx: Db, note: Note, writerId: string): Promise<void> {
  if (!note.file_ids) return;
  const { owner_id, id: item_id } = note;
  const known = tx
    .selectFrom('shared_files')
    .select('file_id')
    .where((is) => is.and({ owner_id, item_id }));
  const fresh = new Set(parseIds(note.file_ids));
  for (const { file_id } of await known.execute()) fresh.delete(file_id);

  const isOwner = writerId === owner_id;
  const shared = isOwner ? [] : await listReadable(tx, writerId, [...fresh]);
  const readable = new Set(shared.flatMap((it) => (it.owner_id === owner_id ? it.file_id : [])));
  await insertAll(
    tx,
    'shared_files',
    [...fresh].map((file_id) => ({
      owner_id,
      item_id,
      file_id,
      is_proven: Number(isOwner || readable.has(file_id)),
    })),
  );
}

/** Through which notes, their own included, a user may read these files. */
export function listReadable(db: Db, userId: string, fileIds: string[]): Promise<Key[]> {
  if (fileIds.length === 0) return Promise.resolve([]);
  return withReaders(db)
    .select(['shared_files.owner_id', 'shared_files.item_id', 'file_id'])
    .where('file_id', 'in', fileIds)
    .where('user_id', '=', userId)
    .where('is_proven', '=', 1)
    .execute();
}

/** The users who may be waiting for a file. */
export async function listReaders(db: Db, ownerId: string, fileId: string): Promise<string[]> {
  const readers = withReaders(db).select('user_id').distinct();
  const rows = await readers
    .where('shared_files.owner_id', '=', ownerId)
    .where('file_id', '=', fileId)
    .execute();
  return rows.map(({ user_id }) => user_id);
}

export async function prove(db: Db, file: Key): Promise<void> {
  await db
    .replaceInto('shared_files')
    .values({ ...file, is_proven: 1 })
    .execute();
}

/** Whether an editor listed it, and nobody has shown that it belongs there. */
export async function isUnproven(db: Db, file: Key): Promise<boolean> {
  const row = db
    .selectFrom('shared_files')
    .select('is_proven')
    .where((is) => is.and(file));
  return (await row.executeTakeFirst())?.is_proven === 0;
}

function withReaders(db: Db) {
  return db
    .selectFrom('shared_files')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.item_id', '=', 'shared_files.item_id')
        .onRef('memberships.owner_id', '=', 'shared_files.owner_id'),
    )
    .where(grantsAccess);
}
