import { countTasks, openingOf, previewOf } from '@shn/markdown/text';
import { idsOf, mapInTurns, nameKey, noteIdOf, ofType } from '../model';
import type { Content, NotePayload, SqlValue, Version } from '../model';
import { isBoardNote } from '../model/board-outline';
import { firstPictureOf } from '../model/file-links';
import { inBatches } from './batches';
import { loadPayloads } from './items';
import { raw, setOf, sql, type Queries, type Sql } from './sql';
import { isFromText, nameInTagId, tagIdForName } from './tag-ids';
import type { Transaction } from './transaction';

/** Brings the tables that lists are made from into line with these items. */
export async function indexItems(db: Transaction, items: Content[]): Promise<void> {
  await projectNoteRows(db, ofType(items, 'note'));
  await projectFilings(db, ofType(items, 'filing'));

  await replaceRows(db, 'notebooks', ofType(items, 'notebook'), (notebook) => [
    notebook.title,
    notebook.place?.notebookId ?? notebook.parentId,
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

/** What a note is listed by: its title, or else its first line. */
export const NOTE_NAME = sql`coalesce(first_line, notes.title)`;

const OPENING_COLUMNS = ['snippet', 'first_line', 'first_line_key'];

function openingColumnsOf(note: NotePayload | null): SqlValue[] {
  if (!note || note.title) return [note && previewOf(note.body), null, null];
  const { snippet, firstLine } = openingOf(note.body);
  return [snippet, firstLine, nameKey(firstLine)];
}

/** All that a list shows of a note's body, so that it never has to load one. */
const PREVIEW_COLUMNS = [...OPENING_COLUMNS, 'tasks_done', 'tasks', 'picture_id'];

function previewColumnsOf(note: NotePayload | null): SqlValue[] {
  const { done, total } = countTasks(note?.body ?? '');
  return [...openingColumnsOf(note), done, total, note && firstPictureOf(note)];
}

export const indexFirstLines = (db: Transaction): Promise<void> =>
  fillColumns(db, sql`title_key = ''`, OPENING_COLUMNS, openingColumnsOf);

export const indexPreviews = (db: Transaction): Promise<void> =>
  fillColumns(db, sql`state != 'absent'`, PREVIEW_COLUMNS, previewColumnsOf);

/** For migrations: derives some columns anew for the stored notes that meet the condition. */
async function fillColumns(
  db: Transaction,
  condition: Sql,
  columns: string[],
  valuesOf: (note: NotePayload) => SqlValue[],
) {
  const ids = await db.column<string>(sql`SELECT id FROM notes WHERE ${condition} ORDER BY row`);
  const sources = columns.map((_, index) => `column${index + 2}`);
  for (const batch of inBatches(ids)) {
    const notes = [...(await loadPayloads(db, 'note', batch))];
    await db.runBulk(
      await mapInTurns(db.giveWay, notes, ([id, note]) => [id, ...valuesOf(note)]),
      (values) => sql`
        UPDATE notes SET (${raw(columns.join())}) = (${raw(sources.join())})
        FROM (VALUES ${values}) WHERE id = column1`,
    );
  }
}

async function projectNoteRows(db: Transaction, notes: Content<'note'>[]): Promise<void> {
  const readers = Object.values(NOTE_COLUMNS);
  const rows = await mapInTurns(db.giveWay, notes, ({ id, payload: note }) => [
    id,
    note ? (note.deletedAt ? 'trashed' : 'live') : 'absent',
    ...readers.map((read) => note && read(note)),
    ...previewColumnsOf(note),
    ...twice(note?.place?.notebookId),
  ]);
  const columns = ['state', ...Object.keys(NOTE_COLUMNS), ...PREVIEW_COLUMNS, 'placed_in'];
  await upsertNotes(db, columns, rows, 'coalesce(excluded.placed_in, filed_in)');
}

/**
 * A note of the set `borrowed` is none of this account's daily notes or conflicts. It is in this
 * account's Trash only as part of a shared notebook.
 */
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
    UPDATE notes SET state = iif(state = 'trashed' AND placed_in IS NULL, 'absent', state),
      deleted_at = iif(placed_in IS NULL, NULL, deleted_at), daily_date = NULL, conflict_of = NULL
    WHERE id IN ${setOf(ids)} AND id IN ${borrowed}`);
}

/** Call for other people's notes as the server holds them: their dates sort no later than their arrival. */
export function capDates(db: Queries, versions: Version[]): Promise<void> {
  const rows = versions.flatMap(({ id, type, payload, storedAt }) => {
    if (type !== 'note' || !payload || !storedAt) return [];
    return [
      [
        id,
        ...[payload.createdAt, payload.updatedAt].map((time) =>
          time < storedAt ? time : storedAt,
        ),
      ],
    ];
  });
  return db.runBulk(
    rows,
    (values) => sql`
      UPDATE notes SET created_at = column2, updated_at = column3 FROM (VALUES ${values})
      WHERE id = column1 AND (created_at, updated_at) != (column2, column3)`,
  );
}

async function projectFilings(db: Queries, items: Content<'filing'>[]) {
  if (items.length === 0) return;
  const filings = items.map(({ id, payload }) => ({ id: noteIdOf(id), filing: payload }));
  await upsertNotes(
    db,
    ['pinned', 'archived', 'reminder_at', 'filed_in'],
    filings.map(({ id, filing }) => [
      id,
      filing?.pinned ? 1 : 0,
      filing?.archived ? 1 : 0,
      filing?.reminderAt ?? null,
      ...twice(filing?.notebookId),
    ]),
    'coalesce(placed_in, excluded.filed_in)',
  );
  const rowOf = await findRows(db, filings);
  const rows = filings.map(({ id }) => rowOf(id));
  await db.run(sql`
    DELETE FROM note_tags WHERE note_row IN ${setOf(rows)} AND NOT ${isFromText(sql`+tag_id`)}`);
  await db.runBulk(
    filings.flatMap(({ id, filing }) =>
      (filing?.tagIds ?? [])
        .filter((tagId) => !nameInTagId(tagId))
        .map((tagId) => [rowOf(id), tagId]),
    ),
    (values) => sql`INSERT OR IGNORE INTO note_tags VALUES ${values}`,
  );
}

/**
 * Drops the `#tags` of the notes in `staleRows`, and adds those that were found. Such a tag lasts as
 * long as some note's text has it.
 */
export async function indexTagsInText(
  db: Queries,
  staleRows: number[],
  found: { row: number; name: string }[],
): Promise<void> {
  const dropped =
    staleRows.length === 0
      ? []
      : await db.column<string>(sql`
          DELETE FROM note_tags WHERE note_row IN ${setOf(staleRows)} AND ${isFromText(sql`+tag_id`)}
          RETURNING tag_id`);
  await db.runBulk(
    [...new Set(found.map(({ name }) => name))].map((name) => [
      tagIdForName(name),
      name,
      nameKey(name),
      null,
    ]),
    (values) => sql`INSERT OR IGNORE INTO tags VALUES ${values}`,
  );
  await db.runBulk(
    found.map(({ row, name }) => [row, tagIdForName(name)]),
    (values) => sql`INSERT OR IGNORE INTO note_tags VALUES ${values}`,
  );
  if (dropped.length > 0)
    await db.run(sql`
      DELETE FROM tags WHERE id IN ${setOf(dropped)}
        AND NOT EXISTS (SELECT 1 FROM note_tags WHERE tag_id = tags.id)`);
}

const twice = (notebookId: string | null = null) => [notebookId, notebookId];

/**
 * A note and its filing share a row, and either may arrive first. Each of `rows` has the id, then
 * `columns`, then the notebook for a new row. `notebookId` gives that of a row which exists.
 */
function upsertNotes(db: Queries, columns: string[], rows: SqlValue[][], notebookId: string) {
  const updates = columns.map((column) => `${column} = excluded.${column}`);
  return db.runBulk(
    rows,
    (values) => sql`
      INSERT INTO notes (id, ${raw(columns.join())}, notebook_id) VALUES ${values}
      ON CONFLICT (id) DO UPDATE SET ${raw(updates.join())}, notebook_id = ${raw(notebookId)}`,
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
