import type { NewAccount } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { ApiError } from '../http/api-error';
import { findUser, insertUser, listUsers, type User } from '../tables/users';
import { hashPassword, verifyPassword } from './passwords';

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
  if (!(await insertUser(db, user))) {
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
  return (await listUsers(db)).some(({ is_admin }) => is_admin);
}
