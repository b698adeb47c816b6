import { unpackTar } from 'modern-tar/fs';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { gunzipSync } from 'node:zlib';
import { BROWSER_URL, flagsToReach, writeStorage } from '../stored-data/browser-storage';
import type { BrowserStorage } from '../stored-data/browser-storage';
import { serve } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { expect, test } from './support/fixtures';

const FIXTURES = 'tests/stored-data/fixtures';

for (const version of readdirSync(FIXTURES)) {
  const read = (name: string) => gunzipSync(readFileSync(join(FIXTURES, version, name)));

  test(`what version ${version} stored in a browser opens whole, and syncs`, async ({
    openDevice,
  }) => {
    const dataFolder = temporaryFolder();
    await pipeline([read('browser-server.tar.gz')], unpackTar(dataFolder));
    const server = await serve(dataFolder);
    try {
      const app = await openDevice({ url: BROWSER_URL, flags: flagsToReach(server.url) });
      const { page } = app;
      await writeStorage(page, JSON.parse(String(read('browser.json.gz'))) as BrowserStorage);
      await page.route('**/api/**', (route) => route.abort());
      await page.goto(BROWSER_URL);

      await expect(app.button('Travel, 1 note')).toBeVisible();
      await app.row('Trip').click();
      await app.setMode('Preview');
      const download = page.waitForEvent('download');
      await app.preview.getByText('map.txt').click();
      expect(readFileSync(await (await download).path(), 'utf8')).toBe('Turn left');
      await app.preview.getByText('Packing').click();
      await expect(app.preview).toHaveText('Socks and a hat, not yet synced');
      await app.menu('Note actions', 'History');
      await expect(app.button('Restore this version')).toBeVisible();

      // It is still signed in and unlocked.
      await page.unrouteAll();
      await page.reload();
      await expect(app.button('Synced')).toBeVisible();
    } finally {
      await server.stop();
    }
  });
}
