// What a member could no longer put into someone else's note becomes a note of their own. If it was
// encrypted there and would not be in their account, it is withheld from the server until they choose.
import { sql, type Queries, type Transaction } from '../../store';
import { loadAccess, readKeyState } from '../../trust';

/** The member's right to edit has `ended`, the owner has `deleted` the note or moved it to Trash, or it lost a `conflict`. */
export type KeptReason = 'ended' | 'deleted' | 'conflict';

export interface KeptNote {
  id: string;
  title: string;
  reason: KeptReason;
  isWithheld: boolean;
}

const KEPT_NOTES = sql`kept_notes CROSS JOIN notes ON notes.id = kept_notes.note_id AND state != 'absent'`;
/** Ids of notes that must not leave the device. */
export const WITHHELD_NOTES = sql`(SELECT notes.id AS id FROM ${KEPT_NOTES} WHERE is_withheld)`;
/** Ids of the files that only those notes list. */
export const WITHHELD_FILES = sql`(
  SELECT file_id AS id FROM ${KEPT_NOTES} CROSS JOIN note_files AS listed ON listed.note_row = notes.row
  WHERE is_withheld AND NOT EXISTS (
    SELECT 1 FROM note_files AS other CROSS JOIN notes AS lister ON lister.row = other.note_row
    WHERE other.file_id = listed.file_id AND lister.id NOT IN ${WITHHELD_NOTES}))`;

export async function recordKept(tx: Transaction, note: Omit<KeptNote, 'title'>): Promise<void> {
  await tx.run(
    sql`INSERT INTO kept_notes VALUES (${note.id}, ${note.reason}, ${Number(note.isWithheld)})`,
  );
  tx.announce('sync');
}

/** Whether a shared note is encrypted, and a note of this account's own would not be. */
export async function mustWithhold(db: Queries, sharedId: string): Promise<boolean> {
  const access = await loadAccess(db, sharedId);
  return !!access?.roster?.seal && access.role !== 'owner' && !(await readKeyState(db)).isRequired;
}

/** A conflict copy is withheld if its note is, or if it would otherwise be less secret than its note. */
export async function withholdCopy(tx: Transaction, noteId: string, id: string): Promise<void> {
  if (await mustWithhold(tx, noteId))
    return recordKept(tx, { id, reason: 'conflict', isWithheld: true });
  await tx.run(sql`
    INSERT OR IGNORE INTO kept_notes
    SELECT ${id}, reason, 1 FROM kept_notes WHERE note_id = ${noteId} AND is_withheld`);
}

export async function listKept(db: Queries): Promise<KeptNote[]> {
  const rows = await db.all<Omit<KeptNote, 'isWithheld'> & { isWithheld: number }>(sql`
    SELECT id, title, reason, is_withheld AS isWithheld FROM ${KEPT_NOTES} ORDER BY kept_notes.rowid`);
  return rows.map((row) => ({ ...row, isWithheld: !!row.isWithheld }));
}

/** The user has been told. A note that is withheld stays so. */
export async function dismissKept(tx: Transaction, id: string): Promise<void> {
  await tx.run(sql`DELETE FROM kept_notes WHERE note_id = ${id} AND NOT is_withheld`);
  tx.announce('sync');
}

/** Lets one withheld note sync, or all of them. */
export async function releaseWithheld(tx: Transaction, id?: string): Promise<void> {
  const released = await tx.column(sql`
    DELETE FROM kept_notes WHERE is_withheld AND note_id = coalesce(${id ?? null}, note_id) RETURNING note_id`);
  if (released.length === 0) return;
  tx.change.isLocal = true;
  tx.announce('sync');
}
