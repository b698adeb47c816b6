import { buildsOn, type Item } from '@shn/protocol';
import sql from 'sql-template-tag';
import { readOwner } from '../account/ownership';
import { loadVersions } from '../store/item-rows';
import { setOf } from '../store/sql';
import type { Transaction } from '../store/transaction';
import type { Incoming } from '../sync/codec';
import { loadPending } from '../sync/outbox';
import { markRegained } from './lend-again';
import { pin } from './pins';
import { loadStandings, saveStandings } from './standing';
import { withdraw } from './withdraw';

/** Stores the rosters that came with these items. Call it before taking in the items themselves. */
export async function takeInRosters(tx: Transaction, incoming: Incoming[]): Promise<void> {
  const standings = new Map(
    incoming.flatMap(({ item, standing }) => (standing ? [[item.id, standing] as const] : [])),
  );
  const userId = standings.size > 0 && (await readOwner(tx))?.userId;
  if (!userId) return;
  const ids = [...standings.keys()];
  const before = await loadStandings(tx, ids);

  const demoted = incoming.filter(
    ({ item, standing }) => standing?.role === 'read' && before.get(item.id)?.role === 'edit',
  );
  await setEditsApart(
    tx,
    demoted.map(({ item }) => item),
  );

  const isRegained = (id: string) => {
    const [old, role] = [before.get(id), standings.get(id)?.role];
    if (role === 'owner') return old?.serverSerial === 0;
    return role === 'edit' && !(old?.role === 'edit' && old.serverSerial);
  };
  await markRegained(tx, ids.filter(isRegained));
  await saveStandings(tx, userId, standings);
  const vouchedFor = [...standings.values()].flatMap(({ role, roster }) => {
    if (!roster?.seal) return [];
    return role === 'owner' ? roster.members : [roster.owner];
  });
  if (vouchedFor.length > 0) await pin(tx, userId, vouchedFor);
  // A write that was refused under the last roster may pass under this one.
  await tx.run(sql`
    UPDATE outbox SET problem = NULL
    WHERE problem IN ('keys-changed', 'forbidden') AND item_id IN ${setOf(ids)}`);
  for (const id of ids) tx.change.itemIds.add(id);
  tx.announce('note');
}

/** Edits that these versions lack can no longer join them, so each such note starts afresh. */
async function setEditsApart(tx: Transaction, items: Item[]): Promise<void> {
  if (items.length === 0) return;
  const ids = items.map(({ id }) => id);
  const [local, pending] = [await loadVersions(tx, ids), await loadPending(tx, ids)];
  const lacksMyEdits = ({ id, lineage }: Item) => {
    const mine = local.get(id);
    return mine && (pending.has(id) || !buildsOn(lineage, mine.lineage[0]));
  };
  await withdraw(tx, items.filter(lacksMyEdits));
}
