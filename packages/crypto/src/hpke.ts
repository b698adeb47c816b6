// RFC 9180 in base mode, one message to a context, with DHKEM(X25519, HKDF-SHA256), HKDF-SHA256 and
// AES-256-GCM. The HPKE libraries need WebCrypto, which a phone lacks; the tests hold this to one
// of them, and to the RFC's vector.
import { x25519 } from '@noble/curves/ed25519.js';
import { expand, extract } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { KEY_BYTES, NONCE_BYTES, type Bytes, type Primitives } from './primitives';

const NOTHING = new Uint8Array();
const BASE_MODE = Uint8Array.of(0);

function labelled(suite: string, ...ids: number[]) {
  const prefix = concatBytes(
    utf8ToBytes(`HPKE-v1${suite}`),
    ...ids.map((id) => Uint8Array.of(0, id)),
  );
  const withLabel = (label: string, bytes: Uint8Array) =>
    concatBytes(prefix, utf8ToBytes(label), bytes);
  return {
    extract: (salt: Uint8Array, label: string, input: Uint8Array) =>
      extract(sha256, withLabel(label, input), salt),
    expand: (key: Uint8Array, label: string, info: Uint8Array, length: number) =>
      expand(sha256, key, concatBytes(Uint8Array.of(0, length), withLabel(label, info)), length),
  };
}

const [KEM_ID, KDF_ID, AEAD_ID] = [0x20, 0x01, 0x02];
const kem = labelled('KEM', KEM_ID);
const hpke = labelled('HPKE', KEM_ID, KDF_ID, AEAD_ID);

async function schedule(primitives: Primitives, agreed: Uint8Array, keys: Bytes, info: Bytes) {
  const shared = kem.expand(
    kem.extract(NOTHING, 'eae_prk', agreed),
    'shared_secret',
    keys,
    KEY_BYTES,
  );
  const context = concatBytes(
    BASE_MODE,
    hpke.extract(NOTHING, 'psk_id_hash', NOTHING),
    hpke.extract(NOTHING, 'info_hash', info),
  );
  const secret = hpke.extract(shared, 'secret', NOTHING);
  return {
    key: await primitives.importKey(hpke.expand(secret, 'key', context, KEY_BYTES)),
    nonce: hpke.expand(secret, 'base_nonce', context, NONCE_BYTES),
  };
}

/** The encapsulated key, the cipher text and the tag. */
export async function hpkeSeal(
  primitives: Primitives,
  recipient: Bytes,
  info: Bytes,
  plain: Bytes,
): Promise<Bytes> {
  const ephemeral = primitives.randomBytes(KEY_BYTES);
  const encapsulated = x25519.getPublicKey(ephemeral);
  const agreed = x25519.getSharedSecret(ephemeral, recipient);
  const keys = concatBytes(encapsulated, recipient);
  const { key, nonce } = await schedule(primitives, agreed, keys, info);
  return concatBytes(encapsulated, await key.encrypt(nonce, plain, NOTHING));
}

/** Rejects unless `sealed` was made for this key and this `info`. */
export async function hpkeOpen(
  primitives: Primitives,
  privateKey: Bytes,
  info: Bytes,
  sealed: Bytes,
): Promise<Bytes> {
  const encapsulated = sealed.subarray(0, KEY_BYTES);
  const agreed = x25519.getSharedSecret(privateKey, encapsulated);
  const keys = concatBytes(encapsulated, x25519.getPublicKey(privateKey));
  const { key, nonce } = await schedule(primitives, agreed, keys, info);
  return key.decrypt(nonce, sealed.subarray(KEY_BYTES), NOTHING);
}
