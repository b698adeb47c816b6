import { LIMITS } from '@shn/protocol';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context';
import { readActiveKeyId } from '../encryption/keyring';
import { IN_TRASH } from '../items/rights';
import { writeItems } from '../items/write';
import { DAY_MS } from './queue';

/**
 * Deletes plain items that have lain in Trash for 30 days, as one of their owner's devices would.
 * The server cannot see into encrypted ones, which devices purge.
 */
export async function purgeTrash(context: Context): Promise<void> {
  const { db, now } = context;
  const cutoff = new Date(now().getTime() - LIMITS.trashDays * DAY_MS).toISOString();

  for (const { id: userId } of await db.selectFrom('users').select('id').execute()) {
    await setImmediate();
    if (await readActiveKeyId(db, userId)) continue;
    const candidates = db
      .selectFrom('items')
      .where('owner_id', '=', userId)
      .where('type', 'in', ['note', 'notebook'])
      // An editor may have put a shared note there, so that is for its owner's devices to judge.
      .where('roster', 'is', null)
      .where('stored_at', '<', cutoff)
      .where('content', 'like', IN_TRASH);

    for (const { id } of await candidates.select('id').execute()) {
      const row = await candidates
        .where('id', '=', id)
        .select(['type', 'revision', 'content'])
        .executeTakeFirst();
      if (!row?.content || !isExpiring(row.content)) continue;
      // Written on this revision, so a note that is restored at the same moment stays.
      const { type, revision } = row;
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
