import { searchableText, type SearchTerm } from '@shn/markdown/text';
import { idsOf, nameKey } from '../../model';
import { anyOf, join, raw, setOf, sql, type Queries, type Sql } from '../../store';
import { loadLiveTree, type PlacedNotebook } from '../notebooks/tree';
import { familyOf } from '../tags/nesting';
import { parsePeriod } from './periods';
import { parseQuery, type Clause } from './query';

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

export interface Matches {
  /** A FROM clause with its conditions. */
  from: Sql;
  /** The FTS5 expression in it. Null for a query that only filters. */
  words: string | null;
  /** The same, with the words that it requires all in the title. */
  titleWords: string | null;
  /** The same notes, narrowed to those that another expression finds. */
  withWords: (words: string) => Sql;
}

export async function matchingNotes(db: Queries, typed: string, now: Date): Promise<Matches> {
  const query = parseQuery(typed);
  const needsNotebooks = query.flat().some(({ filter }) => filter === 'notebook');
  const context = { now, notebooks: needsNotebooks ? await loadLiveTree(db) : [] };

  // The index is far quicker at words than SQL is, but it can only exclude from what it has found.
  const wanted = query.filter((group) => group.every((one) => !one.filter && !one.isNegated));
  const unwanted = query.filter(
    ([one, other]) => wanted.length > 0 && one?.isNegated && !one.filter && !other,
  );
  const anyOf = (group: Clause[]) => `(${group.map(phraseOf).join(' OR ')})`;
  const required = wanted.length > 0 ? `(${wanted.map(anyOf).join(' AND ')})` : null;
  const excluding = (found: string) => [found, ...unwanted.map(anyOf)].join(' NOT ');
  const [words, titleWords] = required
    ? [excluding(required), excluding(`title : ${required}`)]
    : [null, null];

  const conditions = query
    .filter((group) => !wanted.includes(group) && !unwanted.includes(group))
    .map((group) => group.map((clause) => conditionOf(clause, context)))
    .map((alternatives) => join(alternatives, ' OR ', '(', ')'));
  const where = join([query.length > 0 ? sql`state = 'live'` : NOTHING, ...conditions], ' AND ');
  const withWords = (expression: string) => sql`
    FROM search CROSS JOIN notes ON row = search.rowid WHERE search MATCH ${expression} AND ${where}`;
  return {
    from: words ? withWords(words) : sql`FROM notes WHERE ${where}`,
    words,
    titleWords,
    withWords,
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
      return sql`notebook_id IN ${setOf(idsOf(named))}`;
    }
    case 'tag': {
      const tags = anyOf(familyOf(sql`${key}`), familyOf(sql`${key.replace(/^#/, '')}`));
      return sql`+row IN (SELECT note_row FROM note_tags WHERE tag_id IN ${tags})`;
    }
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
