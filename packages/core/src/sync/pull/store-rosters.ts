import { buildsOn, type Item } from '@shn/protocol';
import { dequal } from 'dequal';
import { idsOf } from '../../model';
import { among, itemsIn, loadVersions, setOf, sql, type Transaction } from '../../store';
import { loadPending, PENDING_ITEMS, retryRefused } from '../../store/outbox';
import { isBorrowing, judgeAgainIn, loadAccesses, loadRosters, markRevoked } from '../../trust';
import { ABSORBED_SPACES, pin, readOwner, saveAccesses, withContents } from '../../trust';
import type { OpenedItem } from '../../trust/open';
import { doubtFiles, filesOf } from '../files/file-rows';
import { recordLost } from '../state/lost-access';
import { withdraw, withdrawAll } from './withdraw';

/** Stores the rosters that came with these items. Call it before taking in the items themselves. */
export async function storeRosters(tx: Transaction, opened: OpenedItem[]): Promise<void> {
  const accesses = new Map(
    opened.flatMap(({ item, access }) => (access ? [[item.id, access]] : [])),
  );
  await takeInMoves(tx, opened);
  const userId = accesses.size > 0 && (await readOwner(tx))?.userId;
  if (!userId) return;
  const ids = [...accesses.keys()];
  const before = await loadRosters(tx, ids);

  const isDemoted = ({ id }: Item) =>
    accesses.get(id)?.role === 'read' && before.get(id)?.role === 'edit';
  const demoted = opened.map(({ item }) => item).filter(isDemoted);
  await recordLost(tx, idsOf(demoted), 'read');
  await withdrawIfEdited(tx, demoted);
  // The server gives a new reader all of a notebook again.
  if (demoted.length > 0)
    await withdrawAll(tx, among(itemsIn(setOf(idsOf(demoted))), PENDING_ITEMS));

  const isRegained = (id: string) => {
    const [old, role] = [before.get(id), accesses.get(id)?.role];
    const wasOffServer = old?.state === 'lost' || old?.state === 'none';
    return role === 'owner'
      ? wasOffServer
      : role === 'edit' && (wasOffServer || old?.role !== 'edit');
  };
  const regained = ids.filter(isRegained);
  if (regained.length > 0) await doubtFiles(tx, filesOf(withContents(setOf(regained))));
  await saveAccesses(tx, userId, [...accesses.values()]);
  const keyHolders = [...accesses.values()].flatMap(({ role, roster }) => {
    if (!roster?.seal) return [];
    return role === 'owner' ? roster.members : [roster.owner];
  });
  if (keyHolders.length > 0) await pin(tx, userId, keyHolders);
  // A write that was refused under the last roster may pass under this one.
  const governed = withContents(setOf(ids));
  await retryRefused(tx, sql`problem IN ('keys-changed', 'forbidden') AND id IN ${governed}`);

  const changed = ids.filter((id) => !dequal(before.get(id), accesses.get(id)));
  const notebookIds = idsOf(
    opened
      .map(({ item }) => item)
      .filter(({ id, type }) => type === 'notebook' && changed.includes(id)),
  );
  if (notebookIds.length > 0) {
    await judgeAgainIn(tx, notebookIds);
    for (const id of await tx.ids(itemsIn(setOf(notebookIds)))) tx.change.itemIds.add(id);
    tx.announce('notebook');
  }
  for (const id of ids) tx.change.itemIds.add(id);
  tx.announce('note');
}

/** Someone else's item that arrives in another space may have cost its writer their right. */
async function takeInMoves(tx: Transaction, opened: OpenedItem[]): Promise<void> {
  const arrivals = opened.filter((it) => it.isBorrowed && typeof it.version !== 'string');
  const before = await loadAccesses(tx, idsOf(arrivals.map(({ item }) => item)));
  const moved = arrivals.filter(({ item }) => {
    const access = before.get(item.id);
    return isBorrowing(access) && access?.spaceId !== (item.spaceId ?? item.id);
  });
  if (moved.length === 0) return;
  const spaces = await loadRosters(
    tx,
    moved.flatMap(({ item }) => item.spaceId ?? []),
  );
  for (const { item, access } of opened) if (access) spaces.set(item.id, access);
  const items = moved.map(({ item }) => item);
  await withdrawIfEdited(
    tx,
    items.filter(({ id, spaceId }) => spaces.get(spaceId ?? id)?.role === 'read'),
  );
}

/**
 * Call after taking in these items. Someone else's space that has moved into a shared notebook loses
 * its own roster, and takes along none of what is still in it.
 */
export async function endAbsorbedSpaces(tx: Transaction, opened: OpenedItem[]): Promise<void> {
  const placed = opened.flatMap(({ item, isBorrowed }) =>
    isBorrowed && item.spaceId ? item.id : [],
  );
  if (placed.length === 0) return;
  const absorbed = await tx.ids(among(setOf(placed), ABSORBED_SPACES));
  if (absorbed.length === 0) return;
  await withdrawAll(tx, itemsIn(setOf(absorbed)));
  await markRevoked(tx, absorbed);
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
  await withdraw(tx, items.filter(lacksMyEdits), { keepsContents: true });
}
