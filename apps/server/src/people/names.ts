// Names are in no roster, since nobody vouches for them. They travel beside the rosters in the feed.
import type { NamedPerson, Person } from '@shn/protocol';
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { transact } from '../database/transaction';
import { membersOf, rosterOf } from '../shares/members';
import { listContacts } from '../tables/contacts';
import { advanceFeed } from '../tables/feed-marks';
import { listRosters, type Audience } from '../tables/items';
import { moveToEndOfFeed } from '../tables/memberships';
import { listUsers, lockUsers, updateUser } from '../tables/users';

/** The server has checked the address of each against the account. */
function peopleOn(item: Audience): Person[] {
  const owner = rosterOf(item)?.owner;
  return owner ? [owner, ...membersOf(item)] : [];
}

/** The user, and everyone who shares these items. */
export async function listPeople(
  db: Db,
  userId: string,
  items: Audience[],
): Promise<NamedPerson[]> {
  const ids = new Set([userId, ...items.flatMap(peopleOn).map((person) => person.userId)]);
  const users = await listUsers(db, [...ids]);
  const contacts = users.length > 1 ? await listContacts(db, userId) : [];
  const accepted = new Set(
    contacts.flatMap(({ email, state }) => (state === 'accepted' ? email : [])),
  );
  return users.map(({ id, email, display_name }) => ({
    email,
    name: display_name ?? undefined,
    isStranger: id === userId || accepted.has(email) ? undefined : true,
  }));
}

/** Everyone whom the user shares with is sent one of their common items again, and so the new name. */
export async function rename(
  { db, changes }: Context,
  caller: Caller,
  name: string,
): Promise<void> {
  const told = await transact(db, async (tx) => {
    const commonItems = new Map<string, string>();
    for (const item of await listRosters(tx, caller.userId))
      for (const { userId } of peopleOn(item)) commonItems.set(userId, item.id);
    commonItems.delete(caller.userId);
    const userIds = [caller.userId, ...commonItems.keys()];

    await lockUsers(tx, userIds);
    await updateUser(tx, caller.userId, { display_name: name || null });
    await advanceFeed(tx, caller.userId, 1);
    for (const [userId, itemId] of commonItems) await moveToEndOfFeed(tx, userId, itemId);
    return userIds;
  });
  changes.announceChange(told, caller);
}
