import { LIMITS } from '@shn/protocol';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context/context';
import { writeItems } from '../items/write';
import { DAY_MS } from '../jobs/queue';
import { readOldTrash } from '../tables/items';
import { listUsers, readActiveKeyId } from '../tables/users';

/**
 * Deletes plain items that have lain in Trash for 30 days, as one of their owner's devices would.
 * The server cannot see into encrypted ones, which devices purge.
 */
export async function purgeTrash(context: Context): Promise<void> {
  const { db, now } = context;
  const cutoff = new Date(now().getTime() - LIMITS.trashDays * DAY_MS).toISOString();

  for (const { id: userId } of await listUsers(db)) {
    await setImmediate();
    if (await readActiveKeyId(db, userId)) continue;
    for await (const { id, type, revision, content } of readOldTrash(db, userId, cutoff)) {
      if (!content || !isExpiring(content)) continue;
      // Written on this revision, so a note that is restored at the same moment stays.
      const tombstone = { id, type, revision, deleted: true, updatedAt: now().toISOString() };
      await writeItems(context, { userId, sessionId: 'purge' }, { items: [tombstone] });
      await setImmediate();
    }
  }
}

function isExpiring(content: string): boolean {
  const { deletedAt, heldSince } = JSON.parse(content) as Record<string, unknown>;
  return typeof deletedAt === 'string' && heldSince !== deletedAt;
}
