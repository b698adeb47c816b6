import { resolve } from 'node:path';
import { Key } from 'selenium-webdriver';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EMAIL, MASTER_PASSWORD, PASSWORD } from '../support/account';
import { newProfile, serve, type ServerProcess } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { dataFolderWith } from '../support/on-disk';
import { wordsOnDisk } from '../support/server-bytes';
import { App } from './app';

const PICTURE = resolve('apps/app/assets/icon.png');
/** Answers Firefox's question about keeping the site's data. */
const AGREES_TO_KEEP = {
  'dom.storageManager.prompt.testing': true,
  'dom.storageManager.prompt.testing.allow': true,
};

let server: ServerProcess;
beforeAll(async () => {
  server = await serve(await dataFolderWith(EMAIL));
});
afterAll(() => server.stop());

test('notes and a picture outlast a restart, are found, and are written in two tabs', async () => {
  const browser = { profile: temporaryFolder(), preferences: AGREES_TO_KEEP };
  let app = await App.open(server.url, browser);
  await app.press('Use locally');
  await app.addNote('Soup', 'Two leeks');
  await app.addNote('Trip', 'Go by train');
  await app.attach(PICTURE);
  await app.expectPicture();
  await expect.poll(app.shown).toMatch(/\bSaved\b/);

  // Had the app asked by itself, Firefox would have agreed by now.
  await expect.poll(app.shown).toContain('This browser may erase your notes');
  await app.press('Ask it to keep them');
  await expect.poll(app.shown).toContain('This browser will keep your notes');
  await expect.poll(app.shown).not.toContain('may erase');
  await app.quit();

  app = await App.open(server.url, browser);
  await app.press('Trip', 'row');
  await expect.poll(app.body).toContain('Go by train');
  await app.expectPicture();
  await app.type('Search', 'leek');
  await expect.poll(() => app.has('row', 'Trip')).toBe(false);
  await app.press('Soup', 'row');
  await expect.poll(app.body).toBe('Two leeks');

  const tabs = app.driver.switchTo();
  const [first, address] = [await app.driver.getWindowHandle(), await app.driver.getCurrentUrl()];
  await tabs.newWindow('tab');
  await app.driver.get(address);
  await expect.poll(app.body).toBe('Two leeks');
  await app.type('Note text', ' and salt');
  await app.driver.close();
  await tabs.window(first);
  await expect.poll(app.body).toBe('Two leeks and salt');
});

test('notes sync under encryption, and the server cannot read them', async () => {
  const laptop = newProfile();
  await laptop.ok(['login', server.url, EMAIL]);
  await laptop.ok(['encryption', 'enable']);
  await laptop.ok(['add', 'Diary'], 'Dear nobody');
  await laptop.ok(['sync']);

  const app = await App.open(server.url);
  await app.type('Email', EMAIL);
  await app.type('Password', PASSWORD, Key.ENTER);
  await app.type('Master password', MASTER_PASSWORD, Key.ENTER);
  await app.expectRow('Diary', 'Dear nobody');
  await app.addNote('Answer', 'Dear somebody');

  await expect
    .poll(async () => {
      await laptop.ok(['sync']);
      return laptop.ok(['cat', 'Answer']);
    })
    .toContain('Dear somebody');
  expect(wordsOnDisk(server.dataFolder, ['Dear nobody', 'Dear somebody'])).toEqual([]);
  await app.driver.get(`${server.url}/account`);
  await expect.poll(app.shown).toMatch(/Firefox \(\w+\)\s+This device/);
});

test('an older browser, in no valid language: titles fit, and Back closes a dialog before its note', async () => {
  const preferences = {
    'dom.navigation.webidl.enabled': false,
    'layout.css.field-sizing.enabled': false,
    'intl.accept_languages': 'C',
  };
  const app = await App.open(server.url, { preferences });
  const traits = () => [
    'navigation' in window,
    CSS.supports('field-sizing: content'),
    navigator.language,
  ];
  expect(await app.driver.executeScript(traits)).toEqual([false, false, 'C']);
  await app.press('Use locally');
  await app.addNote('Trip', 'Go');

  const titleLines = () =>
    app.with('field', 'Title', async (title) => {
      const line = parseFloat(await title.getCssValue('line-height'));
      return Math.floor((await title.getRect()).height / line);
    });
  await expect.poll(titleLines).toBe(1);
  await app.type('Title', ' to the far end of the line, and then a little further');
  await expect.poll(titleLines).toBe(2);

  await app.press('Note actions');
  await app.press('Edit tags', 'menuitem');
  await app.see('field', 'Find or create a tag');
  await app.driver.navigate().back();
  await expect.poll(() => app.has('field', 'Find or create a tag')).toBe(false);
  expect(await app.body()).toBe('Go');
  await app.driver.navigate().back();
  await expect.poll(() => app.has('field', 'Note text')).toBe(false);
  await app.see('row', 'Trip to the far end');
});

test('a private window says why it cannot keep notes', async () => {
  const app = await App.open(server.url, {
    preferences: { 'browser.privatebrowsing.autostart': true },
  });

  await expect.poll(app.shown).toContain('This window cannot keep notes');
  expect(await app.has('button', 'Try again')).toBe(false);
});
