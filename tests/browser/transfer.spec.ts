import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { temporaryFolder } from '../support/folders';
import { writeVaultFolder, writeVaultZip } from '../support/vault';
import type { App } from './support/app';
import { expect, test } from './support/fixtures';

async function openTransfer(app: App) {
  await app.button('Settings').click();
  await app.button(/^Import and export/).click();
}

async function importFrom(app: App, source: RegExp, path: string, picker = 'Choose files') {
  await app.button(source).click();
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.choose(picker)]);
  await chooser.setFiles(path);
}

const counts = (app: App) => app.page.getByRole('navigation').getByRole('button').allInnerTexts();

test('check 11: the notes of a vault zip appear, and the graph shows the edges', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.useLocally();
  await app.button('Import from another app').click();
  await importFrom(app, /^Obsidian/, writeVaultZip());
  await expect(app.text('3 notes imported')).toBeVisible();
  await app.button('Show notes').click();

  await app.row('Lisbon').click();
  await app.setMode('Preview');
  await app.preview.getByRole('link', { name: 'the budget' }).click();

  await expect(app.preview).toHaveText('466 in all');
  await app.button('Graph').click();
  await expect(app.page.getByRole('img', { name: 'Graph of 3 notes, 2 links' })).toBeVisible();
});

test('check 12: a JEX of everything brings the same counts to a wiped app', async ({
  openDevice,
}) => {
  const [app, wiped] = [await openDevice(), await openDevice()];
  for (const device of [app, wiped]) await device.useLocally().then(() => openTransfer(device));
  await importFrom(app, /^Obsidian/, writeVaultFolder(), 'Choose a folder');
  await app.button('Done').click();
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button(/^JEX/).click(),
  ]);
  const path = join(temporaryFolder(), download.suggestedFilename());
  await download.saveAs(path);

  await importFrom(wiped, /^Joplin/, path);

  await expect(wiped.button('All notes, 3 notes')).toBeVisible();
  await expect.poll(() => counts(wiped)).toEqual(await counts(app));
  expect(path).toMatch(/Notes \d{4}-\d\d-\d\d\.jex$/);
});

test('a second import lists what it skipped, and a wrong file says so', async ({ openDevice }) => {
  const app = await openDevice();
  await app.useLocally();
  await openTransfer(app);
  await importFrom(app, /^Obsidian/, writeVaultZip());
  await app.button('Done').click();
  await importFrom(app, /^Obsidian/, writeVaultZip());
  await expect(app.text('It is already here.')).toHaveCount(3);
  await app.button('Done').click();

  const path = join(temporaryFolder(), 'Work.enex');
  await writeFile(path, '');
  await importFrom(app, /^Evernote/, path);

  await expect(app.page.getByRole('alert')).toHaveText('That file or folder is empty.');
  await app.button('Done').click();

  await writeFile(path, '<?xml version="1.0"?><en-export><note><title>Cut');
  await importFrom(app, /^Evernote/, path);
  await expect(app.page.getByRole('alert')).toHaveText(/^Work\.enex\s+The file is cut off/);
});

test('a dropped file is recognised, and a long import can be cancelled', async ({ openDevice }) => {
  const app = await openDevice();
  await app.useLocally();
  const dataTransfer = await app.page.evaluateHandle(() => {
    const note = (n: number) =>
      `<note><title>Note ${n}</title><content><![CDATA[<en-note>Text</en-note>]]></content></note>`;
    const dropped = new DataTransfer();
    dropped.items.add(
      new File(
        ['<en-export>', ...Array.from({ length: 100_000 }, (_, n) => note(n)), '</en-export>'],
        'all.enex',
      ),
    );
    return dropped;
  });
  await app.text('No note is open').dispatchEvent('drop', { dataTransfer });
  await app.button('Import').click();

  await expect(app.button(/^All notes, [1-9]/)).toBeVisible();
  await app.button('Cancel').click();

  await expect(app.text(/^The import was cancelled/)).toBeVisible();
  await expect(app.text(/^[\d,]{1,6} notes imported$/)).toBeVisible();
});

test('one notebook exports as a Markdown zip', async ({ openDevice }) => {
  const app = await openDevice();
  await app.useLocally();
  await app.addNote('Elsewhere');
  await app.createNotebook('Work');
  await app.startNote('Agenda', 'Not yet saved');
  await app.menu('List actions', 'Export');

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.choose('Markdown zip'),
  ]);

  expect(download.suggestedFilename()).toBe('Work.zip');
  await expect(app.text('1 note exported.')).toBeVisible();
});
