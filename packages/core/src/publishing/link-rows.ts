import type { Delta, Link } from '@shn/protocol';
import sql, { type Sql } from 'sql-template-tag';
import { connection } from '../account/connection';
import { setOf, type Queries } from '../store/sql';
import type { Transaction } from '../store/transaction';

/** Ids of notes that have a public link. */
export const PUBLISHED_NOTES = sql`(SELECT note_id FROM public_links WHERE state = 'live')`;

/** With the account that it was made in. */
type KnownLink = Link & { userId?: string };

export async function findLinks(db: Queries, condition: Sql): Promise<KnownLink[]> {
  const rows = await db.column<string>(
    sql`SELECT link FROM public_links WHERE ${condition} ORDER BY rowid`,
  );
  return rows.map((json) => JSON.parse(json) as KnownLink);
}

/** The links that the server has yet to be told to end, or to put back. */
export function countUnsentLinks(db: Queries): Promise<number> {
  return db.count(sql`SELECT count(*) FROM public_links WHERE state IN ('revoking', 'lost')`);
}

/**
 * A link that has once gone is remembered, so that a restored server cannot bring it back. One that
 * such a server may never have known is `lost` until it shows it, or sync has put it back.
 */
export async function takeInLinks(tx: Transaction, { items, links = [] }: Delta): Promise<void> {
  const gone = await tx.column(sql`
    UPDATE public_links SET state = 'revoked'
    WHERE state IN ('live', 'revoking') AND note_id IN ${setOf(items.map(({ id }) => id))}
      AND id NOT IN ${setOf(links.map(({ id }) => id))} RETURNING id`);
  const userId = links.length > 0 ? (await connection.get(tx))?.userId : undefined;
  await tx.runBulk(
    links.map((link) => [
      link.id,
      link.noteId,
      JSON.stringify({ ...link, userId }),
      link.seal?.wrappedKey ?? null,
    ]),
    (values) => sql`
      INSERT INTO public_links (id, note_id, link, wrapped_key, state)
      SELECT *, iif(EXISTS (
        SELECT 1 FROM public_links WHERE wrapped_key = column4 AND state IN ('revoking', 'revoked')), 'revoking', 'live')
      FROM (VALUES ${values}) WHERE TRUE
      ON CONFLICT (id) DO UPDATE SET link = excluded.link, state = iif(state IN ('live', 'lost'), 'live', 'revoking')`,
  );
  if (gone.length + links.length > 0) tx.announce('note');
}

/** Has sync revoke a note's links, before it sends the note. */
export async function endLinks(tx: Transaction, noteId: string): Promise<void> {
  await tx.run(sql`
    UPDATE public_links SET state = 'revoking' WHERE note_id = ${noteId} AND state IN ('live', 'lost')`);
}
