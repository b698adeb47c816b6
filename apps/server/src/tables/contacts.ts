import type { Contact } from '@shn/protocol';
import { insertAll } from '../database/insert-all';
import type { Db, Tables } from '../database/schema';

export type ContactRow = Tables['contacts'];

/** By user, what each has decided about this owner's shares. */
export async function loadStandings(
  db: Db,
  ownerId: string,
  userIds: string[],
): Promise<Map<string, ContactRow['state']>> {
  if (userIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('contacts')
    .select(['user_id', 'state'])
    .where('user_id', 'in', userIds)
    .where('owner_id', '=', ownerId)
    .execute();
  return new Map(rows.map(({ user_id, state }) => [user_id, state]));
}

export function listContacts(db: Db, userId: string): Promise<Contact[]> {
  return db
    .selectFrom('contacts')
    .innerJoin('users', 'users.id', 'owner_id')
    .select(['email', 'state'])
    .where('user_id', '=', userId)
    .orderBy('email')
    .execute();
}

/** Leaves blocked whoever is blocked. */
export function acceptContacts(tx: Db, user_id: string, ownerIds: string[]): Promise<void> {
  const rows = ownerIds.map((owner_id) => ({ user_id, owner_id, state: 'accepted' as const }));
  return insertAll(tx, 'contacts', rows);
}

export async function putContacts(tx: Db, contacts: ContactRow[]): Promise<void> {
  for (const contact of contacts) await tx.replaceInto('contacts').values(contact).execute();
}

export async function removeContact(tx: Db, contact: ContactRow): Promise<void> {
  await tx
    .deleteFrom('contacts')
    .where((is) => is.and(contact))
    .execute();
}

export function listAllContacts(db: Db): Promise<ContactRow[]> {
  return db.selectFrom('contacts').selectAll().execute();
}
