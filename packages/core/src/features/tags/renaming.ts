import { checkName, nameKey } from '../../model';
import { editItems, except, loadPayloads, setOf, sql } from '../../store';
import type { Queries, Store, Transaction } from '../../store';
import { keyOfTag, nameInTagId, tagIdForName } from '../../store/tag-ids';
import { notesWithInText, outOfReach, rewriteInText, type Reach } from './in-text';
import { belowTag, familyOf } from './nesting';
import { DISTINCT_TAGS, itemsAmong, putTagItems, twinsOf } from './tag-items';

export interface TagRename {
  /** The id that the tag now goes by. */
  id: string;
  from: string;
  into: string;
  /** Whether another tag had that name, so that the two have become one. */
  isMerge: boolean;
  /** How many notes had it in their text. */
  editedNotes: number;
  /** A tag that has since been renamed or deleted is left as it is. */
  undo: () => Promise<void>;
}

/** Empty for a tag that has gone. */
export async function titleOf(db: Queries, id: string): Promise<string> {
  const [title] = await db.column<string>(
    sql`SELECT title FROM tags WHERE key = ${keyOfTag(id)} ORDER BY id LIMIT 1`,
  );
  return title ?? nameInTagId(id) ?? '';
}

/**
 * Renames a tag and those nested in it. A merged tag becomes the other's twin: no filing changes, and
 * what is tagged offline comes along.
 */
export async function renameTag(
  store: Store,
  tx: Transaction,
  id: string,
  name: string,
  reach: Reach = {},
): Promise<TagRename> {
  const [typed, from] = [checkName(name), await titleOf(tx, id)];
  const key = nameKey(from);
  const family = familyOf(sql`${key}`);
  const others = await tx.all<{ id: string; title: string; key: string }>(sql`
    SELECT id, title, key FROM ${DISTINCT_TAGS}
    WHERE id IN ${except(familyOf(sql`${nameKey(typed)}`), family)}`);
  const otherNamed = (title: string) => others.find((other) => other.key === nameKey(title));
  const into = otherNamed(typed)?.title ?? typed;
  const renamed = (title: string) => {
    const below = belowTag(key, title);
    return below === undefined ? title : checkName(into + below);
  };

  const noteIds = await tx.ids(except(notesWithInText(family), outOfReach(reach)));
  const before = await loadPayloads(tx, 'tag', await itemsAmong(tx, family));
  const otherItems = await loadPayloads(
    tx,
    'tag',
    others.map((other) => other.id),
  );
  await editItems(tx, 'tag', [...before.keys()], (tag) => {
    const title = renamed(tag.title);
    Object.assign(tag, otherItems.get(otherNamed(title)?.id ?? '') ?? { title });
  });
  const { editedNotes, reverse } = await rewriteInText(tx, noteIds, renamed);

  // On a board, the other tag may go on to take this one's group.
  const mergedWith = await loadPayloads(
    tx,
    'tag',
    await itemsAmong(tx, except(twinsOf(tagIdForName(into)), setOf([...before.keys()]))),
  );
  const undo = () =>
    store.write(async (later) => {
      const keys = [...before.values()].map(({ title }) => nameKey(renamed(title)));
      const unchanged = await later.column<string>(
        sql`SELECT id FROM tags WHERE key IN ${setOf(keys)}`,
      );
      await putTagItems(
        later,
        [...before, ...mergedWith].filter(([tagId]) => unchanged.includes(tagId)),
      );
      await reverse(later);
    });
  const [newId = tagIdForName(into)] = await itemsAmong(tx, twinsOf(tagIdForName(into)));
  return { id: newId, from, into, isMerge: !!otherNamed(typed), editedNotes, undo };
}
