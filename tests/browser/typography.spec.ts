import type { Locator } from '@playwright/test';
import { expect, PHONE, test } from './support/fixtures';

const PROSE =
  'We took the night train to the coast, and woke to find the fields had turned into water. ';

/** Where its text starts, and how that is set. */
const settingOf = (text: Locator) =>
  text.evaluate((element) => {
    const { fontFamily, fontSize } = getComputedStyle(element);
    return {
      x: Math.round(element.getBoundingClientRect().x),
      fontFamily,
      size: parseFloat(fontSize),
    };
  });

const rowsOf = (text: Locator) =>
  text.evaluate(
    (element) => element.clientHeight / parseFloat(getComputedStyle(element).lineHeight),
  );

test('a line has about 70 characters, and the title follows the typeface, size and width', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.useLocally();
  await app.addNote('Trip', PROSE.repeat(10));
  const [title, line] = [app.field('Title'), app.body.locator('.cm-line')];
  const charactersPerLine = async () => (10 * PROSE.length) / (await rowsOf(line));
  // The machine's own fonts are wider or narrower by some characters.
  await expect.poll(charactersPerLine).toBeGreaterThan(55);
  expect(await charactersPerLine()).toBeLessThan(82);
  const before = await settingOf(title);
  expect((await settingOf(line)).x).toBe(before.x);

  await app.button('Settings').click();
  for (const name of ['Mono', '115%', 'Narrow']) {
    await app.page.getByRole('radio', { name }).click();
    await expect(app.page.getByRole('radio', { name })).toBeChecked();
  }
  await app.page.goBack();

  await expect.poll(async () => (await settingOf(line)).size).toBeCloseTo(16 * 1.15);
  const after = await settingOf(title);
  expect(after.fontFamily).toContain('monospace');
  expect(after.size).toBeCloseTo(before.size * 1.15);
  expect(await settingOf(line)).toMatchObject({ x: after.x, fontFamily: after.fontFamily });
  expect(await charactersPerLine()).toBeLessThanOrEqual(56);

  // A sheet cuts a long title off after two lines, with no room for a part of the third.
  await title.fill('A week by the sea '.repeat(8));
  await expect(app.row('A week')).toBeVisible();
  await app.page.setViewportSize(PHONE.viewport);
  await expect(app.row('A week')).toBeHidden();
  await app.button('Note actions').click();
  await expect.poll(() => rowsOf(app.page.getByRole('dialog').getByRole('heading'))).toBe(2);
});
