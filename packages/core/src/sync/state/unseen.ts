// Notes whose text someone else has changed since the user last looked at them on this device.
import { idsOf, ofType, sameText, type Content, type NotePayload, type Version } from '../../model';
import { DeviceValue, setOf, sql, type Before, type Transaction } from '../../store';
import { BORROWED_ITEMS, ITEMS_WITH_EDITORS } from '../../trust';

export const UNSEEN_NOTES = sql`(SELECT note_id AS id FROM unseen_notes)`;

/** Until then every note is new to the device, and marking them all would say nothing. */
const hasSyncedOnce = new DeviceValue<true>('hasSyncedOnce');

/** Call when the device has read, and could open, all that the server has. */
export async function endFirstSync(tx: Transaction): Promise<void> {
  if (!(await hasSyncedOnce.get(tx))) await hasSyncedOnce.set(tx, true);
}

/** Call with the versions that a pull stores. */
export async function recordUnseen(
  tx: Transaction,
  versions: Version[],
  before: Before,
): Promise<void> {
  const notes = ofType(versions, 'note');
  if (notes.length === 0) return;
  const marksArrivals = !!(await hasSyncedOnce.get(tx));
  const changed = notes.filter(({ id, payload }) => {
    const old = before.get(id)?.payload as NotePayload | null | undefined;
    return payload && (old ? !sameText(old, payload) : marksArrivals);
  });
  if (changed.length === 0) return;
  await tx.run(sql`
    INSERT OR IGNORE INTO unseen_notes SELECT id FROM ${setOf(idsOf(changed))}
    WHERE id IN ${BORROWED_ITEMS} OR id IN ${ITEMS_WITH_EDITORS}`);
}

export async function markSeen(tx: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const seen = await tx.column(
    sql`DELETE FROM unseen_notes WHERE note_id IN ${setOf(ids)} RETURNING note_id`,
  );
  if (seen.length > 0) tx.announce('sync');
}

/** A note that leaves the device takes its mark along. */
export function unmarkDeleted(tx: Transaction, items: Content[]): Promise<void> {
  return markSeen(tx, idsOf(ofType(items, 'note').filter(({ payload }) => !payload)));
}
