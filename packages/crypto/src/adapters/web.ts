import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';
import { KEY_BYTES, type AesKey, type Bytes, type KeyStore, type Primitives } from '../primitives';

export const webPrimitives: Primitives = {
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  // WebCrypto hashes only what is in memory whole.
  createSha256: () => sha256.create(),

  async pbkdf2(password, salt, iterations) {
    const key = await crypto.subtle.importKey('raw', password, 'PBKDF2', false, ['deriveBits']);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-512', salt, iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, KEY_BYTES * 8));
  },

  importKey: async (raw) => asAesKey(await importNonExtractable(raw)),
  toBase64: (bytes) => base64.encode(bytes),
  fromBase64: (text) => base64.decode(text) as Bytes,
};

/** Spelled this way so that it resolves with Node's types as well as the browser's. */
type CryptoKey = Awaited<ReturnType<typeof crypto.subtle.importKey>>;

/** Somewhere that holds objects, as IndexedDB does. */
export interface CryptoKeyTable {
  get(name: string): Promise<CryptoKey | undefined>;
  set(name: string, key: CryptoKey): Promise<void>;
  del(name: string): Promise<void>;
}

/** Keeps keys that the page's scripts can use but never read. */
export function nonExtractableKeyStore(table: CryptoKeyTable): KeyStore {
  return {
    keep: async (id, raw) => table.set(`key-${id}`, await importNonExtractable(raw)),
    load: (id) => table.get(`key-${id}`).then((key) => (key ? asAesKey(key) : null)),
    forget: (id) => table.del(`key-${id}`),
  };
}

function importNonExtractable(raw: Bytes): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', raw, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

function asAesKey(key: CryptoKey): AesKey {
  const run = (step: keyof AesKey) => async (iv: Bytes, data: Bytes, additionalData: Bytes) =>
    new Uint8Array(await crypto.subtle[step]({ name: 'AES-GCM', iv, additionalData }, key, data));
  return { encrypt: run('encrypt'), decrypt: run('decrypt') };
}
