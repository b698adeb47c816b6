import { canBeInText } from '@shn/markdown/text';
import { checkName, CoreError, nameKey, noteIdOf } from '../../model';
import { among, deleteItems, editFilings, except, loadPayloads, setOf, sql } from '../../store';
import type { Queries, Store } from '../../store';
import { isFromText, keyOfTag, nameInTagId, tagIdForName } from '../../store/tag-ids';
import { tally } from '../../store/tallies';
import { BORROWED_ITEMS, READ_ONLY_ITEMS } from '../../trust';
import { notesWithInText, outOfReach, rewriteInText, type Reach } from './in-text';
import { belowTag, countTagged, familyOf, parentsOf } from './nesting';
import { renameTag, titleOf, type TagRename } from './renaming';
import { DISTINCT_TAGS, editTag, ensureTags, itemsAmong, putTagItems, twinsOf } from './tag-items';

export interface Tag {
  id: string;
  title: string;
  group: string | null;
}

export type CountedTag = Tag & { noteCount: number };
export type Undo = () => Promise<void>;

/** A tag is shown with a `#`, so people type one. It is no part of the name. */
export const tagNameOf = (typed: string): string => typed.trim().replace(/^#+(?=[^#])/, '');

const MOST_SUGGESTIONS = 20;

export class Tags {
  constructor(private readonly store: Store) {}

  /** Every tag, by name and each before those nested in it, with the number of its notes outside Trash. */
  list(): Promise<CountedTag[]> {
    return this.store.read(listTags);
  }

  /** Names for a `#tag` that is being typed in a note. What only that note's text has may be half typed. */
  suggest(typed: string, noteId: string): Promise<string[]> {
    const key = nameKey(typed);
    return this.store.read(async (db) => {
      const titles = await db.column<string>(sql`
        SELECT title FROM ${DISTINCT_TAGS} AS tag WHERE instr(key, ${key})
          AND (NOT ${isFromText(sql`id`)} OR EXISTS (
            SELECT 1 FROM tags AS twin CROSS JOIN note_tags ON tag_id = twin.id
            CROSS JOIN notes ON row = note_row
            WHERE twin.key = tag.key AND state = 'live' AND notes.id != ${noteId}))
        ORDER BY key != ${key}, instr(key, ${key}) > 1, ${tally('tag', sql`subject = tag.id`)} DESC, key`);
      return titles.filter(canBeInText).slice(0, MOST_SUGGESTIONS);
    });
  }

  /** Tags notes by name, creating the tag if it is new. A note whose text has it needs nothing more. */
  add(noteIds: string[], typed: string): Promise<void> {
    const name = tagNameOf(typed);
    return this.store.write(async (tx) => {
      const tagged = notesWithInText(twinsOf(tagIdForName(name)));
      const untagged = await tx.ids(except(setOf(noteIds), tagged));
      if (untagged.length === 0 && noteIds.length > 0) return;
      const tagIds = await ensureTags(tx, [name]);
      await editFilings(tx, untagged, (filing) => {
        filing.tagIds = [...new Set([...filing.tagIds, ...tagIds])];
      });
    });
  }

  /**
   * How many notes of other people the user could change by renaming or deleting a tag, or by
   * removing it from `noteIds`.
   */
  countOthersNotes(id: string, noteIds?: string[]): Promise<number> {
    const tagged = noteIds
      ? among(setOf(noteIds), notesWithInText(twinsOf(id)))
      : notesWithInText(familyOf(keyOfTag(id)));
    return this.store.read((db) => db.size(except(among(tagged, BORROWED_ITEMS), READ_ONLY_ITEMS)));
  }

  /** Answers with the way back if it edited any text. */
  remove(noteIds: string[], id: string, reach: Reach = {}): Promise<Undo | null> {
    return this.store.write(async (tx) => {
      const [twins, key] = [await itemsAmong(tx, twinsOf(id)), nameKey(await titleOf(tx, id))];
      const tagged = among(setOf(noteIds), notesWithInText(twinsOf(id)));
      const written = await tx.ids(except(tagged, outOfReach(reach)));
      const filed = new Map<string, string[]>();
      await editFilings(tx, noteIds, (filing, filingId) => {
        const removed = filing.tagIds.filter((tagId) => twins.includes(tagId));
        if (removed.length > 0) filed.set(noteIdOf(filingId), removed);
        filing.tagIds = filing.tagIds.filter((tagId) => !removed.includes(tagId));
      });
      if (written.length + filed.size === 0 && (await tx.size(among(tagged, READ_ONLY_ITEMS))))
        throw new CoreError('read-only');
      if (written.length === 0) return null;
      const { reverse } = await rewriteInText(tx, written, (name) =>
        nameKey(name) === key ? null : name,
      );
      return () =>
        this.store.write(async (later) => {
          await editFilings(later, [...filed.keys()], (filing, filingId) => {
            filing.tagIds = [
              ...new Set([...filing.tagIds, ...(filed.get(noteIdOf(filingId)) ?? [])]),
            ];
          });
          await reverse(later);
        });
    });
  }

  /** Taking another tag's name merges the two. */
  rename(id: string, name: string, reach?: Reach): Promise<TagRename> {
    return this.store.write((tx) => renameTag(this.store, tx, id, tagNameOf(name), reach));
  }

  setGroup(id: string, name: string | null): Promise<void> {
    return this.store.write(async (tx) => {
      const group = name === null ? null : await groupNamed(tx, name);
      // Only an item can keep a group.
      if (group && nameInTagId(id)) await ensureTags(tx, [await titleOf(tx, id)]);
      await editTag(tx, id, (tag) => (tag.group = group));
    });
  }

  /** `name` as the group that has it, ignoring case, spells it. */
  groupNamed(name: string): Promise<string> {
    return this.store.read((db) => groupNamed(db, name));
  }

  /** Takes those nested in it along. Filings keep their references, which is what lets this be undone. */
  delete(id: string, reach: Reach = {}): Promise<Undo> {
    return this.store.write(async (tx) => {
      const key = nameKey(await titleOf(tx, id));
      const family = familyOf(sql`${key}`);
      const noteIds = await tx.ids(except(notesWithInText(family), outOfReach(reach)));
      const items = await loadPayloads(tx, 'tag', await itemsAmong(tx, family));
      await deleteItems(tx, 'tag', [...items.keys()]);
      const { reverse } = await rewriteInText(tx, noteIds, (name) =>
        belowTag(key, name) === undefined ? name : null,
      );
      return () =>
        this.store.write(async (later) => {
          await putTagItems(later, [...items]);
          await reverse(later);
        });
    });
  }
}

async function listTags(db: Queries): Promise<CountedTag[]> {
  const count = countTagged(sql`tag.key`);
  const named = await db.all<CountedTag & { key: string }>(sql`
    SELECT id, title, key, tag_group AS "group", ${count} AS noteCount FROM ${DISTINCT_TAGS} AS tag`);
  const tags = named.filter(({ id, noteCount }) => noteCount > 0 || !nameInTagId(id));

  // A parent is listed even if no note names it by itself.
  const parents = new Map(
    tags.flatMap(({ title }) => parentsOf(title)).map((title) => [nameKey(title), title]),
  );
  for (const { key } of tags) parents.delete(key);
  const implied =
    parents.size === 0
      ? []
      : await db.all<{ key: string; noteCount: number }>(sql`
          SELECT key, ${count} AS noteCount
          FROM (SELECT id AS key FROM ${setOf([...parents.keys()])}) AS tag`);
  for (const { key, noteCount } of implied) {
    const title = parents.get(key) ?? key;
    tags.push({ id: tagIdForName(title), title, key, group: null, noteCount });
  }

  return tags
    .map(({ key, ...tag }) => ({ tag, order: key.replaceAll('/', '\0') }))
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ tag }) => tag);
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

/** With `filed`, leaves out those that are only in a note's text. */
export function tagsOfNotes(
  db: Queries,
  noteIds: string[],
  which: 'all' | 'filed' = 'all',
): Promise<(Tag & { noteId: string })[]> {
  const isWanted = which === 'all' ? sql`TRUE` : sql`NOT ${isFromText(sql`+tag_id`)}`;
  return db.all(sql`
    SELECT notes.id AS noteId, min(twin.id) AS id, twin.title, twin.tag_group AS "group"
    FROM notes
    JOIN note_tags ON note_row = notes.row
    JOIN tags ON tags.id = tag_id
    JOIN tags AS twin ON twin.key = tags.key
    WHERE notes.id IN ${setOf(noteIds)} AND ${isWanted}
    GROUP BY notes.id, twin.key ORDER BY twin.key`);
}
