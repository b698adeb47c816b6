import type { Delta, DeltaQuery } from '@shn/protocol';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { listPeople } from '../people/names';
import { FileStore } from '../resources/file-store';
import { checkCursor, formatCursor, readHead } from '../tables/feed-marks';
import { findItem, listItemsInFeed, type ItemRow } from '../tables/items';
import { listLinks } from '../tables/links';
import { findPageEnd, findWithdrawn } from '../tables/memberships';
import { listShutNotes } from '../tables/shut-notes';
import { keyringOf, readUser } from '../tables/users';

/** One page of a user's feed, as the JSON of a `Delta`. */
export async function readDeltaJson(
  { db, now, filesFolder }: Context,
  userId: string,
  { cursor, scale }: DeltaQuery,
): Promise<string> {
  const after = await checkCursor(db, userId, cursor);
  const head = await readHead(db, userId);
  const end = await findPageEnd(db, { userId, after, end: head.position }, scale);
  // An item rewritten since `head` was read has left this range, and comes on a later page.
  const rows = await listItemsInFeed(db, { userId, after, end });

  const noteIds = rows.filter(({ type }) => type === 'note').map(({ id }) => id);
  const links = await listLinks(db, userId, noteIds);
  const withdrawn = await findWithdrawn(db, { userId, after, end });
  const shut = await listShutNotes(db, userId);
  const page: Omit<Delta, 'items'> = {
    withdrawn: withdrawn.length > 0 ? withdrawn : undefined,
    links: links.length > 0 ? links : undefined,
    people: end > after ? await listPeople(db, userId, rows) : undefined,
    shut: shut.length > 0 ? shut : undefined,
    cursor: formatCursor(end, head),
    hasMore: end < head.position,
    remaining: head.position - end,
    serverTime: now().toISOString(),
    filesMark: await new FileStore(filesFolder, userId).mark(),
    keyring: keyringOf(await readUser(db, userId)),
  };
  return withRawFields(page, { items: `[${rows.map(itemJson).join(',')}]` });
}

/** The JSON of one `Item`, or null if the user can see none with this id. */
export async function readItemJson(db: Db, userId: string, id: string): Promise<string | null> {
  const row = await findItem(db, userId, id);
  return row ? itemJson(row) : null;
}

function itemJson(row: ItemRow): string {
  const fields = {
    id: row.id,
    type: row.type,
    revision: row.revision,
    generation: row.generation,
    updatedAt: row.updated_at,
    storedAt: row.stored_at,
    deleted: row.deleted ? true : undefined,
    keyId: row.key_id ?? undefined,
    cipherText: row.cipher_text ?? undefined,
  };
  return withRawFields(fields, {
    lineage: row.lineage,
    fileIds: row.file_ids,
    roster: row.roster,
    leftShareIds: row.left_share_ids,
    content: row.content,
  });
}

/** Adds fields that are JSON already, which spares parsing every note only to print it again. */
function withRawFields(fields: object, raw: Record<string, string | null>): string {
  const extra = Object.entries(raw).map(([name, json]) => (json ? `,"${name}":${json}` : ''));
  return `${JSON.stringify(fields).slice(0, -1)}${extra.join('')}}`;
}
