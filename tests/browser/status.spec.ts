import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { EMAIL } from '../support/account';
import { shn } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { expect, test } from './support/fixtures';

test('nothing says Synced while typing goes on and the server is out of reach', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.connect();
  await app.addNote('Trip', 'Go');
  await expect(app.noteState).toContainText('Synced');
  await app.page.route('**/api/**', (route) => route.abort());

  await app.typeAtEnd(' by');
  const seen: string[] = [];
  for (const key of ' train, and then by ferry') {
    await app.page.keyboard.type(key, { delay: 100 });
    seen.push(...(await app.page.getByText(/Synced$/).allInnerTexts()));
  }

  expect(seen).toEqual([]);
  await expect(app.button('Offline – changes saved locally')).toBeVisible();
});

test('a file that finds no room is named with its cause, and follows once there is', async ({
  openDevice,
  server,
}) => {
  const setQuota = (size: string) =>
    shn(['admin', 'quota', EMAIL, size, '--data', server.dataFolder]);
  const scan = join(temporaryFolder(), 'scan.pdf');
  writeFileSync(scan, Buffer.alloc(200_000));
  await setQuota('0.1MB');
  const app = await openDevice();
  await app.connect();
  await app.startNote('Trip');

  const chooser = app.page.waitForEvent('filechooser');
  await app.button('Attachment').click();
  await (await chooser).setFiles(scan);

  await expect(app.text(/^Your storage on the server has no room for scan.pdf/)).toBeVisible();
  await expect(app.noteState).toContainText('Pending');
  await app.button('Storage on the server is full').click();
  await expect(app.text(/^Your storage on the server is full/)).toBeVisible();

  await setQuota('none');
  await app.button('Sync now').click();
  await expect(app.button('Synced')).toBeVisible();
  await app.go('All notes');
  await expect(app.row('Trip')).not.toHaveAccessibleName(/Pending/);
});
