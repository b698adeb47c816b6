import { nullIf } from '../../model';
import {
  among,
  anyOf,
  except,
  factOf,
  itemsIn,
  loadPayloads,
  sql,
  type Transaction,
} from '../../store';
import { REFUSALS } from '../../store/outbox';
import { BORROWED_SPACES, connection, loadQuarantined, LOST_BORROWED_SPACES } from '../../trust';
import { QUARANTINED_ITEMS, READ_ONLY_SPACES, withContents } from '../../trust';
import { NOTES_WITH_STRANDED_FILES } from '../files/borrowed';
import { keepUnsentFiles } from '../pull/private-copies';
import { withdraw, withdrawAll } from '../pull/withdraw';
import type { Http } from '../server/http';
import { AWAITING_OWNERS } from '../state/shut-notes';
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

/**
 * A restored server may never have known of a share, or of an item in a shared notebook, and then it
 * does not tell of its end either. An editor offers such an item again, and keeps it unless refused.
 */
export async function withdrawForgotten(tx: Transaction): Promise<void> {
  const refused = sql`(SELECT id FROM ${REFUSALS} WHERE problem = 'forbidden')`;
  const unsendable = anyOf(itemsIn(READ_ONLY_SPACES), among(refused, itemsIn(BORROWED_SPACES)));
  const unknown = sql`(SELECT id FROM ${unsendable} AS item WHERE ${factOf(sql`item.id`, 'revision')} = 0)`;
  const waiting = withContents(QUARANTINED_ITEMS);
  await withdrawAll(tx, except(anyOf(LOST_BORROWED_SPACES, unknown), waiting, AWAITING_OWNERS));
}

/** Someone who has been made a reader can no longer deliver their files, and so keeps them. */
export async function keepStrandedFiles(tx: Transaction): Promise<void> {
  const ids = await tx.ids(except(NOTES_WITH_STRANDED_FILES, AWAITING_OWNERS));
  if (ids.length === 0) return;
  for (const [id, note] of await loadPayloads(tx, 'note', ids))
    await keepUnsentFiles(tx, id, note, 'ended');
}
