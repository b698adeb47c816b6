import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Keyring } from '@shn/protocol';
import { KEY_BYTES, type Bytes, sha256Of, type Primitives } from './primitives';

/** An X25519 key for receiving note keys and an Ed25519 key for signing, in base64. */
export type KeyPairHalves = Keyring['publicKeys'];

/** How an account is known to those it shares with. It outlasts every change of master key. */
export interface Identity {
  publicKeys: KeyPairHalves;
  privateKeys: KeyPairHalves;
}

const FINGERPRINT_BYTES = 16;

export function createIdentity(primitives: Primitives): Identity {
  const [encryption, signing] = [
    primitives.randomBytes(KEY_BYTES),
    primitives.randomBytes(KEY_BYTES),
  ];
  const print = (key: Uint8Array) => primitives.toBase64(key as Bytes);
  return {
    privateKeys: { encryption: print(encryption), signing: print(signing) },
    publicKeys: {
      encryption: print(x25519.getPublicKey(encryption)),
      signing: print(ed25519.getPublicKey(signing)),
    },
  };
}

/** Eight groups of four digits, for people to compare. */
export function fingerprintOf(
  primitives: Primitives,
  { encryption, signing }: KeyPairHalves,
): string {
  const keys = [encryption, signing].map((key) => primitives.fromBase64(key));
  const digits = bytesToHex(sha256Of(primitives, ...keys).subarray(0, FINGERPRINT_BYTES));
  return digits.toUpperCase().replace(/.{4}(?!$)/g, '$& ');
}
