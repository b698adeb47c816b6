import { CoreError } from '../model';
import { DeviceValue, type Queries } from '../store';
import { readKeyState } from './key-state';

export interface Connection {
  url: string;
  email: string;
  userId: string;
  /** The server has refused this device's token. The notes stay; the user must sign in again. */
  isExpired: boolean;
}

export const connection = new DeviceValue<Connection>('server');

export async function requireConnection(db: Queries): Promise<Connection> {
  const current = await connection.get(db);
  if (!current) throw new CoreError('not-connected');
  return current;
}

/** The server and email address as the user gave them, in one string that can be compared. */
export function addressOf({ url, email }: Pick<Connection, 'url' | 'email'>): string {
  return `${url} ${email.toLowerCase()}`;
}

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
