import { nodeStylePrimitives, type Primitives } from '@shn/core';
import nodeCrypto from 'node:crypto';

const real = nodeStylePrimitives(nodeCrypto, Buffer);

/** Real but for the rounds, which would take up nearly all of a story's time. */
export const quickCrypto: Primitives = {
  ...real,
  pbkdf2: (password, salt) => real.pbkdf2(password, salt, 1),
};
