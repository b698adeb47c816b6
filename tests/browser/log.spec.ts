import { readFile } from 'node:fs/promises';
import { EMAIL, PASSWORD } from '../support/account';
import { expect, test } from './support/fixtures';

test('the log of a failed sync is exported, with nothing private in it', async ({ openDevice }) => {
  const app = await openDevice();
  const { page, url } = app;
  const signedRequest = page.waitForRequest((request) => 'authorization' in request.headers());
  await app.connect();
  const token = (await signedRequest).headers().authorization?.replace('Bearer ', '') ?? '';
  await page.route('**/api/**', (route) =>
    route.fulfill({ status: 500, body: `Failed for ${EMAIL}: ${route.request().postData()}` }),
  );
  await app.addNote('Dentist', 'Toothache since Monday');
  await app.inSidebar('Settings');
  await app.button('Sync now').first().click();
  await page.evaluate(() => {
    dispatchEvent(new ErrorEvent('error', { error: new RangeError('Dentist') }));
  });
  await expect(app.button(/^Check this phone/)).toHaveCount(0);

  let text = '';
  await expect(async () => {
    const download = page.waitForEvent('download');
    await app.button(/^Export log/).click();
    text = await readFile(await (await download).path(), 'utf8');
    expect(text).toMatch(/syncing: .*500/);
  }).toPass();

  expect(text).toContain('uncaught: RangeError');
  const { host, hostname } = new URL(url);
  for (const secret of ['Dentist', 'Toothache', host, hostname, EMAIL, PASSWORD, token])
    expect(text).not.toContain(secret);
});
