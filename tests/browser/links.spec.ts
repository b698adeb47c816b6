import { expect, PHONE, test } from './support/fixtures';
import { middleOf, touchScreenOf } from './support/touch';

test('a link follows a rename, and shows as a backlink and in the graph', async ({
  openDevice,
}) => {
  const app = await openDevice();
  const { page } = app;
  await app.useLocally();
  await app.addNote('Alone');
  await app.addNote('Plans', 'Go to [[Lisbon]] in May');
  await app.addNote('Lisbon');
  await app.field('Title').fill('Porto');
  await app.body.click();
  await app.button('1 note links here').click();
  await expect(app.button(/^Plans\s*Go to Porto in May$/)).toBeVisible();

  await app.button('Graph').click();
  await expect(page.getByRole('img', { name: 'Graph of 3 notes, 1 link' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Orphans' }).click();
  await expect(page.getByRole('img', { name: 'Graph of 2 notes, 1 link' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Orphans' }).click();
  await page.getByRole('searchbox').fill('alone');
  const canvas = page.getByRole('img', { name: 'Graph of 1 note, 0 links' });
  await expect(canvas).toHaveAttribute('aria-busy', 'false');

  // A lone note settles in the middle; after a pan, it is opened where the pan has put it.
  const { x = 0, y = 0, width = 0, height = 0 } = (await canvas.boundingBox()) ?? {};
  await page.mouse.move(x + 50, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + 250, y + 150, { steps: 5 });
  await page.mouse.up();
  await canvas.click({ position: { x: width / 2 + 200, y: height / 2 + 100 } });
  await expect(app.field('Title')).toHaveValue('Alone');
});

test('the graph zooms by a pinch, the wheel and keys, and names notes only up close', async ({
  openDevice,
}) => {
  const app = await openDevice(PHONE);
  const { page } = app;
  await app.useLocally();
  await app.addNote('Alone');
  await app.inSidebar('Graph');
  const canvas = page.getByRole('img', { name: /^Graph of/ });
  await expect(canvas).toHaveAttribute('aria-busy', 'false');
  /** The width of all that is drawn: the note's name, or else its dot. */
  const drawnWidth = () =>
    canvas.evaluate((it: HTMLCanvasElement) => {
      const pixels = it.getContext('2d')?.getImageData(0, 0, it.width, it.height).data ?? [];
      const columns = new Set<number>();
      for (let at = 0; at < pixels.length / 4; at++)
        if (pixels[at * 4 + 3]) columns.add(at % it.width);
      return columns.size;
    });
  const isNamed = (is: boolean) => expect.poll(async () => (await drawnWidth()) > 20).toBe(is);
  const [{ x, y }, touch] = [await middleOf(canvas), await touchScreenOf(page)];
  const pinch = async (...spreads: number[]) => {
    for (const [index, spread] of spreads.entries())
      await touch(index ? 'touchMove' : 'touchStart', { x: x - spread, y }, { x: x + spread, y });
    await touch('touchEnd');
  };

  await isNamed(true);
  await pinch(160, 100, 30);
  await isNamed(false);
  await pinch(30, 100, 160);
  await isNamed(true);
  await page.mouse.move(x + 30, y + 30);
  await page.mouse.wheel(0, 1200);
  await isNamed(false);
  for (let count = 0; count < 5; count++) await canvas.press('+');
  await isNamed(true);
});

test('the palette opens notes and runs commands', async ({ openDevice }) => {
  const app = await openDevice();
  const { keyboard } = app.page;
  const viaPalette = async (text: string) => {
    await keyboard.press('Control+k');
    await expect(app.page.getByRole('searchbox', { name: /^Type a title/ })).toBeFocused();
    await keyboard.type(text);
    await keyboard.press('Enter');
  };
  await app.useLocally();
  await app.addNote('Lisbon', 'Trams');
  await keyboard.press('Control+Alt+j');
  await expect(app.field('Title')).toHaveValue(/^\d{4}-/);

  await expect(app.body).toBeFocused();

  await viaPalette('lisb');
  await expect(app.field('Title')).toHaveValue('Lisbon');
  await viaPalette('>turn to-do');
  await expect(app.button('Due date')).toBeVisible();

  await app.page.setViewportSize({ width: 1280, height: 800 });
  await expect(app.button('Redo typing')).toBeInViewport({ ratio: 1 });
  const topOf = async (tool: string) => (await app.button(tool).boundingBox())?.y;
  expect(await topOf('Redo typing')).toBe(await topOf('Heading'));
});

test('a link to no note asks before creating it, and one to a note in Trash restores it', async ({
  openDevice,
}) => {
  const app = await openDevice();
  const { page } = app;
  await app.useLocally();
  await app.addNote('Plans', '[[Porto]]\n\n');
  const link = page.getByRole('link', { name: 'Porto' });
  await app.setMode('Preview');
  await expect(link).toHaveClass('shn-absent');
  await link.click();
  await app.button('Create note').click();
  // An empty note is not opened in Preview.
  await expect(app.field('Title')).toHaveValue('Porto');
  await app.typeAtEnd('Bridges');
  await app.menu('Note actions', 'Move to Trash');

  await link.click();
  await expect(app.text('“Porto” is in Trash')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();
  await expect(app.body).toHaveText('Bridges');
});

test('slides resume after a link, Find takes the focus, and [[ offers other notes in view', async ({
  openDevice,
}) => {
  const app = await openDevice({ ...PHONE, viewport: { width: 360, height: 420 } });
  const { page } = app;
  await app.useLocally();
  for (const title of ['Porto', 'Braga', 'Faro']) await app.addNote(title, 'A town');
  await app.startNote('Talk', 'One\n\n---\n\n[[Porto]]\n\n');
  await page.keyboard.type('[[');
  await expect(page.getByRole('option')).toHaveText(['Faro', 'Braga', 'Porto']);
  const [list, tools] = [
    await page.getByRole('listbox').boundingBox(),
    await page.getByRole('toolbar').boundingBox(),
  ];
  expect((list?.y ?? 0) + (list?.height ?? Infinity)).toBeLessThanOrEqual(tools?.y ?? 0);

  await app.menu('Note actions', 'Find and replace');
  await expect(app.field('Find')).toBeFocused();

  await app.menu('Note actions', 'Present');
  await app.button('Next slide').click();
  await page.getByRole('document', { name: 'Slides' }).getByRole('link').click();
  await expect(app.field('Title')).toHaveValue('Porto');
  await page.goBack();
  await expect(app.text('2 / 2')).toBeVisible();
});
