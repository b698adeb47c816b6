import { DARK_PALETTE } from '@shn/editor/contract';
import { expect } from '@playwright/test';
import { SAMPLE, test } from './harness/fixture';

test('every feature renders offline, and a bad formula fails alone', async ({ note }) => {
  await note.open(`${SAMPLE}\n\`\`\`mermaid\nflowchart\n-->\n\`\`\``, { mode: 'preview' });
  const { preview } = note;
  await expect(preview.locator('.katex')).toHaveCount(2);
  await expect(preview.getByRole('img', { name: /flowchart/ })).toBeVisible();
  await expect(preview.getByRole('img', { name: 'The harbour' })).toBeVisible();
  await expect(preview.getByRole('link', { name: /Tickets.pdf.*182/ })).toBeVisible();
  await expect(preview).toContainText(
    /Wool socks.*This formula has an error.*This diagram has an error/s,
  );
  await expect(preview).not.toContainText('Oats');

  const diagram = () => preview.getByRole('img', { name: /flowchart/ }).getAttribute('src');
  const light = await diagram();
  await note.configure({ palette: DARK_PALETTE });
  await expect.poll(diagram).not.toBe(light);
});

test('a task is ticked in the source, but not one of an embedded note', async ({ note }) => {
  await note.open('- [ ] a\n- [ ] b\n\n![[Packing]]', { mode: 'preview' });
  await note.preview.getByRole('checkbox', { name: 'b' }).click();
  await note.expectBody('- [ ] a\n- [x] b\n\n![[Packing]]');
  await expect(note.preview.getByRole('checkbox', { name: 'Wool socks' })).toBeDisabled();
});

test('code can be copied', async ({ note, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await note.open('```js\na < b\n```', { mode: 'preview' });
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('a < b');
});

test('embeds stop at a cycle, and names stay text', async ({ note }) => {
  await note.open('![[A]] ![](:/odd)', { mode: 'preview' }, [
    { kind: 'note', id: 'a', title: 'A', body: 'in A ![](:/b)' },
    { kind: 'note', id: 'b', title: '<i>B</i>', body: 'in B ![[A]]' },
    {
      kind: 'file',
      id: 'odd',
      name: '<i>odd</i>',
      mime: 'image/png',
      size: '1 B',
      state: 'missing',
    },
  ]);
  await expect(note.preview).toHaveText(
    /^Ain A <i>B<\/i>in B A\s*<i>odd<\/i>Not on this device\s*$/,
  );
});

test("a file's state follows the host", async ({ note, page }) => {
  await note.open('![Film](:/film)', { mode: 'preview' });
  await expect(note.preview.getByRole('progressbar')).toHaveAttribute('value', '0.4');
  // One second of sound: the header of an 8 kHz, 8-bit WAV file, and its samples.
  const header = 'UklGRmQfAABXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YUAfAAA=';
  await page.evaluate(
    (bytes) => {
      const parts = [Uint8Array.from(bytes), new Uint8Array(8000)];
      harness.store(new File(parts, 'Film.wav', { type: 'audio/wav' }), 'film');
      harness.editor.refresh('film');
    },
    [...Buffer.from(header, 'base64')],
  );
  await expect(note.preview.locator('audio')).toHaveJSProperty('duration', 1);
  await note.preview.getByRole('link').press('Enter');
  expect(await page.evaluate(() => harness.opened)).toEqual([{ kind: 'id', id: 'film' }]);
});

test('a remote image loads only on request', async ({ note, page, harnessUrl }) => {
  let requests = 0;
  await page.route('**/remote.svg', (route) => {
    requests++;
    return route.fulfill({
      contentType: 'image/svg+xml',
      body: '<svg xmlns="http://www.w3.org/2000/svg"/>',
    });
  });
  await note.open(`![Far](${harnessUrl}remote.svg)`, { mode: 'preview' });
  const button = page.getByRole('button', { name: /Load image/ });
  await expect(button).toBeVisible();
  expect(requests).toBe(0);
  await button.click();
  await expect(page.getByRole('img', { name: 'Far' })).toHaveJSProperty('naturalWidth', 300);
  expect(requests).toBe(1);
});

test('Split renders only what changed, and scrolls together', async ({ note, page }) => {
  const sections = Array.from(
    { length: 80 },
    (_, n) =>
      `## Part ${n}.\n\n${'- item\n'.repeat(n % 7)}\n<!--\n${'\n'.repeat(n > 40 ? 9 : 0)}-->`,
  );
  await note.open(`Start\n\n${sections.join('\n\n')}`, { mode: 'split' });
  const untouched = await note.preview.getByText('Part 0.').elementHandle();
  await note.source.getByText('Start').click();
  await note.type('ed');
  await expect(note.preview).toContainText('Started');
  expect(await untouched.evaluate((heading) => heading.isConnected)).toBe(true);

  await page.evaluate(() => harness.editor.reveal('Part 40.'));
  await expect(note.preview.getByText('Part 41.')).toBeInViewport();
  await note.preview.hover();
  await page.mouse.wheel(0, 100_000);
  await expect(note.source.getByText('Part 79.')).toBeInViewport();
});

test('the page for printing stands alone', async ({ note, page, browser }) => {
  await note.open(SAMPLE, { palette: DARK_PALETTE });
  const html = await page.evaluate(() => harness.editor.printable('<i>Trip</i>'));
  const context = await browser.newContext({ offline: true });
  const paper = await context.newPage();
  await paper.setContent(html);
  await expect(paper.getByRole('heading').first()).toHaveText('<i>Trip</i>');
  await expect(paper.getByRole('article')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(paper.getByRole('img', { name: 'The harbour' })).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  await expect(paper.getByRole('img', { name: /flowchart/ })).toBeVisible();
  expect(
    await paper.evaluate(() => document.fonts.load('1em KaTeX_Main').then(({ length }) => length)),
  ).toBe(1);
  await context.close();

  const printed = await page.evaluate(async (given) => {
    let title = '';
    document.addEventListener(
      'load',
      ({ target }) => {
        const frame = (target as HTMLIFrameElement).contentWindow;
        frame?.addEventListener('beforeprint', () => (title = frame.document.title));
      },
      true,
    );
    await harness.printHtml(given);
    return title;
  }, html);
  expect(printed).toBe('<i>Trip</i>');
});
