import { buildsOn, extendLineage, LIMITS, type Refusal } from '@shn/protocol';
import type { Batch, BatchResult, Lineage, PushedItem, Roster, WriteResult } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { transact } from '../database/transaction';
import { ApiError, keysChanged } from '../http/api-error';
import { roomOf } from '../resources/quota';
import { updateFeeds } from '../shares/feeds';
import { membersOf, rosterTopic, withAllSharesEnded, withRoster } from '../shares/members';
import { withoutRemovedText } from '../shares/removed-text';
import { findPerson } from '../shares/user-shares';
import { acceptContacts } from '../tables/contacts';
import { checkCursor, formatCursor, readHead } from '../tables/feed-marks';
import { recordListings } from '../tables/shared-files';
import { putItems, type ItemRow } from '../tables/items';
import { endLinks, listLinks } from '../tables/links';
import { listOtherReaders } from '../tables/memberships';
import { lockUsers, readActiveKeyId } from '../tables/users';
import { deleteVersionsOf } from '../tables/versions';
import { findRefusal, isSomeoneElses, type Stored, type Write } from './rights';
import { loadWrites } from './load-writes';
import { fillOutlines } from './outlines';

interface Accepted {
  row: ItemRow;
  bytes: number;
  before: Stored | undefined;
  /** The roster that the write brings, which is yet to be checked and put in `row`. */
  roster?: Roster;
}

/** An item may always grow by this much, since moving a note to Trash does, and ends its links. */
const TIDYING_BYTES = 64;

interface Verdict {
  result: WriteResult;
  accepted?: Accepted;
}

/** Stores each item whose revision is the current one, all in one transaction. */
export async function writeItems(
  context: Context,
  caller: Caller,
  { items, cursor }: Batch,
): Promise<BatchResult> {
  const { userId } = caller;
  const storedAt = context.now().toISOString();
  const ids = [...new Set(items.flatMap(({ id, spaceId }) => (spaceId ? [id, spaceId] : id)))];

  const { affectedUsers, withNewMembers, ...result } = await transact(context.db, async (tx) => {
    await lockUsers(tx, [userId, ...(await listOtherReaders(tx, userId, ids))]);
    const readUpTo = await checkCursor(tx, userId, cursor);
    const keyId = await readActiveKeyId(tx, userId);
    const hadReadEverything = readUpTo === (await readHead(tx, userId)).position;
    const writes = await fillOutlines(tx, userId, await loadWrites(tx, userId, items));
    if (writes.some((write) => !isSomeoneElses(write) && write.item.keyId !== keyId))
      throw keysChanged();

    const judged = writes.map((write) => judge(write, userId, storedAt));
    const verdicts = await withinQuotas(tx, judged);
    const accepted = verdicts.flatMap((verdict) => verdict.accepted ?? []);
    const affectedUsers = await store(tx, userId, accepted);

    const head = await readHead(tx, userId);
    return {
      affectedUsers,
      withNewMembers: accepted.filter(hasNewMembers).map(({ row }) => row.id),
      results: verdicts.map((verdict) => verdict.result),
      cursor: formatCursor(
        hadReadEverything && !accepted.some(endsShares) ? head.position : readUpTo,
        head,
      ),
    };
  });

  for (const id of withNewMembers) context.bus.publish(rosterTopic(id), '');
  context.changes.announceChange(affectedUsers, caller);
  return result;
}

const hasNewMembers = ({ roster, row, before }: Accepted) =>
  !!roster || (!!before && before.space_id !== row.space_id);

/** The writer learns of that from the feed. */
const endsShares = ({ row, before }: Accepted) =>
  !!row.space_id && !!before && membersOf(before).length > 0;

function refuse(id: string, reason: Refusal): Verdict {
  return { result: { id, status: 'refused', reason } };
}

function judge(write: Write, userId: string, now: string): Verdict {
  const { item, current, spaceId, space } = write;
  const { id, keyId = null } = item;
  const epoch = (spaceId && item.epoch) ?? null;
  const reason = findRefusal(write);
  if (reason) return refuse(id, reason);

  // The same write again is a retry whose answer was lost or, under another key or roster, a
  // conversion. That keeps its revision, so edits that are based on it meet no conflict.
  const currentLineage = current && (JSON.parse(current.lineage) as Lineage);
  const same = current && item.lineage?.[0] === currentLineage?.[0] ? current : undefined;
  const revision = same?.revision ?? (current?.revision ?? 0) + 1;
  const storedAt = same?.stored_at ?? now;
  const result = { id, status: 'stored', revision, storedAt } as const;
  // Re-encrypting is the owner's: no device would notice if an editor swapped the text that way.
  const isUnderSameKey = same?.epoch === epoch || isSomeoneElses(write);
  const isInSameForm = same?.key_id === keyId && isUnderSameKey && same.space_id === spaceId;
  if (isInSameForm && !item.roster) return { result };
  if (currentLineage && !same) {
    const isStale = item.lineage && buildsOn(currentLineage, item.lineage[0]);
    if (item.revision !== current.revision || isStale)
      return { result: { id, status: 'conflict' } };
  }

  if (item.isOutline) return { result: { id, status: 'incomplete' } };
  const content = serialise(item.content);
  if (content === undefined) return refuse(id, 'invalid-request');
  const bytes = Buffer.byteLength(content ?? item.cipherText ?? '');
  if (bytes > (content ? LIMITS.itemBytes : LIMITS.cipherTextBytes)) {
    return refuse(id, 'too-large');
  }

  const row = {
    owner_id: (current ?? space)?.owner_id ?? userId,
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
    roster: current?.roster ?? null,
    left_share_ids: current?.left_share_ids ?? null,
    space_id: spaceId,
    epoch,
  };
  if (spaceId) row.left_share_ids = withAllSharesEnded(row).left_share_ids;
  // Only the apps send both of these fields, and they take removed text out before they invite.
  const isByApp = item.lineage && item.rosterSerial !== undefined;
  const known = current?.parsedRoster?.members.map(({ shareId }) => shareId) ?? [];
  const invites = item.roster?.members.some(({ shareId }) => !known.includes(shareId));
  const movesIn = spaceId && spaceId !== current?.space_id;
  const shown = (invites || movesIn) && !isByApp ? withoutRemovedText(row) : row;
  return { result, accepted: { row: shown, bytes, roster: item.roster, before: current } };
}

/** Null for no content, and undefined for content that is nested too deeply to print. */
function serialise(content: PushedItem['content']): string | null | undefined {
  try {
    return content === undefined ? null : JSON.stringify(content);
  } catch {
    return undefined;
  }
}

/**
 * Refuses each write that its item's owner has no room for, and no other. A conversion is free, since
 * it must not be left half done, and so is a change of members, since it may be a revocation.
 */
async function withinQuotas(tx: Db, verdicts: Verdict[]) {
  const rooms = new Map<string, number>();
  const fits = async ({ row, bytes, roster, before }: Accepted) => {
    const growth = bytes - (before?.bytes ?? 0);
    const isConversion =
      before && (before.revision === row.revision || before.key_id !== row.key_id);
    const room = rooms.get(row.owner_id) ?? (await roomOf(tx, row.owner_id, 'text'));
    const isAllowed =
      isConversion ||
      (roster && before?.roster) ||
      (before?.space_id && before.space_id !== row.space_id) ||
      growth <= Math.max(before ? TIDYING_BYTES : 0, room);
    rooms.set(row.owner_id, isAllowed ? room - growth : room);
    return isAllowed;
  };
  const final: Verdict[] = [];
  for (const { result, accepted } of verdicts) {
    const isRefused = accepted && !(await fits(accepted));
    final.push(isRefused ? refuse(result.id, 'quota-exceeded') : { result, accepted });
  }
  return final;
}

/** Writes the rows and appends them to their readers' feeds. Returns those users. */
async function store(tx: Db, writerId: string, accepted: Accepted[]): Promise<string[]> {
  if (accepted.length === 0) return [];
  for (const write of accepted) {
    if (write.roster) {
      const { userId, email } = await findPerson(tx, 'id', writerId);
      if (write.roster.owner.userId !== userId || write.roster.owner.email !== email) {
        throw new ApiError('invalid-request', 'A roster must name its writer as the owner');
      }
      write.row = await withRoster(tx, write.row, write.roster);
      const memberIds = membersOf(write.row).map((member) => member.userId);
      await acceptContacts(tx, writerId, memberIds);
    }
    if (write.row.roster ?? write.row.space_id) await recordListings(tx, write.row, writerId);
  }
  // Writing in someone's note accepts that person, as sharing with them does.
  const owners = new Set(accepted.map(({ row }) => row.owner_id).filter((id) => id !== writerId));
  await acceptContacts(tx, writerId, [...owners]);
  await putItems(
    tx,
    accepted.map(({ row }) => row),
  );
  const deleted = accepted.flatMap(({ row }) => (row.deleted ? row.id : []));
  await deleteVersionsOf(tx, writerId, deleted);
  // Whoever brings back a note that was deleted for good does not bring back its links.
  await endLinks(
    tx,
    (await listLinks(tx, writerId, deleted)).map(({ id }) => id),
  );
  return updateFeeds(
    tx,
    accepted.map(({ row, bytes }) => ({ ...row, bytes })),
  );
}
