import { openSnapshot } from '@shn/crypto';
import { quickCrypto } from '../support/quick-crypto';
import type { TestServer } from '../support/server';

/** What a browser would make of the link, or the status that it gets instead. */
export async function readLink(server: TestServer, url: string): Promise<string | number> {
  const response = await server.fetch(url);
  const html = await response.text();
  const box = /data-snapshot="(.*?)"/.exec(html)?.[1];
  if (!response.ok) return response.status;
  return box
    ? JSON.stringify(await openSnapshot(quickCrypto, new URL(url).hash.slice(1), box))
    : html;
}
