import { nameKey } from '../../model';
import { sql, type Sql } from '../../store';
import { tally } from '../../store/tallies';

/** `a` and `a/b` for `a/b/c`. A name with an empty part, or a space beside a slash, is not nested. */
export function parentsOf(name: string): string[] {
  if (/(?:^|[\s/])\/|\/(?:\s|$)/.test(name)) return [];
  const parts = name.split('/');
  return parts.slice(1).map((_, depth) => parts.slice(0, depth + 1).join('/'));
}

/** What `name` adds to the tag with this key: nothing, or `/b`. Undefined if it is not under that tag. */
export function belowTag(key: string, name: string): string | undefined {
  const own = [name, ...parentsOf(name)].find((it) => nameKey(it) === key);
  return own === undefined ? undefined : name.slice(own.length);
}

/** The ids of every tag with this key, and of those nested in it. `0` is the character after `/`. */
export function familyOf(key: Sql): Sql {
  return sql`(SELECT id FROM tags AS kin WHERE kin.key = ${key}
    UNION ALL SELECT id FROM tags AS kin WHERE kin.key > ${key} || '/!' AND kin.key < ${key} || '0')`;
}

/** A subquery: how many notes outside Trash and Archive have a tag of the family. One note may have several. */
export function countTagged(key: Sql): Sql {
  const family = familyOf(key);
  return sql`iif((SELECT count(*) FROM ${family}) = 1, ${tally('tag', sql`subject IN ${family}`)}, (
    SELECT count(DISTINCT note_row) FROM note_tags WHERE tag_id IN ${family}
      AND note_row NOT IN (SELECT row FROM notes WHERE state IN ('trashed', 'absent')
        UNION ALL SELECT row FROM notes WHERE state = 'live' AND archived = 1)))`;
}
