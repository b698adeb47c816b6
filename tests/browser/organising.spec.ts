import type { App } from './support/app';
import { expect, test } from './support/fixtures';

const rows = (app: App) => app.page.getByTestId('note-list').getByRole('button');

/** The list recycles its rows, so their order is where they are drawn. */
async function titlesInOrder(app: App): Promise<string[]> {
  const drawn = await rows(app).evaluateAll((all) =>
    all.map((row) => ({
      title: (row as HTMLElement).innerText.split('\n')[0] ?? '',
      top: row.getBoundingClientRect().top,
    })),
  );
  return drawn.sort((a, b) => a.top - b.top).map(({ title }) => title);
}

test('notes are sorted, pinned and searched', async ({ openDevice }) => {
  const app = await openDevice();
  await app.useLocally();
  for (const title of ['Apple', 'Cherry', 'Banana']) await app.addNote(title, `${title} crumble`);
  await expect.poll(() => titlesInOrder(app)).toEqual(['Banana', 'Cherry', 'Apple']);

  await app.menu('List actions', 'Sort by title');
  await expect.poll(() => titlesInOrder(app)).toEqual(['Apple', 'Banana', 'Cherry']);
  await app.row('Cherry').click({ button: 'right' });
  await app.choose('Pin');
  await expect.poll(() => titlesInOrder(app)).toEqual(['Cherry', 'Apple', 'Banana']);

  await app.page.getByRole('searchbox').fill('ban crum');
  await expect.poll(() => titlesInOrder(app)).toEqual(['Banana']);
});

test('several notes are tagged, moved and trashed at once, with Undo', async ({ openDevice }) => {
  const app = await openDevice();
  await app.useLocally();
  await app.createNotebook('Recipes');
  await app.go('All notes');
  for (const title of ['Apple', 'Banana', 'Taxes']) await app.addNote(title);

  await app.row('Apple').click({ modifiers: ['ControlOrMeta'] });
  await app.page.getByRole('checkbox', { name: /^Banana/ }).click();
  await app.menu('Actions for the selection', 'Edit tags');
  await app.field('Find or create a tag').fill(' fruit ');
  await app.button('Done').click();
  await app.menu('Actions for the selection', 'Move to notebook');
  await app.choose('Recipes');
  await expect(app.button('Recipes, 2 notes')).toBeVisible();

  await app.go('fruit');
  await app.menu('List actions', 'Select notes');
  await app.button('Select all').click();
  await expect(app.text('2 selected')).toBeVisible();
  await app.menu('Actions for the selection', 'Move to Trash');
  await expect(app.button('Trash, 2 notes')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.button('fruit, 2 notes')).toBeVisible();
});

test('notebooks are nested, renamed, moved, trashed and deleted for good', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.useLocally();
  await app.createNotebook('Work');
  await app.menu('List actions', 'New notebook inside');
  await app.button('Create').click();
  await expect(app.page.getByRole('alert')).toHaveText('Enter a name.');
  await app.field('Name').fill('Plans');
  await app.page.keyboard.press('Enter');
  await app.addNote('Q1');
  await app.menu('List actions', 'Rename');
  await app.field('Name').fill('Goals');
  await app.button('Rename').click();
  await expect(app.button('Notebook: Work / Goals')).toBeVisible();

  await app.button('Collapse Work').click();
  await expect(app.button('Goals, 1 note')).toBeHidden();
  await app.menu('List actions', 'Move to');
  await app.choose('Top level');
  await expect(app.button('Goals, 1 note')).toBeVisible();

  await app.menu('List actions', 'Move to Trash');
  await app.go('Trash');
  await expect(rows(app)).toHaveText([/^Goals/, /^Q1/]);
  await app.menu('List actions', 'Empty Trash');
  await app.button('Empty Trash').click();
  await expect(app.text('Trash is empty')).toBeVisible();
});

test('a to-do is ticked from the list', async ({ openDevice }) => {
  const app = await openDevice();
  await app.useLocally();
  await app.button('New to-do').click();
  await app.field('Title').fill('Call back');
  const boxes = app.page.getByRole('checkbox', { name: 'Done: Call back' });

  await boxes.first().click();

  await expect(boxes.and(app.page.getByRole('checkbox', { checked: true }))).toHaveCount(2);
});

test('markup in a title, tag or notebook stays text', async ({ openDevice }) => {
  const markup = '<img src=x onerror=alert(1)>{{count}}$t(common.back)';
  const app = await openDevice();
  await app.useLocally();
  await app.createNotebook(markup);
  await app.startNote(markup);
  await app.button('Add tag').click();
  await app.field('Find or create a tag').fill(markup);
  await app.button('Done').click();

  await expect(app.button(`${markup}, 1 note`)).toHaveCount(2);
  await expect(app.page.locator('img[onerror]')).toHaveCount(0);
});

test('tags are renamed, grouped, merged and deleted, with Undo', async ({ openDevice }) => {
  const app = await openDevice();
  await app.useLocally();
  for (const name of ['fruit', 'Äpfel']) {
    await app.addNote(`About ${name}`);
    await app.button('Add tag').click();
    await app.field('Find or create a tag').fill(name);
    await app.button('Done').click();
  }
  await app.row('About fruit').click();
  await app.button('#fruit').click();
  await expect(app.page.getByRole('dialog').getByRole('checkbox')).toHaveText(['fruit', 'Äpfel']);
  await app.button('Done').click();
  const onTag = async (name: string, ...items: string[]) => {
    await app.button(name).click({ button: 'right' });
    for (const item of items) await app.choose(item);
  };
  const answer = async (name: string) => {
    await app.field('Name').fill(name);
    await app.button('Save').click();
  };

  await app.go('fruit');
  await onTag('fruit, 1 note', 'Rename tag');
  await answer('Produce');
  await expect(app.page.getByRole('heading', { name: 'Produce' })).toBeVisible();
  await onTag('Produce, 1 note', 'Put in a group', 'New group');
  await answer('Kitchen');
  await expect(app.text('Kitchen')).toBeVisible();
  await onTag('Produce, 1 note', 'Rename tag');
  await answer('äPFEL');
  await expect(rows(app)).toHaveCount(2);

  await app.button(/^äpfel, 2 notes$/i).click({ button: 'right' });
  await app.choose('Delete tag');
  await expect(app.button(/^äpfel, /i)).toBeHidden();
  await expect(rows(app)).toHaveCount(2);
  await app.button('Undo').click();
  await expect(app.button(/^äpfel, 2 notes$/i)).toBeVisible();
});
