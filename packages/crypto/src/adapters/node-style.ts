import { concatBytes } from '@noble/hashes/utils.js';
import { KEY_BYTES, TAG_BYTES, type Bytes, type Hash, type Primitives } from '../primitives';

interface Gcm {
  setAAD(data: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The part of `node:crypto` in use, which react-native-quick-crypto offers on a phone. */
export interface NodeStyleCrypto {
  randomBytes(length: number): Uint8Array;
  createHash(name: 'sha256'): Hash;
  pbkdf2(
    password: Bytes,
    salt: Bytes,
    rounds: number,
    length: number,
    digest: 'sha512',
    done: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createCipheriv(name: 'aes-256-gcm', key: Bytes, nonce: Bytes): Gcm & { getAuthTag(): Uint8Array };
  createDecipheriv(
    name: 'aes-256-gcm',
    key: Bytes,
    nonce: Bytes,
  ): Gcm & { setAuthTag(tag: Uint8Array): unknown };
}

export interface NodeStyleBuffer {
  from(text: string, encoding: 'base64'): Uint8Array;
  from(
    bytes: ArrayBuffer,
    offset: number,
    length: number,
  ): { toString(encoding: 'base64'): string };
}

/* eslint-disable @typescript-eslint/require-await -- `async` turns the cipher's throws into rejections. */
export function nodeStylePrimitives(crypto: NodeStyleCrypto, Buffer: NodeStyleBuffer): Primitives {
  return {
    randomBytes: (length) => crypto.randomBytes(length) as Bytes,
    createSha256: () => crypto.createHash('sha256'),

    pbkdf2: (password, salt, rounds) =>
      new Promise((resolve, reject) => {
        crypto.pbkdf2(password, salt, rounds, KEY_BYTES, 'sha512', (error, key) => {
          if (error) reject(error);
          else resolve(key as Bytes);
        });
      }),

    importKey: async (key) => ({
      async encrypt(nonce, plain, associatedData) {
        const cipher = crypto.createCipheriv('aes-256-gcm', key, nonce);
        cipher.setAAD(associatedData);
        return concatBytes(cipher.update(plain), cipher.final(), cipher.getAuthTag());
      },
      async decrypt(nonce, sealed, associatedData) {
        // Unlike WebCrypto, this API would settle for a shortened tag.
        if (sealed.length < TAG_BYTES) throw new RangeError('The tag is incomplete');
        const decipher = crypto.createDecipheriv('aes-256-gcm', key, nonce);
        decipher.setAAD(associatedData);
        decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
        const plain = decipher.update(sealed.subarray(0, -TAG_BYTES));
        decipher.final();
        return plain as Bytes;
      },
    }),

    toBase64: ({ buffer, byteOffset, length }) =>
      Buffer.from(buffer, byteOffset, length).toString('base64'),
    fromBase64: (text) => Buffer.from(text, 'base64') as Bytes,
  };
}
