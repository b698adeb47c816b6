import type { Delta, Link } from '@shn/protocol';
import sql, { type Sql } from 'sql-template-tag';
import { setOf, type Queries } from '../store/sql';
import type { Transaction } from '../store/transaction';

/** Ids of notes that have a public link. */
export const PUBLISHED_NOTES = sql`(SELECT note_id FROM public_links WHERE state = 'live')`;

export async function findLinks(db: Queries, condition: Sql): Promise<Link[]> {
  const rows = await db.column<string>(
    sql`SELECT link FROM public_links WHERE ${condition} ORDER BY rowid`,
  );
  return rows.map((json) => JSON.parse(json) as Link);
}

/** A link that has once gone is remembered, so that a restored server cannot bring it back. */
export async function takeInLinks(tx: Transaction, { items, links = [] }: Delta): Promise<void> {
  const gone = await tx.column(sql`
    UPDATE public_links SET state = 'revoked'
    WHERE state != 'revoked' AND note_id IN ${setOf(items.map(({ id }) => id))}
      AND id NOT IN ${setOf(links.map(({ id }) => id))} RETURNING id`);
  await tx.runBulk(
    links.map((link) => [
      link.id,
      link.noteId,
      JSON.stringify(link),
      link.seal?.wrappedKey ?? null,
    ]),
    (values) => sql`
      INSERT INTO public_links (id, note_id, link, wrapped_key, state)
      SELECT *, iif(EXISTS (
        SELECT 1 FROM public_links WHERE wrapped_key = column4 AND state != 'live'), 'revoking', 'live')
      FROM (VALUES ${values}) WHERE TRUE
      ON CONFLICT (id) DO UPDATE SET state = 'revoking' WHERE state = 'revoked'`,
  );
  if (gone.length + links.length > 0) tx.announce('note');
}
