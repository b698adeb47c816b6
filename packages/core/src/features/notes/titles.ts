import { nameKey } from '../../model';
import { sql, type Queries, type Sql } from '../../store';
import { lenderOf, ITEMS_WITH_EDITORS } from '../../trust';

const MOST_SUGGESTIONS = 20;

/**
 * Of several notes with one title, a link in the note `from` means the one of lowest rank. Notes of
 * `from`'s owner come first, and of those the ones that nobody else can rename, so that no other
 * person's choice of title captures a link. Then the id decides, so every device picks the same.
 */
const rankOf = (id: Sql, from: Sql) => sql`(
  (${lenderOf(id, 'userId')} IS NOT ${lenderOf(from, 'userId')}) || (${id} IN ${ITEMS_WITH_EDITORS}) || ${id})`;

const bestRank = (titleKey: Sql, from: Sql) => sql`(
  SELECT min(${rankOf(sql`namesake.id`, from)}) FROM notes AS namesake
  WHERE namesake.title_key = ${titleKey} AND +namesake.state = 'live')`;

/** For queries: the id of the note that a link by title leads to from the note `from`, or null. */
export const noteTitled = (titleKey: Sql, from: Sql): Sql =>
  sql`substr(${bestRank(titleKey, from)}, 3)`;

/** With no `fromId`, for a link in one of the user's own notes. */
export async function findByTitle(
  db: Queries,
  title: string,
  fromId: string | null = null,
): Promise<string | null> {
  const [id = null] = await db.column<string | null>(
    sql`SELECT ${noteTitled(sql`${nameKey(title)}`, sql`${fromId}`)} AS id`,
  );
  return id;
}

/** The notes with this title, whatever its case. Those in Trash count only if no other has it. */
export async function listTitled(db: Queries, title: string): Promise<string[]> {
  const inState = (state: string) =>
    db.column<string>(
      sql`SELECT id FROM notes WHERE title_key = ${nameKey(title)} AND +state = ${state} ORDER BY id`,
    );
  const live = await inState('live');
  return live.length > 0 ? live : inState('trashed');
}

/** Whether the user's own links by this title would lead to the note, if it had that title. */
export async function wouldAnswerTo(db: Queries, id: string, title: string): Promise<boolean> {
  const [own, key] = [sql`NULL`, sql`${nameKey(title)}`];
  const isBest = sql`${rankOf(sql`${id}`, own)} <= ${bestRank(key, own)}`;
  return (await db.count(sql`SELECT coalesce(${isBest}, 1) AS count`)) === 1;
}

/** Notes with an alias that holds `typed`, those that start with it first. */
export function suggestAliases(
  db: Queries,
  typed: string,
): Promise<{ id: string; title: string; alias: string }[]> {
  const key = nameKey(typed);
  return db.all(sql`
    SELECT id, title, alias FROM aliases CROSS JOIN notes ON row = note_row
    WHERE state = 'live' AND instr(key, ${key}) AND key != title_key
    ORDER BY instr(key, ${key}) > 1, updated_at DESC, key LIMIT ${MOST_SUGGESTIONS}`);
}

export function suggestTitles(
  db: Queries,
  typed: string,
): Promise<{ id: string; title: string }[]> {
  const key = nameKey(typed);
  return db.all(sql`
    SELECT id, title FROM notes WHERE state = 'live' AND title != '' AND instr(title_key, ${key})
    ORDER BY instr(title_key, ${key}) > 1, updated_at DESC LIMIT ${MOST_SUGGESTIONS}`);
}
