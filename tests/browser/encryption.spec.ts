import { wordsOnDisk } from '../support/server-bytes';
import type { App } from './support/app';
import { expect, test } from './support/fixtures';

const SECRETS = ['Diary', 'Dear nobody', 'Private'];

async function enable(app: App): Promise<string> {
  await app.button('Settings').click();
  await app.button(/^Encryption/).click();
  await app.field('Master password').fill('p1');
  await expect(app.text(/^Weak/)).toBeVisible();
  await app.field('Repeat password').fill('p1');
  await app.button('Turn on encryption').click();
  const recoveryKey = await app.page.getByTestId('recovery-key').innerText();
  await app.button('I have saved it').click();
  return recoveryKey;
}

async function submitSecret(app: App, secret: string, action: string) {
  await app.page.getByRole('textbox', { name: /^Master password/ }).fill(secret);
  await app.button(action).click();
}

test('checks 5 and 6: the server holds only cipher text, and a wrong password opens nothing', async ({
  openDevice,
  server,
}) => {
  const [desk, laptop] = [await openDevice(), await openDevice()];
  await desk.connect();
  await desk.createNotebook('Private');
  await desk.addNote('Diary', 'Dear nobody');
  await expect.poll(() => wordsOnDisk(server.dataFolder, SECRETS)).toEqual(SECRETS);

  await enable(desk);
  await expect(desk.page.getByRole('progressbar', { name: '3/3 items encrypted' })).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  await expect.poll(() => wordsOnDisk(server.dataFolder, SECRETS)).toEqual([]);

  await laptop.page.goto(laptop.url);
  await laptop.signIn();
  await submitSecret(laptop, 'p2', 'Unlock');
  await expect(laptop.page.getByRole('alert')).toHaveText('Incorrect master password');
  await laptop.go('All notes');
  await expect(laptop.button('All notes, 0 notes')).toBeVisible();
  await laptop.button(/^1 locked note/).click();
  await submitSecret(laptop, 'p1', 'Unlock');
  await expect(laptop.row('Diary').getByRole('img', { name: 'Encrypted' })).toBeVisible();

  await laptop.page.reload();
  await laptop.page.getByRole('searchbox').fill('nobody');
  await expect(laptop.row('Diary')).toBeVisible();
  await expect(laptop.button('Synced')).toBeVisible();
});

test('from a local start: recovery key, a new password, a new key, and decrypting by consent', async ({
  openDevice,
  server,
}) => {
  const [desk, laptop] = [await openDevice(), await openDevice()];
  await desk.useLocally();
  await desk.addNote('Diary');
  const recoveryKey = await enable(desk);
  await desk.button('On this device only').click();
  await desk.signIn();
  await expect(desk.button('Synced')).toBeVisible();
  expect(wordsOnDisk(server.dataFolder, SECRETS)).toEqual([]);

  await laptop.page.goto(laptop.url);
  await laptop.signIn();
  await submitSecret(laptop, recoveryKey, 'Unlock');
  await expect(laptop.row('Diary')).toBeVisible();

  await desk.button('Settings').click();
  await desk.button(/^Encryption/).click();
  await desk.button(/^Change master password/).click();
  for (const field of ['New master password', 'Repeat password'])
    await desk.field(field).fill('p3');
  await submitSecret(desk, 'p1', 'Change master password');
  await desk.button(/^Re-encrypt all./).click();
  await submitSecret(desk, 'p3', 'Re-encrypt all');
  await desk.button('I have saved it').click();
  await expect(laptop.text(/^The key has been replaced/)).toBeVisible();
  await submitSecret(laptop, 'p3', 'Unlock');

  await desk.button(/^Turn off and decrypt./).click();
  await submitSecret(desk, 'p3', 'Turn off and decrypt');
  await laptop.button('Turn it off here too').click();
  await expect(laptop.text('End-to-end encryption is off')).toBeVisible();
  await expect.poll(() => wordsOnDisk(server.dataFolder, SECRETS)).toEqual(['Diary']);
});
