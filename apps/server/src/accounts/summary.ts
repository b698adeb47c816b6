import type { AccountSummary } from '@shn/protocol';
import type { Context } from '../context';
import { readItemBytes } from './quota';
import type { Caller } from './sessions';
import { recoveryHashesOf } from './totp';
import type { User } from './users';

export async function summarise(
  { db, now }: Context,
  user: User,
  viewer?: Caller,
): Promise<AccountSummary> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'device_name as name', 'created_at as signedInAt', 'last_seen_at as lastSeenAt'])
    .where('user_id', '=', user.id)
    .where((row) => row('expires_at', 'is', null).or('expires_at', '>', now().toISOString()))
    .orderBy('last_seen_at', 'desc')
    .execute();
  return {
    id: user.id,
    email: user.email,
    isAdmin: user.is_admin === 1,
    isDisabled: user.is_disabled === 1,
    hasTotp: user.totp_secret !== null,
    recoveryCodesLeft: recoveryHashesOf(user).length,
    usedBytes: user.file_bytes + (await readItemBytes(db, user.id)),
    quotaBytes: user.quota_bytes,
    devices: sessions.map((session) => ({
      ...session,
      isCurrent: session.id === viewer?.sessionId,
    })),
  };
}
