import { createServer, request } from 'node:http';
import { once } from 'node:events';
import { connect, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { chromiumLaunchOptions } from '../support/chromium';
import { startNginx } from '../support/nginx';
import { findProgram } from '../support/programs';
import { expect, test } from './support/fixtures';

const PREFIX = '/family/notes';

/** A reverse proxy that serves `target` under `PREFIX`, sockets included, and tells it nothing. */
async function proxyUnderPrefix(target: string) {
  const port = Number(new URL(target).port);
  const strip = (url = '') =>
    url.startsWith(`${PREFIX}/`) ? url.slice(PREFIX.length) : '/outside/prefix';
  const proxy = createServer((incoming, outgoing) => {
    const { method, headers } = incoming;
    const forwarded = request(
      { host: '127.0.0.1', port, method, headers, path: strip(incoming.url) },
      (answer) => answer.pipe(outgoing.writeHead(answer.statusCode ?? 502, answer.headers)),
    );
    incoming.pipe(forwarded).on('error', () => outgoing.destroy());
  });
  proxy.on('upgrade', ({ url, headers }, socket) => {
    const upstream = connect(port, '127.0.0.1');
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}\r\n`);
    upstream.write(`GET ${strip(url)} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(socket, upstream, socket, () => undefined);
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(proxy.address() as AddressInfo).port}${PREFIX}/`;
}

test('the same build works under a sub-path: sign-in, sockets, deep links and offline', async ({
  openDevice,
  server,
}) => {
  const url = await proxyUnderPrefix(server.url);
  const [proxied, direct] = [
    await openDevice({ url, serviceWorkers: 'allow' }),
    await openDevice(),
  ];
  await proxied.connect();
  await direct.connect();
  await direct.addNote('Trip', 'Go');
  await proxied.row('Trip').click();
  await expect(proxied.page).toHaveURL(new RegExp(`^${url}note\\?id=`));

  await proxied.page.evaluate(() => navigator.serviceWorker.ready);
  await proxied.page.context().setOffline(true);
  await proxied.page.reload();

  await expect(proxied.body).toHaveText('Go');
});

test('behind HTTPS on an unusual port, by name and by address: sign-in, sockets and links', async ({
  openDevice,
  server,
}) => {
  test.skip(!findProgram('nginx') || !findProgram('openssl'), 'Needs nginx and openssl');
  const nginx = await startNginx([server.url], 'notes.test');
  const flags = [
    '--host-resolver-rules=MAP notes.test 127.0.0.1',
    '--no-proxy-server',
    '--ignore-certificate-errors',
  ];
  const open = async (host: string) => {
    const app = await openDevice({ url: `https://${host}:${nginx.port}/notes/`, flags });
    await app.connect();
    return app;
  };
  try {
    const [byName, byAddress] = await Promise.all([open('notes.test'), open('127.0.0.1')]);
    for (const [writer, reader, title] of [
      [byName, byAddress, 'Ferry'],
      [byAddress, byName, 'Train'],
    ] as const) {
      await writer.addNote(title, `By ${title}`);
      // Long before the next timed sync: the news comes by the socket.
      await reader.row(title).click();
      await reader.menu('Note actions', 'Share');
      await reader.button('Create link').click();
      const link = await reader.text(/^https:.*\/s\//).innerText();

      expect(link.startsWith(`${reader.url}s/`)).toBe(true);
      const page = await reader.page.context().newPage();
      await page.goto(link);
      await expect(page.getByRole('article')).toHaveText(`By ${title}`);
      await page.close();
      await reader.page.keyboard.press('Escape');
    }
  } finally {
    await nginx.stop();
  }
});

test('the app is served compressed, cached and under its content policy', async ({ server }) => {
  const page = await fetch(`${server.url}/settings`);
  const script = /src="([^"]+\.js)"/.exec(await page.text())?.[1] ?? '';
  const headersOf = async (path: string) =>
    Object.fromEntries(
      (await fetch(new URL(path, server.url), { headers: { 'accept-encoding': 'br' } })).headers,
    );

  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect(await headersOf(script)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
  for (const path of ['/', '/storage-worker.js', '/service-worker.js']) {
    expect((await headersOf(path))['content-security-policy']).toContain(
      "script-src 'self' 'wasm-unsafe-eval';",
    );
  }
});

test('Yjs and the zip reader are not loaded at start-up', async ({ server }) => {
  const textOf = async (path: string) => (await fetch(new URL(path, server.url))).text();
  const namedIn = async (file: string, pattern: RegExp) =>
    (await Promise.all(((await textOf(file)).match(pattern) ?? []).map(textOf))).join();
  const script = /_expo\/[\w/-]+\.js/g;
  const [atStart, all] = [await namedIn('/', script), await namedIn('/service-worker.js', script)];

  for (const message of ['Yjs was already imported', 'End of central directory not found'])
    expect([atStart.includes(message), all.includes(message)], message).toEqual([false, true]);
});

test('the app can be installed, and asks for persistent storage', async ({ openDevice }) => {
  const app = await openDevice({ serviceWorkers: 'allow', mayErase: true });
  await app.page.addInitScript(() => {
    navigator.storage.persist = () => Promise.resolve(!!(document.body.dataset.asked = 'yes'));
  });
  await app.useLocally();

  const devtools = await app.page.context().newCDPSession(app.page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await expect(app.page.locator('body')).toHaveAttribute('data-asked', 'yes');
});

test('over plain HTTP the app explains that it needs HTTPS or localhost', async ({
  playwright,
  server,
}) => {
  const args = ['--host-resolver-rules=MAP notes.test 127.0.0.1', '--no-proxy-server'];
  const browser = await playwright.chromium.launch(chromiumLaunchOptions(args));
  const page = await browser.newPage();

  await page.goto(server.url.replace('localhost', 'notes.test'));

  await expect(page.getByText('This page needs HTTPS')).toBeVisible();
  await browser.close();
});
