import { expect, type Page } from '@playwright/test';
import { middleOf, touchScreenOf } from '../support/touch';
import { test } from './harness/fixture';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const strokes = (page: Page) =>
  page.getByRole('img', { name: 'Drawing', exact: true }).locator('path');

async function drag(page: Page, from: [number, number], to: [number, number], steps = 8) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps });
  await page.mouse.up();
}

test('a drawing is saved, reopened, changed and saved as a new attachment', async ({
  note,
  page,
}) => {
  await note.write('');
  await page.evaluate(() => harness.draw(null));
  await drag(page, [400, 200], [700, 200]);
  await press(page, 'Red');
  await press(page, 'Thick');
  await drag(page, [400, 400], [700, 400]);
  await press(page, 'Undo');
  await expect(strokes(page)).toHaveCount(1);
  await press(page, 'Redo');
  const outline = await strokes(page).last().getAttribute('d');
  await press(page, 'Done');
  await note.expectBody('![Drawing.svg](:/f4)\n');

  await press(page, 'Edit drawing');
  await expect(strokes(page).last()).toHaveAttribute('d', outline ?? '');
  await press(page, 'Eraser');
  await drag(page, [640, 150], [640, 350], 1);
  await expect(strokes(page)).toHaveAttribute('fill', '#B3261E');
  await press(page, 'Done');
  await note.expectBody('![Drawing.svg](:/f5)\n');
  await expect(note.source.getByRole('img', { name: 'Drawing.svg' })).toBeVisible();
});

test('a tool answers a tap that comes straight after a quick stroke', async ({ note, page }) => {
  await note.open('');
  await page.evaluate(() => harness.draw(null));
  const eraser = page.getByRole('button', { name: 'Eraser' });
  const [touch, tool] = [await touchScreenOf(page), await middleOf(eraser)];
  await touch('touchStart', { x: 100, y: 200 });
  for (let x = 150; x <= 600; x += 50) await touch('touchMove', { x, y: 200 });
  await touch('touchEnd');
  await touch('touchStart', tool);
  await touch('touchEnd');
  await expect(strokes(page)).toHaveCount(1);
  await expect(eraser).toHaveAttribute('aria-pressed', 'true');
});

test('pressing a stylus harder draws a thicker line', async ({ note, page }) => {
  await note.open('');
  await page.evaluate(() => harness.draw(null));
  const input = await page.context().newCDPSession(page);
  for (const [y, force] of [
    [200, 0.1],
    [300, 1],
  ] as const) {
    const types = [
      'mousePressed',
      ...Array<'mouseMoved'>(10).fill('mouseMoved'),
      'mouseReleased',
    ] as const;
    for (const [step, type] of types.entries()) {
      await input.send('Input.dispatchMouseEvent', {
        type,
        x: 200 + step * 20,
        y,
        force,
        button: 'left',
        pointerType: 'pen',
      });
    }
  }
  const [light = 0, hard = 0] = await strokes(page).evaluateAll((paths) =>
    paths.map((path) => path.getBoundingClientRect().height),
  );
  expect(hard).toBeGreaterThan(light * 2);
});

test('a drawing is not lost to a failed save or a stray Cancel', async ({ note, page }) => {
  await note.open('');
  await page.evaluate(() => {
    harness.isDiskFull = true;
    harness.draw(null);
  });
  await drag(page, [400, 200], [700, 300]);
  await press(page, 'Done');
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await press(page, 'Cancel');
  await press(page, 'Keep drawing');
  await expect(strokes(page)).toHaveCount(1);
  await press(page, 'Cancel');
  await press(page, 'Discard');
  await expect(strokes(page)).toHaveCount(0);
  await note.expectBody('');
});
