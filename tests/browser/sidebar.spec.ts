import { expect, test } from './support/fixtures';

test('notes and notebooks are dragged, and the sidebar folds, pins and hides', async ({
  openDevice,
}) => {
  const app = await openDevice();
  const { keyboard } = app.page;
  await app.useLocally();
  await app.addNote('Trip', 'Go #travel/north');
  await app.addNote('Soup', 'Leeks');
  for (const name of ['Home', 'Food']) await app.createNotebook(name);
  await app.go('All notes');

  await app.row('Soup').click();
  await keyboard.press('ArrowDown');
  await expect(app.field('Title')).toHaveValue('Trip');

  await app.row('Soup').dragTo(app.button('Home, 0 notes'));
  await expect(app.button('Home, 1 note')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.button('Home, 0 notes')).toBeVisible();
  await app.row('Soup').dragTo(app.button('north, 1 note'));
  await expect(app.button('travel, 2 notes')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.button('travel, 1 note')).toBeVisible();
  await app.button('Food, 0 notes').dragTo(app.button('Home, 0 notes'));
  await expect(app.button('Collapse Home')).toBeVisible();

  await app.button('Home, 0 notes').press('ArrowDown');
  await expect(app.button('Food, 0 notes')).toBeFocused();
  await app.button('Food, 0 notes').click({ button: 'right' });
  await app.choose('Pin');
  await expect(app.button('Food, 0 notes')).toHaveCount(2);
  await app.button('travel, 1 note').press('ArrowLeft');
  await expect(app.button('north, 1 note')).toBeHidden();
  await app.button('Collapse Notebooks').click();
  await expect(app.button('Food, 0 notes')).toHaveCount(1);
  await app.menu('Show in the sidebar', 'Graph');
  await expect(app.button('Graph')).toBeHidden();
});
