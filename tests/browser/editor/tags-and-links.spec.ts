import { expect, type Locator, type Page } from '@playwright/test';
import { test } from './harness/fixture';

const SOUP = {
  kind: 'note',
  id: 'soup',
  title: 'Soup',
  body: '---\naliases: [Caldo]\n---\n# Cold\n\n## Steps\n\nChill ^chill\n\n# Hot\n\n## Steps\n\n- Boil\n- Stir well\n\n![[#^chill]]',
} as const;

/** The list for an earlier key stays in view, disabled, until the next one is ready. */
const offered = (page: Page) =>
  page
    .locator('.cm-tooltip-autocomplete:not(.cm-tooltip-autocomplete-disabled)')
    .getByRole('option');

function paste(source: Locator, text: string): Promise<void> {
  return source.evaluate((target, data) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', data);
    target.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
    );
  }, text);
}

test('a tag is styled and opens its list, in the editor and in Preview', async ({ note, page }) => {
  await note.open('# Trip\n\n#travel/spain `#code` #12 [see #this](https://example.com)');
  await expect(note.source.locator('.hashtag')).toHaveText(['#travel/spain']);
  await note.source.getByText('#travel/spain').click();
  await note.configure({ mode: 'preview' });
  await note.preview.getByRole('link', { name: '#travel/spain' }).press('Enter');
  const tag = { kind: 'tag', name: 'travel/spain' };
  expect(await page.evaluate(() => harness.opened)).toEqual([tag, tag]);
});

test("# completes the tags in use, and the note's own", async ({ note, page }) => {
  await note.write('#shore\n\n');
  await note.type('#sho');
  await expect(offered(page)).toHaveText(['#shopping', '#shore', '#shop/tools']);
  await offered(page).last().click();
  await note.expectBody('#shore\n\n#shop/tools ');
});

test('[[ completes aliases, headings and blocks', async ({ note, page }) => {
  await note.open('Mine\n\n', {}, [SOUP]);
  await page.evaluate(() => harness.editor.focus('end'));
  const choose = async (typed: string, name: string) => {
    await note.type(typed);
    await expect(offered(page).first()).toContainText(name);
    await offered(page).first().click();
  };
  await choose('[[cald', 'Caldo');
  await choose('[[Soup#hot ›', 'Hot › Steps');
  await choose('[[Soup^chi', 'Chill');
  const linked = '[[Soup|Caldo]][[Soup#Hot#Steps]][[Soup#^chill]]';
  await note.expectBody(`Mine\n\n${linked}`);

  await choose('[[#^min', 'Mine');
  expect(await page.evaluate(() => harness.body)).toMatch(/^Mine (\^\w+)\n\n.*\[\[#\1\]\]$/);
  await note.run('undo');
  await note.expectBody(`Mine\n\n${linked}[[#^min`);

  await choose('\n[[Soup#^stir', 'Stir well');
  const both = await page.evaluate(() => JSON.stringify([harness.body, harness.items]));
  expect(both).toMatch(/\[\[Soup#(\^\w+)\]\]".*- Stir well \1\\n/);
});

test("an embed reaches a nested heading, and that note's own blocks", async ({ note }) => {
  await note.open('![[Soup#Hot#Steps]]', { mode: 'preview' }, [SOUP]);
  await expect(note.preview).toHaveText(/Soup › Hot › Steps\s*Boil\s*Stir well\s*Soup\s*Chill/);
});

test('a mouse on a link shows its target', async ({ note, page }) => {
  await note.open('[[Packing#Food]]\n\n[[Nowhere]]\n\n[site](https://example.com/a)');
  const card = page.getByRole('tooltip');
  await note.source.getByText('site').hover();
  await expect(card).toHaveText('https://example.com/a');
  await note.source.getByText('Nowhere').hover();
  await expect(card).toHaveText('Not found');
  await note.source.getByText('Packing › Food').hover();
  await expect(card).toHaveText(/^Packing › Food\s*Oats\s*$/);
  await page.mouse.move(600, 600);
  await expect(card).toBeHidden();
});

test('an address pasted over words links them, but replaces code', async ({ note }) => {
  await note.write('- the [old] town');
  await note.press('ControlOrMeta+a');
  await paste(note.source, 'https://example.com/a_(b)\n');
  await note.expectBody('- [the \\[old\\] town](<https://example.com/a_(b)>)');

  await note.type(' `x`');
  await note.press('ArrowLeft', 'Shift+ArrowLeft');
  await paste(note.source, 'https://example.org');
  await note.expectBody(
    '- [the \\[old\\] town](<https://example.com/a_(b)>) `https://example.org`',
  );
});
