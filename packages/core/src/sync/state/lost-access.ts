// Access that someone else has taken away, which this device has yet to tell its user of.
import { idsOf } from '../../model';
import { DeviceValue, setOf, sql, type Queries, type Transaction } from '../../store';
import { BORROWED_SPACES, loadAccesses } from '../../trust';

/** Something shared that the user can now only read, or no longer see. */
export interface LostAccess {
  id: string;
  title: string;
  role: 'read' | 'revoked';
}

const untold = new DeviceValue<LostAccess[]>('lostAccess');
/** What the user has left on this device, and a pull has yet to take away. */
const leaving = new DeviceValue<string[]>('leaving');

/** Call before these are withdrawn, while the device still has their titles. */
export async function recordLost(
  tx: Transaction,
  ids: string[],
  role: LostAccess['role'],
): Promise<void> {
  if (ids.length === 0) return;
  const left = (await leaving.get(tx)) ?? [];
  const stillLeaving = left.filter((id) => !ids.includes(id));
  await leaving.set(tx, stillLeaving.length > 0 ? stillLeaving : null);
  const lost = await tx.all<Omit<LostAccess, 'role'>>(sql`
    SELECT id, title FROM (
      SELECT id, title FROM notes WHERE id IN ${setOf(ids)} AND +state = 'live'
      UNION ALL SELECT id, title FROM notebooks WHERE id IN ${setOf(ids)})
    WHERE id IN ${BORROWED_SPACES} AND id NOT IN ${setOf(left)}`);
  const added = lost.map((thing) => ({ ...thing, role }));
  await replace(tx, ids, added);
}

/** The user has given these up, so their going is no news. */
export async function recordLeft(tx: Transaction, ids: string[]): Promise<void> {
  await leaving.set(tx, [...((await leaving.get(tx)) ?? []), ...ids]);
}

/** Oldest first. Leaves out what has been given back since. */
export async function listLost(db: Queries): Promise<LostAccess[]> {
  const lost = (await untold.get(db)) ?? [];
  const accesses = await loadAccesses(db, idsOf(lost));
  return lost.filter(({ id, role }) => (accesses.get(id)?.role ?? 'revoked') === role);
}

/** The user has been told. */
export function dismissLost(tx: Transaction, ids: string[]): Promise<void> {
  return replace(tx, ids, []);
}

async function replace(tx: Transaction, ids: string[], added: LostAccess[]): Promise<void> {
  const [before, replaced] = [(await untold.get(tx)) ?? [], new Set(ids)];
  const others = before.filter(({ id }) => !replaced.has(id));
  if (others.length === before.length && added.length === 0) return;
  await untold.set(tx, [...others, ...added]);
  tx.announce('sync');
}
