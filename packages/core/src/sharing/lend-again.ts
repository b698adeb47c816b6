import { LIMITS } from '@shn/protocol';
import sql from 'sql-template-tag';
import { LISTING_NOTES } from '../attachments/file-rows';
import { hasCode } from '../errors';
import { ofType, type Version } from '../model/items';
import { DeviceValue } from '../store/device-value';
import { setOf, type Queries } from '../store/sql';
import type { SyncRun } from '../sync/run';
import { BORROWED_NOTES } from './standing';

/**
 * The server looks for a shared note's file with whoever listed it first. After a restore that may
 * be someone who never had it, so a writer who regains a note says which of its files it holds.
 */
const regained = new DeviceValue<string[]>('regained notes');

export async function markRegained(db: Queries, noteIds: string[]): Promise<void> {
  if (noteIds.length === 0) return;
  await regained.set(db, [...new Set([...((await regained.get(db)) ?? []), ...noteIds])]);
}

/** Call before storing these. A note may be regained in a version from before it listed a file. */
export async function markRelisting(db: Queries, borrowed: Version[]): Promise<void> {
  const listings = ofType(borrowed, 'note').flatMap(
    ({ id: noteId, payload }) => payload?.files.map(({ id }) => ({ id, noteId })) ?? [],
  );
  if (listings.length === 0) return;
  const noteIds = await db.column<string>(sql`
    SELECT DISTINCT first_note_id FROM files
    WHERE id IN ${setOf(listings.map(({ id }) => id))} AND is_local
      AND first_note_id || id IN ${setOf(listings.map(({ id, noteId }) => noteId + id))}
      AND first_note_id IN (SELECT note_id FROM rosters WHERE role = 'edit')
      AND NOT EXISTS (SELECT 1 ${LISTING_NOTES} AND notes.id = first_note_id)`);
  await markRegained(db, noteIds);
}

export async function lendFilesAgain({ store, server }: SyncRun): Promise<void> {
  const noteIds = await store.read((db) => regained.get(db));
  if (!noteIds?.length) return;
  for (const noteId of noteIds) {
    const held = await store.read((db) =>
      db.column<string>(sql`
        SELECT files.id FROM notes JOIN note_files ON note_row = row JOIN files ON files.id = file_id
        WHERE notes.id = ${noteId} AND is_local AND on_server IS NOT 'borrowed'
          AND (first_note_id = notes.id OR notes.id NOT IN ${BORROWED_NOTES})`),
    );
    while (held.length > 0) {
      const json = { noteId, fileIds: held.splice(0, LIMITS.batchItems) };
      await server.send('/shares/files', { method: 'POST', json }).catch((error: unknown) => {
        if (!hasCode(error, 'forbidden')) throw error;
      });
    }
  }
  await store.write(async (tx) =>
    regained.set(tx, (await regained.get(tx))?.filter((id) => !noteIds.includes(id)) ?? null),
  );
}
