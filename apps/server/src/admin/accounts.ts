import type { AccountChange, AccountSummary } from '@shn/protocol';
import { rm } from 'node:fs/promises';
import { hashPassword } from '../accounts/passwords';
import { revokeAllSessions, type Caller } from '../accounts/sessions';
import { summarise } from '../accounts/summary';
import { TOTP_OFF } from '../accounts/totp';
import { getUser } from '../accounts/users';
import type { Context } from '../context';
import { listTables, untyped } from '../database/copy';
import type { Db } from '../database/schema';
import { lockUsers, transact } from '../database/transaction';
import { ApiError } from '../http/api-error';
import { FileStore } from '../resources/file-store';
import { dismissGuests, leaveShares } from './leave-shares';

/** A row with one of these columns belongs to that account, and goes with it. */
const OWNING_COLUMNS = ['user_id', 'owner_id'];

export async function listAccounts(context: Context, viewer?: Caller): Promise<AccountSummary[]> {
  const users = await context.db.selectFrom('users').selectAll().orderBy('email').execute();
  const accounts: AccountSummary[] = [];
  for (const user of users) accounts.push(await summarise(context, user, viewer));
  return accounts;
}

/** Disabling, or a new password, signs out every device of the account but `by`. */
export async function changeAccount(
  context: Context,
  userId: string,
  change: AccountChange,
  by?: Caller,
): Promise<void> {
  const { isAdmin, isDisabled, quotaBytes, password, hasTotp } = change;
  const columns = {
    id: userId,
    is_admin: isAdmin === undefined ? undefined : Number(isAdmin),
    is_disabled: isDisabled === undefined ? undefined : Number(isDisabled),
    quota_bytes: quotaBytes,
    password_hash: password && (await hashPassword(password, context.passwordCost)),
    ...(hasTotp === false && TOTP_OFF),
  };
  await transact(context.db, async (tx) => {
    await getUser(tx, userId);
    if (isDisabled || isAdmin === false) await refuseLastOperator(tx, userId);
    await tx.updateTable('users').set(columns).where('id', '=', userId).execute();
  });
  if (isDisabled || password) await revokeAllSessions(context, userId, isDisabled ? undefined : by);
}

/** Removes everything that the server holds for the account. Its devices keep their notes. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const { db, filesFolder } = context;
  await changeAccount(context, userId, { isDisabled: true });
  await leaveShares(context, userId);
  await dismissGuests(context, userId);
  await rm(new FileStore(filesFolder, userId).folder, { recursive: true, force: true });
  const tables = await listTables(db);
  await transact(db, async (tx) => {
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    for (const [table, columns] of tables) {
      for (const column of columns.filter((name) => OWNING_COLUMNS.includes(name))) {
        await untyped(tx).deleteFrom(table).where(column, '=', userId).execute();
      }
    }
  });
}

async function refuseLastOperator(tx: Db, userId: string): Promise<void> {
  const query = tx
    .selectFrom('users')
    .select('id')
    .where('is_admin', '=', 1)
    .where('is_disabled', '=', 0);
  const listOperators = async () => (await query.execute()).map(({ id }) => id);
  // Two operators could otherwise remove each other at the same moment.
  await lockUsers(tx, [userId, ...(await listOperators())]);
  if ((await listOperators()).join() === userId) {
    throw new ApiError('last-operator', 'This is the only operator; make another one first');
  }
}
