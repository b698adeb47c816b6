import { nameKey } from '../../model';
import { sql, type Queries, type Sql } from '../../store';
import { matchingNotes } from './match';

/** Words that are in more notes than this tell them apart too little to be worth scoring. */
const MOST_SCORED = 2000;
const RELEVANCE = sql`bm25(search, 10, 1, 3)`;

/**
 * The ids of the best `count` notes, or of all if it is negative. Those with the words in their
 * title come first, and often fill a page, so that the others need not be looked at.
 */
export async function bestMatches(
  db: Queries,
  typed: string,
  count: number,
  now: Date,
): Promise<string[]> {
  const { from, words, titleWords, withWords } = await matchingNotes(db, typed, now);
  const best = (source: Sql, order: Sql) =>
    db.column<string>(sql`SELECT id ${source} ORDER BY ${order} LIMIT ${count}`);
  if (!words || !titleWords)
    return best(from, sql`archived, pinned DESC, updated_at DESC, row DESC`);

  const byTitle = await best(
    withWords(titleWords),
    sql`title_key = ${nameKey(typed)} DESC, length(title_key), row DESC`,
  );
  if (byTitle.length === count) return byTitle;

  const isCommon = await db.first(
    sql`SELECT 1 FROM search WHERE search MATCH ${words} LIMIT 1 OFFSET ${MOST_SCORED}`,
  );
  const others = await best(from, isCommon ? sql`search.rowid DESC` : sql`${RELEVANCE}, row DESC`);
  return [...new Set([...byTitle, ...others])].slice(0, count < 0 ? undefined : count);
}
