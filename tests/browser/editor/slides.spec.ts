import { expect } from '@playwright/test';
import { test } from './harness/fixture';

test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

test('keys, buttons and swipes move through the slides', async ({ note, page }) => {
  await note.open(
    '---\ntitle: Talk\n---\n# One\n\n```yaml\na: 1\n---\nb: 2\n```\n\n---\n\nTwo\n\n---\n\nThree',
  );
  await page.evaluate(() => harness.present());
  const slide = page.getByRole('document', { name: 'Slides' });
  await expect(slide).toHaveText('One a: 1 --- b: 2');
  await expect(page.getByRole('status')).toHaveText('1 / 3');
  await note.press('ArrowRight');
  await expect(slide).toHaveText('Two');

  const input = await page.context().newCDPSession(page);
  for (const [type, x] of [
    ['touchStart', 300],
    ['touchMove', 200],
    ['touchMove', 100],
  ] as const) {
    await input.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 400 }] });
  }
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(slide).toHaveText('Three');
  await page.getByRole('button', { name: 'Previous slide' }).click();
  await expect(slide).toHaveText('Two');
  await note.press('Escape');
  await expect(slide).toBeHidden();
});

test('a long and wide slide is made to fit', async ({ note, page }) => {
  await note.open(
    `# Top\n\n${'- point\n'.repeat(30)}\n\`\`\`\n${'wide '.repeat(10)}\n\`\`\`\n\n![a](:/harbour)\n\nBottom`,
  );
  await page.evaluate(() => harness.present());
  const slide = page.getByRole('document', { name: 'Slides' });
  await expect(slide.getByRole('img')).toBeInViewport({ ratio: 0.99 });
  for (const text of ['Top', 'wide', 'Bottom'])
    await expect(slide.getByText(text)).toBeInViewport({ ratio: 0.99 });
});

const wideTable = (columns: number) =>
  [(index: number) => `Heading${index}`, () => '-', (index: number) => `${index}00.50`]
    .map((cell) => `|${Array.from({ length: columns }, (_, index) => cell(index)).join('|')}|`)
    .join('\n');

test('what is too wide for a slide wraps, shrinks or scrolls, and the rest stays large', async ({
  note,
  page,
}) => {
  const sum = Array.from({ length: 20 }, (_, index) => `x_{${index}}`).join(' + ');
  await note.open(
    `Words https://example.com/${'long'.repeat(40)}\n\n${wideTable(12)}\n\n$$\n${sum} + z\n$$`,
  );
  await page.evaluate(() => harness.present());
  const slide = page.getByRole('document', { name: 'Slides' });
  await expect(slide.locator('.katex-html').getByText('z')).toBeInViewport({ ratio: 0.9 });
  await expect(slide.getByRole('link')).toBeInViewport({ ratio: 0.99 });
  await expect(slide).toHaveCSS('font-size', '20px');
  await slide.getByRole('table').hover();
  await page.mouse.wheel(2000, 0);
  await expect(slide.getByText('Heading11')).toBeInViewport({ ratio: 0.9 });
});

test('a table of twenty columns fits on paper', async ({ note, page }) => {
  await note.open(wideTable(20));
  const paper = await page.context().newPage();
  // A4 between its margins.
  await paper.setViewportSize({ width: 657, height: 900 });
  await paper.setContent(await page.evaluate(() => harness.editor.printable('Wide')));
  await expect(paper.getByRole('table')).toBeInViewport({ ratio: 0.999 });
});
