import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { ApiError } from '../http/api-error';
import { putContacts, removeContact, type ContactRow } from '../tables/contacts';
import { findUser } from '../tables/users';
import { leaveAll } from './user-shares';

async function blockOf(db: Db, userId: string, email: string): Promise<ContactRow> {
  const other = await findUser(db, email, 'email');
  if (!other) throw new ApiError('not-found', 'No account on this server has that address');
  if (other.id === userId) throw new ApiError('invalid-request', 'That is your own address');
  return { user_id: userId, owner_id: other.id, state: 'blocked' };
}

/** Refuses what a person shares from now on, and leaves what they have shared. */
export async function block(context: Context, caller: Caller, email: string): Promise<void> {
  const contact = await blockOf(context.db, caller.userId, email);
  await putContacts(context.db, [contact]);
  await leaveAll(context, caller, contact.owner_id);
}

/** They are a stranger again. */
export async function unblock({ db }: Context, { userId }: Caller, email: string): Promise<void> {
  await removeContact(db, await blockOf(db, userId, email));
}
