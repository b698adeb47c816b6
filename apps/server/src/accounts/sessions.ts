import type { Session, SignIn } from '@shn/protocol';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../context/caller';
import type { Context } from '../context/context';
import { insertAll } from '../database/insert-all';
import type { Db, Tables } from '../database/schema';
import { hashToken, newToken } from './tokens';

export type SessionRow = Tables['sessions'];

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
    await updateSession(db, { id: session.id }, { last_seen_at: time.toISOString() }).catch(
      (err: unknown) => log.warn({ err }, "A session's last use could not be stored"),
    );
  }
  return { sessionId: session.id, userId: session.user_id };
}

/** Those that have not expired, the most recently used first. */
export function listSessions({ db, now }: Context, userId: string): Promise<SessionRow[]> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('user_id', '=', userId)
    .where((row) => row('expires_at', 'is', null).or('expires_at', '>', now().toISOString()))
    .orderBy('last_seen_at', 'desc')
    .execute();
}

export function findSession(db: Db, id: string): Promise<SessionRow | undefined> {
  return db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function updateSession(
  db: Db,
  match: Partial<SessionRow> & { id: string },
  change: Partial<SessionRow>,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set(change)
    .where((is) => is.and(match))
    .execute();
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

/** Returns the sessions that were there. */
export async function replaceAllSessions(tx: Db, sessions: SessionRow[]): Promise<SessionRow[]> {
  const former = await tx.selectFrom('sessions').selectAll().execute();
  await tx.deleteFrom('sessions').execute();
  await insertAll(tx, 'sessions', sessions);
  return former;
}
