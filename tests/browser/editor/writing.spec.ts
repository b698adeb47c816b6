import { expect, type Locator } from '@playwright/test';
import { inputMethodOf } from '../support/input-method';
import { test } from './harness/fixture';

/** Sends a paste or a drop, as the browser would. */
function transfer(
  target: Locator,
  type: 'paste' | 'drop',
  data: Record<string, string>,
  files: [string, string][] = [],
) {
  return target.evaluate(
    (element, given) => {
      const held = new DataTransfer();
      for (const [format, text] of Object.entries(given.data)) held.setData(format, text);
      for (const [name, mime] of given.files) held.items.add(new File(['x'], name, { type: mime }));
      const init = { bubbles: true, cancelable: true, clipboardData: held, dataTransfer: held };
      element.dispatchEvent(
        given.type === 'paste' ? new ClipboardEvent('paste', init) : new DragEvent('drop', init),
      );
    },
    { type, data, files },
  );
}

test("marks show on the cursor's line only, and everywhere in plain source", async ({ note }) => {
  await note.write('# Title\n**bold** $x^2$ ![a](:/harbour)\n*end*');
  await expect(note.source).not.toContainText(/[#$]|\*\*/);
  await expect(note.source).toContainText('*end*');
  await expect(note.source.locator('.katex')).toBeVisible();
  await expect(note.source.getByRole('img', { name: 'a' })).toBeVisible();
  await note.configure({ plainSource: true, spellCheck: false });
  await expect(note.source).toHaveText('# Title**bold** $x^2$ ![a](:/harbour)*end*');
  await expect(note.source).toHaveAttribute('spellcheck', 'false');
});

test('a footnote is its name', async ({ note }) => {
  await note.write('Seen[^a]\n');
  await expect(note.source).toHaveText('Seena');
});

test('tasks tick, links open and tables are entered in place', async ({ note, page }) => {
  await note.write(
    '- [ ] a\n\n[[Packing#Food]] [site](https://example.com)\n\n| a | b |\n| - | - |\n| c | d |\n\n',
  );
  await note.source.getByRole('checkbox').click();
  await note.source.getByText('Packing').click();
  await note.source.getByText('site').click();
  expect(await page.evaluate(() => harness.opened)).toEqual([
    { kind: 'title', title: 'Packing', heading: 'Food' },
    { kind: 'url', url: 'https://example.com' },
  ]);
  await note.source.getByRole('cell', { name: 'c' }).click();
  await note.press('X', 'ControlOrMeta+End', 'ArrowUp', 'ArrowUp', 'Y');
  await note.expectBody(
    '- [x] a\n\n[[Packing#Food]] [site](https://example.com)\n\n| a | b |\n| - | - |\n| YcX | d |\n\n',
  );
});

test('each line takes the direction of its text', async ({ note }) => {
  await note.open('Hello\n\nשלום', { mode: 'split' });
  for (const side of [note.source, note.preview]) {
    await expect(side.getByText('שלום')).toHaveCSS('direction', 'rtl');
    await expect(side.getByText('Hello')).toHaveCSS('direction', 'ltr');
  }
});

test('the host has every character when the editor is closed at once', async ({ note, page }) => {
  await note.write('');
  await note.type('last words');
  await page.evaluate(() => harness.editor.destroy());
  await note.expectBody('last words');
});

test('an offer keeps the cursor, cannot be undone, and is ignored when stale', async ({
  note,
  page,
}) => {
  await note.write('b');
  await page.evaluate(() => {
    harness.editor.offer({ id: 1, replaces: 'b', body: 'ab' });
    harness.editor.offer({ id: 2, replaces: 'b', body: 'lost' });
  });
  await note.run('undo');
  await note.type('c');
  await note.expectBody('abc');
  expect(await page.evaluate(() => harness.followed)).toEqual([1]);
});

test('a remote edit during composition doubles and loses nothing', async ({ note, page }) => {
  await note.write('- **a** ');
  const input = await inputMethodOf(page);
  await input.compose('に');
  await note.expectBody('- **a** に');
  await page.evaluate(() =>
    harness.editor.offer({ id: 1, replaces: harness.body, body: `Remote\n${harness.body}` }),
  );
  await input.compose('にほん');
  await input.commit('日本');
  await note.type('!');
  await note.expectBody('- **a** 日本!');
  expect(await page.evaluate(() => harness.followed)).toEqual([]);
});

test('pasted HTML becomes Markdown, but not in code', async ({ note }) => {
  await note.write('');
  const html =
    '<h2>A</h2><ul><li><b>b</b> <a href="https://example.com">c</a></li></ul><table><tr><td>d|e</td></tr><tr><td>f</td></tr></table><img src="https://example.com/g.png"><script>h</script>';
  const markdown =
    '## A\n\n- **b** [c](https://example.com)\n\n| d\\|e |\n| --- |\n| f |\n\n![](https://example.com/g.png)\n';
  await transfer(note.source, 'paste', { 'text/html': html, 'text/plain': 'A' });
  await note.expectBody(markdown);
  await note.run('code');
  await transfer(note.source, 'paste', { 'text/html': '<b>x</b>', 'text/plain': 'x' });
  await note.expectBody(`${markdown}\n\`\`\`\nx\n\`\`\`\n`);
});

test('pasted and dropped files are linked where they landed, while typing goes on', async ({
  note,
  page,
}) => {
  await note.write('a');
  const finish = await page.evaluateHandle(() => {
    let resolve: () => void = () => undefined;
    harness.storing = new Promise((done) => (resolve = done));
    return resolve;
  });
  await transfer(note.source, 'paste', {}, [['<b>[1].png', 'image/png']]);
  await expect(page.getByRole('status')).toHaveText('Attaching…');
  await note.press('Home', 'x');
  await finish.evaluate((resolve) => resolve());
  await note.expectBody('xa\n![\\<b>\\[1\\].png](:/f4)\n');
  await transfer(note.source, 'drop', {}, [['b.pdf', 'application/pdf']]);
  await note.expectBody('[b.pdf](:/f5)\nxa\n![\\<b>\\[1\\].png](:/f4)\n');
});

test('a file dropped on the preview goes to the end of the note', async ({ note }) => {
  await note.open('a', { mode: 'preview' });
  await transfer(note.preview, 'drop', {}, [['b.pdf', 'application/pdf']]);
  await note.expectBody('a\n[b.pdf](:/f4)\n');
  await expect(note.preview.getByRole('link')).toContainText('b.pdf');
});

test('the outline and word count reach the host, and a heading can be revealed', async ({
  note,
  page,
}) => {
  await note.open(`# One\n\n${'two words\n\n'.repeat(200)}## Far\n\n${'end\n\n'.repeat(50)}`);
  await expect
    .poll(() => page.evaluate(() => harness.overview))
    .toMatchObject({ words: 452, headings: [{ text: 'One' }, { level: 2, text: 'Far' }] });
  await page.evaluate(() => harness.editor.reveal(harness.overview?.headings[1]?.position ?? 0));
  await expect(note.source.getByText('Far')).toBeInViewport();
  await note.configure({ mode: 'preview' });
  await expect(note.preview.getByText('Far')).toBeInViewport();
  await page.evaluate(() => harness.editor.reveal('One'));
  await expect(note.preview.getByText('One')).toBeInViewport();
});

test('the editor reads Chinese marks, block ids and missing links as Preview does', async ({
  note,
}) => {
  await note.open(
    '**提示：**见 https://example.com/a，好 ^tip\n\n[[Packing]] [[Nowhere]] ![[Soup#^stir]]',
    {},
    [{ kind: 'note', id: 'soup', title: 'Soup', body: 'Boil.\n\nStir well. ^stir' }],
  );
  await expect(note.source.locator('.cm-strong')).toHaveText('提示：');
  await expect(note.source.locator('.cm-link')).toHaveText('https://example.com/a');
  await expect(note.source).not.toContainText('^');
  await expect(note.source.locator('.shn-absent')).toHaveText('Nowhere');
  await expect(note.source.locator('.shn-embed p')).toHaveText('Stir well.');
});
