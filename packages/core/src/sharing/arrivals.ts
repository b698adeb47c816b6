import sql from 'sql-template-tag';
import { connection } from '../account/connection';
import { setOf } from '../store/sql';
import type { Transaction } from '../store/transaction';
import type { Incoming } from '../sync/codec';
import { markRegained } from './lend-again';
import { pin } from './pins';
import { loadStandings, saveStandings } from './standing';
import { withdraw } from './withdraw';

/** Stores the rosters that came with these items. Call it before taking in the items themselves. */
export async function takeInRosters(tx: Transaction, incoming: Incoming[]): Promise<void> {
  const standings = new Map(
    incoming.flatMap(({ item, standing }) => (standing ? [[item.id, standing] as const] : [])),
  );
  const userId = standings.size > 0 && (await connection.get(tx))?.userId;
  if (!userId) return;
  const ids = [...standings.keys()];
  const before = await loadStandings(tx, ids);

  // What an editor had not sent can no longer be, so the note starts afresh from the server's.
  const demoted = ids.filter(
    (id) => standings.get(id)?.role === 'read' && before.get(id)?.role === 'edit',
  );
  await withdraw(
    tx,
    await tx.column(sql`SELECT item_id FROM outbox WHERE item_id IN ${setOf(demoted)}`),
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
