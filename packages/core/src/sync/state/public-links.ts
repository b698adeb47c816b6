import type { Delta, Link, WriteId } from '@shn/protocol';
import { idsOf } from '../../model';
import { anyOf, factOf, setOf, sql, type Queries, type Sql, type Transaction } from '../../store';
import { PENDING_ITEMS } from '../../store/outbox';
import { connection, QUARANTINED_ITEMS } from '../../trust';

// A link is `live`, `revoking` until the server has confirmed its end, `revoked`, or `lost` in a restore.

export const PUBLISHED_NOTES = sql`(SELECT note_id AS id FROM public_links WHERE state = 'live')`;
export const NOTES_WITH_LINKS_TO_END = sql`(SELECT note_id AS id FROM public_links WHERE state = 'revoking')`;

/** With the account that it was made in. */
type KnownLink = Link & { userId?: string };

async function findLinks(db: Queries, condition: Sql): Promise<KnownLink[]> {
  const rows = await db.column<string>(
    sql`SELECT link FROM public_links WHERE ${condition} ORDER BY rowid`,
  );
  return rows.map((json) => JSON.parse(json) as KnownLink);
}

export const findLiveLinks = (db: Queries, noteId: string): Promise<KnownLink[]> =>
  findLinks(db, sql`note_id = ${noteId} AND state = 'live'`);

/** A link also ends when the account's key is no longer the one that it was made under. */
export const findLinksToEnd = (db: Queries, keyId: string | null): Promise<KnownLink[]> =>
  findLinks(
    db,
    sql`state = 'revoking' OR (state = 'live' AND link ->> '$.seal.keyId' IS NOT ${keyId})`,
  );

/** Each waits until the server has this device's version of its note: an older one may say more. */
export const findLinksToPutBack = (db: Queries): Promise<KnownLink[]> =>
  findLinks(db, sql`state = 'lost' AND note_id NOT IN ${anyOf(PENDING_ITEMS, QUARANTINED_ITEMS)}`);

export const findOutdatedSnapshots = (db: Queries): Promise<KnownLink[]> =>
  findLinks(
    db,
    sql`state = 'live' AND note_id NOT IN ${QUARANTINED_ITEMS} AND snapshot_of IS NOT ${factOf(sql`note_id`, 'writeId')}`,
  );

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
    WHERE state IN ('live', 'revoking') AND note_id IN ${setOf(idsOf(items))}
      AND id NOT IN ${setOf(idsOf(links))} RETURNING id`);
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

/** Has sync revoke one of a note's links, or all, before it sends the note. Says whether there were any. */
export async function endLinks(db: Queries, noteId: string, linkId?: string): Promise<boolean> {
  return !!(await db.first(sql`
    UPDATE public_links SET state = 'revoking'
    WHERE note_id = ${noteId} AND id = coalesce(${linkId ?? null}, id) AND state IN ('live', 'lost') RETURNING id`));
}

export async function markLinkRevoked(tx: Transaction, id: string): Promise<void> {
  await tx.run(sql`UPDATE public_links SET state = 'revoked' WHERE id = ${id}`);
  tx.announce('note');
}

export function recordSnapshot(db: Queries, id: string, writeId: WriteId | null): Promise<void> {
  return db.run(sql`UPDATE public_links SET snapshot_of = ${writeId} WHERE id = ${id}`);
}

export function markLinksLost(db: Queries): Promise<void> {
  return db.run(
    sql`UPDATE public_links SET state = 'lost', snapshot_of = NULL WHERE state = 'live'`,
  );
}

/** Forgets those of `ids` that are still lost or, with none given, every link. */
export function forgetLinks(db: Queries, ids?: string[]): Promise<void> {
  const condition = ids ? sql`state = 'lost' AND id IN ${setOf(ids)}` : sql`TRUE`;
  return db.run(sql`DELETE FROM public_links WHERE ${condition}`);
}
