import { execFile, type ExecFileException } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';
import type { Config } from '../context/config';

const LIMITS = { milliseconds: 30_000, bytes: 64 * 2 ** 20 };
const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** Chromium has no sandbox under root, and what it opens is written by users. */
const IS_ROOT = process.getuid?.() === 0;

/** Answers a request for this path, which is all that a printed page can ask for. */
export type Site = (path: string, response: ServerResponse) => Promise<void>;

export function findChromium({ SHN_CHROMIUM: named }: Config): string | undefined {
  if (named === 'off' || (!named && IS_ROOT)) return undefined;
  const paths = (named ? [named] : NAMES).map((name) => which.sync(name, { nothrow: true }));
  const found = paths.find((path) => path !== null);
  if (named && !found) throw new Error('SHN_CHROMIUM is not valid. Expected a program, or off');
  return found;
}

/** Prints the site's page at `path`, in a browser that can reach nothing else. */
export async function printToPdf(
  chromium: string,
  site: Site,
  path: string,
  timeout: number = LIMITS.milliseconds,
): Promise<Buffer> {
  // Random, so that no other process of this machine can ask the proxy for the site.
  const origin = `http://${randomUUID()}.invalid`;
  const scratch = await mkdtemp(join(tmpdir(), 'shn-pdf-'));
  const proxy = proxyFor(origin, site);
  try {
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    const output = join(scratch, 'note.pdf');
    const flags = [
      ...['--headless', '--incognito', '--disable-gpu', `--user-data-dir=${scratch}`],
      ...['--disable-extensions', '--disable-background-networking', '--disable-crash-reporter'],
      // Every request goes to the proxy, those for this machine too, and no name is looked up.
      `--proxy-server=127.0.0.1:${(proxy.address() as AddressInfo).port}`,
      '--proxy-bypass-list=<-loopback>',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      // This time passes at once when nothing is loading or running: diagrams get drawn first.
      '--virtual-time-budget=10000',
      ...[`--print-to-pdf=${output}`, '--no-pdf-header-footer', '--generate-pdf-document-outline'],
      ...(IS_ROOT ? ['--no-sandbox'] : []),
    ];
    await promisify(execFile)(chromium, [...flags, origin + path], {
      // The server's own environment holds its secrets.
      env: { PATH: process.env.PATH, HOME: scratch, TMPDIR: scratch },
      ...{ timeout, killSignal: 'SIGKILL' },
    }).catch((error: unknown) => {
      // Its own words are left out, as they may quote the note or its link.
      const { killed, code, signal } = error as ExecFileException;
      const reason = killed ? `took over ${timeout / 1000} s` : `ended with ${code ?? signal}`;
      throw new Error(`Chromium ${reason}`);
    });
    if ((await stat(output)).size > LIMITS.bytes)
      throw new Error(`The PDF is over ${LIMITS.bytes / 2 ** 20} MB`);
    return await readFile(output);
  } finally {
    proxy.close().closeAllConnections();
    await rm(scratch, { recursive: true, force: true, maxRetries: 5 });
  }
}

/** Passes nothing on. Node itself drops the tunnels that HTTPS and sockets ask for. */
function proxyFor(origin: string, site: Site): Server {
  return createServer(({ url = '' }, response) => {
    if (!url.startsWith(`${origin}/`)) response.writeHead(403).end();
    else site(url.slice(origin.length), response).catch(() => response.destroy());
  });
}
