import { LIMITS } from '@shn/protocol';
import type { Db, Tables } from '../database/schema';
import { parseIds } from './members';
import { isShut } from './shut-notes';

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
 * A user has uploaded a file. Those of their notes that they name take it from them from now on, so
 * as not to depend on a member who may leave. A note's own list would not do: an editor can put any
 * id there. Returns the members who may be waiting for the file.
 */
export async function noteUpload(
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

function grantsToMembers(db: Db) {
  return db
    .selectFrom('file_grants')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.item_id', '=', 'file_grants.item_id')
        .onRef('memberships.owner_id', '=', 'file_grants.owner_id'),
    )
    .where('role', '!=', 'revoked')
    .where((is) => is.or([is('role', '=', 'owner'), is.not(isShut('memberships'))]));
}
