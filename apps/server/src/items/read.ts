import { LIMITS, type Delta, type DeltaQuery, type Lineage } from '@shn/protocol';
import type { Context } from '../context';
import type { Db, Tables } from '../database/schema';
import { readKeyring } from '../encryption/keyring';
import { listLinks } from '../public/links';
import { FileStore } from '../resources/file-store';
import { listShutNotes } from '../shares/shut-notes';
import { itemsVisibleTo } from './access';
import { checkCursor, formatCursor, readHead } from './feed';

/** One page of a user's feed, as the JSON of a `Delta`. */
export async function readDeltaJson(
  { db, now, filesFolder }: Context,
  userId: string,
  { cursor, scale }: DeltaQuery,
): Promise<string> {
  const after = await checkCursor(db, userId, cursor);
  const head = await readHead(db, userId);
  const end = await findPageEnd(db, userId, after, head.position, scale);
  // An item rewritten since `head` was read has left this range, and comes on a later page.
  const rows = await itemsVisibleTo(db, userId)
    .selectAll('items')
    .where('position', '>', after)
    .where('position', '<=', end)
    .orderBy('position')
    .execute();

  const noteIds = rows.filter(({ type }) => type === 'note').map(({ id }) => id);
  const links = await listLinks(db, userId, noteIds);
  const withdrawn = await findWithdrawn(db, userId, after, end);
  const shut = await listShutNotes(db, userId);
  const page: Omit<Delta, 'items'> = {
    withdrawn: withdrawn.length > 0 ? withdrawn : undefined,
    links: links.length > 0 ? links : undefined,
    shut: shut.length > 0 ? shut : undefined,
    cursor: formatCursor(end, head),
    hasMore: end < head.position,
    remaining: head.position - end,
    serverTime: now().toISOString(),
    filesMark: await new FileStore(filesFolder, userId).mark(),
    keyring: await readKeyring(db, userId),
  };
  return withRawFields(page, { items: `[${rows.map(itemJson).join(',')}]` });
}

/** The JSON of one `Item`, or null if the user can see none with this id. */
export async function readItemJson(db: Db, userId: string, id: string): Promise<string | null> {
  const row = await itemsVisibleTo(db, userId)
    .selectAll('items')
    .where('item_id', '=', id)
    .executeTakeFirst();
  return row ? itemJson(row) : null;
}

async function findWithdrawn(db: Db, userId: string, after: number, end: number) {
  const rows = await db
    .selectFrom('memberships')
    .select(['item_id', 'last_lineage'])
    .where('user_id', '=', userId)
    .where('position', '>', after)
    .where('position', '<=', end)
    .where('role', '=', 'revoked')
    .execute();
  return rows.map(({ item_id, last_lineage }) => ({
    id: item_id,
    lineage: last_lineage ? (JSON.parse(last_lineage) as Lineage) : undefined,
  }));
}

async function findPageEnd(db: Db, userId: string, after: number, head: number, scale: number) {
  const [mostItems, mostBytes] = [LIMITS.batchItems * scale, LIMITS.batchBytes * scale];
  const entries = await db
    .selectFrom('memberships')
    .select(['position', 'bytes'])
    .where('user_id', '=', userId)
    .where('position', '>', after)
    .where('position', '<=', head)
    .orderBy('position')
    .limit(mostItems)
    .execute();

  let bytes = 0;
  for (const [index, entry] of entries.entries()) {
    bytes += entry.bytes;
    if (bytes >= mostBytes || index === mostItems - 1) return entry.position;
  }
  return head;
}

function itemJson(row: Tables['items']): string {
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
