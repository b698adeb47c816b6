// Writes what this version's web app stores in a browser, and the server that it is signed in to.
import { chromium, expect } from '@playwright/test';
import { packTar } from 'modern-tar/fs';
import { createWriteStream, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip, gzipSync } from 'node:zlib';
import manifest from '../../package.json' with { type: 'json' };
import { App } from '../browser/support/app';
import { EMAIL, MASTER_PASSWORD, PASSWORD } from '../support/account';
import { chromiumLaunchOptions } from '../support/chromium';
import { serve } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { dataFolderWith, inProfile } from '../support/on-disk';
import { BROWSER_URL, flagsToReach, readStorage, REMEMBER_RAW_KEYS } from './browser-storage';
import { FIXTURES } from './places';

const server = await serve(await dataFolderWith(EMAIL));
await inProfile(temporaryFolder(), async ({ account, encryption, notes, attachments, sync }) => {
  await account.signIn({ url: server.url, email: EMAIL, password: PASSWORD });
  await encryption.enable(MASTER_PASSWORD);
  const place = { notebookPath: ['Travel'], tags: ['spring'] };
  const id = await notes.create({ title: 'Trip', body: 'Ferry to 東京. [[Packing]]', ...place });
  await attachments.attach(id, { filename: 'map.txt', content: [Buffer.from('Turn left')] });
  await notes.create({ title: 'Packing', body: 'Socks' });
  await sync.withFiles();
});

const browser = await chromium.launchPersistentContext(temporaryFolder(), {
  ...chromiumLaunchOptions(flagsToReach(server.url)),
  serviceWorkers: 'block',
  viewport: { width: 1440, height: 900 },
});
await browser.addInitScript(REMEMBER_RAW_KEYS);
const app = new App(await browser.newPage(), BROWSER_URL);
await app.page.goto(BROWSER_URL);
await app.signIn();
await app.page.getByRole('textbox', { name: /^Master password/ }).fill(MASTER_PASSWORD);
await app.button('Unlock').click();
await app.go('All notes');
await app.row('Trip').click();
await expect(app.page.getByText('map.txt').first()).toBeVisible();
await expect(app.button('Synced')).toBeVisible();

await app.page.route('**/api/items/**', (route) => route.abort());
await app.row('Packing').click();
await expect(app.body).toHaveText('Socks');
await app.typeAtEnd(' and a hat, not yet synced');
await expect(app.row('Packing')).toContainText('not yet synced');
const storage = await readStorage(app.page);
await Promise.all([browser.close(), server.stop()]);

// What a version has stored is never written again.
const [folder, once] = [join(FIXTURES, manifest.version), 'wx'];
writeFileSync(join(folder, 'browser.json.gz'), gzipSync(JSON.stringify(storage)), { flag: once });
await pipeline(
  packTar(server.dataFolder),
  createGzip(),
  createWriteStream(join(folder, 'browser-server.tar.gz'), { flags: once }),
);
