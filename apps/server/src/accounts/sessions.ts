import type { Session } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { hashToken, newToken } from './tokens';

/** The signed-in device behind a request or socket. */
export interface Caller {
  userId: string;
  sessionId: string;
}

export async function createSession(
  { db, now }: Context,
  userId: string,
  deviceName?: string,
): Promise<Session> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      user_id: userId,
      token_hash: hashToken(token),
      device_name: deviceName ?? null,
      created_at: now().toISOString(),
    })
    .execute();
  return { token, userId };
}

export function findCaller({ db }: Context, token: string): Promise<Caller | undefined> {
  return db
    .selectFrom('sessions')
    .select(['id as sessionId', 'user_id as userId'])
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
}

export async function revokeSession({ db, changes }: Context, caller: Caller): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
  changes.announceRevocation(caller);
}
