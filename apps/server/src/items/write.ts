import { buildsOn, extendLineage, LIMITS } from '@shn/protocol';
import type { Batch, BatchResult, Lineage, PushedItem, WriteResult } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db, Tables } from '../database/schema';
import { lockUsers, transact } from '../database/transaction';
import { keysChanged, readActiveKeyId } from '../encryption/keyring';
import { itemsVisibleTo } from './access';
import { appendToFeed, checkCursor, formatCursor, readHead, type Membership } from './feed';

type Current = Pick<
  Tables['items'],
  'id' | 'owner_id' | 'revision' | 'lineage' | 'generation' | 'stored_at' | 'key_id'
> &
  Pick<Membership, 'role'>;

interface Accepted {
  row: Tables['items'];
  bytes: number;
}

/** Stores each item whose revision is the current one, all in one transaction. */
export async function writeItems(
  context: Context,
  caller: Caller,
  { items, cursor }: Batch,
): Promise<BatchResult> {
  const { userId } = caller;
  const storedAt = context.now().toISOString();

  const { affectedUsers, ...result } = await transact(context.db, async (tx) => {
    await lockUsers(tx, [userId, ...(await findFellowMembers(tx, userId, items))]);
    const readUpTo = await checkCursor(tx, userId, cursor);
    const keyId = await readActiveKeyId(tx, userId);
    if (items.some((item) => item.keyId !== keyId)) throw keysChanged();
    const hadReadEverything = readUpTo === (await readHead(tx, userId)).position;
    const current = await loadCurrent(tx, userId, items);

    const verdicts = items.map((item) => judge(item, current.get(item.id), userId, storedAt));
    const accepted = verdicts.flatMap((verdict) => verdict.accepted ?? []);
    const affectedUsers = await store(tx, accepted);

    const head = await readHead(tx, userId);
    return {
      affectedUsers,
      results: verdicts.map((verdict) => verdict.result),
      cursor: formatCursor(hadReadEverything ? head.position : readUpTo, head),
    };
  });

  context.changes.announceChange(affectedUsers, caller);
  return result;
}

/** Everyone else whose feed these items are in. */
async function findFellowMembers(tx: Db, userId: string, items: PushedItem[]): Promise<string[]> {
  if (items.length === 0) return [];
  const ids = items.map(({ id }) => id);
  const members = await tx
    .selectFrom('memberships as mine')
    .innerJoin('memberships as theirs', (join) =>
      join
        .onRef('theirs.item_id', '=', 'mine.item_id')
        .onRef('theirs.owner_id', '=', 'mine.owner_id'),
    )
    .select('theirs.user_id')
    .distinct()
    .where('mine.user_id', '=', userId)
    .where('mine.item_id', 'in', ids)
    .where('theirs.user_id', '!=', userId)
    .execute();
  return members.map(({ user_id }) => user_id);
}

async function loadCurrent(tx: Db, userId: string, items: PushedItem[]) {
  if (items.length === 0) return new Map<string, Current>();
  const ids = items.map(({ id }) => id);
  const rows = await itemsVisibleTo(tx, userId)
    .select([
      'id',
      'items.owner_id',
      'revision',
      'lineage',
      'generation',
      'stored_at',
      'key_id',
      'role',
    ])
    .where('item_id', 'in', ids)
    .execute();
  return new Map<string, Current>(rows.map((row) => [row.id, row]));
}

function judge(
  item: PushedItem,
  current: Current | undefined,
  userId: string,
  now: string,
): { result: WriteResult; accepted?: Accepted } {
  const { id, keyId = null } = item;
  if (current?.role === 'read') return { result: { id, status: 'refused', reason: 'forbidden' } };

  // The same write again is a retry whose answer was lost or, under another key, a conversion.
  // That keeps its revision, so edits that are based on it meet no conflict.
  const currentLineage = current && (JSON.parse(current.lineage) as Lineage);
  const same = current && item.lineage?.[0] === currentLineage?.[0] ? current : undefined;
  const revision = same?.revision ?? (current?.revision ?? 0) + 1;
  const storedAt = same?.stored_at ?? now;
  const result = { id, status: 'stored', revision, storedAt } as const;
  if (same?.key_id === keyId) return { result };
  if (currentLineage && !same) {
    const isStale = item.lineage && buildsOn(currentLineage, item.lineage[0]);
    if (item.revision !== current.revision || isStale)
      return { result: { id, status: 'conflict' } };
  }

  const content = serialise(item.content);
  if (content === undefined)
    return { result: { id, status: 'refused', reason: 'invalid-request' } };
  const bytes = Buffer.byteLength(content ?? item.cipherText ?? '');
  if (bytes > (content ? LIMITS.itemBytes : LIMITS.cipherTextBytes)) {
    return { result: { id, status: 'refused', reason: 'too-large' } };
  }

  const row = {
    owner_id: current?.owner_id ?? userId,
    id,
    type: item.type,
    revision,
    // A script need not track lineage: passing the revision check proves what it builds on.
    lineage: JSON.stringify(item.lineage ?? extendLineage(randomUUID(), currentLineage ?? [])),
    generation: item.generation ?? (current?.generation ?? 0) + 1,
    updated_at: item.updatedAt,
    stored_at: storedAt,
    deleted: item.deleted ? 1 : 0,
    file_ids: item.fileIds?.length ? JSON.stringify(item.fileIds) : null,
    content,
    cipher_text: item.cipherText ?? null,
    key_id: keyId,
  };
  return { result, accepted: { row, bytes } };
}

/** Null for no content, and undefined for content that is nested too deeply to print. */
function serialise(content: PushedItem['content']): string | null | undefined {
  try {
    return content === undefined ? null : JSON.stringify(content);
  } catch {
    return undefined;
  }
}

/** Writes the rows and enters them in the feed of each member. Returns those members. */
async function store(tx: Db, accepted: Accepted[]): Promise<string[]> {
  if (accepted.length === 0) return [];
  const rows = accepted.map(({ row }) => row);
  await tx.replaceInto('items').values(rows).execute();

  const ids = rows.map(({ id }) => id);
  const guests = await tx
    .selectFrom('memberships')
    .select(['user_id', 'item_id', 'owner_id', 'role'])
    .where('item_id', 'in', ids)
    .where('role', '!=', 'owner')
    .execute();

  const feeds = new Map<string, Membership[]>();
  for (const { row, bytes } of accepted) {
    const { id: item_id, owner_id } = row;
    const members = [
      { user_id: owner_id, item_id, owner_id, role: 'owner' as const },
      ...guests.filter((guest) => guest.item_id === item_id && guest.owner_id === owner_id),
    ];
    for (const member of members) {
      const feed = feeds.get(member.user_id) ?? [];
      feed.push({ ...member, bytes });
      feeds.set(member.user_id, feed);
    }
  }
  for (const [userId, entries] of feeds) await appendToFeed(tx, userId, entries);
  return [...feeds.keys()];
}
