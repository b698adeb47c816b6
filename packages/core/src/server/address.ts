import { CoreError } from '../errors';

const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])(:|\/|$)/i;

/** A server's base address, sub-path included, from what a person typed. HTTPS unless they say not. */
export function parseServerAddress(typed: string): string {
  const text = typed.trim();
  const scheme = text.includes('://') ? '' : LOOPBACK.test(text) ? 'http://' : 'https://';
  try {
    const { protocol, host, pathname } = new URL(scheme + text);
    if (host && /^https?:$/.test(protocol)) {
      return `${protocol}//${host}${pathname.replace(/\/+$/, '')}`;
    }
  } catch {
    // Reported below, like an address with the wrong scheme.
  }
  throw new CoreError('invalid-url', { detail: typed });
}
