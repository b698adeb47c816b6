import { nameKey } from '../model';
import { sql, type Sql } from './sql';

// A `#tag` in a note's text is no item. In the tables `tags` and `note_tags` it goes by its name after
// this mark, which sorts after every item's id. Such an id also stands for any other tag of that name.
const MARK = '~';

export const tagIdForName = (name: string): string => MARK + name;

/** Undefined for the id of an item. */
export const nameInTagId = (id: string): string | undefined =>
  id.startsWith(MARK) ? id.slice(MARK.length) : undefined;

export const isFromText = (tagId: Sql): Sql => sql`(${tagId} >= ${MARK})`;

/** An expression for the `key` of a tag. */
export function keyOfTag(id: string): Sql {
  const name = nameInTagId(id);
  return name === undefined ? sql`(SELECT key FROM tags WHERE id = ${id})` : sql`${nameKey(name)}`;
}
