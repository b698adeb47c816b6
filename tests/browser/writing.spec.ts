import { readFile, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { temporaryFolder } from '../support/folders';
import { pdfOf } from '../support/pdf';
import type { App } from './support/app';
import { expect, PHONE, test } from './support/fixtures';

async function attach(app: App, path: string) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.button('Attachment').click();
  await (await chooser).setFiles(path);
}

async function newFile(name: string, content: string | Buffer) {
  const path = join(temporaryFolder(), name);
  await writeFile(path, content);
  return path;
}

const isShown = (image: HTMLImageElement) => image.naturalWidth > 0;

test('each toolbar action writes its Markdown, and the text keeps the focus', async ({
  openDevice,
}) => {
  const app = await openDevice(PHONE);
  await app.useLocally();
  await app.inSidebar('Settings');
  await app.page.getByRole('switch', { name: /^Plain Markdown/ }).click();
  await app.button('Back').click();
  await app.startNote('Tools', 'word');
  const written = {
    Heading: /^#+ word$/,
    Bold: '**word**',
    Italic: '*word*',
    List: '- word',
    'Numbered list': '1. word',
    Task: '- [ ] word',
    Quote: '> word',
    Table: /\| -+ \|/,
    Code: /`word`|```/,
    Formula: /\$word\$|\$\$/,
    Diagram: /```mermaid/,
    Link: /^\[word\]\(/,
    'Link to note': /^\[\[word/,
  };

  for (const [tool, markdown] of Object.entries(written)) {
    await app.page.keyboard.press('ControlOrMeta+a');
    await app.button(tool).click();
    await expect(app.body).toHaveText(markdown);
    await expect(app.body).toBeFocused();
    await app.button('Undo typing').click();
    await expect(app.body).toHaveText('word');
  }
  await app.button('Redo typing').click();
  await expect(app.body).toHaveText(/^\[\[word/);
});

test('an image shows and a file downloads whole on a second device', async ({ openDevice }) => {
  const [desk, laptop] = [await openDevice(), await openDevice()];
  await desk.connect();
  await laptop.connect();
  await desk.startNote('Trip');
  const bytes = Buffer.from(Array.from({ length: 3_000_000 }, (_, index) => index % 251));
  await attach(desk, 'apps/app/assets/icon.png');
  await expect(desk.body.locator('img[src^="blob:"]')).toBeVisible();
  await attach(desk, await newFile('<b>tickets & map.html', bytes));

  await laptop.row('Trip').click();
  await laptop.setMode('Preview');
  await expect
    .poll(() => laptop.preview.getByRole('img', { name: 'icon.png' }).evaluate(isShown))
    .toBe(true);
  const link = laptop.preview.getByRole('link', { name: /^<b>tickets & map\.html.*2\.9\sMB/ });
  const [download] = await Promise.all([laptop.page.waitForEvent('download'), link.click()]);

  expect((await readFile(await download.path())).equals(bytes)).toBe(true);
});

test('a PDF is read over the whole screen, and Back closes only the reader', async ({
  openDevice,
}) => {
  const app = await openDevice(PHONE);
  await app.useLocally();
  await app.startNote('Trip');
  await attach(app, await newFile('Tickets.pdf', pdfOf([['Outward'], ['Return']])));
  await app.body.getByText('1 / 2').tap();
  const reader = app.page.getByRole('dialog', { name: 'Tickets.pdf' });
  await expect(reader.getByRole('group', { name: 'Page 1' })).toHaveText('Outward');
  expect(await reader.boundingBox()).toEqual({ x: 0, y: 0, ...app.page.viewportSize() });

  await app.page.goBack();
  await expect(reader).toBeHidden();
  await expect(app.body.getByRole('link', { name: /Tickets.pdf/ })).toBeVisible();
});

test('a file over the limit is refused, and one that the server refuses says so', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.connect();
  await app.startNote('Trip');
  const film = await newFile('film.mov', '');
  await truncate(film, 201 * 2 ** 20);
  await attach(app, film);
  await expect(app.text(/may be up to 200 MB/)).toBeVisible();

  await app.page.route('**/api/resources/*?*', (route) => route.fulfill({ status: 413 }));
  await attach(app, await newFile('map.pdf', 'map'));
  await expect(app.page.getByRole('alert')).toContainText('map.pdf is too large for the server');

  await app.page.unrouteAll();
  await app.button('Try again').click();
  await expect(app.page.getByRole('alert')).toBeHidden();
  await expect(app.button('Synced')).toBeVisible();
});

test('an upload shows its progress, and resumes after the network drops', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.connect();
  await app.startNote('Trip');
  let parts = 0;
  const { promise: seen, resolve: goOn } = withResolvers();
  await app.page.route('**/api/resources/*?*', (route) =>
    ++parts === 2 ? seen.then(() => route.abort()) : route.continue(),
  );

  await attach(app, await newFile('film.mov', Buffer.alloc(4_000_000, 1)));
  await expect(app.page.getByRole('progressbar', { name: 'Uploading film.mov' })).toBeVisible();
  goOn();
  await expect(app.text(/Sending film\.mov has stopped/)).toBeVisible();
  // While requests are routed, every byte of them also passes through the test's own process.
  await app.page.unrouteAll();
  const resumed = app.page.waitForRequest(/resources.*offset=/);
  await app.page.context().setOffline(true);
  await app.page.context().setOffline(false);

  expect((await resumed).url()).not.toContain('offset=0');
  await expect(app.button('Synced')).toBeVisible();
});

function withResolvers() {
  let resolve = (): void => undefined;
  const promise = new Promise<void>((settle) => (resolve = settle));
  return { promise, resolve };
}

test('a drawing is saved into the note, reopened and changed', async ({ openDevice }) => {
  const app = await openDevice();
  await app.useLocally();
  await app.startNote('Sketch');
  const canvas = app.page.getByRole('dialog', { name: 'Drawing' });
  const drawAndSave = async (y: number) => {
    await expect(canvas.getByRole('button', { name: 'Done' })).toBeVisible();
    await app.page.mouse.move(400, y);
    await app.page.mouse.down();
    await app.page.mouse.move(700, y + 50, { steps: 8 });
    await app.page.mouse.up();
    await canvas.getByRole('button', { name: 'Done' }).click();
  };
  const strokes = async () =>
    (await app.preview.getByRole('img').getAttribute('src'))?.match(/%3Cpath/g)?.length;

  await app.button('Drawing').click();
  await drawAndSave(300);
  await app.setMode('Preview');
  await expect.poll(strokes).toBe(1);
  await app.preview.getByRole('img').hover();
  await app.button('Edit drawing').click();
  await drawAndSave(500);

  await expect.poll(strokes).toBe(2);
});

test('formulas, diagrams, slides and the PDF page all work offline', async ({ openDevice }) => {
  const app = await openDevice({ serviceWorkers: 'allow' });
  await app.useLocally();
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await app.page.context().setOffline(true);
  await app.page.reload();
  await app.startNote(
    'Talk',
    '# One\n\n$e^x$\n\n---\n\n# Two\n\n```mermaid\ngraph LR; Start-->Finish\n```',
  );

  await app.menu('Note actions', 'Present');
  const slides = app.page.getByRole('dialog', { name: 'Present' });
  await expect(slides.locator('.katex')).toBeVisible();
  await app.page.keyboard.press('ArrowRight');
  await expect(slides.getByRole('heading', { name: 'Two' })).toBeVisible();
  await app.page.keyboard.press('Escape');
  await expect(slides).toBeHidden();

  const printed = app.page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        new MutationObserver(() => {
          const page = document.querySelector('iframe')?.srcdoc;
          if (page) resolve(page);
        }).observe(document.body, { childList: true });
      }),
  );
  await app.menu('Note actions', 'Export as PDF');
  expect(await printed).toMatch(/Talk[^]*class="katex"[^]*(<svg|image\/svg)/);
});

test('links complete, create notes and lead back; the outline and word count follow', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.useLocally();
  await app.addNote('Packing list', `${'Socks\n\n'.repeat(100)}## Shoes`);
  await expect(app.noteState).toContainText('101 words');
  await app.page.keyboard.press('ControlOrMeta+Home');
  await app.menu('Note actions', 'Outline');
  await app.choose('Shoes');
  await expect(app.body.getByText('Shoes')).toBeInViewport();

  await app.startNote('Trip');
  await app.page.keyboard.type('[[pack');
  await app.page.getByRole('option', { name: 'Packing list' }).click();
  await app.paste(' [[Packing list#Shoes|shoes]]');
  await app.setMode('Preview');
  await app.preview.getByRole('link', { name: 'shoes' }).click();
  await expect(app.preview.getByRole('heading', { name: 'Shoes' })).toBeInViewport();

  await app.page.goBack();
  await expect(app.preview.getByRole('link')).toHaveText(['Packing list', 'shoes']);
});

test('an earlier version is compared and restored', async ({ openDevice }) => {
  const app = await openDevice();
  await app.useLocally();
  await app.addNote('Trip', 'Go by train');
  await expect(app.row('Trip')).toContainText('Go by train');
  await app.typeAtEnd(' or ferry');

  await app.menu('Note actions', 'History');
  await expect(app.text('Go by train or ferry').last()).toBeVisible();
  await expect(app.text(' or ferry')).toBeVisible();
  await app.button('Restore this version').click();

  await expect(app.body).toHaveText('Go by train');
});
