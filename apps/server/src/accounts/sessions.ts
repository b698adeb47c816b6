import type { Session, SignIn } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { hashToken, newToken } from './tokens';

/** The signed-in device behind a request or socket. */
export interface Caller {
  userId: string;
  sessionId: string;
}

const TEMPORARY_SESSION_MS = 60 * 60_000;
/** Writing the time on every request would double the writes. */
const SEEN_PRECISION_MS = 5 * 60_000;

export async function createSession(
  { db, now }: Context,
  userId: string,
  { deviceName, isTemporary }: Pick<SignIn, 'deviceName' | 'isTemporary'>,
): Promise<Session> {
  const [token, time] = [newToken(), now()];
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('expires_at', '<', time.toISOString())
    .execute();
  await db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      user_id: userId,
      token_hash: hashToken(token),
      device_name: deviceName ?? null,
      created_at: time.toISOString(),
      last_seen_at: time.toISOString(),
      expires_at: isTemporary
        ? new Date(time.getTime() + TEMPORARY_SESSION_MS).toISOString()
        : null,
    })
    .execute();
  return { token, userId };
}

export async function findCaller(
  { db, now, log }: Context,
  token: string,
): Promise<Caller | undefined> {
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['sessions.id', 'user_id', 'last_seen_at', 'expires_at'])
    .where('token_hash', '=', hashToken(token))
    .where('is_disabled', '=', 0)
    .executeTakeFirst();
  const time = now();
  if (!session || (session.expires_at && new Date(session.expires_at) < time)) return undefined;
  if (time.getTime() - Date.parse(session.last_seen_at) > SEEN_PRECISION_MS) {
    // A server whose disk is full can still be read from.
    await db
      .updateTable('sessions')
      .set({ last_seen_at: time.toISOString() })
      .where('id', '=', session.id)
      .execute()
      .catch((err: unknown) => log.warn({ err }, "A session's last use could not be stored"));
  }
  return { sessionId: session.id, userId: session.user_id };
}

export async function revokeSession({ db, changes }: Context, caller: Caller): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('sessions')
    .where('id', '=', caller.sessionId)
    .where('user_id', '=', caller.userId)
    .executeTakeFirst();
  if (numDeletedRows) changes.announceRevocation(caller);
}

export async function revokeAllSessions(
  context: Context,
  userId: string,
  spared?: Caller,
): Promise<void> {
  const sessions = context.db.selectFrom('sessions').select('id').where('user_id', '=', userId);
  for (const { id: sessionId } of await sessions.execute()) {
    if (sessionId !== spared?.sessionId) await revokeSession(context, { userId, sessionId });
  }
}
