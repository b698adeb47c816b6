import sql from 'sql-template-tag';
import { readKeyState } from '../encryption/key-state';
import { DeviceValue } from '../store/device-value';
import type { Queries } from '../store/sql';
import type { Transaction } from '../store/transaction';
import { readCursor } from '../sync/cursor';
import { connection } from './connection';

/** The account that a device's notes and keys belong to, whether or not it is signed in. */
export interface Owner {
  url: string;
  email: string;
  /** Null on a profile that version 1.4.0 signed out. */
  userId: string | null;
}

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

/** Whose the notes were when the device last signed out, and which master key it had then. */
const atSignOut = new DeviceValue<Pick<NoteSet, 'owner' | 'keyId'>>('owner');

export async function readOwner(db: Queries): Promise<Owner | null> {
  const known = (await connection.get(db)) ?? (await atSignOut.get(db))?.owner;
  if (known) return { url: known.url, email: known.email, userId: known.userId };
  // Every sync has recorded the account's address with the keys, even with encryption off.
  const [url, email] = (await readKeyState(db)).account?.split(' ') ?? [];
  return url && email ? { url, email, userId: null } : null;
}

export async function describeNotesInUse(db: Queries): Promise<NoteSet> {
  const { trusted, isRequired, publishedSerial } = await readKeyState(db);
  const hasItems = await db.count(
    sql`SELECT EXISTS (SELECT 1 FROM items) OR EXISTS (SELECT 1 FROM set_aside)`,
  );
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
