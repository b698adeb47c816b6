import { ALL_ITEMS, anyOf, sql, type Queries, type Transaction } from '../../store';
import { readCursor } from '../../sync/state/cursor';
import { atSignOut, connection, QUARANTINED_ITEMS, readKeyState, readOwner } from '../../trust';
import type { Owner } from '../../trust';

/** What signing in must know of a set of notes, be it the one in use or one that is set aside. */
export interface NoteSet {
  /** Null for notes that have never been in an account. */
  owner: Owner | null;
  cursor: string;
  /** Trash included. */
  noteCount: number;
  /** It has no items and no keys. */
  isEmpty: boolean;
  keyId: string | null;
  /**
   * `new` is under a key that was made while signed out, so by anyone who held the device. `keyless`
   * notes must be sealed, and the device has no keyring to seal them with.
   */
  encryption: 'off' | 'new' | 'on' | 'keyless';
}

export async function describeNotesInUse(db: Queries): Promise<NoteSet> {
  const { trusted, isRequired, publishedSerial } = await readKeyState(db);
  const hasItems = await db.count(sql`SELECT EXISTS ${anyOf(ALL_ITEMS, QUARANTINED_ITEMS)}`);
  const isOwnersKey =
    publishedSerial !== null ||
    !!(await connection.get(db)) ||
    (await atSignOut.get(db))?.keyId === trusted?.keyId;
  const ofKey = isOwnersKey ? 'on' : 'new';
  return {
    owner: await readOwner(db),
    cursor: await readCursor(db),
    noteCount: await db.count(sql`SELECT count(*) FROM notes WHERE state != 'absent'`),
    isEmpty: !hasItems && !trusted,
    keyId: trusted?.keyId ?? null,
    encryption: !isRequired ? 'off' : trusted?.isOn ? ofKey : 'keyless',
  };
}

/** Ends the connection, and remembers whose the notes are. */
export async function disconnect(tx: Transaction): Promise<void> {
  if (!(await connection.get(tx))) return;
  const { owner, keyId } = await describeNotesInUse(tx);
  await atSignOut.set(tx, { owner, keyId });
  await connection.set(tx, null);
  tx.announce('account');
}
