import { expect, type Locator, type Page } from '@playwright/test';
import type { LinkedItem } from '@shn/editor/contract';
import { dataUrlOf, pdfOf } from '../../support/pdf';
import { touchScreenOf } from '../support/touch';
import { test } from './harness/fixture';

const BODY = 'Before\n\n[Guide.pdf](:/guide)\n\nAfter';
const LONG = pdfOf(
  Array.from({ length: 200 }, (_, index) => [
    `Chapter ${index + 1}`,
    ...({ 0: ['東京の地図'], 2: ['The night', 'ferry'], 149: ['A night ferry'] }[index] ?? []),
  ]),
);

const guide = (pdf: Buffer): LinkedItem[] => [
  {
    ...{ kind: 'file', id: 'guide', name: 'Guide.pdf', mime: 'application/pdf', size: '1 MB' },
    ...{ state: 'ready', url: dataUrlOf(pdf) },
  },
];
const sheet = (page: Page, number: number) =>
  page.getByRole('group', { name: `Page ${number}`, exact: true });
const widthOf = async (part: Locator) => (await part.boundingBox())?.width ?? 0;
const hasInk = (canvas: Locator) =>
  canvas.evaluate((drawn: HTMLCanvasElement) =>
    drawn.getContext('2d')?.getImageData(0, 0, drawn.width, drawn.height).data.includes(0),
  );

test('a PDF shows its first page, and is read, searched and saved', async ({ note, page }) => {
  await note.open(BODY, {}, guide(LONG));
  await expect(note.source.locator('.shn-cover')).toHaveText('1 / 200');
  await note.source.getByRole('link', { name: /Guide.pdf/ }).click();
  await expect(sheet(page, 1)).toContainText('東京の地図');
  expect(await hasInk(sheet(page, 1).locator('canvas'))).toBe(true);
  await sheet(page, 1)
    .getByText('Chapter 1')
    .dblclick({ position: { x: 20, y: 10 } });
  expect(await page.evaluate(() => getSelection()?.toString().trim())).toBe('Chapter');

  const number = page.getByRole('textbox', { name: 'Page' });
  await number.fill('100');
  await note.press('Enter');
  await expect(sheet(page, 100).getByText('Chapter 100')).toBeInViewport();
  await page.getByRole('button', { name: 'Next page' }).click();
  await expect(number).toHaveValue('101');
  await expect(sheet(page, 1)).toBeEmpty();
  expect(await page.locator('.shn-sheet canvas').count()).toBeLessThan(4);

  await note.press('ControlOrMeta+f');
  await page.getByRole('textbox', { name: 'Find' }).fill('Night Ferry');
  await expect(page.getByRole('search').getByRole('status')).toHaveText('2/2');
  await expect(sheet(page, 150).locator('mark')).toBeInViewport();
  await note.press('Enter');
  await expect(sheet(page, 3).locator('mark[aria-current=true]')).toHaveText(['night', 'ferry']);
  await note.press('Escape');
  await expect(page.locator('mark')).toHaveCount(0);

  await page.getByRole('button', { name: 'Save or open…' }).click();
  expect(await page.evaluate(() => harness.opened)).toEqual([{ kind: 'id', id: 'guide' }]);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect.poll(() => page.workers().length).toBe(0);
  await note.expectBody(BODY);
});

test('keys take a PDF as one character, and a link in a sentence loads nothing', async ({
  note,
  page,
}) => {
  await note.open('See [the guide](:/guide).\n\n', {}, guide(LONG));
  await expect(note.source.getByRole('link', { name: /the guide/ })).toBeVisible();
  expect(await page.locator('.shn-cover, script[src*=pdf]').count()).toBe(0);
  await page.evaluate(() => {
    harness.editor.focus('end');
    harness.editor.insertAttachments([{ id: 'guide', name: 'G.pdf', mime: 'application/pdf' }]);
  });
  await note.press('ArrowLeft');
  await expect(note.source.locator('.shn-cover')).toBeVisible();
  await expect(note.source).not.toContainText(':/');
  await note.press('Backspace');
  await note.expectBody('See [the guide](:/guide).\n\n\n');
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 360, height: 640 }, hasTouch: true, isMobile: true });

  test('a PDF in a read-only Preview zooms, with no worker, and runs no script', async ({
    note,
    page,
  }) => {
    page.on('dialog', () => expect('a script of the PDF').toBe('never run'));
    await page.evaluate(() => Reflect.deleteProperty(window, 'Worker'));
    const catalog = '/OpenAction << /S /JavaScript /JS (app.alert(1)) >>';
    const pdf = pdfOf([['One'], ['Two']], { catalog });
    await note.open(BODY, { mode: 'preview', readOnly: true }, guide(pdf));
    await expect(note.preview.locator('.shn-cover')).toHaveText('1 / 2');
    await note.preview.getByRole('link').tap();
    await expect(sheet(page, 1)).toHaveText('One');
    const fitted = await widthOf(sheet(page, 1));
    await page.getByRole('button', { name: 'Zoom in' }).tap();
    expect(await widthOf(sheet(page, 1))).toBeCloseTo(fitted * 1.25, -1);
    await page.getByRole('button', { name: '125%' }).tap();

    const touch = await touchScreenOf(page);
    const fingers = (spread: number) => [-1, 1].map((side) => ({ x: 180 + side * spread, y: 300 }));
    await touch('touchStart', ...fingers(50));
    for (const spread of [75, 100]) await touch('touchMove', ...fingers(spread));
    await touch('touchEnd');
    await expect(sheet(page, 1).locator('canvas')).toHaveJSProperty('width', fitted * 2);
  });
});

test('a PDF that cannot be shown says why, and can be saved or unlocked', async ({
  note,
  page,
}) => {
  await note.open(
    '[Guide.pdf](:/guide)\n\n[Torn.pdf](:/torn)\n\n[Huge.pdf](:/huge)',
    {},
    guide(pdfOf([['Salary']], { password: 'sesame' })),
  );
  await page.evaluate(() => {
    const huge = new Array<Blob>(101).fill(new Blob([new Uint8Array(2 ** 20)]));
    const files = { torn: ['%PDF-1.4 and no more'], huge };
    for (const [id, parts] of Object.entries(files)) {
      harness.store(new File(parts, `${id}.pdf`, { type: 'application/pdf' }), id);
      harness.editor.refresh(id);
    }
  });
  const reader = page.getByRole('dialog');
  for (const reason of [/is damaged/, /too large/]) {
    await note.source.getByRole('link', { name: reason }).click();
    await expect(reader.getByRole('status')).toHaveText(reason);
    await reader.getByText('Save or open…').click();
    await reader.getByRole('button', { name: 'Close' }).click();
  }
  expect(await page.evaluate(() => harness.opened)).toMatchObject([{ id: 'torn' }, { id: 'huge' }]);

  await note.source.getByRole('link', { name: /needs a password/ }).click();
  await reader.getByLabel('Password').fill('guess');
  await note.press('Enter');
  await expect(reader.getByRole('alert')).toHaveText('That is not its password.');
  await reader.getByLabel('Password').fill('sesame');
  await reader.getByRole('button', { name: 'Unlock' }).click();
  await expect(sheet(page, 1)).toHaveText('Salary');
});
