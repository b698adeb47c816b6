import type { Member, Permission, Roster } from '@shn/protocol';
import { parseIds, type Db } from '../database/schema';
import { updateItem, type Audience, type ItemRow } from '../tables/items';
import {
  appendToFeed,
  listMemberIds,
  listUsersWithSameId,
  type Membership,
} from '../tables/memberships';
import { findRevoked } from '../tables/revocations';
import { listUsers } from '../tables/users';

/** How many ended shares a note keeps. Each is sent with the note. */
const REMEMBERED_SHARES = 500;

export const rosterOf = ({ roster }: Pick<ItemRow, 'roster'>): Roster | null =>
  roster === null ? null : (JSON.parse(roster) as Roster);

/** Published once a note's members have changed, which closes its live sockets. */
export const rosterTopic = (noteId: string): string => `roster:${noteId}`;

/** Those on the roster who have not left. */
export function membersOf(row: Audience): Member[] {
  const left = parseIds(row.left_share_ids);
  return rosterOf(row)?.members.filter(({ shareId }) => !left.includes(shareId)) ?? [];
}

export function shareIdsOf(row: Audience, permission: Permission): string[] {
  return membersOf(row).flatMap((member) =>
    member.permission === permission ? member.shareId : [],
  );
}

/** Ends shares without a new roster, as when their members leave. The caller updates the feeds. */
export async function endShares<Note extends Audience>(
  tx: Db,
  note: Note,
  shareIds: string[],
): Promise<Note> {
  if (shareIds.length === 0) return note;
  const left_share_ids = JSON.stringify([...parseIds(note.left_share_ids), ...shareIds]);
  await updateItem(tx, note, { left_share_ids });
  return { ...note, left_share_ids };
}

/**
 * The item under a new roster. The server cannot rewrite one that is signed, so a member who has no
 * account, or has something else under this id, counts as having left. So does one whose share has
 * ended before: after a restore, an owner's device may send a roster that is older than it looks.
 * A disabled account keeps its shares, and gets no new one.
 */
export async function withRoster<Item extends Audience>(
  tx: Db,
  row: Item,
  roster: Roster,
): Promise<Item> {
  const userIds = [row.owner_id, ...roster.members.map(({ userId }) => userId)];
  const users = await listUsers(tx, userIds);
  const taken = await listUsersWithSameId(tx, row);
  const dropped = membersOf(row).filter(
    ({ shareId }) => !roster.members.some((member) => member.shareId === shareId),
  );
  const ended = [...parseIds(row.left_share_ids), ...dropped.map(({ shareId }) => shareId)];
  const revoked = await findRevoked(
    tx,
    roster.members.map(({ shareId }) => shareId),
  );
  const isMember = (shareId: string) => membersOf(row).some((it) => it.shareId === shareId);
  const isOut = ({ userId, email, shareId }: Member) =>
    userId === row.owner_id ||
    ended.includes(shareId) ||
    revoked.includes(shareId) ||
    taken.includes(userId) ||
    !users.some(
      (user) =>
        user.id === userId && user.email === email && (!user.is_disabled || isMember(shareId)),
    );
  const out = roster.members.filter(isOut).map(({ shareId }) => shareId);
  const left = [...new Set([...ended.slice(-REMEMBERED_SHARES), ...out])];
  return { ...row, roster: JSON.stringify(roster), left_share_ids: JSON.stringify(left) };
}

/** Appends items to the feeds of their owners, members and former members. Returns those users. */
export async function updateFeeds(
  tx: Db,
  items: (Audience & { bytes: number; lineage?: string })[],
): Promise<string[]> {
  const feeds = new Map<string, Membership[]>();
  for (const row of items) {
    const members = membersOf(row).map(({ userId, permission, shareId }) => ({
      user_id: userId,
      role: permission,
      share_id: shareId,
    }));
    const former = row.roster ? await listMemberIds(tx, row) : [];
    const everyone = [
      { user_id: row.owner_id, role: 'owner' as const, share_id: null },
      ...members,
      ...former
        .filter((userId) => !members.some(({ user_id }) => user_id === userId))
        .map((user_id) => ({ user_id, role: 'revoked' as const, share_id: null })),
    ];
    for (const member of everyone) {
      const feed = feeds.get(member.user_id) ?? [];
      const last_lineage = member.role === 'revoked' ? row.lineage : undefined;
      feed.push({
        ...member,
        item_id: row.id,
        owner_id: row.owner_id,
        last_lineage,
        bytes: row.bytes,
      });
      feeds.set(member.user_id, feed);
    }
  }
  // Always in one order, so that two transactions never wait for each other's feeds.
  const userIds = [...feeds.keys()].sort();
  for (const userId of userIds) await appendToFeed(tx, userId, feeds.get(userId) ?? []);
  return userIds;
}
