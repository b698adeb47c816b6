import { sql, type Sql } from '../../store';
import { keyOfTag } from '../../store/tag-ids';
import { tally } from '../../store/tallies';
import { BORROWED_SPACES } from '../../trust';
import { countTagged, familyOf } from '../tags/nesting';

export type ListScope =
  | { kind: 'all' | 'unfiled' | 'archive' | 'trash' | 'shared' }
  | { kind: 'notebook' | 'tag'; id: string };

/** The notes of a list. In these queries a `+` keeps SQLite from using a column's index. */
interface ListedNotes {
  /** A FROM clause that reaches them without looking at other notes. */
  gathered: Sql;
  /** Whether a note in use is one of them, for lists that can be a large share of all. */
  test?: Sql;
  /** An expression for their number. */
  count: Sql;
}

const LIVE_NOTEBOOKS = sql`(SELECT id FROM notebooks WHERE deleted_at IS NULL)`;

/** Whether a note is outside both Trash and Archive. */
export const IN_USE = sql`state = 'live' AND archived = 0`;

export function notesIn(scope: ListScope): ListedNotes {
  const counted = (gathered: Sql) => ({ gathered, count: sql`(SELECT count(*) ${gathered})` });
  switch (scope.kind) {
    case 'all':
      return { gathered: sql`FROM notes WHERE ${IN_USE}`, count: tally('notebook') };
    case 'archive':
      return counted(sql`FROM notes WHERE state = 'live' AND archived = 1`);
    case 'trash':
      return counted(sql`FROM notes WHERE state = 'trashed'`);
    case 'shared':
      return counted(
        sql`FROM notes WHERE +state = 'live' AND NOT archived AND id IN ${BORROWED_SPACES}`,
      );
    case 'notebook':
      return {
        gathered: sql`FROM notes INDEXED BY notes_by_notebook
          WHERE ${IN_USE} AND notebook_id = ${scope.id}`,
        test: sql`notebook_id = ${scope.id}`,
        count: tally('notebook', sql`subject = ${scope.id}`),
      };
    case 'unfiled': {
      // This takes in notes whose notebook another device has deleted.
      const isGone = sql`subject NOT IN ${LIVE_NOTEBOOKS}`;
      return {
        gathered: sql`FROM tallies CROSS JOIN notes INDEXED BY notes_by_notebook
          ON ${IN_USE} AND notebook_id IS nullif(subject, '')
          WHERE kind = 'notebook' AND ${isGone}`,
        test: sql`coalesce(notebook_id, '') NOT IN ${LIVE_NOTEBOOKS}`,
        count: tally('notebook', isGone),
      };
    }
    case 'tag': {
      const key = keyOfTag(scope.id);
      const family = familyOf(key);
      return {
        gathered: sql`FROM notes WHERE +state = 'live' AND NOT archived
          AND row IN (SELECT note_row FROM note_tags WHERE tag_id IN ${family})`,
        test: sql`EXISTS (SELECT 1 FROM note_tags WHERE note_row = row AND +tag_id IN ${family})`,
        count: countTagged(key),
      };
    }
  }
}
