// Who needs a file: this account, and the owners of the shared notes that list it.
import { setOf, sql, type Queries, type Sql } from '../../store';
import { PENDING_ITEMS } from '../../store/outbox';
import { isShared, loadAccesses, mayWrite, type Access } from '../../trust';
import { WITHHELD_FILES } from '../state/kept-notes';
import { AWAITING_OWNERS } from '../state/shut-notes';
import { IS_LISTED, IS_OWED, LISTING_NOTES, MAY_BORROW, NEEDS_SEALING } from './file-rows';

export const IS_IN_USE = sql`((${IS_LISTED} OR ${IS_OWED}) AND NOT (is_local AND files.id IN ${WITHHELD_FILES}))`;

/** A shared note that uses a file, and that this account may write. */
export interface SharedUse {
  noteId: string;
  access: Access;
  /** The server has the note as this device does, and takes files for it. */
  isReady: boolean;
}

export interface Use {
  isListed: boolean;
  isWantedHere: boolean;
  needsSealing: boolean;
  mayBorrow: boolean;
  shared: SharedUse[];
}

type Row = Record<Exclude<keyof Use, 'shared'>, number> & { id: string; noteIds: string };

/** Leaves out the files that are not in use. */
export async function findUses(
  db: Queries,
  fileIds: string[],
  isWantedHere: Sql,
): Promise<Map<string, Use>> {
  const rows = await db.all<Row>(sql`
    SELECT id, ${IS_LISTED} AS isListed, ${isWantedHere} AS isWantedHere,
      ${NEEDS_SEALING} AS needsSealing, ${MAY_BORROW} AS mayBorrow,
      iif(${IS_LISTED}, (SELECT json_group_array(lister.id) ${LISTING_NOTES} WHERE ${isShared(sql`lister.id`)}),
        iif(${MAY_BORROW}, json_array(first_note_id), '[]')) AS noteIds
    FROM files WHERE id IN ${setOf(fileIds)} AND ${IS_IN_USE}`);
  const noteIdsOf = (row: Row) => JSON.parse(row.noteIds) as string[];
  const noteIds = [...new Set(rows.flatMap(noteIdsOf))];
  const accesses = await loadAccesses(db, noteIds);
  const unready = sql`SELECT id FROM ${setOf(noteIds)} WHERE id IN ${PENDING_ITEMS} OR id IN ${AWAITING_OWNERS}`;
  const waiting = new Set(noteIds.length > 0 ? await db.column<string>(unready) : []);
  const useIn = (noteId: string) => {
    const access = accesses.get(noteId);
    return access && mayWrite(access) ? { noteId, access, isReady: !waiting.has(noteId) } : [];
  };
  return new Map(
    rows.map((row) => [
      row.id,
      {
        isListed: !!row.isListed,
        isWantedHere: !!row.isWantedHere,
        needsSealing: !!row.needsSealing,
        mayBorrow: !!row.mayBorrow,
        shared: noteIdsOf(row).flatMap(useIn),
      },
    ]),
  );
}
