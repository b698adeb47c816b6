import { findLinks, searchableText, snippetOf } from '@shn/markdown/text';
import sql, { raw } from 'sql-template-tag';
import { registerFiles } from '../attachments/file-rows';
import { screenListings } from '../attachments/listings';
import { isBoardNote } from '../boards/outline';
import { mapInTurns } from '../giving-way';
import { noteIdOf, ofType, type Content } from '../model/items';
import { nameKey } from '../model/names';
import type { NotePayload } from '../model/payloads';
import type { SqlValue } from '../ports';
import { BORROWED_NOTES } from '../sharing/standing';
import { inBatches } from './batches';
import { setOf, type Queries } from './sql';
import type { Transaction } from './transaction';

type Before = ReadonlyMap<string, Content>;

/** Brings the tables that screens query into line with these items. */
export async function project(db: Transaction, items: Content[], before: Before): Promise<void> {
  const notes = ofType(items, 'note');
  await projectNoteRows(db, notes);
  await projectBorrowed(db, notes);
  await projectNoteText(db, notes, before);
  await projectFilings(db, ofType(items, 'filing'));

  await replaceRows(db, 'notebooks', ofType(items, 'notebook'), (notebook) => [
    notebook.title,
    notebook.parentId,
    notebook.deletedAt,
  ]);
  await replaceRows(db, 'tags', ofType(items, 'tag'), (tag) => [
    tag.title,
    nameKey(tag.title),
    tag.group,
  ]);
  await replaceRows(db, 'saved_searches', ofType(items, 'search'), (search) => [
    search.title,
    search.query,
  ]);
}

const NOTE_COLUMNS: Record<string, (note: NotePayload) => SqlValue> = {
  title: (note) => note.title,
  title_key: (note) => nameKey(note.title),
  snippet: (note) => snippetOf(note.body),
  is_todo: (note) => Number(note.isTodo),
  todo_done: (note) => Number(note.todoDone),
  due_at: (note) => note.dueAt,
  recurrence: (note) => note.recurrence,
  daily_date: (note) => note.dailyDate,
  is_board: (note) => Number(isBoardNote(note.body)),
  conflict_of: (note) => note.conflictOf,
  created_at: (note) => note.createdAt,
  updated_at: (note) => note.updatedAt,
  deleted_at: (note) => note.deletedAt,
};

async function projectNoteRows(db: Transaction, notes: Content<'note'>[]): Promise<void> {
  const readers = Object.values(NOTE_COLUMNS);
  const rows = await mapInTurns(db.giveWay, notes, ({ id, payload: note }) => [
    id,
    note ? (note.deletedAt ? 'trashed' : 'live') : 'absent',
    ...readers.map((read) => note && read(note)),
  ]);
  await upsertNotes(db, ['state', ...Object.keys(NOTE_COLUMNS)], rows);
}

/** Someone else's note is not in this account's Trash, nor one of its daily notes or conflicts. */
async function projectBorrowed(db: Queries, notes: Content<'note'>[]) {
  const ids = notes
    .filter(({ payload }) => payload?.deletedAt ?? payload?.dailyDate ?? payload?.conflictOf)
    .map(({ id }) => id);
  if (ids.length === 0) return;
  await db.run(sql`
    UPDATE notes SET state = iif(state = 'trashed', 'absent', state),
      deleted_at = NULL, daily_date = NULL, conflict_of = NULL
    WHERE id IN ${setOf(ids)} AND id IN ${BORROWED_NOTES}`);
}

async function projectNoteText(db: Transaction, notes: Content<'note'>[], before: Before) {
  const changed = notes.filter(({ id, payload }) => {
    const old = before.get(id);
    return !sameIndexedText(old?.type === 'note' ? old.payload : null, payload);
  });
  const rowOf = await findRows(db, changed);
  const stale = changed.filter(({ id }) => before.get(id)?.payload).map(({ id }) => rowOf(id));
  if (stale.length > 0) {
    await db.run(sql`DELETE FROM search WHERE rowid IN ${setOf(stale)}`);
    await db.run(sql`DELETE FROM links WHERE note_row IN ${setOf(stale)}`);
    await db.run(sql`DELETE FROM note_files WHERE note_row IN ${setOf(stale)}`);
  }

  const present = changed.flatMap(({ id, payload }) =>
    payload ? { id, row: rowOf(id), payload } : [],
  );
  // FTS5 writes a new segment whenever a row number is lower than the one before it.
  present.sort((a, b) => a.row - b.row);
  await insertSearchRows(db, present);
  await insertLinks(
    db,
    present.map(({ row, payload: { body } }) => ({ row, body })),
  );
  const listings = await screenListings(
    db,
    present.flatMap(({ id, row, payload }) =>
      payload.files.map((file) => ({ noteId: id, row, file })),
    ),
  );
  await db.runBulk(
    listings.map(({ row, file }) => [row, file.id]),
    (values) => sql`INSERT OR IGNORE INTO note_files VALUES ${values}`,
  );
  await registerFiles(db, listings);
}

async function insertSearchRows(db: Transaction, notes: { row: number; payload: NotePayload }[]) {
  await db.runBulk(
    await mapInTurns(db.giveWay, notes, ({ row, payload: { title, body, files } }) => [
      row,
      ...[title, body, files.map(({ filename }) => filename).join('\n')].map(searchableText),
    ]),
    (values) => sql`INSERT INTO search (rowid, title, body, filenames) VALUES ${values}`,
  );
}

export async function rebuildSearch(db: Transaction): Promise<void> {
  await db.run(sql`INSERT INTO search (search) VALUES ('delete-all')`);
  for (const rows of inBatches(await db.column<number>(sql`SELECT row FROM notes ORDER BY row`))) {
    const notes = await db.all<{ row: number; payload: string }>(sql`
      SELECT row, payload FROM notes JOIN items USING (id)
      WHERE row IN ${setOf(rows)} AND payload IS NOT NULL ORDER BY row`);
    await insertSearchRows(
      db,
      notes.map(({ row, payload }) => ({ row, payload: JSON.parse(payload) as NotePayload })),
    );
  }
}

async function insertLinks(db: Transaction, notes: { row: number; body: string }[]) {
  const rows = await mapInTurns(db.giveWay, notes, ({ row, body }) => {
    const { ids, titles } = findLinks(body);
    return [
      ...ids.map((id) => [row, 'id', id]),
      ...titles.map((title) => [row, 'title', nameKey(title)]),
    ];
  });
  await db.runBulk(rows.flat(), (values) => sql`INSERT OR IGNORE INTO links VALUES ${values}`);
}

export async function rebuildLinks(db: Transaction): Promise<void> {
  await db.run(sql`DELETE FROM links`);
  for (const rows of inBatches(await db.column<number>(sql`SELECT row FROM notes`))) {
    const notes = await db.all<{ row: number; body: string }>(sql`
      SELECT row, payload ->> 'body' AS body FROM notes JOIN items USING (id)
      WHERE row IN ${setOf(rows)} AND payload IS NOT NULL`);
    await insertLinks(db, notes);
  }
}

function sameIndexedText(a: NotePayload | null, b: NotePayload | null): boolean {
  return (
    a?.title === b?.title &&
    a?.body === b?.body &&
    JSON.stringify(a?.files) === JSON.stringify(b?.files)
  );
}

async function projectFilings(db: Queries, items: Content<'filing'>[]) {
  if (items.length === 0) return;
  const filings = items.map(({ id, payload }) => ({ id: noteIdOf(id), filing: payload }));
  await upsertNotes(
    db,
    ['notebook_id', 'pinned', 'reminder_at'],
    filings.map(({ id, filing }) => [
      id,
      filing?.notebookId ?? null,
      filing?.pinned ? 1 : 0,
      filing?.reminderAt ?? null,
    ]),
  );
  const rowOf = await findRows(db, filings);
  const rows = filings.map(({ id }) => rowOf(id));
  await db.run(sql`DELETE FROM note_tags WHERE note_row IN ${setOf(rows)}`);
  await db.runBulk(
    filings.flatMap(({ id, filing }) => filing?.tagIds.map((tagId) => [rowOf(id), tagId]) ?? []),
    (values) => sql`INSERT OR IGNORE INTO note_tags VALUES ${values}`,
  );
}

/** A note and its filing share a row, and either may arrive first. Each row starts with the id. */
function upsertNotes(db: Queries, columns: string[], rows: SqlValue[][]): Promise<void> {
  const updates = columns.map((column) => `${column} = excluded.${column}`);
  return db.runBulk(
    rows,
    (values) => sql`
      INSERT INTO notes (id, ${raw(columns.join())}) VALUES ${values}
      ON CONFLICT (id) DO UPDATE SET ${raw(updates.join())}`,
  );
}

async function findRows(db: Queries, notes: { id: string }[]): Promise<(id: string) => number> {
  const ids = notes.map(({ id }) => id);
  const found = ids.length
    ? await db.all<{ id: string; row: number }>(
        sql`SELECT id, row FROM notes WHERE id IN ${setOf(ids)}`,
      )
    : [];
  const rows = new Map(found.map(({ id, row }) => [id, row]));
  return (id) => rows.get(id) as number;
}

async function replaceRows<Payload>(
  db: Queries,
  table: string,
  items: { id: string; payload: Payload | null }[],
  columnsOf: (payload: Payload) => SqlValue[],
) {
  const deleted = items.filter(({ payload }) => !payload).map(({ id }) => id);
  if (deleted.length > 0)
    await db.run(sql`DELETE FROM ${raw(table)} WHERE id IN ${setOf(deleted)}`);
  await db.runBulk(
    items.flatMap(({ id, payload }) => (payload ? [[id, ...columnsOf(payload)]] : [])),
    (values) => sql`REPLACE INTO ${raw(table)} VALUES ${values}`,
  );
}
