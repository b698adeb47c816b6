import sql, { type Sql } from 'sql-template-tag';
import { checkName, nameKey } from '../model/names';
import { PAYLOAD_VERSION } from '../model/payloads';
import { editFilings } from '../notes/filing';
import { setOf, type Queries } from '../store/sql';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';

export interface Tag {
  id: string;
  title: string;
  group: string | null;
}

/**
 * Names are unique ignoring case, but two offline devices can each create one. Such twins are
 * shown, counted and changed as a single tag that goes by the lowest of their ids.
 */
const DISTINCT_TAGS = sql`(SELECT min(id) AS id, title, tag_group, key FROM tags GROUP BY key)`;

/** The ids of a tag and its twins, for `IN`. */
export function twinsOf(tagId: string): Sql {
  return sql`(SELECT id FROM tags WHERE key = (SELECT key FROM tags WHERE id = ${tagId}))`;
}

export class Tags {
  constructor(private readonly store: Store) {}

  /** Every tag, by name, with the number of its notes outside Trash. */
  list(): Promise<(Tag & { noteCount: number })[]> {
    return this.store.read((db) =>
      db.all(sql`
        SELECT tag.id, tag.title, tag.tag_group AS "group", (
          SELECT count(DISTINCT note_row) FROM tags JOIN note_tags ON tag_id = tags.id
          WHERE tags.key = tag.key
            AND note_row NOT IN (SELECT row FROM notes WHERE state IN ('trashed', 'absent'))
        ) AS noteCount
        FROM ${DISTINCT_TAGS} AS tag ORDER BY tag.key`),
    );
  }

  /** Tags notes by name, creating the tag if it is new. */
  add(noteIds: string[], name: string): Promise<void> {
    return this.store.write(async (tx) => {
      const tagIds = await ensureTags(tx, [name]);
      await editFilings(tx, noteIds, (filing) => {
        filing.tagIds = [...new Set([...filing.tagIds, ...tagIds])];
      });
    });
  }

  remove(noteIds: string[], tagId: string): Promise<void> {
    return this.store.write(async (tx) => {
      const twins = await tx.column<string>(sql`SELECT id FROM ${twinsOf(tagId)}`);
      await editFilings(tx, noteIds, (filing) => {
        filing.tagIds = filing.tagIds.filter((id) => !twins.includes(id));
      });
    });
  }
}

/** The id of each distinct name, creating the tags that are new. */
export async function ensureTags(tx: Transaction, names: string[]): Promise<string[]> {
  const titles = new Map<string, string>();
  for (const title of names.map(checkName)) {
    if (!titles.has(nameKey(title))) titles.set(nameKey(title), title);
  }
  const known = await tx.all<{ key: string; id: string }>(sql`
    SELECT key, min(id) AS id FROM tags WHERE key IN ${setOf([...titles.keys()])} GROUP BY key`);
  const knownIds = new Map(known.map(({ key, id }) => [key, id]));

  const tags = [...titles].map(([key, title]) => ({
    key,
    title,
    id: knownIds.get(key) ?? tx.newId(),
  }));
  await tx.put(
    tags
      .filter(({ key }) => !knownIds.has(key))
      .map(({ id, title }) => ({
        id,
        type: 'tag',
        payload: { v: PAYLOAD_VERSION, title, group: null },
      })),
  );
  return tags.map(({ id }) => id);
}

export function tagsOfNotes(db: Queries, noteIds: string[]): Promise<(Tag & { noteId: string })[]> {
  return db.all(sql`
    SELECT notes.id AS noteId, min(twin.id) AS id, twin.title, twin.tag_group AS "group"
    FROM notes
    JOIN note_tags ON note_row = notes.row
    JOIN tags ON tags.id = tag_id
    JOIN tags AS twin ON twin.key = tags.key
    WHERE notes.id IN ${setOf(noteIds)}
    GROUP BY notes.id, twin.key ORDER BY twin.key`);
}
