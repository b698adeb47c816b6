import { nameKey } from '../../model';
import { sql, type Queries } from '../../store';

const MOST_SUGGESTIONS = 20;

/** Of several notes with one title, every device picks the same. */
export async function findByTitle(db: Queries, title: string): Promise<string | null> {
  const [id = null] = await db.column<string | null>(
    sql`SELECT min(id) FROM notes WHERE title_key = ${nameKey(title)} AND +state = 'live'`,
  );
  return id;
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
