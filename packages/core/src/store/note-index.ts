import { snippetOf } from '@shn/markdown/text';
import { idsOf, mapInTurns, nameKey, noteIdOf, ofType } from '../model';
import type { Content, NotePayload, SqlValue } from '../model';
import { isBoardNote } from '../model/board-outline';
import { raw, setOf, sql, type Queries, type Sql } from './sql';
import type { Transaction } from './transaction';

/** Brings the tables that lists are made from into line with these items. */
export async function indexItems(db: Transaction, items: Content[]): Promise<void> {
  await projectNoteRows(db, ofType(items, 'note'));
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

/** A note of the set `borrowed` is not in this account's Trash, nor one of its daily notes or conflicts. */
export async function unindexOwnersMarks(
  db: Queries,
  items: Content[],
  borrowed: Sql,
): Promise<void> {
  const ids = ofType(items, 'note')
    .filter(({ payload }) => payload?.deletedAt ?? payload?.dailyDate ?? payload?.conflictOf)
    .map(({ id }) => id);
  if (ids.length === 0) return;
  await db.run(sql`
    UPDATE notes SET state = iif(state = 'trashed', 'absent', state),
      deleted_at = NULL, daily_date = NULL, conflict_of = NULL
    WHERE id IN ${setOf(ids)} AND id IN ${borrowed}`);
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

/** The number by which the other derived tables know each of these notes. */
export async function findRows(
  db: Queries,
  notes: { id: string }[],
): Promise<(id: string) => number> {
  const ids = idsOf(notes);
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
