import { searchableText, type SearchTerm } from '@shn/markdown/text';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { nameKey } from '../model/names';
import { loadLiveTree, type PlacedNotebook } from '../notebooks/tree';
import { setOf, type Queries } from '../store/sql';
import { parsePeriod } from './periods';
import { parseQuery, type Clause } from './query';

/** The notes of a list: a FROM clause with its conditions, and the order to show them in. */
export interface NoteSource {
  from: Sql;
  order: Sql;
}

interface Context {
  now: Date;
  notebooks: PlacedNotebook[];
}

const TYPES = new Map([
  ['todo', sql`is_todo`],
  ['note', sql`NOT is_todo`],
  ['daily', sql`daily_date IS NOT NULL`],
]);
const NOTHING = sql`0`;

/** One word in a title outweighs any number in a body. */
const RELEVANCE = sql`bm25(search, 1000, 1, 3)`;

export async function matchingNotes(db: Queries, typed: string, now: Date): Promise<NoteSource> {
  const query = parseQuery(typed);
  const needsNotebooks = query.flat().some(({ filter }) => filter === 'notebook');
  const context = { now, notebooks: needsNotebooks ? await loadLiveTree(db) : [] };
  const isWords = (group: Clause[]) =>
    group.every(({ filter, isNegated }) => !filter && !isNegated);

  const conditions = query
    .filter((group) => !isWords(group))
    .map((group) => group.map((clause) => conditionOf(clause, context)))
    .map((alternatives) => join(alternatives, ' OR ', '(', ')'));
  const where = join([query.length > 0 ? sql`state = 'live'` : NOTHING, ...conditions], ' AND ');
  const words = query
    .filter(isWords)
    .map((group) => `(${group.map(phraseOf).join(' OR ')})`)
    .join(' AND ');

  if (!words) {
    return {
      from: sql`FROM notes WHERE ${where}`,
      order: sql`pinned DESC, updated_at DESC, row DESC`,
    };
  }
  return {
    from: sql`FROM search CROSS JOIN notes ON row = search.rowid
      WHERE search MATCH ${words} AND ${where}`,
    order: sql`title_key = ${nameKey(typed)} DESC, ${RELEVANCE}, row DESC`,
  };
}

/** Quoted for FTS5, so that nothing in it is syntax. */
function phraseOf({ text, isPrefix }: SearchTerm): string {
  return `"${searchableText(text).replaceAll('"', '""')}"${isPrefix ? '*' : ''}`;
}

function conditionOf(clause: Clause, context: Context): Sql {
  const test = testOf(clause, context);
  return clause.isNegated ? sql`(${test}) IS NOT 1` : sql`(${test})`;
}

function testOf(clause: Clause, { now, notebooks }: Context): Sql {
  const key = nameKey(clause.text);
  switch (clause.filter) {
    case null:
      return sql`+row IN (SELECT rowid FROM search WHERE search MATCH ${phraseOf(clause)})`;
    case 'notebook': {
      // A notebook goes by its name or its path, and takes in those below it.
      const named = notebooks.filter(({ path }) =>
        `/${nameKey(path.join('/'))}/`.includes(`/${key}/`),
      );
      return sql`notebook_id IN ${setOf(named.map(({ id }) => id))}`;
    }
    case 'tag':
      return sql`+row IN (SELECT note_row FROM note_tags WHERE tag_id IN (
        SELECT id FROM tags WHERE key IN (${key}, ${key.replace(/^#/, '')})))`;
    case 'type':
      return TYPES.get(key.replace('-', '')) ?? NOTHING;
    case 'done':
      if (/^(yes|true|1)$/.test(key)) return sql`is_todo AND todo_done`;
      return /^(no|false|0)$/.test(key) ? sql`is_todo AND NOT todo_done` : NOTHING;
    case 'created':
    case 'updated': {
      const [period, column] = [parsePeriod(key, now), raw(`${clause.filter}_at`)];
      return period ? sql`${column} >= ${period[0]} AND ${column} < ${period[1]}` : NOTHING;
    }
  }
}
