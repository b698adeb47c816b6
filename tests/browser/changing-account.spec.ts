import { EMAIL } from '../support/account';
import type { App } from './support/app';
import { expect, test } from './support/fixtures';

const BEN = 'ben@example.org';

async function turnOnEncryption(app: App): Promise<void> {
  await app.button('Settings').click();
  await app.button(/^Encryption/).click();
  for (const field of ['Master password', 'Repeat password']) await app.field(field).fill('p1');
  await app.button('Turn on encryption').click();
}

test('another account is a question, and notes that are set aside come back', async ({
  openDevice,
  server,
}) => {
  await server.addUser(BEN);
  const app = await openDevice();
  await app.connect();
  await app.addNote('Diary');
  await turnOnEncryption(app);
  await app.button('I have saved it').click();
  const signOutAndIn = async (email: string) => {
    await app.button('Settings').click();
    await app.menu('Sign out', 'Sign out and keep notes here');
    await app.button('Connect server').click();
    await app.signIn(email);
  };

  await signOutAndIn(BEN);
  await app.button(/^Add them to this account/).click();
  await expect(app.text('Encrypt this account?')).toBeVisible();
  await app.button('Cancel').click();
  await expect(app.page.getByRole('alert')).toContainText('was not encrypted');
  await app.signIn(BEN);
  await app.button(/^Set them aside/).click();
  await expect(app.button('All notes, 0 notes')).toBeVisible();
  await app.addNote('Recipes');

  await signOutAndIn(EMAIL);
  await app.button(/^Set them aside/).click();
  await expect(app.row('Diary')).toBeVisible();
  await expect(app.button('All notes, 1 note')).toBeVisible();

  await app.button('Settings').click();
  await app.button('Bring back').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Bring back' }).click();
  await app.page.getByRole('searchbox').fill('recipes');
  await expect(app.row('Recipes')).toBeVisible();
});

test('notes that the server cannot confirm are removed only past a warning that offers Export', async ({
  openDevice,
  server,
}) => {
  const app = await openDevice();
  await app.connect();
  await app.addNote('Last copy');
  await expect(app.button('Synced')).toBeVisible();
  await server.stop();
  const remove = async () => {
    await app.button('Settings').click();
    await app.menu('Sign out', 'Sign out and remove notes');
    await expect(app.text('This may be the only copy')).toBeVisible();
  };

  await remove();
  await app.button('Export first').click();
  await expect(app.text('Export everything')).toBeVisible();
  await expect(app.button('All notes, 1 note')).toBeVisible();

  await remove();
  await app.button('Remove anyway').click();
  await expect(app.button('Use locally')).toBeVisible();
});

test('the app asks for a recovery key to be saved until it is, also one whose answer was lost', async ({
  openDevice,
}) => {
  const app = await openDevice();
  const { page } = app;
  const recoveryKey = page.getByTestId('recovery-key');
  await app.connect();
  await turnOnEncryption(app);
  const first = await recoveryKey.innerText();
  await page.goto(app.url);
  await app.button('Show key').click();
  await expect(recoveryKey).toHaveText(first);
  await app.button('I have saved it').click();

  await app.button(/^Re-encrypt all./).click();
  await page.route('**/api/keyring', async (route) => {
    await page.route('**/api/**', (later) => later.abort());
    await route.fetch();
    await route.abort();
  });
  await app.field('Master password').fill('p1');
  await app.button('Re-encrypt all').click();
  await expect(app.text(/may or may not have been made/)).toBeVisible();
  await page.unrouteAll();
  await page.goto(app.url);

  await expect(app.text(/^Re-encrypting went ahead after all/)).toBeVisible();
  await app.button('Got it').click();
  await app.button('Show key').click();
  await expect(recoveryKey).not.toHaveText(first);
  await app.button('I have saved it').click();
  await app.go('All notes');
  await expect(app.button('Show key')).toBeHidden();
});
