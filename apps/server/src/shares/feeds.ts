import type { Db } from '../database/schema';
import { replaceInvitations } from '../tables/invitations';
import type { Audience } from '../tables/items';
import { appendToFeed, listEntries, listEntriesIn, listIdsTaken } from '../tables/memberships';
import type { Entry, ItemKey, Membership } from '../tables/memberships';
import { Admission, type Acceptance } from './admission';
import { membersOf } from './members';

type Changed = Audience & { bytes: number; lineage?: string };
/** Someone besides the owner who sees an item. */
type Seat = Pick<Entry, 'user_id' | 'role' | 'share_id'>;

export interface FeedOptions {
  /** A share that its member is accepting now. */
  accepting?: Acceptance;
  /** Gives a shared notebook's members all of it again, and not only those whose place has changed. */
  refills?: boolean;
}

const isSeat = ({ role }: Seat) => role === 'edit' || role === 'read';
/** It comes from the item's own roster, and not from a notebook that the item is in. */
const isOwnSeat = (entry: Entry) => isSeat(entry) && !entry.space_id;
const isSameSeat = (a: Seat, b: Seat) => a.share_id === b.share_id && a.role === b.role;
const REVOKED = { role: 'revoked', share_id: null, space_id: null } as const;

/**
 * Appends items to the feeds of their owners, members and former members. Whoever joins a shared
 * notebook, leaves it or gets other rights is told of everything in it. Returns the users to wake.
 */
export async function updateFeeds(
  tx: Db,
  items: Changed[],
  { accepting, refills = false }: FeedOptions = {},
): Promise<string[]> {
  const admission = new Admission(tx, accepting);
  const woken: string[] = [];
  // A notebook's members are settled before what is in it is handed out.
  for (const group of [items.filter((it) => !it.space_id), items.filter((it) => it.space_id)]) {
    const entriesOf = await loadEntries(tx, group);
    const feeds: Membership[] = [];
    for (const item of group) {
      const own = item.space_id ? [] : await findSeats(admission, item, entriesOf(item));
      const seats = item.space_id
        ? entriesOf({ ...item, id: item.space_id }).filter(isOwnSeat)
        : own;
      if (item.roster) woken.push(...(await inviteTheRest(tx, item, own)));
      const before = entriesOf(item).filter(isSeat);
      feeds.push(...entriesFor(item, seats, before, entriesOf(item, 'of others')));
      if (item.type === 'notebook' && item.roster)
        await fill(tx, feeds, item, before.filter(isOwnSeat), own, refills);
    }
    woken.push(...(await append(tx, feeds)));
  }
  return [...new Set(woken)];
}

/** A lookup of the feeds' entries for these items and their notebooks, or for other items of the same id. */
async function loadEntries(tx: Db, items: Changed[]) {
  const byId = new Map<string, Entry[]>();
  const ids = new Set(items.flatMap(({ id, space_id }) => (space_id ? [id, space_id] : id)));
  for (const entry of await listEntries(tx, [...ids]))
    byId.set(entry.item_id, [...(byId.get(entry.item_id) ?? []), entry]);
  return ({ id, owner_id }: ItemKey, ofOthers?: 'of others') =>
    byId.get(id)?.filter((entry) => (entry.owner_id === owner_id) === !ofOthers) ?? [];
}

async function findSeats(admission: Admission, item: Changed, before: Entry[]): Promise<Seat[]> {
  const members = item.roster ? await admission.admit(item, before) : [];
  return members.map((it) => ({ user_id: it.userId, role: it.permission, share_id: it.shareId }));
}

function inviteTheRest(tx: Db, item: Changed, seats: Seat[]): Promise<string[]> {
  const { owner_id, id: item_id, type } = item;
  const waiting = membersOf(item)
    .filter(({ shareId }) => !seats.some(({ share_id }) => share_id === shareId))
    .map(({ userId, shareId }) => ({
      user_id: userId,
      share_id: shareId,
      owner_id,
      item_id,
      type,
    }));
  return replaceInvitations(tx, item, waiting);
}

/** A member who sees something else under the item's id goes without it. */
function entriesFor(item: Changed, seats: Seat[], before: Seat[], others: Entry[]): Membership[] {
  const { id: item_id, owner_id, space_id, bytes } = item;
  const entry = { item_id, owner_id, space_id, bytes };
  const hasAnother = ({ user_id }: Seat) =>
    others.some((other) => other.user_id === user_id && other.role !== 'revoked');
  const former = before.filter(({ user_id }) => !seats.some((seat) => seat.user_id === user_id));
  return [
    { ...entry, user_id: owner_id, role: 'owner', share_id: null },
    ...seats
      .filter((seat) => !hasAnother(seat))
      .map(({ user_id, role, share_id }) => ({ ...entry, user_id, role, share_id })),
    ...former.map(({ user_id }) => ({ ...entry, ...REVOKED, user_id, last_lineage: item.lineage })),
  ];
}

/** Adds to `feeds` what is in a notebook, for each member whose seat has changed. */
async function fill(
  tx: Db,
  feeds: Membership[],
  space: ItemKey,
  before: Seat[],
  seats: Seat[],
  refills: boolean,
): Promise<void> {
  for (const { user_id } of before) {
    if (seats.some((seat) => seat.user_id === user_id)) continue;
    for (const entry of await listEntriesIn(tx, user_id, space))
      feeds.push({ ...entry, ...REVOKED, bytes: 0 });
  }
  const changed = seats.filter((seat) => refills || !before.some((old) => isSameSeat(old, seat)));
  const contents = changed.length > 0 ? await listEntriesIn(tx, space.owner_id, space) : [];
  for (const seat of changed) {
    const taken = new Set(await listIdsTaken(tx, seat.user_id, space));
    for (const entry of contents) if (!taken.has(entry.item_id)) feeds.push({ ...entry, ...seat });
  }
}

async function append(tx: Db, entries: Membership[]): Promise<string[]> {
  // Always in one order, so that two transactions never wait for each other's feeds.
  const userIds = [...new Set(entries.map(({ user_id }) => user_id))].sort();
  for (const userId of userIds) {
    const feed = entries.filter(({ user_id }) => user_id === userId);
    await appendToFeed(tx, userId, feed);
  }
  return userIds;
}
