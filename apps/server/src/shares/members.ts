import type { Member, Permission, Roster } from '@shn/protocol';
import type { Db, Tables } from '../database/schema';
import { appendToFeed, type Membership } from '../items/feed';
import { findRevoked } from './revocations';

type Row = Tables['items'];
export type Audience = Pick<Row, 'id' | 'owner_id' | 'roster' | 'left_share_ids'>;

/** How many ended shares a note keeps. Each is sent with the note. */
const REMEMBERED_SHARES = 500;

export const rosterOf = ({ roster }: Pick<Row, 'roster'>): Roster | null =>
  roster === null ? null : (JSON.parse(roster) as Roster);

export const parseIds = (json: string | null): string[] => JSON.parse(json ?? '[]') as string[];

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

/** Ends shares with no new roster, as when their members leave. The caller tells the members. */
export async function endShares(tx: Db, row: Audience, shareIds: string[]): Promise<Audience> {
  if (shareIds.length === 0) return row;
  const left_share_ids = JSON.stringify([...parseIds(row.left_share_ids), ...shareIds]);
  await tx
    .updateTable('items')
    .set({ left_share_ids })
    .where((is) => is.and({ owner_id: row.owner_id, id: row.id }))
    .execute();
  return { ...row, left_share_ids };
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
  const users = await tx
    .selectFrom('users')
    .select(['id', 'email', 'is_disabled'])
    .where('id', 'in', userIds)
    .execute();
  const taken = await tx
    .selectFrom('memberships')
    .select('user_id')
    .where('item_id', '=', row.id)
    .where('owner_id', '!=', row.owner_id)
    .where('role', '!=', 'revoked')
    .execute();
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
    taken.some(({ user_id }) => user_id === userId) ||
    !users.some(
      (user) =>
        user.id === userId && user.email === email && (!user.is_disabled || isMember(shareId)),
    );
  const out = roster.members.filter(isOut).map(({ shareId }) => shareId);
  const left = [...new Set([...ended.slice(-REMEMBERED_SHARES), ...out])];
  return { ...row, roster: JSON.stringify(roster), left_share_ids: JSON.stringify(left) };
}

/** Enters items in the feeds of all who see them, or have just ceased to. Returns those users. */
export async function tellMembers(
  tx: Db,
  items: { row: Audience & { lineage?: string }; bytes: number }[],
): Promise<string[]> {
  const feeds = new Map<string, Membership[]>();
  for (const { row, bytes } of items) {
    const guests = membersOf(row).map(({ userId, permission, shareId }) => ({
      user_id: userId,
      role: permission,
      share_id: shareId,
    }));
    const former = row.roster ? await findGuests(tx, row) : [];
    const everyone = [
      { user_id: row.owner_id, role: 'owner' as const, share_id: null },
      ...guests,
      ...former
        .filter((userId) => !guests.some(({ user_id }) => user_id === userId))
        .map((user_id) => ({ user_id, role: 'revoked' as const, share_id: null })),
    ];
    for (const member of everyone) {
      const feed = feeds.get(member.user_id) ?? [];
      const last_lineage = member.role === 'revoked' ? row.lineage : undefined;
      feed.push({ ...member, item_id: row.id, owner_id: row.owner_id, last_lineage, bytes });
      feeds.set(member.user_id, feed);
    }
  }
  // Always in one order, so that two transactions never wait for each other's feeds.
  const userIds = [...feeds.keys()].sort();
  for (const userId of userIds) await appendToFeed(tx, userId, feeds.get(userId) ?? []);
  return userIds;
}

async function findGuests(db: Db, { id, owner_id }: Audience): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('user_id')
    .where('item_id', '=', id)
    .where('owner_id', '=', owner_id)
    .where('role', 'in', ['edit', 'read'])
    .execute();
  return rows.map(({ user_id }) => user_id);
}
