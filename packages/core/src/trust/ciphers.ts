import { JsonCipher, type Primitives } from '@shn/crypto';

export type CipherOf = (spaceKey: string) => Promise<JsonCipher>;

/** For one batch, whose items are mostly under the same few keys. */
export function cachingCiphers(primitives: Primitives): CipherOf {
  const ciphers = new Map<string, Promise<JsonCipher>>();
  return (spaceKey) => {
    const cipher = ciphers.get(spaceKey) ?? JsonCipher.of(primitives, spaceKey);
    ciphers.set(spaceKey, cipher);
    return cipher;
  };
}
