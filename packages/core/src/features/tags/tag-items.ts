import { checkName, idsOf, nameKey, PAYLOAD_VERSION, type Payloads } from '../../model';
import { editItems, putItems, setOf, sql } from '../../store';
import type { Queries, Sql, Transaction } from '../../store';
import { isFromText, keyOfTag } from '../../store/tag-ids';

/**
 * Names are unique ignoring case, but two offline devices can each create one, and the text of notes
 * may have it too. Such twins are shown, counted and changed as a single tag that goes by the lowest
 * of their ids.
 */
export const DISTINCT_TAGS = sql`(SELECT min(id) AS id, title, tag_group, key FROM tags GROUP BY key)`;

/** The ids of a tag and its twins, for `IN`. */
export const twinsOf = (tagId: string): Sql =>
  sql`(SELECT id FROM tags WHERE key = ${keyOfTag(tagId)})`;

/** Those of a set of tags that are items, and not merely written in notes. */
export function itemsAmong(db: Queries, tagIds: Sql): Promise<string[]> {
  return db.column(sql`SELECT id FROM ${tagIds} WHERE NOT ${isFromText(sql`id`)} ORDER BY id`);
}

/** Changes a tag together with its twins. */
export async function editTag(
  tx: Transaction,
  id: string,
  recipe: (tag: Payloads['tag']) => unknown,
): Promise<void> {
  await editItems(tx, 'tag', await itemsAmong(tx, twinsOf(id)), recipe);
}

export function putTagItems(tx: Transaction, tags: [string, Payloads['tag']][]): Promise<void> {
  return putItems(
    tx,
    tags.map(([id, payload]) => ({ id, type: 'tag', payload })),
  );
}

/** The id of an item for each distinct name, creating those that are new. */
export async function ensureTags(tx: Transaction, names: string[]): Promise<string[]> {
  const titles = new Map<string, string>();
  for (const title of names.map(checkName)) {
    if (!titles.has(nameKey(title))) titles.set(nameKey(title), title);
  }
  const known = await tx.all<{ key: string; id: string }>(sql`
    SELECT key, min(id) AS id FROM tags
    WHERE key IN ${setOf([...titles.keys()])} AND NOT ${isFromText(sql`+id`)} GROUP BY key`);
  const knownIds = new Map(known.map(({ key, id }) => [key, id]));

  const tags = [...titles].map(([key, title]) => ({
    key,
    title,
    id: knownIds.get(key) ?? tx.newId(),
  }));
  await putTagItems(
    tx,
    tags
      .filter(({ key }) => !knownIds.has(key))
      .map(({ id, title }) => [id, { v: PAYLOAD_VERSION, title, group: null }]),
  );
  return idsOf(tags);
}
