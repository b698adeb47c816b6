import { expect, type Page } from '@playwright/test';
import { inputMethodOf } from '../support/input-method';
import { middleOf, touchScreenOf } from '../support/touch';
import { test } from './harness/fixture';

const lines = (...all: string[]) => all.join('\n');
const row = (page: Page, text: string) => page.locator('.cm-line', { hasText: text });
const handle = (page: Page, text: string) =>
  row(page, text).getByRole('button', { name: 'Move or mark item' });

async function choose(page: Page, action: string): Promise<void> {
  await page.getByRole('button', { name: 'Checklist actions' }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

test('a mouse drags an item with its children, as one step, and Escape puts it back', async ({
  note,
  page,
}) => {
  const body = lines('- [ ] tent', '  - [ ] pegs', '- [ ] food', '- [ ] maps');
  await note.open(body);
  const drag = async (right: number) => {
    const [from, to] = [await middleOf(handle(page, 'tent')), await middleOf(row(page, 'food'))];
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(from.x + right, to.y + 8, { steps: 3 });
  };
  await drag(0);
  await note.press('Escape');
  await page.mouse.up();
  await note.expectBody(body);
  await drag(30);
  await page.mouse.up();
  await note.expectBody(lines('- [ ] food', '  - [ ] tent', '    - [ ] pegs', '- [ ] maps'));
  await expect(page.getByRole('menu')).toBeHidden();
  await note.press('ControlOrMeta+z');
  await note.expectBody(body);
});

test('a drag follows its item through an edit from elsewhere', async ({ note, page }) => {
  const body = lines('- [ ] tent', '- [ ] food');
  await note.open(body);
  const { x, y } = await middleOf(handle(page, 'tent'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 200, { steps: 3 });
  await page.evaluate(
    (replaces) => harness.editor.offer({ id: 1, replaces, body: `- [ ] maps\n${replaces}` }),
    body,
  );
  await page.mouse.up();
  await note.expectBody(lines('- [ ] maps', '- [ ] food', '- [ ] tent'));
});

test.describe('by touch', () => {
  test.use({ viewport: { width: 360, height: 700 }, hasTouch: true, isMobile: true });

  test('rows are a finger high, and are ticked and dragged without the keyboard', async ({
    note,
    page,
  }) => {
    await note.open(lines('- [ ] tent', '- [ ] food', '- [ ] maps'));
    expect((await row(page, 'food').boundingBox())?.height).toBeCloseTo(44, 0);
    const box = await middleOf(note.source.getByRole('checkbox', { name: 'food' }));
    await page.touchscreen.tap(box.x - 18, box.y + 18);
    await note.expectBody(lines('- [ ] tent', '- [x] food', '- [ ] maps'));
    const [touch, { x, y }] = [await touchScreenOf(page), await middleOf(handle(page, 'maps'))];
    await touch('touchStart', { x, y });
    for (const up of [20, 40, 60]) await touch('touchMove', { x: x + up / 2, y: y - up });
    await touch('touchEnd');
    await note.expectBody(lines('- [ ] tent', '  - [ ] maps', '- [x] food'));
    await expect(note.source).not.toBeFocused();
  });
});

test('the keys continue, move, tick and end tasks, and never show their brackets', async ({
  note,
}) => {
  await note.write('1. [/] a');
  await note.press('Enter', 'b', 'Alt+ArrowUp', 'ControlOrMeta+Enter', 'Home', 'X');
  await note.expectBody(lines('1. [x] Xb', '2. [/] a'));
  await expect(note.source).not.toContainText('[');
  await note.press('End', 'ArrowRight', 'Y', 'ArrowLeft', 'ArrowLeft', 'Z', 'Delete');
  await note.expectBody('1. [x] XbZYa');
  await note.press('End', 'Enter', 'Tab', 'c', 'Home', 'Backspace');
  await note.expectBody(lines('1. [x] XbZYa', '2. [ ] c'));
  await note.press('End', 'Enter', 'Enter', 'd');
  await note.type('\n\n- [x] e');
  await note.press('Home', 'Enter', 'Backspace');
  await note.expectBody(lines('1. [x] XbZYa', '2. [ ] c', '', 'd', '', '- [ ] ', 'e'));
});

test('the handle marks a state, which Preview shows and ticks', async ({ note, page }) => {
  await note.open(lines('- [ ] tent', '- [-] food'));
  await handle(page, 'tent').click();
  await expect(page.getByRole('menuitem', { name: 'Move up' })).toBeDisabled();
  await page.getByRole('menuitem', { name: 'Mark as in progress' }).click();
  await note.expectBody(lines('- [/] tent', '- [-] food'));
  await note.configure({ mode: 'preview' });
  await expect(note.preview.getByText('food')).toHaveCSS('text-decoration-line', 'line-through');
  await note.preview.getByRole('checkbox', { name: 'tent' }).click();
  await note.expectBody(lines('- [x] tent', '- [-] food'));
});

test('ticked items fold below without a change, and are unchecked or cleared', async ({
  note,
  page,
}) => {
  const body = lines('- [x] tent', '- [x] food', '- [ ] maps', '- [ ] oats');
  const below = page.locator('.cm-ticked-row');
  await note.write(body);
  await choose(page, 'Fold ticked items below');
  await expect(below).toHaveText(['tent', 'food']);
  await expect(note.source.locator('.cm-line')).toHaveText(['maps', 'oats']);
  await note.expectBody(body);
  await note.source.getByRole('checkbox', { name: 'oats' }).click();
  await note.source.getByRole('checkbox', { name: 'tent' }).click();
  await expect(below).toHaveText(['food', 'oats']);
  await page.getByRole('button', { name: 'Ticked 2/4' }).click();
  await expect(below).toHaveCount(0);
  await choose(page, 'Clear ticked');
  await note.expectBody(lines('- [ ] tent', '- [ ] maps'));
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('Ticked items cleared')).toBeHidden();
  await choose(page, 'Uncheck all');
  await note.expectBody(body.replaceAll('[x]', '[ ]'));
});

test('a reader can fold, and is offered nothing that edits', async ({ note, page }) => {
  const body = lines('# Trip', '- [x] tent', '- [ ] food');
  await note.open(body, { readOnly: true });
  await note.source.getByRole('checkbox', { name: 'food' }).click();
  await expect(handle(page, 'tent')).toHaveCount(0);
  await page.getByRole('button', { name: 'Checklist actions' }).click();
  await expect(page.getByRole('menuitem')).toHaveText(['Fold ticked items below']);
  await page.getByRole('button', { name: 'Fold', exact: true }).click();
  await expect(note.source).toHaveText('Trip…');
  await note.expectBody(body);
});

test('a fold stays through edits around it, and opens for the cursor, Find and the outline', async ({
  note,
  page,
}) => {
  const body = lines('# One', '', '## Inner', '', 'hidden', '', '# Two', '', '- a', '  - kid');
  const [hidden, kid] = [note.source.getByText('hidden'), note.source.getByText('kid')];
  const foldOne = () => row(page, 'One').getByRole('button', { name: 'Fold', exact: true }).click();
  await note.write(body);
  await note.press('Control+Shift+BracketLeft');
  await expect(kid).toBeHidden();
  await note.press('Enter', 'b', 'Alt+ArrowUp');
  await foldOne();
  await note.press('ControlOrMeta+Home', 'End', '!');
  await note.expectBody(body.replace('One', 'One!').replace('- a', '- b\n- a'));
  await expect(hidden.or(kid)).toHaveCount(0);
  await note.press('ArrowRight');
  await expect(hidden).toBeVisible();

  await foldOne();
  await page.evaluate(() => harness.editor.reveal('Inner'));
  await expect(hidden).toBeVisible();
  await note.run('find');
  await note.type('kid');
  await note.press('Enter');
  await expect(kid).toBeVisible();
});

test('an input method composes after a box, in a note that was only given the focus', async ({
  note,
  page,
}) => {
  await note.open(lines('- [ ] ', '- [x] b'));
  await page.evaluate(() => harness.editor.focus());
  await expect(page.locator('.cm-focused')).toBeVisible();
  const input = await inputMethodOf(page);
  for (const text of ['に', 'にほ', 'にほん']) await input.compose(text);
  await input.commit('日本');
  await note.expectBody(lines('- [ ] 日本', '- [x] b'));
});

test('a list that typing has pushed down still ticks the row that is pressed', async ({
  note,
  page,
}) => {
  const rest = (box: string) => `\n\ntext\n\nmore\n\n- [ ] a\n  - ${box} b\n\nend`;
  await note.open(`top${rest('[x]')}`, { foldsTicked: true });
  await note.source.getByText('top').click();
  await note.type(' line');
  await page.locator('.cm-ticked-row').getByRole('checkbox').click();
  await note.expectBody(`top line${rest('[ ]')}`);
});
