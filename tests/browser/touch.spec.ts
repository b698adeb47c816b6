import { fillProfile } from '../../bench/corpus';
import { EMAIL } from '../support/account';
import { newProfile } from '../support/command';
import type { App } from './support/app';
import { expect, PHONE, test } from './support/fixtures';
import { middleOf, touchScreenOf } from './support/touch';

async function swipe({ page }: App, row: ReturnType<App['row']>, distance: number) {
  const { y = 0 } = (await row.boundingBox()) ?? {};
  const finger = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...xs: number[]) =>
    finger.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x) => ({ x, y: y + 20 })),
    });
  await touch('touchStart', 200);
  for (let step = 1; step <= 8; step++) await touch('touchMove', 200 + (distance * step) / 8);
  // A finger lifted while it moves is a fling, and Chromium takes the next tap only as its end.
  await page.waitForTimeout(150);
  await touch('touchEnd');
}

test('Back closes the dialog, the drawer and the selection, then leaves note by note', async ({
  openDevice,
}) => {
  const app = await openDevice(PHONE);
  const back = () => app.page.goBack();
  await app.page.goto(`${app.url}/api/ping`);
  await app.useLocally();
  await app.inSidebar('New notebook');
  await expect(app.field('Name')).toBeVisible();

  await back();
  await expect(app.field('Name')).toBeHidden();
  await expect(app.button('New notebook')).toBeVisible();
  await back();
  await expect(app.button('New notebook')).toBeHidden();

  await app.startNote('First', 'See [[Second]]');
  await app.setMode('Preview');
  await app.preview.getByText('Second').tap();
  await app.button('Create note').tap();
  await expect(app.field('Title')).toHaveValue('Second');
  await app.menu('Note actions', 'Present');
  await expect(app.page).toHaveURL(/slides=1/);
  await expect(app.button('Next slide')).toBeVisible();
  await back();
  await expect(app.button('Next slide')).toBeHidden();
  await expect(app.field('Title')).toHaveValue('Second');
  await back();
  await expect(app.field('Title')).toHaveValue('First');
  await back();

  await app.menu('List actions', 'Select notes');
  await expect(app.button('Stop selecting')).toBeVisible();
  await back();
  await expect(app.button('Stop selecting')).toBeHidden();
  await expect(app.row('First')).toBeVisible();
  await back();
  await expect(app.page).toHaveURL(/ping$/);
});

test('a swipe pins a note or trashes it, and a short one does nothing', async ({ openDevice }) => {
  const app = await openDevice(PHONE);
  await app.useLocally();
  await app.addNote('Keep');

  await swipe(app, app.row('Keep'), -50);
  await swipe(app, app.row('Keep'), 140);
  await expect(app.page.getByRole('img', { name: 'Pinned' })).toBeVisible();
  await swipe(app, app.row('Keep'), -140);
  await expect(app.row('Keep')).toBeHidden();

  await app.button('Undo').tap();
  await expect(app.row('Keep')).toBeVisible();
});

test('a sheet is dragged away by its head, and not by its form', async ({ openDevice }) => {
  const app = await openDevice(PHONE);
  await app.useLocally();
  await app.inSidebar('New notebook');
  await app.field('Name').fill('Recipes');
  const touch = await touchScreenOf(app.page);
  const head = app.page.getByRole('heading', { name: 'New notebook' });
  const pullDown = async (part: typeof head, distance: number) => {
    // It has come to rest.
    await part.hover();
    const { x, y } = await middleOf(part);
    await touch('touchStart', { x, y });
    for (let step = 1; step <= 8; step++)
      await touch('touchMove', { x, y: y + (distance * step) / 8 });
    // Or it would be a fling.
    await app.page.waitForTimeout(150);
    await touch('touchEnd');
  };

  await pullDown(app.field('Name'), 110);
  await pullDown(head, 30);
  await app.button('Create').hover();
  await expect(app.field('Name')).toHaveValue('Recipes');

  await pullDown(head, 110);
  await expect(app.field('Name')).toBeHidden();
});

test('Present, chosen from a sheet, goes full screen', async ({ openDevice }) => {
  const app = await openDevice(PHONE);
  await app.useLocally();
  await app.startNote('Talk', 'Hello');

  await app.menu('Note actions', 'Present');

  await expect(app.page.getByRole('menu')).toHaveCount(0);
  await app.page.waitForFunction(() => document.fullscreenElement);
});

test('the installed app takes a share offline, and has shortcuts', async ({ openDevice }) => {
  const app = await openDevice({ ...PHONE, serviceWorkers: 'allow' });
  const { page } = app;
  await app.useLocally();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const manifest = (await (await page.request.get(`${app.url}/manifest.webmanifest`)).json()) as {
    share_target: { action: string; method: string; enctype: string };
    shortcuts: { url: string }[];
  };
  await page.context().setOffline(true);

  // What the system does for a share.
  await page.goto('about:blank');
  await page.evaluate(
    ({ action, method, enctype }) => {
      const form = Object.assign(document.createElement('form'), { action, method, enctype });
      form.onformdata = ({ formData }) => {
        formData.append('title', 'Soup');
        formData.append('url', 'https://example.org/soup');
        formData.append('files', new File(['leeks'], 'list.txt'));
      };
      document.body.append(form);
      form.submit();
    },
    { ...manifest.share_target, action: `${app.url}/${manifest.share_target.action}` },
  );
  await app.button('Save note').tap();

  await expect(app.field('Title')).toHaveValue('Soup');
  await expect(app.body).toContainText(/example\.org\/soup.*list\.txt/);
  await page.goto(`${app.url}/capture`);
  await expect(app.text('Nothing has arrived')).toBeVisible();
  await page.goto(`${app.url}/${manifest.shortcuts[1]?.url}`);
  await expect(page.getByRole('checkbox', { name: 'Done: Untitled' })).toBeVisible();
});

test('the keyboard leaves the cursor and the toolbar in view, in landscape too', async ({
  openDevice,
}) => {
  const app = await openDevice(PHONE);
  await app.useLocally();
  await app.startNote('Long', `${'Line\n'.repeat(18)}Last`);

  // A keyboard takes its room from the window.
  for (const size of [
    { width: 360, height: 340 },
    { width: 640, height: 180 },
  ]) {
    await app.page.setViewportSize(size);
    await expect(app.body.getByText('Last')).toBeInViewport({ ratio: 0.9 });
    await expect(app.button('Indent')).toBeInViewport({ ratio: 1 });
  }

  await app.page.setViewportSize(PHONE.viewport);
  await app.menu('Note actions', 'Add field');
  await expect(app.page.getByRole('toolbar').getByRole('button')).toHaveCount(3);
  await app.button('Hide keyboard').tap();
  await expect(app.page.getByRole('toolbar')).toBeHidden();
  await app.menu('Note actions', 'Details');
  await expect(app.text('19 words')).toBeVisible();
});

test('the title makes way for a long text, and comes back at its start', async ({ openDevice }) => {
  const app = await openDevice(PHONE);
  await app.useLocally();
  await app.startNote('Long', `First\n${'Line\n'.repeat(60)}Last`);
  await expect(app.field('Title')).toBeHidden();

  await app.button('Long').tap();
  await expect(app.field('Title')).toBeInViewport({ ratio: 1 });

  // The cursor, which stays at the end, must not pull the text back.
  await app.typeAtEnd('!');
  await expect(app.field('Title')).toBeHidden();
  await app.page.mouse.wheel(0, -5000);
  await expect(app.field('Title')).toBeInViewport({ ratio: 1 });
  await expect(app.body.getByText('First')).toBeInViewport();
});

test('Settings shows a code that signs a phone in to this server', async ({
  openDevice,
  server,
}) => {
  const app = await openDevice({ url: server.url.replace('localhost', 'notes.localhost') });
  await app.connect();
  await app.button('Settings').click();

  await app.button('Connect a phone').click();

  const name = `shn://connect?url=${encodeURIComponent(app.url)}&email=`;
  await expect(app.page.getByRole('img', { name })).toBeVisible();
});

test('a list behind an open note draws no more rows than it did', async ({
  openDevice,
  server,
}) => {
  const source = newProfile();
  await fillProfile(source.folder, 100);
  await source.ok(['login', server.url, EMAIL]);
  await source.ok(['sync']);
  const app = await openDevice(PHONE);
  await app.connect();

  await app.row('.* 99').tap();
  await expect(app.body).toBeVisible();
  await app.button('Back').tap();

  await expect(app.row('.* 99')).toBeVisible();
  expect(await app.page.locator('[data-testid=note-list] button').count()).toBeLessThan(40);
});
