import { LIMITS } from '@shn/protocol';
import { parseIds, type Db, type Tables } from '../database/schema';
import { grantsAccess } from './shut-notes';

type Grant = Tables['file_grants'];
type Note = Pick<Tables['items'], 'id' | 'owner_id' | 'file_ids'>;

/**
 * Lets a note's members read each file that it lists, from the folder of whoever listed it first.
 * So listing a file grants nothing that the writer could not read already.
 */
export async function grantFiles(tx: Db, note: Note, writerId: string): Promise<void> {
  if (!note.file_ids) return;
  const granted = await tx
    .selectFrom('file_grants')
    .select('file_id')
    .where('owner_id', '=', note.owner_id)
    .where('item_id', '=', note.id)
    .execute();
  const fresh = new Set(parseIds(note.file_ids));
  for (const { file_id } of granted) fresh.delete(file_id);
  const grant = { owner_id: note.owner_id, item_id: note.id, holder_id: writerId };
  const rows = [...fresh].map((file_id) => ({ ...grant, file_id }));
  while (rows.length > 0) {
    await tx.insertInto('file_grants').values(rows.splice(0, LIMITS.batchItems)).execute();
  }
}

/** The others in whose folders `userId` may look for these files. */
export function findLenders(
  db: Db,
  userId: string,
  fileIds: string[],
): Promise<{ file_id: string; holder_id: string }[]> {
  if (fileIds.length === 0) return Promise.resolve([]);
  return grantsToMembers(db)
    .select(['file_id', 'holder_id'])
    .where('file_id', 'in', fileIds)
    .where('user_id', '=', userId)
    .where('holder_id', '!=', userId)
    .execute();
}

/**
 * Makes the uploader the file's holder in those of `noteIds` that they own, so that these no longer
 * depend on a member who may leave. The uploader names the notes because a note's own list of files
 * cannot be trusted: an editor can put any id there. Returns the users who may be waiting for the file.
 */
export async function recordUpload(
  db: Db,
  userId: string,
  fileId: string,
  noteIds: string[],
): Promise<string[]> {
  const members = await grantsToMembers(db)
    .select('user_id')
    .distinct()
    .where('file_id', '=', fileId)
    .execute();
  if (members.length > 0 && noteIds.length > 0)
    await db
      .updateTable('file_grants')
      .set({ holder_id: userId })
      .where('file_id', '=', fileId)
      .where('owner_id', '=', userId)
      .where('item_id', 'in', noteIds)
      .execute();
  return members.map(({ user_id }) => user_id);
}

/** The user in whose folder a note's members find one of its files. */
export async function findHolder(
  db: Db,
  file: Omit<Grant, 'holder_id'>,
): Promise<string | undefined> {
  const grant = db
    .selectFrom('file_grants')
    .select('holder_id')
    .where((is) => is.and(file));
  return (await grant.executeTakeFirst())?.holder_id;
}

export async function putGrant(db: Db, grant: Grant): Promise<void> {
  await db.replaceInto('file_grants').values(grant).execute();
}

/** The files in a user's folder that other people's notes use. */
export function listLentFiles(db: Db, holderId: string): Promise<Grant[]> {
  const grants = db.selectFrom('file_grants').selectAll().where('holder_id', '=', holderId);
  return grants.where('owner_id', '!=', holderId).execute();
}

/** Makes each note's owner the holder of the files that this user has lent to it. */
export async function passGrantsToOwners(db: Db, holderId: string): Promise<void> {
  const update = db.updateTable('file_grants').set((row) => ({ holder_id: row.ref('owner_id') }));
  await update.where('holder_id', '=', holderId).execute();
}

function grantsToMembers(db: Db) {
  return db
    .selectFrom('file_grants')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.item_id', '=', 'file_grants.item_id')
        .onRef('memberships.owner_id', '=', 'file_grants.owner_id'),
    )
    .where(grantsAccess);
}
