import type { Keyring } from '@shn/protocol';
import type { Insertable, Selectable } from 'kysely';
import type { Db, Tables } from '../database/schema';
import { isMariaDb } from '../database/transaction';
import { ApiError } from '../http/api-error';

export type User = Selectable<Tables['users']>;

const selectUsers = (db: Db) => db.selectFrom('users').selectAll();

/** All of them, or those with these ids, in the order of their addresses. */
export function listUsers(db: Db, ids?: string[]): Promise<User[]> {
  return (ids ? selectUsers(db).where('id', 'in', ids) : selectUsers(db))
    .orderBy('email')
    .execute();
}

export function findUser(
  db: Db,
  value: string,
  by: 'id' | 'email' = 'email',
): Promise<User | undefined> {
  return selectUsers(db).where(by, '=', value).executeTakeFirst();
}

/** For an id that the server has stored, so that a missing account is the server's own failure. */
export function readUser(db: Db, id: string): Promise<User> {
  return selectUsers(db).where('id', '=', id).executeTakeFirstOrThrow();
}

/** For an id from a request. */
export async function getUser(db: Db, id: string): Promise<User> {
  const user = await findUser(db, id, 'id');
  if (!user) throw new ApiError('not-found', 'There is no such account');
  return user;
}

export function keyringOf({ keyring }: User): Keyring | undefined {
  return keyring === null ? undefined : (JSON.parse(keyring) as Keyring);
}

/** The key that every write must be under, if encryption is on. */
export async function readActiveKeyId(db: Db, userId: string): Promise<string | undefined> {
  const keyring = keyringOf(await readUser(db, userId));
  return keyring?.isOn ? keyring.keyId : undefined;
}

/** Returns false if the id or the address is taken. */
export async function insertUser(db: Db, user: Insertable<Tables['users']>): Promise<boolean> {
  const added = await db.insertInto('users').ignore().values(user).executeTakeFirst();
  return !!added.numInsertedOrUpdatedRows;
}

/** Changes nothing, and returns false, unless the row still has the `expected` values. */
export async function updateUser(
  db: Db,
  id: string,
  change: Partial<User>,
  expected?: Partial<User>,
): Promise<boolean> {
  const update = db
    .updateTable('users')
    .set(change)
    .where((is) => is.and({ id, ...expected }));
  return (await update.executeTakeFirst()).numUpdatedRows > 0;
}

export async function deleteUser(db: Db, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}

export async function addToCounter(
  db: Db,
  id: string,
  counter: 'feed_head' | 'file_bytes',
  amount: number,
): Promise<void> {
  const update = db.updateTable('users').set(counter, (row) => row(counter, '+', amount));
  await update.where('id', '=', id).execute();
}

/** Returns false if a code of this time step, or of a later one, has been used. */
export async function spendTotpStep(db: Db, id: string, step: number): Promise<boolean> {
  const update = db.updateTable('users').set({ totp_step: step }).where('id', '=', id);
  return (await update.where('totp_step', '<', step).executeTakeFirst()).numUpdatedRows > 0;
}

/**
 * Keeps other transactions from these users' feeds, keys and items until this one ends. Call it
 * before reading what a write depends on. SQLite has one writer at a time, and needs no locks.
 */
export async function lockUsers(tx: Db, userIds: string[]): Promise<void> {
  if (!isMariaDb(tx)) return;
  await tx
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forUpdate()
    .execute();
}
