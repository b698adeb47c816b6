import { LIMITS } from '@shn/protocol';
import { idsOf, nullIf, ofType, type Version } from '../../model';
import { DeviceValue, inBatches, setOf, sql, type Queries } from '../../store';
import { BORROWED_ITEMS, itemsWithRole, withContents } from '../../trust';
import type { SyncRun } from '../state/sync-run';
import { LISTING_NOTES } from './file-rows';

/**
 * The server looks for a shared note's file with whoever listed it first. After a restore that may
 * be someone who never had it, so a writer who regains a note says which of its files it holds.
 */
const regained = new DeviceValue<string[]>('regained notes');

export async function markRegained(db: Queries, noteIds: string[]): Promise<void> {
  if (noteIds.length === 0) return;
  await regained.set(db, [...new Set([...((await regained.get(db)) ?? []), ...noteIds])]);
}

/** Call before storing these. A restored note may list one of this device's files again only in a later version. */
export async function markRelisting(db: Queries, borrowed: Version[]): Promise<void> {
  const listings = ofType(borrowed, 'note').flatMap(
    ({ id: noteId, payload }) => payload?.files.map(({ id }) => ({ id, noteId })) ?? [],
  );
  if (listings.length === 0) return;
  const noteIds = await db.column<string>(sql`
    SELECT DISTINCT first_note_id FROM files
    WHERE id IN ${setOf(idsOf(listings))} AND is_local
      AND first_note_id || id IN ${setOf(listings.map(({ id, noteId }) => noteId + id))}
      AND first_note_id IN ${itemsWithRole('edit')}
      AND NOT EXISTS (SELECT 1 ${LISTING_NOTES} WHERE lister.id = first_note_id)`);
  await markRegained(db, noteIds);
}

export async function lendFilesAgain({ store, server }: SyncRun): Promise<void> {
  const noteIds = await store.get(regained);
  if (!noteIds?.length) return;
  const withFiles = sql`SELECT id FROM notes WHERE id IN ${withContents(setOf(noteIds))}
    AND EXISTS (SELECT 1 FROM note_files WHERE note_row = row)`;
  for (const noteId of await store.read((db) => db.column<string>(withFiles))) {
    const lendable = await store.read((db) =>
      db.column<string>(sql`
        SELECT files.id FROM notes JOIN note_files ON note_row = row JOIN files ON files.id = file_id
        WHERE notes.id = ${noteId} AND is_local AND on_server IS NOT 'borrowed'
          AND (first_note_id = notes.id OR notes.id NOT IN ${BORROWED_ITEMS})`),
    );
    for (const fileIds of inBatches(lendable, LIMITS.batchItems)) {
      const json = { noteId, fileIds };
      await server.send('/shares/files', { method: 'POST', json }).catch(nullIf('forbidden'));
    }
  }
  await store.write(async (tx) =>
    regained.set(tx, (await regained.get(tx))?.filter((id) => !noteIds.includes(id)) ?? null),
  );
}
