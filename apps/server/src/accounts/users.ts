import type { NewAccount } from '@shn/protocol';
import type { Selectable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import type { Db, Tables } from '../database/schema';
import { ApiError } from '../http/api-error';
import { hashPassword, verifyPassword } from './passwords';

export type User = Selectable<Tables['users']>;

/** Returns the new user's id. `account` has been through `newAccountSchema`. */
export async function createUser(
  { db, now, passwordCost }: Context,
  account: NewAccount & { isAdmin?: boolean },
): Promise<string> {
  const user = {
    id: randomUUID(),
    email: account.email,
    password_hash: await hashPassword(account.password, passwordCost),
    is_admin: account.isAdmin ? 1 : 0,
    feed_head: 0,
    created_at: now().toISOString(),
  };
  const added = await db.insertInto('users').ignore().values(user).executeTakeFirst();
  if (!added.numInsertedOrUpdatedRows) {
    throw new ApiError('email-taken', `There is already an account for ${user.email}`);
  }
  return user.id;
}

/** The user with these credentials, or null. */
export async function identifyUser(
  { db, passwordCost }: Context,
  { email, password }: NewAccount,
): Promise<User | null> {
  const user = await findUser(db, email);
  if (user) return (await verifyPassword(password, user.password_hash)) ? user : null;
  // Takes as long as a real check, so that timing does not tell who has an account.
  await hashPassword(password, passwordCost);
  return null;
}

export async function hasOperator(db: Db): Promise<boolean> {
  const operator = db.selectFrom('users').select('id').where('is_admin', '=', 1).limit(1);
  return (await operator.executeTakeFirst()) !== undefined;
}

export async function getUser(db: Db, id: string): Promise<User> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!user) throw new ApiError('not-found', 'There is no such account');
  return user;
}

export function findUser(db: Db, email: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}
