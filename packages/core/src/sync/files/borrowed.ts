import type { NoteFile } from '../../model';
import { loadPayloads, putItems, sql, type Queries, type Sql, type Transaction } from '../../store';
import { BORROWED_ITEMS } from '../../trust';
import {
  filesWhere,
  findFiles,
  IS_LISTED,
  IS_ON_LOAN,
  IS_UNSENT,
  LISTING_NOTES,
} from './file-rows';

// What becomes of the files of other people's notes, when this account loses those notes.

/** Files that were attached on this device and have not left it. */
export async function findUnsentFiles(db: Queries, ids: Sql): Promise<NoteFile[]> {
  const rows = await findFiles(db, sql`id IN ${ids} AND was_added_here AND ${IS_UNSENT}`);
  return rows.map(({ file }) => file);
}

/** Notes that list a file which was attached here, which the server lacks, and which no writable note lists. */
export const NOTES_WITH_STRANDED_FILES = sql`(
  SELECT min(notes.id) AS id FROM files CROSS JOIN note_files ON file_id = files.id JOIN notes ON row = note_row
  WHERE was_added_here AND is_local AND on_server = 'absent'
    AND NOT EXISTS (SELECT 1 ${LISTING_NOTES} WHERE role != 'read') GROUP BY files.id)`;

/** They will not count as this device's to send. */
export function disownFiles(db: Queries, ids: Sql): Promise<void> {
  return db.run(sql`UPDATE files SET was_added_here = 0 WHERE id IN ${ids}`);
}

/**
 * Call before removing these notes. A note of the account's own that links to one of their files must
 * list it now to keep it, which saving it does. Files that had yet to come never will.
 */
export async function keepCopiedFiles(tx: Transaction, noteIds: Sql, fileIds: Sql): Promise<void> {
  const linking = await tx.column<string>(sql`
    SELECT DISTINCT notes.id FROM links JOIN notes ON row = note_row
    WHERE kind = 'id' AND notes.id NOT IN ${BORROWED_ITEMS}
      AND target IN ${filesWhere(sql`id IN ${fileIds} AND NOT ${IS_ON_LOAN}`)}
      AND NOT EXISTS (SELECT 1 FROM note_files WHERE note_row = row AND file_id = target)`);
  const notes = await loadPayloads(tx, 'note', linking);
  await putItems(
    tx,
    [...notes].map(([id, payload]) => ({ id, type: 'note', payload })),
  );
  await tx.run(sql`
    DELETE FROM files WHERE id IN ${fileIds} AND NOT is_local
      AND NOT EXISTS (SELECT 1 ${LISTING_NOTES} WHERE lister.id NOT IN ${noteIds})`);
}

/** Those that no note lists any more go at the next start, and not after the usual 30 days. */
export function expireUnlisted(db: Queries, ids: Sql): Promise<void> {
  const longAgo = new Date(0).toISOString();
  return db.run(
    sql`UPDATE files SET unused_since = ${longAgo} WHERE id IN ${ids} AND NOT ${IS_LISTED}`,
  );
}
