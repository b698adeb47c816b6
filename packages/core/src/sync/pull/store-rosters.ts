import { buildsOn, type Item } from '@shn/protocol';
import { idsOf } from '../../model';
import { loadVersions, setOf, sql, type Transaction } from '../../store';
import { loadPending, retryRefused } from '../../store/outbox';
import { loadAccesses, pin, readOwner, saveAccesses } from '../../trust';
import type { OpenedItem } from '../../trust/open';
import { markRegained } from '../files/lend-again';
import { recordLost } from '../state/lost-access';
import { withdraw } from './withdraw';

/** Stores the rosters that came with these items. Call it before taking in the items themselves. */
export async function storeRosters(tx: Transaction, opened: OpenedItem[]): Promise<void> {
  const accesses = new Map(
    opened.flatMap(({ item, access }) => (access ? [[item.id, access]] : [])),
  );
  const userId = accesses.size > 0 && (await readOwner(tx))?.userId;
  if (!userId) return;
  const ids = [...accesses.keys()];
  const before = await loadAccesses(tx, ids);

  const isDemoted = ({ id }: Item) =>
    accesses.get(id)?.role === 'read' && before.get(id)?.role === 'edit';
  const demoted = opened.map(({ item }) => item).filter(isDemoted);
  await recordLost(tx, idsOf(demoted), 'read');
  await withdrawIfEdited(tx, demoted);

  const isRegained = (id: string) => {
    const [old, role] = [before.get(id), accesses.get(id)?.role];
    const wasOffServer = old?.state === 'lost' || old?.state === 'none';
    return role === 'owner'
      ? wasOffServer
      : role === 'edit' && (wasOffServer || old?.role !== 'edit');
  };
  await markRegained(tx, ids.filter(isRegained));
  await saveAccesses(tx, userId, accesses);
  const keyHolders = [...accesses.values()].flatMap(({ role, roster }) => {
    if (!roster?.seal) return [];
    return role === 'owner' ? roster.members : [roster.owner];
  });
  if (keyHolders.length > 0) await pin(tx, userId, keyHolders);
  // A write that was refused under the last roster may pass under this one.
  await retryRefused(tx, sql`problem IN ('keys-changed', 'forbidden') AND id IN ${setOf(ids)}`);
  for (const id of ids) tx.change.itemIds.add(id);
  tx.announce('note');
}

/** A former editor's unsent edits become a private copy, and the note then arrives as if it were new. */
async function withdrawIfEdited(tx: Transaction, items: Item[]): Promise<void> {
  if (items.length === 0) return;
  const [local, pending] = [
    await loadVersions(tx, idsOf(items)),
    await loadPending(tx, idsOf(items)),
  ];
  const lacksMyEdits = ({ id, lineage }: Item) => {
    const mine = local.get(id);
    return mine && (pending.has(id) || !buildsOn(lineage, mine.lineage[0]));
  };
  await withdraw(tx, items.filter(lacksMyEdits));
}
