import { checkName, idsOf, nameKey, PAYLOAD_VERSION, type Payloads } from '../../model';
import {
  deleteItems,
  editFilings,
  editItems,
  loadPayloads,
  putItems,
  setOf,
  sql,
  type Queries,
  type Sql,
  type Store,
  type Transaction,
} from '../../store';
import { tally } from '../../store/tallies';

export interface Tag {
  id: string;
  title: string;
  group: string | null;
}

/** Two tags that have become one, by their names as they were. */
export interface TagMerge {
  from: string;
  into: string;
  /** Parts them again. A tag that has since been renamed or deleted is left as it is. */
  undo: () => Promise<void>;
}

export interface TagRename {
  /** The id that the tag now goes by. */
  id: string;
  merge: TagMerge | null;
}

/**
 * Names are unique ignoring case, but two offline devices can each create one. Such twins are
 * shown, counted and changed as a single tag that goes by the lowest of their ids.
 */
export const DISTINCT_TAGS = sql`(SELECT min(id) AS id, title, tag_group, key FROM tags GROUP BY key)`;

/** The ids of a tag and its twins, for `IN`. */
export function twinsOf(tagId: string | Sql): Sql {
  return sql`(SELECT id FROM tags WHERE key = (SELECT key FROM tags WHERE id = ${tagId}))`;
}

/** A subquery: how many notes outside Trash have a tag. One may have several of its twins. */
export function countTagged(tagId: string | Sql): Sql {
  const twins = twinsOf(tagId);
  return sql`iif((SELECT count(*) FROM ${twins}) = 1, ${tally('tag', sql`subject = ${tagId}`)}, (
    SELECT count(DISTINCT note_row) FROM note_tags WHERE tag_id IN ${twins}
      AND note_row NOT IN (SELECT row FROM notes WHERE state IN ('trashed', 'absent'))))`;
}

export class Tags {
  constructor(private readonly store: Store) {}

  /** Every tag, by name, with the number of its notes outside Trash. */
  list(): Promise<(Tag & { noteCount: number })[]> {
    return this.store.read((db) =>
      db.all(sql`
        SELECT tag.id, tag.title, tag.tag_group AS "group", ${countTagged(sql`tag.id`)} AS noteCount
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
      const twins = await twinIds(tx, tagId);
      await editFilings(tx, noteIds, (filing) => {
        filing.tagIds = filing.tagIds.filter((id) => !twins.includes(id));
      });
    });
  }

  /** Taking another tag's name merges the two. */
  rename(id: string, name: string): Promise<TagRename> {
    return this.store.write((tx) => renameTag(this.store, tx, id, name));
  }

  setGroup(id: string, name: string | null): Promise<void> {
    return this.store.write(async (tx) => {
      const group = name === null ? null : await groupNamed(tx, name);
      await editTag(tx, id, (tag) => (tag.group = group));
    });
  }

  /** `name` as the group that has it, ignoring case, spells it. */
  groupNamed(name: string): Promise<string> {
    return this.store.read((db) => groupNamed(db, name));
  }

  /** Notes keep their references to it, which is what lets the returned function undo this. */
  delete(id: string): Promise<() => Promise<void>> {
    return this.store.write(async (tx) => {
      const twins = [...(await loadPayloads(tx, 'tag', await twinIds(tx, id)))];
      await deleteItems(
        tx,
        'tag',
        twins.map(([twinId]) => twinId),
      );
      return () =>
        this.store.write((later) =>
          putItems(
            later,
            twins.map(([twinId, payload]) => ({ id: twinId, type: 'tag', payload })),
          ),
        );
    });
  }
}

function twinIds(db: Queries, tagId: string): Promise<string[]> {
  return db.column(sql`SELECT id FROM ${twinsOf(tagId)} ORDER BY id`);
}

/** Changes a tag together with its twins. */
export async function editTag(
  tx: Transaction,
  id: string,
  recipe: (tag: Payloads['tag']) => unknown,
): Promise<void> {
  await editItems(tx, 'tag', await twinIds(tx, id), recipe);
}

/** A merged tag becomes the other's twin: no note changes, and what is tagged offline comes along. */
export async function renameTag(
  store: Store,
  tx: Transaction,
  id: string,
  name: string,
): Promise<TagRename> {
  const title = checkName(name);
  const otherIds = await tx.column<string>(sql`
    SELECT id FROM tags WHERE key = ${nameKey(title)} AND id NOT IN ${twinsOf(id)} ORDER BY id`);
  const before = await loadPayloads(tx, 'tag', [...(await twinIds(tx, id)), ...otherIds]);
  const [own, other] = [before.get(id), before.get(otherIds[0] ?? '')];
  await editTag(tx, id, (tag) => Object.assign(tag, other ?? { title }));

  const undo = () =>
    store.write(async (later) => {
      const merged = await later.column<string>(
        sql`SELECT id FROM tags WHERE key = ${nameKey(title)}`,
      );
      const parted = [...before].filter(([tagId]) => merged.includes(tagId));
      await putItems(
        later,
        parted.map(([tagId, payload]) => ({ id: tagId, type: 'tag', payload })),
      );
    });
  return {
    id: (await twinIds(tx, id))[0] ?? id,
    merge: own && other ? { from: own.title, into: other.title, undo } : null,
  };
}

export function groupNames(db: Queries): Promise<string[]> {
  return db.column(sql`
    SELECT DISTINCT tag_group FROM ${DISTINCT_TAGS} WHERE tag_group IS NOT NULL
    ORDER BY tag_group COLLATE NOCASE`);
}

async function groupNamed(db: Queries, name: string): Promise<string> {
  return (
    (await groupNames(db)).find((known) => nameKey(known) === nameKey(name)) ?? checkName(name)
  );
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
  await putItems(
    tx,
    tags
      .filter(({ key }) => !knownIds.has(key))
      .map(({ id, title }) => ({
        id,
        type: 'tag',
        payload: { v: PAYLOAD_VERSION, title, group: null },
      })),
  );
  return idsOf(tags);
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
