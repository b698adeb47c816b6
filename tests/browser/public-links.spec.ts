import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { EMAIL } from '../support/account';
import { findChromium } from '../support/chromium';
import { newProfile } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { expect, PHONE, test } from './support/fixtures';

const BODY =
  'Energy is $E = mc^2$.[^1]\n\n```mermaid\nflowchart LR\n  A --> B\n```\n\n[^1]: Roughly.';

test.use({ serverSettings: { SHN_CHROMIUM: findChromium() } });

for (const form of ['plain', 'encrypted']) {
  test(`the public page of a note that is ${form} shows its image, file, formula and diagram`, async ({
    server,
    openDevice,
  }) => {
    const [profile, attachment] = [newProfile(), join(temporaryFolder(), 'packing list.txt')];
    writeFileSync(attachment, 'Socks');
    await profile.ok(['login', server.url, EMAIL]);
    if (form === 'encrypted') await profile.ok(['encryption', 'enable']);
    const id = await profile.ok(['add', 'Physics'], BODY);
    for (const file of ['apps/app/assets/icon.png', attachment])
      await profile.ok(['attach', id, file]);
    const url = await profile.ok(['publish', id]);

    const { page } = await openDevice(PHONE);
    await page.goto(url);
    await expect(page.getByRole('heading', { name: 'Physics' })).toBeVisible();
    await expect(page.locator('math')).toBeVisible();
    await expect(page.locator('figure.diagram img')).toBeVisible();
    await expect(page.getByAltText('icon.png')).toHaveJSProperty('naturalWidth', 1024);
    const downloading = page.waitForEvent('download');
    await page.getByRole('link', { name: 'packing list.txt' }).click();
    const download = await downloading;
    expect(download.suggestedFilename()).toBe('packing list.txt');
    expect(readFileSync(await download.path(), 'utf8')).toBe('Socks');

    if (form === 'plain') {
      const printing = page.waitForEvent('download', { timeout: 40_000 });
      await page.getByRole('link', { name: 'Download PDF' }).click();
      expect((await printing).suggestedFilename()).toBe('Physics.pdf');
      expect(readFileSync(await (await printing).path(), 'latin1')).toContain('/Width 1024');
      await page.goto(url);
    } else {
      await page.evaluate(() => void (globalThis.print = () => (document.title = 'Printed')));
      await page.getByRole('button', { name: 'Print' }).click();
      await expect(page).toHaveTitle('Printed');
      await page.locator('sup a').click();
      expect(page.url()).toBe(url);
      await page.goto(url.replace(/#.*/, ''));
      await expect(page.getByText(/^This link is incomplete/)).toBeVisible();
    }
    await profile.ok(['unpublish', id]);
    expect((await page.reload())?.status()).toBe(404);
    await expect(page.getByText('This link is no longer valid')).toBeVisible();
    expect(server.log()).not.toContain(new URL(url).pathname);
  });
}
