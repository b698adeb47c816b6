import type { Member } from '@shn/protocol';
import { dequal } from 'dequal';
import { CoreError, hasFixedId } from '../../model';
import { loadVersions, setOf, type Queries, type Store, type Transaction } from '../../store';
import { overwrite } from '../../sync/pull/apply';
import { pull } from '../../sync/pull/pull';
import type { SyncRun } from '../../sync/state/sync-run';
import { refuseIfWaiting } from '../../sync/state/waiting';
import type { Sync } from '../../sync/sync';
import { reissue, remainingMembers } from '../../sync/upkeep/reissue';
import { prepareFirstShare } from '../../sync/upkeep/unveil';
import { dropQuarantined, loadAccess, loadQuarantined, membersOf, needsReissue } from '../../trust';
import type { Access, Keys } from '../../trust';

/** Gives a note or notebook a new roster, and returns the members as the server has confirmed them. */
export async function changeMembers(
  store: Store,
  sync: Sync,
  id: string,
  change: (members: Member[], run: SyncRun, keys: Keys) => Promise<Member[] | 'behind'>,
): Promise<Member[]> {
  const readAccess = () => store.read((db) => loadAccess(db, id));
  await sync.now();
  return sync.online(async (run) => {
    await pull(run);
    const [keys, access] = [await run.keychain.current(), await readAccess()];
    await store.read((db) => checkShareable(db, id, access));
    if (!keys.outgoing) throw new CoreError('locked');
    await store.write((tx) => replaceSpoiltNotebook(tx, id));
    // A new roster goes with the note's text, and must not overwrite a version that waits.
    await store.read((db) => refuseIfWaiting(db, id));

    const before = await remainingMembers(run, keys, access);
    const after = await change(before, run, keys);
    if (after === 'behind') return after;
    if (dequal(after, membersOf(access)) && !needsReissue(access)) return after;
    if (!access?.roster) await store.write((tx) => prepareFirstShare(tx, id));
    const roster = await reissue(run, keys, id, after);
    if (roster === 'behind') return roster;
    await pull(run);
    const confirmed = await readAccess();
    return confirmed?.roster?.serial === roster.serial ? membersOf(confirmed) : 'behind';
  });
}

/** Otherwise an editor could make it unreadable, and never be removed. It has no text to lose. */
async function replaceSpoiltNotebook(tx: Transaction, id: string): Promise<void> {
  const [item] = await loadQuarantined(tx, ['unreadable', 'newer-version'], [id]);
  const content = item && (await loadVersions(tx, [id])).get(id);
  if (!item || content?.type !== 'notebook') return;
  await overwrite(tx, [{ item, content }]);
  await dropQuarantined(tx, setOf([id]));
}

async function checkShareable(db: Queries, id: string, access: Access | undefined): Promise<void> {
  const { type, payload } = (await loadVersions(db, [id])).get(id) ?? {};
  if (!payload || (type !== 'note' && type !== 'notebook'))
    throw new CoreError('note-not-found', { detail: id });
  if (access && access.role !== 'owner') throw new CoreError('not-owner');
  if (access && access.spaceId !== id) throw new CoreError('in-shared-notebook');
  if (hasFixedId(id)) throw new CoreError('notebook-not-shareable');
}
