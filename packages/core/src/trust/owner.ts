import { DeviceValue, type Queries } from '../store';
import { connection } from './connection';
import { readKeyState } from './key-state';

/** The account that a device's notes and keys belong to, whether or not it is signed in. */
export interface Owner {
  url: string;
  email: string;
  /** Null on a profile that version 1.4.0 signed out. */
  userId: string | null;
}

/** Whose the notes were when the device last signed out, and which master key it had then. */
export const atSignOut = new DeviceValue<{ owner: Owner | null; keyId: string | null }>('owner');

export async function readOwner(db: Queries): Promise<Owner | null> {
  const known = (await connection.get(db)) ?? (await atSignOut.get(db))?.owner;
  if (known) return { url: known.url, email: known.email, userId: known.userId };
  // Every sync has recorded the account's address with the keys, even with encryption off.
  const [url, email] = (await readKeyState(db)).account?.split(' ') ?? [];
  return url && email ? { url, email, userId: null } : null;
}
