import type { FileForm } from '@shn/protocol';
import type { NoteFile } from '../../model';
import { setOf, sql, type Queries, type Sql, type Transaction } from '../../store';
import { itemsWithRole, roleOf, SEALED_BORROWED_ITEMS } from '../../trust';
import { WITHHELD_FILES } from '../state/kept-notes';

/** Why a file has stopped moving. A restart, or `Attachments.retry`, tries it again. */
export type FileProblem = 'too-large' | 'damaged' | 'missing';

export interface FileRow {
  file: NoteFile;
  name: string;
  isLocal: boolean;
  /** Null until the server has been asked. `borrowed` is in another account, by way of a share. */
  onServer: FileForm | 'borrowed' | 'absent' | null;
  /** Since when neither this device nor the server has had it. */
  absentSince: string | null;
  problem: FileProblem | null;
  /** Null until a note has listed it. */
  firstNoteId: string | null;
  /** Above 0 while the owner of a shared note that lists it may lack it. */
  doubts: number;
}

export interface Listing {
  noteId: string;
  file: NoteFile;
}

export const IS_LISTED = sql`EXISTS (SELECT 1 FROM note_files WHERE file_id = files.id)`;

/** A FROM clause for the notes that list a file, each with this account's `role` in it. */
export const LISTING_NOTES = sql`
  FROM (SELECT notes.id, coalesce(${roleOf(sql`notes.id`)}, 'private') AS role
    FROM note_files JOIN notes ON row = note_row WHERE file_id = files.id) AS lister`;

/** The files that these notes list. */
export const filesOf = (noteIds: Sql): Sql =>
  sql`(SELECT file_id AS id FROM notes CROSS JOIN note_files ON row = note_row WHERE notes.id IN ${noteIds})`;

/**
 * Encryption follows the note's owner, even if this account has it off. Every sync asks this of
 * every file, so the sets do not depend on the file, and SQLite makes them once.
 */
export const NEEDS_SEALING = sql`(files.id IN ${filesOf(SEALED_BORROWED_ITEMS)}
  OR first_note_id IN ${SEALED_BORROWED_ITEMS} AND NOT ${IS_LISTED}) IS TRUE`;
/** Only other people's notes use it, so this account needs no copy of its own. */
export const MAY_BORROW = sql`iif(${IS_LISTED}, NOT EXISTS (SELECT 1 ${LISTING_NOTES} WHERE role IN ('private', 'owner')),
  ${roleOf(sql`first_note_id`)} IS 'edit')`;
/** It has yet to come from someone else's note, which this account may lose before it does. */
export const IS_ON_LOAN = sql`(NOT is_local AND coalesce(on_server, '') NOT IN ('plain', 'sealed')
  AND first_note_id IN ${itemsWithRole('edit', 'read', 'revoked')}
  AND NOT EXISTS (SELECT 1 ${LISTING_NOTES} WHERE role IN ('private', 'owner')))`;

/** Whether the server holds the file as it should, for an account that keeps files in this form. */
export function isOnServerAs(form: FileForm): Sql {
  return sql`iif(${MAY_BORROW}, on_server IS NOT NULL AND (is_local OR on_server != 'absent'),
    on_server IS iif(${NEEDS_SEALING}, 'sealed', ${form}))`;
}

/** Keeps the extension, by which a phone chooses how to open a file, and nothing else. */
export function localNameOf({ id, filename }: Pick<NoteFile, 'id' | 'filename'>): string {
  return id + (/\.[a-z0-9]{1,10}$/.exec(filename.toLowerCase())?.[0] ?? '');
}

/** Notes now list these. The server drops an unused file in time, so it is asked about those again. */
export function registerFiles(db: Queries, listings: Listing[]): Promise<void> {
  return db.runBulk(
    listings.map(({ noteId, file }) => [file.id, localNameOf(file), JSON.stringify(file), noteId]),
    (values) => sql`
      INSERT INTO files (id, name, file, first_note_id) VALUES ${values}
      ON CONFLICT (id) DO UPDATE SET unused_since = NULL, on_server = NULL,
        first_note_id = coalesce(first_note_id, excluded.first_note_id)
      WHERE unused_since IS NOT NULL`,
  );
}

export async function findFiles(db: Queries, condition: Sql): Promise<FileRow[]> {
  const rows = await db.all<Omit<FileRow, 'file' | 'isLocal'> & { file: string; isLocal: number }>(
    sql`SELECT file, name, is_local AS isLocal, on_server AS onServer, problem,
          first_note_id AS firstNoteId, absent_since AS absentSince, doubts
        FROM files WHERE file IS NOT NULL AND ${condition}`,
  );
  return rows.map((row) => ({
    ...row,
    file: JSON.parse(row.file) as NoteFile,
    isLocal: !!row.isLocal,
  }));
}

export async function loadFiles(db: Queries, ids: string[]): Promise<Map<string, FileRow>> {
  const rows = await findFiles(db, sql`id IN ${setOf(ids)}`);
  return new Map(rows.map((row) => [row.file.id, row]));
}

/** As far as this device knows, only it has the file. */
export const IS_UNSENT = sql`is_local AND coalesce(on_server, 'absent') = 'absent'`;

/** It was removed from a shared note before it was sent, and a member may have copied its link. */
export const IS_OWED = sql`(${IS_UNSENT} AND first_note_id IN ${itemsWithRole('owner', 'edit')})`;

export const filesWhere = (condition: Sql): Sql => sql`(SELECT id FROM files WHERE ${condition})`;
const HAS_OWN_COPY = sql`coalesce(on_server, '') IN ('plain', 'sealed')`;
/** It was attached here and the server lacks it, or this account needs a copy, or the owner of a note that it edits does. */
const AWAITS_UPLOAD = sql`(is_local AND (was_added_here AND ${IS_UNSENT} OR NOT ${HAS_OWN_COPY} AND NOT ${MAY_BORROW}
  OR doubts > 0 AND EXISTS (SELECT 1 ${LISTING_NOTES} WHERE role = 'edit')))`;
/** Files in use that this device has yet to give the server. */
export const UNSENT_FILES = filesWhere(sql`${AWAITS_UPLOAD} AND ${IS_LISTED}`);
/** Files in use that another device has yet to send. */
export const AWAITED_FILES = filesWhere(
  sql`on_server = 'absent' AND NOT ${AWAITS_UPLOAD} AND ${IS_LISTED}`,
);

/** Has the next transfers ask whether the owners of these files' shared notes have them. */
export function doubtFiles(db: Queries, ids: Sql): Promise<void> {
  return db.run(sql`UPDATE files SET doubts = doubts + 1 WHERE id IN ${ids}`);
}

/** For a query of the notes' index: whether the note in this row lists a file that is unsent. */
export const hasUnsentFile = (row: Sql): Sql =>
  sql`EXISTS (SELECT 1 FROM note_files CROSS JOIN files ON files.id = file_id WHERE note_row = ${row} AND ${AWAITS_UPLOAD})`;

/** For a query of the notes' index: `fileId` if the note in this row lists it and it is on this device. */
export const heldFileOf = (row: Sql, fileId: Sql): Sql =>
  sql`(SELECT file_id FROM note_files CROSS JOIN files ON files.id = file_id
    WHERE note_row = ${row} AND file_id = ${fileId} AND is_local)`;

/** Whether the server has yet to get one of a note's files in that form. */
export async function lacksFilesOf(db: Queries, noteId: string, form: FileForm): Promise<boolean> {
  const isLacking = sql`(NOT ${isOnServerAs(form)} OR ${AWAITS_UPLOAD}) AND id IN ${filesOf(setOf([noteId]))}`;
  return (await db.size(filesWhere(isLacking))) > 0;
}

/** The files to convert, each with `is_done`. One that cannot move is not waited for. */
export const conversionOfFiles = (form: FileForm): Sql => sql`
  SELECT ${isOnServerAs(form)} AS is_done FROM files
  WHERE problem IS NULL AND on_server IS NOT 'absent' AND ${IS_LISTED} AND id NOT IN ${WITHHELD_FILES}`;

export const findStuckFiles = (db: Queries): Promise<FileRow[]> =>
  findFiles(db, sql`problem IS NOT NULL AND ${IS_LISTED}`);

export async function setFileProblem(
  tx: Transaction,
  id: string,
  problem: FileProblem | null,
): Promise<void> {
  await tx.run(sql`UPDATE files SET problem = ${problem} WHERE id = ${id}`);
  tx.announce('files');
}

export function listFileNames(db: Queries): Promise<string[]> {
  return db.column(sql`SELECT name FROM files`);
}

export function forgetWhatServerHolds(db: Queries): Promise<void> {
  return db.run(sql`UPDATE files SET on_server = NULL, problem = NULL, doubts = doubts + 1`);
}
