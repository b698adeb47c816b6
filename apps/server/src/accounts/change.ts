import type { AccountChange } from '@shn/protocol';
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import type { Db } from '../database/schema';
import { transact } from '../database/transaction';
import { ApiError } from '../http/api-error';
import { getUser, listUsers, lockUsers, updateUser } from '../tables/users';
import { hashPassword } from './passwords';
import { revokeAllSessions } from './sessions';
import { TOTP_OFF } from './totp';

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
    await updateUser(tx, userId, columns);
  });
  if (isDisabled || password) await revokeAllSessions(context, userId, isDisabled ? undefined : by);
}

async function refuseLastOperator(tx: Db, userId: string): Promise<void> {
  const listOperators = async () =>
    (await listUsers(tx)).flatMap((user) => (user.is_admin && !user.is_disabled ? user.id : []));
  // Two operators could otherwise remove each other at the same moment.
  await lockUsers(tx, [userId, ...(await listOperators())]);
  if ((await listOperators()).join() === userId) {
    throw new ApiError('last-operator', 'This is the only operator; make another one first');
  }
}
