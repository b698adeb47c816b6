import { expect, test } from './support/fixtures';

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

test('the keyboard opens notes, runs commands and lists its shortcuts', async ({ openDevice }) => {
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

  await viaPalette('lisb');
  await expect(app.field('Title')).toHaveValue('Lisbon');
  await viaPalette('>turn to-do');
  await expect(app.button('Due date')).toBeVisible();
  await keyboard.press('Control+Shift+f');
  await expect(app.page.getByRole('searchbox')).toBeFocused();
  await keyboard.press('Control+/');
  await expect(app.text('Ctrl+Alt+N')).toBeVisible();
});
