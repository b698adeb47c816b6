import { nullIf } from '../../model';
import { connection, loadQuarantined } from '../../trust';
import { withdraw } from '../pull/withdraw';
import type { Http } from '../server/http';
import type { SyncRun } from '../state/sync-run';

export async function leaveShare(server: Http, noteId: string, shareId: string): Promise<void> {
  const path = `/shares/${encodeURIComponent(shareId)}?leave=${encodeURIComponent(noteId)}`;
  await server.send(path, { method: 'DELETE' }).catch(nullIf('not-found'));
}

/**
 * A restore can make an account start again with new keys. What was shared with its former ones will
 * never open, so it leaves those notes: their owners see that, and unsent text stays as a private note.
 */
export async function leaveSharesForOtherKeys({ store, server }: SyncRun): Promise<void> {
  for (const { id, roster } of await store.read((db) => loadQuarantined(db, ['other-keys']))) {
    const userId = (await store.get(connection))?.userId;
    const me = roster?.members.find((member) => member.userId === userId);
    if (!me) continue;
    await leaveShare(server, id, me.shareId);
    await store.write((tx) => withdraw(tx, [{ id }]));
  }
}
