import sql from 'sql-template-tag';
import { connection } from '../account/connection';
import { hasCode } from '../errors';
import type { Http } from '../server/http';
import type { SyncRun } from '../sync/run';
import { withdraw } from './withdraw';

export async function leaveShare(server: Http, noteId: string, shareId: string): Promise<void> {
  await server
    .send(`/shares/${encodeURIComponent(shareId)}?leave=${encodeURIComponent(noteId)}`, {
      method: 'DELETE',
    })
    .catch((error: unknown) => {
      if (!hasCode(error, 'not-found')) throw error;
    });
}

/**
 * A restore can make an account start again with new keys. What was shared with its former ones will
 * never open, so it leaves those notes: their owners see that, and unsent text stays as a private note.
 */
export async function leaveSharesForOtherKeys({ store, server }: SyncRun): Promise<void> {
  const shares = await store.read(async (db) =>
    db.all<{ id: string; shareId: string }>(sql`
      SELECT item_id AS id, value ->> 'shareId' AS shareId
      FROM set_aside, json_each(item, '$.roster.members')
      WHERE problem = 'other-keys' AND value ->> 'userId' = ${(await connection.get(db))?.userId ?? null}`),
  );
  for (const { id, shareId } of shares) {
    await leaveShare(server, id, shareId);
    await store.write((tx) => withdraw(tx, [{ id }]));
  }
}
