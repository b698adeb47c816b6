import { base32crockford } from '@scure/base';
import type { Keyring } from '@shn/protocol';
import { openBox, sealBox } from './box';
import { KEY_BYTES, type Bytes, type Primitives } from './primitives';

/** The upper bound keeps a server from setting a device to work for hours. */
const ROUNDS = { min: 200_000, max: 10_000_000 };
const SALT_BYTES = 16;
const DIGEST_BYTES = 3;

/** A master key in readable form, which lasts only as long as a call that was given the password. */
export interface MasterKey {
  keyId: string;
  raw: Bytes;
}

export function hasSoundRounds({ password: { rounds } }: Keyring): boolean {
  return rounds >= ROUNDS.min && rounds <= ROUNDS.max;
}

/** Keyboards differ in how they spell an accented letter. */
const bytesOf = (text: string) => new TextEncoder().encode(text.normalize('NFC'));

async function keyFromPassword(
  primitives: Primitives,
  password: string,
  salt: string,
  rounds: number,
) {
  const raw = await primitives.pbkdf2(bytesOf(password), primitives.fromBase64(salt), rounds);
  return primitives.importKey(raw);
}

/** Recognises a password that is typed again. It is slow, and too short to confirm a guess for certain. */
export async function digestPassword(
  primitives: Primitives,
  password: string,
  salt: string,
): Promise<string> {
  const digest = await primitives.pbkdf2(bytesOf(password), bytesOf(salt), ROUNDS.min);
  return primitives.toBase64(digest.slice(0, DIGEST_BYTES));
}

export async function wrapWithPassword(
  primitives: Primitives,
  { keyId, raw }: MasterKey,
  password: string,
): Promise<Keyring['password']> {
  const [salt, rounds] = [primitives.toBase64(primitives.randomBytes(SALT_BYTES)), ROUNDS.min];
  const key = await keyFromPassword(primitives, password, salt, rounds);
  const wrappedKey = await sealBox(primitives, key, ['master-key', keyId], raw);
  return { kdf: 'PBKDF2-SHA512', rounds, salt, wrappedKey };
}

/** Null if the password is wrong. */
export async function unwrapWithPassword(
  primitives: Primitives,
  keyring: Keyring,
  password: string,
): Promise<MasterKey | null> {
  if (!hasSoundRounds(keyring)) throw new RangeError('The keyring has too few or too many rounds');
  const {
    keyId,
    password: { salt, rounds, wrappedKey },
  } = keyring;
  const key = await keyFromPassword(primitives, password, salt, rounds);
  const raw = await openBox(primitives, key, ['master-key', keyId], wrappedKey);
  return raw && { keyId, raw };
}

export async function wrapWithNewRecoveryKey(
  primitives: Primitives,
  { keyId, raw }: MasterKey,
): Promise<{ recovery: Keyring['recovery']; recoveryKey: string }> {
  const secret = primitives.randomBytes(KEY_BYTES);
  const key = await primitives.importKey(secret);
  return {
    recovery: { wrappedKey: await sealBox(primitives, key, ['master-key', keyId], raw) },
    recoveryKey: base32crockford.encode(secret).replace(/.{4}(?!$)/g, '$&-'),
  };
}

/** Null unless `typed` is the recovery key. Case, spaces and dashes do not matter. */
export async function unwrapWithRecoveryKey(
  primitives: Primitives,
  { keyId, recovery }: Keyring,
  typed: string,
): Promise<MasterKey | null> {
  const secret = parseRecoveryKey(typed);
  if (secret?.length !== KEY_BYTES) return null;
  const key = await primitives.importKey(secret);
  const raw = await openBox(primitives, key, ['master-key', keyId], recovery.wrappedKey);
  return raw && { keyId, raw };
}

function parseRecoveryKey(typed: string): Bytes | null {
  try {
    return base32crockford.decode(typed.replace(/[\s-]/g, '')) as Bytes;
  } catch {
    return null;
  }
}
