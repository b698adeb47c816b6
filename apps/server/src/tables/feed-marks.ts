import { randomBytes } from 'node:crypto';
import type { Db } from '../database/schema';
import { ApiError } from '../http/api-error';
import { addToCounter, readUser } from './users';

/** The newest entry of a user's feed. */
export interface FeedHead {
  position: number;
  mark: string;
}

/**
 * A cursor says how far a device has read, and the newest head that it has heard of. The second
 * part covers the device's own writes too, so a backup that lacks any of them is noticed.
 */
export function formatCursor(readUpTo: number, head: FeedHead): string {
  return head.position === 0 ? '' : `${readUpTo}.${head.position}.${head.mark}`;
}

/** How far the cursor's device has read. Throws if it knows of a past that this server lacks. */
export async function checkCursor(db: Db, userId: string, cursor = ''): Promise<number> {
  if (cursor === '') return 0;
  const [, readUpTo, position, mark] = /^(\d{1,15})\.(\d{1,15})\.(\w+)$/.exec(cursor) ?? [];
  const known =
    mark &&
    (await db
      .selectFrom('feed_marks')
      .select('mark')
      .where('user_id', '=', userId)
      .where('position', '=', Number(position))
      .where('mark', '=', mark)
      .executeTakeFirst());
  if (!known) {
    throw new ApiError(
      'cursor-unknown',
      'This server does not know that cursor; start without one',
    );
  }
  return Number(readUpTo);
}

export async function readHead(db: Db, userId: string): Promise<FeedHead> {
  const head = await db
    .selectFrom('feed_marks')
    .select(['position', 'mark'])
    .where('user_id', '=', userId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return head ?? { position: 0, mark: '' };
}

/**
 * Takes the next `count` positions of a feed, and returns the last. Counting on the user's row,
 * inside the writing transaction, makes positions commit in order: a cursor cannot pass a change
 * that commits late.
 */
export async function advanceFeed(tx: Db, userId: string, count: number): Promise<number> {
  await addToCounter(tx, userId, 'feed_head', count);
  const { feed_head: head } = await readUser(tx, userId);
  await tx
    .insertInto('feed_marks')
    .values({ user_id: userId, position: head, mark: randomBytes(8).toString('hex') })
    .execute();
  return head;
}

/** Makes every cursor of this user's unknown, so that their devices offer all of their items again. */
export async function forgetCursors(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('feed_marks').where('user_id', '=', userId).execute();
  await advanceFeed(db, userId, 1);
}

export async function listAllMarks(db: Db): Promise<string[]> {
  return (await db.selectFrom('feed_marks').select('mark').execute()).map(({ mark }) => mark);
}
