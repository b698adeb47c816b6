import { CoreError, hasCode } from '../../model';
import { anyOf, factOf, itemsWhere, sql, type Queries } from '../../store';
import { isUnderKey } from '../../store/items';
import { PENDING_ITEMS } from '../../store/outbox';
import { UNSENT_FILES } from '../../sync/files/file-rows';
import { hasServerLostFiles } from '../../sync/files/survey';
import { pull } from '../../sync/pull/pull';
import { countUnsentLinks } from '../../sync/state/public-links';
import type { SyncRun } from '../../sync/state/sync-run';
import { BORROWED_ITEMS, QUARANTINED_ITEMS, readKeyState } from '../../trust';

/** Asks the server, now, whether it holds every note and file of this device. Sends it none. */
export async function confirmServerHoldsAll(run: SyncRun | null): Promise<void> {
  if (!run) throw new CoreError('not-connected');
  // A server that knows the cursor has everything that it ever confirmed to this device.
  await pull(run).catch((error: unknown) => {
    throw hasCode(error, 'cursor-unknown') ? new CoreError('unsent-changes') : error;
  });
  if (await hasServerLostFiles(run.store, run.server)) throw new CoreError('unsent-changes');
  await run.store.read(refuseIfOnlyHere);
}

/** Throws if, by what the server last said, this device has the only usable copy of something. */
export async function refuseIfOnlyHere(db: Queries): Promise<void> {
  const { needsPublishing, isRequired, offered, trusted } = await readKeyState(db);
  const unsent = (await db.size(anyOf(PENDING_ITEMS, UNSENT_FILES))) + (await countUnsentLinks(db));
  // With encryption on, no other device believes a version that is still in the clear.
  const unsealed = await db.size(
    itemsWhere(sql`${isUnderKey(null)} AND id NOT IN ${BORROWED_ITEMS}`),
  );
  if (needsPublishing || unsent > 0 || (trusted?.isOn && unsealed))
    throw new CoreError('unsent-changes');
  // The server's version of these cannot be read here, and so perhaps nowhere.
  const unreadable = await db.count(
    sql`SELECT count(${factOf(sql`theirs.id`, 'size')}) FROM ${QUARANTINED_ITEMS} AS theirs`,
  );
  if (unreadable > 0) throw new CoreError(isRequired && offered ? 'locked' : 'note-quarantined');
}
