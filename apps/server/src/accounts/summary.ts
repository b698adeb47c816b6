import type { AccountSummary } from '@shn/protocol';
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import { sumItemBytes } from '../tables/memberships';
import { listUsers, type User } from '../tables/users';
import { sumVersionBytes } from '../tables/versions';
import { listSessions } from './sessions';
import { recoveryHashesOf } from './totp';

export async function summarise(
  context: Context,
  user: User,
  viewer?: Caller,
): Promise<AccountSummary> {
  const sessions = await listSessions(context, user.id);
  return {
    id: user.id,
    email: user.email,
    name: user.display_name ?? undefined,
    isAdmin: user.is_admin === 1,
    isDisabled: user.is_disabled === 1,
    hasTotp: user.totp_secret !== null,
    recoveryCodesLeft: recoveryHashesOf(user).length,
    usedBytes:
      user.file_bytes +
      (await sumItemBytes(context.db, user.id)) +
      (await sumVersionBytes(context.db, user.id)),
    quotaBytes: user.quota_bytes,
    devices: sessions.map(({ id, device_name, created_at, last_seen_at }) => ({
      id,
      name: device_name,
      signedInAt: created_at,
      lastSeenAt: last_seen_at,
      isCurrent: id === viewer?.sessionId,
    })),
  };
}

export async function listAccounts(context: Context, viewer?: Caller): Promise<AccountSummary[]> {
  const accounts: AccountSummary[] = [];
  for (const user of await listUsers(context.db))
    accounts.push(await summarise(context, user, viewer));
  return accounts;
}
