import { nodeStylePrimitives, type Primitives } from '@shn/core';
import nodeCrypto from 'node:crypto';

const real = nodeStylePrimitives(nodeCrypto, Buffer);

/** Real but for the rounds, which would take up nearly all of a story's time. */
export const quickCrypto: Primitives = {
  ...real,
  pbkdf2: (password, salt) => real.pbkdf2(password, salt, 1),
};

const derived = new Map<string, ReturnType<Primitives['pbkdf2']>>();

/** Real in every round, but a key that one device has derived is not worked out again by the next. */
export const rememberingCrypto: Primitives = {
  ...real,
  async pbkdf2(password, salt, rounds) {
    const inputs = [real.toBase64(password), real.toBase64(salt), rounds].join();
    const key = derived.get(inputs) ?? real.pbkdf2(password, salt, rounds);
    derived.set(inputs, key);
    return Uint8Array.from(await key);
  },
};
