import { PROTOCOL, PROTOCOL_HEADER, SERVER_HEADER } from '@shn/protocol';
import { PASSWORD } from '../support/account';
import { expect, test } from './support/fixtures';

test("the setup link creates the operator's account, once", async ({ openDevice, server }) => {
  const setUp = async (email: string) => {
    const app = await openDevice();
    await app.page.goto(server.setupUrl ?? '');
    await app.field('Email').fill(email);
    await app.field('Password').fill(PASSWORD);
    await app.field('Repeat password').fill(PASSWORD);
    await app.button('Create account').click();
    return app;
  };

  await expect((await setUp('operator@home')).button('Synced')).toBeVisible();
  const late = await setUp('second@home');
  await expect(late.text('This setup link is no longer valid')).toBeVisible();
  await late.button('Sign in').click();
  await expect(late.field('Server URL')).toBeVisible();
  // With no screen before it, and no list yet.
  await late.button('Back').click();
  await expect(late.button('Use locally')).toBeVisible();
  await late.signIn('operator@home');
  await expect(late.button('Synced')).toBeVisible();
});

test('notes written locally go up on signing in, and stay on signing out', async ({
  openDevice,
}) => {
  const [desk, laptop] = [await openDevice({ mayErase: true }), await openDevice()];
  const warning = desk.text(/^This browser may erase your notes/);
  await desk.useLocally();
  await desk.addNote('Written first');
  await expect(warning).toBeVisible();
  await desk.button('Got it').click();
  await expect(warning).toBeHidden();
  await desk.button('Settings').click();
  await expect(warning).toBeVisible();
  await desk.button('Connect server').click();
  await expect(desk.text('The note on this device will be added to that account.')).toBeVisible();
  await desk.signIn(undefined, 'mistyped');
  await expect(desk.page.getByRole('alert')).toHaveText('Wrong email or password.');
  await desk.signIn();

  await laptop.connect();
  await expect(laptop.row('Written first')).toBeVisible();

  await desk.button('Settings').click();
  await desk.menu('Sign out', 'Sign out and keep notes here');
  await expect(desk.button('On this device only')).toBeVisible();
  await expect(desk.button('All notes, 1 note')).toBeVisible();

  await laptop.button('Settings').click();
  await laptop.menu('Sign out', 'Sign out and remove notes');
  await laptop.button('Remove').click();
  await laptop.button('Use locally').click();
  await expect(laptop.button('All notes, 0 notes')).toBeVisible();
});

test('an edit reaches a second open browser within 2 s, untouched', async ({ openDevice }) => {
  const [desk, laptop] = [await openDevice(), await openDevice()];
  await desk.connect();
  await laptop.connect();
  await desk.addNote('Trip', 'Go');
  await laptop.row('Trip').click();
  await expect(laptop.body).toHaveText('Go');

  await desk.typeAtEnd(' by train');

  await expect(laptop.body).toHaveText('Go by train', { timeout: 2000 });
  await laptop.typeAtEnd(' at nine');
  await expect(desk.body).toHaveText('Go by train at nine');
  await expect(desk.button('All notes, 1 note')).toBeVisible();
});

test('an app that does not match its server says which to update', async ({ openDevice }) => {
  const app = await openDevice();
  await app.connect();
  const answerInProtocol = (protocol: number) =>
    app.page.route('**/api/items/**', (route) =>
      route.fulfill({ headers: { [SERVER_HEADER]: '', [PROTOCOL_HEADER]: String(protocol) } }),
    );

  await answerInProtocol(PROTOCOL + 1);
  await app.addNote('Unsent');
  await app.button('Update this app to sync').click();
  await expect(app.text(/^This app is older than the server/)).toBeVisible();

  await answerInProtocol(PROTOCOL - 1);
  await app.button('Sync now').click();
  await expect(app.text(/^The server is older than this app/)).toBeVisible();

  await app.page.unrouteAll();
  await app.button('Sync now').click();
  await expect(app.text('Synced').first()).toBeVisible();
});

test('a failing server is reported, and a refused session leads back to sign-in', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.connect();
  await app.page.route('**/api/items/**', (route) => route.fulfill({ status: 503 }));
  await app.addNote('Unsent');
  await expect(app.button('Server error')).toBeVisible();

  await app.page.route('**/api/items/**', (route) =>
    route.continue({ headers: { authorization: 'Bearer revoked' } }),
  );
  await app.button('Server error').click();
  await expect(app.page.getByRole('heading', { name: 'Connect server' })).toBeVisible();
  await expect(app.text(/^The server has signed this device out/)).toBeVisible();
  await app.page.unrouteAll();
  await app.signIn();

  await expect(app.button('Synced')).toBeVisible();
  await expect(app.row('Unsent')).toBeVisible();
});
