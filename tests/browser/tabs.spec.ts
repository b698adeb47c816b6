import { App } from './support/app';
import { expect, test } from './support/fixtures';

async function anotherTab({ page, url }: App): Promise<App> {
  const tab = new App(await page.context().newPage(), url);
  await tab.page.goto(url);
  return tab;
}

test('two tabs work at once on one set of notes, and closing one loses nothing', async ({
  openDevice,
}) => {
  const first = await openDevice();
  await first.connect();
  await first.addNote('Trip', 'Go');
  const second = await anotherTab(first);
  await second.row('Trip').click();

  await second.typeAtEnd(' west');
  await expect(first.body).toHaveText('Go west');
  await first.button('New note').click();
  await expect(first.field('Title')).toHaveValue('');
  // Opening a tab tidies away blank notes, but not one that is being started in another.
  await second.page.reload();
  await expect(second.button('Synced')).toBeVisible();
  await expect(second.row('Untitled')).toBeVisible();

  await first.body.click();
  await Promise.all([first.page.keyboard.type('Leek soup'), second.typeAtEnd(' by train')]);
  await first.page.close();

  await expect(second.row('Leek soup')).toBeVisible();
  const laptop = await openDevice();
  await laptop.connect();
  await expect(laptop.row('Trip')).toContainText('Go west by train');
  await expect(laptop.row('Leek soup')).toBeVisible();
  await expect(laptop.button('All notes, 2 notes')).toBeVisible();
});
