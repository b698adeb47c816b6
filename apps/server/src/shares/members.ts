import type { Member, Permission, Roster } from '@shn/protocol';
import { parseIds, type Db } from '../database/schema';
import { loadStandings } from '../tables/contacts';
import { updateItem, type Audience, type ItemRow } from '../tables/items';
import { listUsersWithSameId } from '../tables/memberships';
import { findRevoked } from '../tables/revocations';
import { listUsers } from '../tables/users';

/** How many ended shares a note keeps. Each is sent with the note. */
const REMEMBERED_SHARES = 500;

export const rosterOf = ({ roster }: Pick<ItemRow, 'roster'>): Roster | null =>
  roster === null ? null : (JSON.parse(roster) as Roster);

/** Published once an item's members have changed, which closes its live sockets. */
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

/** For an item that moves into a shared notebook, whose members are then its only ones. */
export function withAllSharesEnded<Item extends Audience>(item: Item): Item {
  const shareIds = membersOf(item).map(({ shareId }) => shareId);
  if (shareIds.length === 0) return item;
  return {
    ...item,
    left_share_ids: JSON.stringify([...parseIds(item.left_share_ids), ...shareIds]),
  };
}

/**
 * The item under a new roster. The server cannot rewrite one that is signed, so a member who has no
 * account, has blocked the owner, or has something else under this id, counts as having left. So does
 * one whose share has ended before: after a restore, an owner's device may send a roster that is older than it looks.
 * A disabled account keeps its shares, and gets no new one.
 */
export async function withRoster<Item extends Audience>(
  tx: Db,
  row: Item,
  roster: Roster,
): Promise<Item> {
  const userIds = [row.owner_id, ...roster.members.map(({ userId }) => userId)];
  const users = await listUsers(tx, userIds);
  const standings = await loadStandings(tx, row.owner_id, userIds);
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
    standings.get(userId) === 'blocked' ||
    !users.some(
      (user) =>
        user.id === userId && user.email === email && (!user.is_disabled || isMember(shareId)),
    );
  const out = roster.members.filter(isOut).map(({ shareId }) => shareId);
  const left = [...new Set([...ended.slice(-REMEMBERED_SHARES), ...out])];
  return { ...row, roster: JSON.stringify(roster), left_share_ids: JSON.stringify(left) };
}
