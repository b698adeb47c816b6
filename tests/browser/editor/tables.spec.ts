import { expect, type Locator, type Page } from '@playwright/test';
import { inputMethodOf } from '../support/input-method';
import { test } from './harness/fixture';

const table = (...rows: string[]) =>
  `Before\n\n${rows.map((row) => `| ${row} |`).join('\n')}\n\nAfter`;
const [HEADING, RULE] = ['Fruit | Price', '--- | ---'];
const FRUIT = table(HEADING, RULE, 'pear | 10', '**fig** | 9.5');

const cell = (page: Page, row: number, column: number): Locator =>
  page.getByRole('row').nth(row).locator('.cm-cell').nth(column);

/** Presses the far end of a cell, which puts the cursor after its text. */
async function enter(target: Locator, isByTouch = false): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  const { width = 0, height = 0 } = (await target.boundingBox()) ?? {};
  await target[isByTouch ? 'tap' : 'click']({ position: { x: width - 4, y: height - 6 } });
}

for (const [device, isByTouch, viewport] of [
  ['a phone', true, { width: 360, height: 420 }],
  ['a desktop', false, { width: 1440, height: 900 }],
] as const) {
  test.describe(`on ${device}`, () => {
    test.use({ viewport, hasTouch: isByTouch, isMobile: isByTouch });

    test('cells take text and formatting, and never show a bar', async ({ note, page }) => {
      await note.open(table(HEADING, RULE, 'pear    | ', '**fig** | 9.5'));
      await enter(cell(page, 1, 0), isByTouch);
      await note.type('s and ');
      await note.run('bold');
      await note.type('more');
      await enter(cell(page, 1, 1), isByTouch);
      await note.type('3 4');
      await note.expectBody(table(HEADING, RULE, 'pears and **more**    | 3 4', '**fig** | 9.5'));
      await expect(page.getByRole('cell')).toHaveText(['pears and more', '3 4', 'fig', '9.5']);
      await expect(note.source).not.toContainText(/[|-]/);
    });

    test('the bar changes rows and columns, each as one step for Undo', async ({ note, page }) => {
      await note.open(FRUIT);
      const press = (target: Locator) => (isByTouch ? target.tap() : target.click());
      for (const [menu, item, after] of [
        ['Row', 'Add row above', table(HEADING, RULE, ' | ', 'pear | 10', '**fig** | 9.5')],
        ['Row', 'Move down', table(HEADING, RULE, '**fig** | 9.5', 'pear | 10')],
        ['Row', 'Delete row', table(HEADING, RULE, '**fig** | 9.5')],
        [
          'Column',
          'Add column left',
          table('Fruit |  | Price', '--- | --- | ---', 'pear |  | 10', '**fig** |  | 9.5'),
        ],
        ['Column', 'Move left', table('Price | Fruit', RULE, '10 | pear', '9.5 | **fig**')],
        ['Column', 'Delete column', table('Fruit', '---', 'pear', '**fig**')],
        ['Align', 'Right', table(HEADING, '--- | --:', 'pear | 10', '**fig** | 9.5')],
        ['Sort', 'Ascending', table(HEADING, RULE, '**fig** | 9.5', 'pear | 10')],
        ['More', 'Delete table', 'Before\n\nAfter'],
      ] as const) {
        await enter(cell(page, 1, 1), isByTouch);
        await press(page.getByRole('button', { name: menu }));
        await expect(page.getByRole('menu')).toBeInViewport({ ratio: 1 });
        await press(page.getByRole('menuitem', { name: item }));
        await note.expectBody(after);
        await expect(note.source).toBeFocused();
        // Each cell has a box of its own, empty or not.
        const rows = after.split('\n').filter((line) => /^\|(?! ---)/.test(line));
        await expect(page.locator('.cm-cell')).toHaveCount(
          rows.join('').split('|').length - 1 - rows.length,
        );
        await note.run('undo');
        await note.expectBody(FRUIT);
      }
    });

    test('a wide table scrolls by itself, and follows the cursor', async ({ note, page }) => {
      const row = (text: string) => Array.from({ length: 14 }, () => text).join(' | ');
      await note.open(table(row('Heading'), row('-'), row('value')));
      await expect(cell(page, 0, 13)).not.toBeInViewport();
      await enter(cell(page, 0, 0), isByTouch);
      await note.press(...Array<string>(13).fill('Enter'));
      await note.type('A longer heading');
      await expect(cell(page, 0, 13)).toBeInViewport({ ratio: 0.98 });
      await expect(page.getByText('Before')).toBeInViewport({ ratio: 1 });
    });
  });
}

test('keys move among the cells, and cannot break them', async ({ note, page }) => {
  await note.open(FRUIT);
  await enter(cell(page, 0, 1));
  await note.press(
    'Delete',
    'ArrowDown',
    'a',
    'Home',
    'Backspace',
    'ArrowLeft',
    '|',
    'b',
    'ArrowDown',
  );
  await note.press('Shift+Enter', 'Backspace', 'Shift+Enter', 'c', 'ArrowDown', 'd');
  await note.expectBody(
    table(HEADING, RULE, 'pear\\|b | 10a', '**fig**<br>c | 9.5').replace('\nAfter', '\nd\nAfter'),
  );
  await note.press('Backspace', 'Backspace', 'Backspace', 'e');
  await note.expectBody(table(HEADING, RULE, 'pear\\|b | 10a', '**fig**<br>c | 9.5e'));
});

test('an input method composes in an empty cell, as its column grows', async ({ note, page }) => {
  await note.open(table(HEADING, RULE, ' | 1'));
  await enter(cell(page, 1, 0));
  const keyboard = await inputMethodOf(page);
  for (const text of ['く', 'くだ', 'くだものの', 'くだもののなまえ']) await keyboard.compose(text);
  await keyboard.commit('果物の名前');
  await note.expectBody(table(HEADING, RULE, '果物の名前 | 1'));
});

test('a click lands in the right line of a cell that wraps', async ({ note, page }) => {
  const long = 'word '.repeat(20);
  await note.open(table(HEADING, RULE, `${long}*left* | ${long}*right*`));
  await page.getByText('right').dblclick();
  await note.type('X');
  await page.getByText('left').dblclick();
  await note.type('Y');
  await note.expectBody(table(HEADING, RULE, `${long}*Y* | ${long}*X*`));
});

test('a spreadsheet’s range fills cells, and adds those that it needs', async ({ note, page }) => {
  await note.open(FRUIT);
  await enter(cell(page, 2, 1));
  await note.source.evaluate((editor) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', '1\ta|b\r\n2\t"two\n""lines"""\r\n');
    editor.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
    );
  });
  await note.expectBody(
    table(
      'Fruit | Price | ',
      '--- | --- | ---',
      'pear | 10 | ',
      '**fig** | 1 | a\\|b',
      ' | 2 | two<br>"lines"',
    ),
  );
});

test('an untidy table keeps its bytes, and its short rows can be filled', async ({
  note,
  page,
}) => {
  const untidy = 'a|b\n:-|-:\n1|2|surplus\n|3|\n|||';
  await note.open(untidy);
  await enter(cell(page, 1, 2));
  await note.press('ArrowLeft', 'ArrowUp', 'ArrowDown');
  await note.expectBody(untidy);
  await enter(cell(page, 2, 1));
  await note.type('4');
  await enter(cell(page, 3, 0));
  await note.press('5', '6', 'Tab', '7');
  await note.expectBody('a|b\n:-|-:\n1|2|surplus\n|3| 4 |\n|56|7|');
});

test('the Markdown shows by request, while it is typed by hand, and as plain source', async ({
  note,
  page,
}) => {
  await note.write('');
  await note.type('| a | b |\n| - | - |\n| c | d |\n\n');
  await note.expectBody('| a | b |\n| - | - |\n| c | d |\n\n');
  await enter(cell(page, 1, 0));
  await note.press('Alt+F10', 'Tab', 'Tab', 'Tab', 'Tab', 'Enter', 'Enter');
  await expect(note.source).toContainText('| c | d |');
  await page.getByRole('button', { name: 'Show as table' }).click();
  await expect(page.getByRole('cell')).toHaveText(['c', 'd']);

  await note.configure({ plainSource: true });
  await expect(page.getByRole('group', { name: 'Table' })).toBeHidden();
  await note.type('|');
  await note.expectBody('| a | b |\n| - | - |\n| c| | d |\n\n');
});

test('a keyboard that edits the page itself, as Android’s do, cannot join cells', async ({
  note,
  page,
}) => {
  await note.open(FRUIT);
  await enter(cell(page, 1, 1));
  const input = await page.context().newCDPSession(page);
  for (let count = 0; count < 5; count++) {
    await input.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Unidentified',
      windowsVirtualKeyCode: 229,
      commands: ['deleteBackward'],
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.keyboard.insertText('7');
  await note.expectBody(table(HEADING, RULE, 'pear | 7', '**fig** | 9.5'));
  await expect(page.getByRole('cell')).toHaveText(['pear', '7', 'fig', '9.5']);
});

test('empty cells side by side stay apart as the row is edited', async ({ note, page }) => {
  await note.open(table(HEADING, RULE, 'pear | ', 'fig | '));
  await enter(cell(page, 1, 0));
  await page.getByRole('button', { name: 'Column' }).click();
  await page.getByRole('menuitem', { name: 'Add column right' }).click();
  await expect(page.getByRole('cell')).toHaveText(['pear', '', '', 'fig', '', '']);
});

test('a table in a list or a quote is a grid, and its new rows stay there', async ({
  note,
  page,
}) => {
  const nested = (lead: string, ...rows: string[]) =>
    [HEADING, RULE, ...rows].map((row) => `${lead}| ${row} |`).join('\n');
  const body = (...rows: string[]) =>
    `- item\n${nested('  ', ...rows)}\n- next\n\n> quote\n${nested('> ', ...rows)}\n`;
  await note.open(body('pear | 3'));
  for (const index of [0, 1]) {
    await page.getByRole('table').nth(index).getByRole('cell', { name: 'pear' }).click();
    await note.press('Home', 'Backspace', 'X');
    await page.getByRole('button', { name: 'Row' }).click();
    await page.getByRole('menuitem', { name: 'Add row below' }).click();
    await note.press('a', 'Enter', 'b');
  }
  await note.expectBody(body('Xpear | 3', 'a | b'));
  await expect(note.source).not.toContainText('|');
});
