import { expect, type Locator } from '@playwright/test';
import { middleOf, touchScreenOf } from '../support/touch';
import { test } from './harness/fixture';

const noteWith = (label: string) => `Before\n\n![${label}](:/harbour)\n\nAfter`;

for (const [device, isByTouch, viewport] of [
  ['a phone', true, { width: 360, height: 640 }],
  ['a desktop', false, { width: 1440, height: 900 }],
] as const) {
  test.describe(`on ${device}`, () => {
    test.use({ viewport, hasTouch: isByTouch, isMobile: isByTouch });
    const press = (target: Locator) => (isByTouch ? target.tap() : target.click());

    test('a picture is selected, resized and described, and never unfolds', async ({
      note,
      page,
    }) => {
      await note.open(noteWith('Bay|300'));
      const picture = note.source.getByRole('img');
      await press(picture);
      await expect(page.getByLabel('Description')).toHaveValue('Bay');
      await expect(note.source).not.toContainText(':/');

      const { x, y } = await middleOf(page.locator('.cm-picture-handle'));
      if (isByTouch) {
        const touch = await touchScreenOf(page);
        await touch('touchStart', { x, y });
        for (const distance of [40, 100]) await touch('touchMove', { x: x - distance, y });
        await touch('touchEnd');
      } else {
        await page.mouse.move(x, y);
        await page.mouse.down();
        await page.mouse.move(x - 100, y, { steps: 3 });
        await page.mouse.up();
      }
      await note.expectBody(noteWith('Bay|200'));
      await expect(picture).toHaveCSS('width', '200px');

      await page.getByLabel('Description').fill('');
      await note.type('The  [old] bay');
      await note.expectBody(noteWith('The \\[old\\] bay|200'));
      await expect(picture).toHaveAttribute('alt', 'The [old] bay');
      await press(page.getByRole('button', { name: 'More' }));
      await press(page.getByRole('menuitem', { name: 'Original size' }));
      await note.expectBody(noteWith('The \\[old\\] bay'));
      await note.run('undo');
      await note.expectBody(noteWith('The \\[old\\] bay|200'));
    });

    test('a picture opens full screen, zooms, and is saved', async ({ note, page }) => {
      await note.open(noteWith('Bay'));
      await press(note.source.getByRole('img'));
      await press(page.getByRole('button', { name: 'Full screen' }));
      const widthShown = async () =>
        (await page.getByRole('dialog').getByRole('img').boundingBox())?.width;
      expect(await widthShown()).toBe(viewport.width);
      await press(page.getByRole('button', { name: 'Zoom in' }));
      await expect.poll(widthShown).toBe(viewport.width * 2);
      await press(page.getByRole('button', { name: 'Close' }));
      await expect(page.getByRole('dialog')).toBeHidden();

      await press(page.getByRole('button', { name: 'More' }));
      await press(page.getByRole('menuitem', { name: 'Save or open…' }));
      expect(await page.evaluate(() => harness.opened)).toEqual([{ kind: 'id', id: 'harbour' }]);
      await note.expectBody(noteWith('Bay'));
    });
  });
}

test('keys take a picture as one character, and its Markdown shows by request', async ({
  note,
  page,
}) => {
  await note.write('![Bay](:/harbour)');
  await note.press('ArrowLeft', 'a', 'ArrowRight', 'b', 'ArrowLeft', 'Backspace');
  await note.expectBody('ab');
  await note.run('undo');
  await note.press('Shift+ArrowLeft');
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('menuitem', { name: 'Edit as Markdown' }).click();
  await expect(note.source).toHaveText('a![Bay](:/harbour)b');
});

test('resizing a picture in a cell leaves the row whole', async ({ note, page }) => {
  await note.open('| a |\n| - |\n| ![Bay](:/harbour) |');
  await note.source.getByRole('img').click();
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('menuitem', { name: 'Small size' }).click();
  await note.expectBody('| a |\n| - |\n| ![Bay\\|160](:/harbour) |');
});
