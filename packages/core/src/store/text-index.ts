import { findAliases, findLinks, findTags, searchableText } from '@shn/markdown/text';
import { dequal } from 'dequal';
import { idsOf, mapInTurns, nameKey, ofType, type Content, type NotePayload } from '../model';
import { inBatches } from './batches';
import { loadPayloads } from './items';
import { findRows, indexTagsInText } from './note-index';
import { setOf, sql, type Queries } from './sql';
import type { Before, Transaction } from './transaction';

interface IndexedNote {
  row: number;
  payload: NotePayload;
}

/** The notes among `items` whose title, body or files are not what they were. */
export function withNewText(items: Content[], before: Before): Content<'note'>[] {
  return ofType(items, 'note').filter(({ id, payload: note }) => {
    const old = before.get(id)?.payload as NotePayload | null | undefined;
    return (
      old?.title !== note?.title || old?.body !== note?.body || !dequal(old?.files, note?.files)
    );
  });
}

/** Brings the search index, and the notes' links, `#tags` and aliases, into line with these items. */
export async function indexText(db: Transaction, items: Content[], before: Before): Promise<void> {
  const changed = withNewText(items, before);
  const rowOf = await findRows(db, changed);
  const stale = changed.filter(({ id }) => before.get(id)?.payload).map(({ id }) => rowOf(id));
  if (stale.length > 0) {
    await db.run(sql`DELETE FROM search WHERE rowid IN ${setOf(stale)}`);
    await db.run(sql`DELETE FROM links WHERE note_row IN ${setOf(stale)}`);
    await db.run(sql`DELETE FROM aliases WHERE note_row IN ${setOf(stale)}`);
  }
  const notes = changed.flatMap(({ id, payload }) => (payload ? { row: rowOf(id), payload } : []));
  // FTS5 writes a new segment whenever a row number is lower than the one before it.
  notes.sort((a, b) => a.row - b.row);
  await insertSearchRows(db, notes);
  await insertLinks(db, notes);
  await indexNames(db, stale, notes);
}

export async function rebuildSearch(db: Transaction): Promise<void> {
  await db.run(sql`INSERT INTO search (search) VALUES ('delete-all')`);
  for await (const notes of everyNote(db)) await insertSearchRows(db, notes);
}

export async function rebuildLinks(db: Transaction): Promise<void> {
  await db.run(sql`DELETE FROM links`);
  for await (const notes of everyNote(db)) await insertLinks(db, notes);
}

export async function indexStoredNames(db: Transaction): Promise<void> {
  for await (const notes of everyNote(db)) await indexNames(db, [], notes);
}

/** Resolves to whether there was anything to merge, which FTS5 tells only by the rows it changes. */
export async function mergeSearchSegments(db: Queries, pages: number): Promise<boolean> {
  const before = await db.count(sql`SELECT total_changes()`);
  await db.run(sql`INSERT INTO search (search, rank) VALUES ('merge', CAST(${pages} AS INTEGER))`);
  return (await db.count(sql`SELECT total_changes()`)) - before >= 2;
}

async function* everyNote(db: Queries): AsyncGenerator<IndexedNote[]> {
  const all = await db.all<{ row: number; id: string }>(
    sql`SELECT row, id FROM notes ORDER BY row`,
  );
  for (const batch of inBatches(all)) {
    const payloads = await loadPayloads(db, 'note', idsOf(batch));
    yield batch.flatMap(({ row, id }) => {
      const payload = payloads.get(id);
      return payload ? { row, payload } : [];
    });
  }
}

async function insertSearchRows(db: Transaction, notes: IndexedNote[]) {
  await db.runBulk(
    await mapInTurns(db.giveWay, notes, ({ row, payload: { title, body, files } }) => [
      row,
      ...[title, body, files.map(({ filename }) => filename).join('\n')].map(searchableText),
    ]),
    (values) => sql`INSERT INTO search (rowid, title, body, filenames) VALUES ${values}`,
  );
}

async function indexNames(db: Transaction, staleRows: number[], notes: IndexedNote[]) {
  const found = await mapInTurns(db.giveWay, notes, ({ row, payload: { body } }) => ({
    tags: findTags(body).map(({ name }) => ({ row, name })),
    aliases: findAliases(body).map((alias) => [row, nameKey(alias), alias]),
  }));
  await indexTagsInText(
    db,
    staleRows,
    found.flatMap(({ tags }) => tags),
  );
  await db.runBulk(
    found.flatMap(({ aliases }) => aliases),
    (values) => sql`INSERT OR IGNORE INTO aliases VALUES ${values}`,
  );
}

async function insertLinks(db: Transaction, notes: IndexedNote[]) {
  const rows = await mapInTurns(db.giveWay, notes, ({ row, payload }) => {
    const { ids, titles } = findLinks(payload.body);
    return [
      ...ids.map((id) => [row, 'id', id]),
      ...titles.map((title) => [row, 'title', nameKey(title)]),
    ];
  });
  await db.runBulk(rows.flat(), (values) => sql`INSERT OR IGNORE INTO links VALUES ${values}`);
}
