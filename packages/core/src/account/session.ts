import { digestPassword } from '@shn/crypto';
import type { Ports } from '../ports';
import { addressOf, type Connection } from './connection';

const SECRET = 'session';

type SessionPorts = Pick<Ports, 'secrets' | 'crypto'>;
type Address = Pick<Connection, 'url' | 'email'>;

interface Session {
  /** The server that issued the token. */
  url: string;
  token: string;
  /** Of the sign-in password. Version 1.4.0 kept neither this nor `userId`. */
  passwordDigest?: string;
  userId?: string;
}

export async function readSession({ secrets }: SessionPorts): Promise<Session | null> {
  return JSON.parse((await secrets.get(SECRET)) ?? 'null') as Session | null;
}

export async function keepSession(
  ports: SessionPorts,
  account: Connection,
  token: string,
  password: string,
): Promise<void> {
  const passwordDigest = await digestPassword(ports.crypto, password, addressOf(account));
  const session: Session = { url: account.url, userId: account.userId, token, passwordDigest };
  await ports.secrets.set(SECRET, JSON.stringify(session));
}

export function forgetSession({ secrets }: SessionPorts): Promise<void> {
  return secrets.remove(SECRET);
}

/** Tells without asking the server, which must never see a master password. False if it cannot tell. */
export async function isSignInPassword(
  ports: SessionPorts,
  account: Address | null,
  password: string,
): Promise<boolean> {
  const known = (await readSession(ports))?.passwordDigest;
  if (!account || !known) return false;
  return known === (await digestPassword(ports.crypto, password, addressOf(account)));
}
