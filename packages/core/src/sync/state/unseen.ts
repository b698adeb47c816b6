// Notes whose text someone else has changed since the user last looked at them on this device.
import { idsOf, ofType, sameText, type Content, type NotePayload, type Version } from '../../model';
import { authorOf } from '../../model/past-text';
import { DeviceValue, setOf, sql, type Before, type Transaction } from '../../store';
import { BORROWED_ITEMS, ITEMS_WITH_EDITORS, ONCE_SHARED_ITEMS, readOwner } from '../../trust';

export const UNSEEN_NOTES = sql`(SELECT note_id AS id FROM unseen_notes)`;

/** Until then every note is new to the device, and marking them all would say nothing. */
const hasSyncedOnce = new DeviceValue<true>('hasSyncedOnce');

/** Call when the device has read, and could open, all that the server has. */
export async function endFirstSync(tx: Transaction): Promise<void> {
  if (!(await hasSyncedOnce.get(tx))) await hasSyncedOnce.set(tx, true);
}

/** Call with the versions that a pull stores, and the server's side of those that are merges. */
export async function recordUnseen(
  tx: Transaction,
  versions: Version[],
  mergedIn: Version[],
  before: Before,
): Promise<void> {
  const notes = ofType(versions, 'note');
  if (notes.length === 0) return;
  const marksArrivals = !!(await hasSyncedOnce.get(tx));
  const theirs = new Map(ofType(mergedIn, 'note').map(({ id, payload }) => [id, payload]));
  const changed = notes.flatMap(({ id, payload }) => {
    const old = before.get(id)?.payload as NotePayload | null | undefined;
    const isNews = payload && (old ? !sameText(old, payload) : marksArrivals);
    return isNews ? { id, old, arrived: theirs.get(id) ?? payload } : [];
  });
  if (changed.length === 0) return;

  const me = (await readOwner(tx))?.email.toLowerCase();
  const changedBy = (who: Changer) =>
    setOf(idsOf(changed.filter(({ arrived, old }) => whoChanged(arrived, old, me) === who)));
  await tx.run(sql`
    INSERT OR IGNORE INTO unseen_notes
    SELECT id FROM ${changedBy('other')} WHERE id IN ${ONCE_SHARED_ITEMS}
    UNION ALL SELECT id FROM ${changedBy('unknown')}
    WHERE id IN ${BORROWED_ITEMS} OR id IN ${ITEMS_WITH_EDITORS}`);
}

type Changer = 'me' | 'other' | 'unknown';

function whoChanged(note: NotePayload, old: NotePayload | null | undefined, me?: string): Changer {
  const email = authorOf(note)?.email;
  if (!email) return 'unknown';
  if (email !== me) return 'other';
  // A merge names its later edit. If that is no later than what the device had, the news is in the other.
  return old && note.updatedAt <= old.updatedAt ? 'unknown' : 'me';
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
