import { digestPassword } from '@shn/crypto';
import type { Ports } from '../../model';
import { addressOf, type Connection } from '../../trust';

const SECRET = 'session';

type TokenPorts = Pick<Ports, 'secrets' | 'crypto'>;
type Address = Pick<Connection, 'url' | 'email'>;

interface StoredToken {
  /** The server that issued the token. */
  url: string;
  token: string;
  /** Of the sign-in password. Version 1.4.0 kept neither this nor `userId`. */
  passwordDigest?: string;
  userId?: string;
}

export async function readToken({ secrets }: TokenPorts): Promise<StoredToken | null> {
  return JSON.parse((await secrets.get(SECRET)) ?? 'null') as StoredToken | null;
}

export async function keepToken(
  ports: TokenPorts,
  account: Connection,
  token: string,
  password: string,
): Promise<void> {
  const passwordDigest = await digestPassword(ports.crypto, password, addressOf(account));
  const stored: StoredToken = { url: account.url, userId: account.userId, token, passwordDigest };
  await ports.secrets.set(SECRET, JSON.stringify(stored));
}

export function forgetToken({ secrets }: TokenPorts): Promise<void> {
  return secrets.remove(SECRET);
}

/** Tells without asking the server, which must never see a master password. False if it cannot tell. */
export async function isSignInPassword(
  ports: TokenPorts,
  account: Address | null,
  password: string,
): Promise<boolean> {
  const known = (await readToken(ports))?.passwordDigest;
  if (!account || !known) return false;
  return known === (await digestPassword(ports.crypto, password, addressOf(account)));
}
