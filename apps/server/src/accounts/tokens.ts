import { createHash, randomBytes } from 'node:crypto';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are long and random, so a quick hash is enough to make a stolen copy useless. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
