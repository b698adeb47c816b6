import type { Page } from '@playwright/test';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { TOTP } from 'otpauth';
import { EMAIL, PASSWORD } from '../support/account';
import { shn } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { Remote } from '../support/remote';
import { expect, PHONE, test } from './support/fixtures';

test.beforeEach(({ server }) => shn(['admin', 'promote', EMAIL, '--data', server.dataFolder]));

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

async function submit(page: Page, action: string, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).last().fill(text);
  }
  await press(page, action);
}

test('an operator manages an account and makes a backup, without setting up any notes', async ({
  server,
  openDevice,
}) => {
  const { page } = await openDevice();
  await page.goto(`${server.url}/admin`);
  await submit(page, 'Sign in', { Email: EMAIL, Password: PASSWORD });

  await press(page, 'Add account');
  await submit(page, 'Create', {
    Email: EMAIL,
    'New password': PASSWORD,
    'Repeat password': PASSWORD,
  });
  await expect(page.getByText('There is already an account')).toBeVisible();
  await submit(page, 'Create', { Email: 'guest@home' });
  await expect(page.getByText('2 accounts')).toBeVisible();
  const guest = await Remote.signIn(server.url, 'guest@home');

  await press(page, /guest@home/);
  await press(page, 'Set quota');
  await submit(page, 'Save', { Quota: '2 GB' });
  await expect(page.getByText('0 B of 2 GB used')).toBeVisible();
  await press(page, /^Sign out ./);
  await expect(page.getByRole('dialog')).toContainText('It stops syncing');
  expect((await guest.send('GET', '/account')).status).toBe(200);
  await press(page, 'Sign out');
  await expect(page.getByText('No device is signed in.')).toBeVisible();
  expect((await guest.send('GET', '/account')).status).toBe(401);
  await press(page, 'Reset password');
  const password = 'a password from the operator';
  await submit(page, 'Save', { 'New password': password, 'Repeat password': password });
  await expect(page.getByText('Password changed')).toBeVisible();
  const signIn = () =>
    shn(['--profile', temporaryFolder(), 'login', server.url, 'guest@home'], { password });
  expect((await signIn()).status).toBe(0);
  await press(page, /Disable account/);
  await expect(page.getByText('Enable account')).toBeVisible();
  expect((await signIn()).status).not.toBe(0);
  await press(page, 'Delete account');
  await expect(page.getByText('Delete guest@home?')).toBeVisible();
  await expect(page.getByText('loses those notes, with what they wrote in them')).toBeVisible();
  await press(page, 'Delete account');
  await expect(page.getByText('1 account ·')).toBeVisible();

  await page.getByText('Backups', { exact: true }).click();
  await press(page, 'Back up now');
  await expect(page.getByText(/^notes-.*\.tar$/)).toBeVisible();
  await page.getByText('Jobs', { exact: true }).click();
  await expect(page.getByText('Erase what deleted accounts left in the database')).toBeVisible();
  await expect(page.getByText(/Last done/)).toHaveCount(2);

  const files = join(server.dataFolder, 'files');
  await rm(files, { recursive: true });
  await writeFile(files, 'In the way of the folder');
  await page.getByRole('button', { name: 'Run now' }).first().click();
  await expect(page.getByText(/^Failed .*tried again: EEXIST/)).toBeVisible();

  await press(page, 'Sign out');
  await expect(page.getByText('Sign in as an operator.')).toBeVisible();
});

test('a user changes their password and turns on two-step sign-in, which a new device then needs', async ({
  server,
  openDevice,
}) => {
  const phone = await openDevice({ ...PHONE, permissions: ['clipboard-read', 'clipboard-write'] });
  const { page } = phone;
  await phone.connect();
  await phone.inSidebar('Settings');
  await press(page, /^Admin console/);
  await expect(phone.button('Add account')).toBeVisible();
  await page.goBack();
  await press(page, /^Account/);
  const renewed = 'a better password';

  await press(page, 'Change password');
  await submit(page, 'Change password', {
    'Current password': PASSWORD,
    'New password': renewed,
    'Repeat password': renewed,
  });
  await expect(page.getByText('Password changed')).toBeVisible();
  await press(page, 'Turn on');
  const secret = (await page.getByTestId('totp-key').innerText()).replaceAll(' ', '');
  await submit(page, 'Turn on', {
    Code: new TOTP({ secret }).generate(),
    'Current password': renewed,
  });
  const codes = await page.getByTestId('recovery-codes').innerText();
  await press(page, 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(codes);
  const [recoveryCode = ''] = codes.split('\n');

  const laptop = (await openDevice()).page;
  await laptop.goto(`${server.url}/connect`);
  await submit(laptop, 'Sign in', { Email: EMAIL, Password: renewed });
  await submit(laptop, 'Sign in', { Code: recoveryCode });
  await expect(laptop.getByText('Synced').first()).toBeVisible();
});
