import { CoreError } from '../../model';

/** Whether an address, with or without its scheme, leads only to the device that it is typed on. */
export function isLoopback(address: string): boolean {
  return /^\s*(https?:\/\/)?(localhost|127\.0\.0\.1|\[::1\])([:/]|$)/i.test(address);
}

/** A server's base address, sub-path included, from what a person typed. HTTPS unless they say not. */
export function parseServerAddress(typed: string): string {
  const text = typed.trim();
  const scheme = text.includes('://') ? '' : isLoopback(text) ? 'http://' : 'https://';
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
