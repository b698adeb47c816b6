import type { EDITOR_SHORTCUTS } from '@shn/editor/contract';
import { expect, test } from './support/fixtures';

/** What each makes of the selected text "word". */
const WRITTEN: Record<Exclude<keyof typeof EDITOR_SHORTCUTS, `${string}Tab`>, string | RegExp> = {
  'Mod-b': '**word**',
  'Mod-i': '*word*',
  'Mod-Shift-x': '~~word~~',
  'Mod-Shift-h': '==word==',
  'Mod-Shift-1': '# word',
  'Mod-Shift-7': '1. word',
  'Mod-Shift-8': '- word',
  'Mod-Shift-9': '- [ ] word',
  'Mod-Shift-.': '> word',
  'Mod-Shift-c': '`word`',
  'Mod-Shift-k': /^\[word\]\(.*\)$/,
  'Mod-Shift-l': /^\[\[word/,
};

test('every shortcut on the sheet does what it says', async ({ openDevice }) => {
  const app = await openDevice();
  const { page } = app;
  await page.context().grantPermissions(['clipboard-read']);
  const untried = new Set<string>();
  /** By the key's place, so that Shift changes its character as on a real keyboard. */
  const press = async (keys: string) => {
    const spelled = keys.replace('Mod', 'Ctrl').replaceAll('-', '+');
    untried.delete(spelled.toLowerCase());
    const placed = spelled.replace(/\+([a-z])$/, (_, key: string) => `+Key${key.toUpperCase()}`);
    await page.keyboard.press(
      placed.replace('Ctrl', 'Control').replace(/\d$/, 'Digit$&').replace(/\.$/, 'Period'),
    );
  };
  const source = async () => {
    for (const keys of ['Control+a', 'Control+c']) await page.keyboard.press(keys);
    return page.evaluate(() => navigator.clipboard.readText());
  };
  await app.connect();
  await press('Mod-/');
  await expect(app.text('Ctrl+K')).toBeVisible();
  for (const keys of await app.text(/^(Ctrl\+\S+|(Shift\+)?Tab)$/).allInnerTexts())
    untried.add(keys.toLowerCase());
  await page.keyboard.press('Escape');
  untried.delete('ctrl+/');
  await press('Mod-Alt-j');
  await expect(app.field('Title')).toHaveValue(/^\d{4}-/);
  await press('Mod-Alt-o');
  await expect(app.button('Due date')).toBeVisible();
  await app.field('Title').fill('Call');
  await press('Mod-Alt-n');
  await expect(app.field('Title')).toHaveValue('');
  await expect(app.button('Due date')).toBeHidden();

  await app.body.click();
  for (const [keys, written] of Object.entries(WRITTEN)) {
    await page.keyboard.insertText('word');
    await page.keyboard.press('Control+a');
    await press(keys);
    expect(await source(), keys).toEqual(
      typeof written === 'string' ? written : expect.stringMatching(written),
    );
    await page.keyboard.press('Backspace');
  }
  await app.paste('- a\n- b');
  await press('Tab');
  expect(await source()).toMatch(/^- a\n\s+- b$/);
  await page.keyboard.press('Control+End');
  await press('Shift-Tab');
  expect(await source()).toBe('- a\n- b');

  await press('Mod-f');
  await expect(page.getByPlaceholder(/^Find/).first()).toBeFocused();
  await page.keyboard.press('Escape');
  await press('Mod-e');
  await expect(app.preview).toBeVisible();
  await press('Mod-e');
  await expect(app.body).toBeVisible();
  await expect(app.noteState).toContainText('Synced');
  await Promise.all([page.waitForRequest(/\/api\/items\/delta/), press('Mod-s')]);
  for (const [keys, title] of [
    ['Mod-[', 'Call'],
    ['Mod-]', ''],
  ] as const) {
    await press(keys);
    await expect(app.field('Title')).toHaveValue(title);
  }
  await app.row('Call').click({ button: 'middle' });
  for (const [keys, title] of [
    ['Mod-Alt-,', ''],
    ['Mod-Alt-.', 'Call'],
    ['Mod-Alt-w', ''],
  ] as const) {
    await expect(app.button('Close Call')).toBeVisible();
    await press(keys);
    await expect(app.field('Title')).toHaveValue(title);
  }
  for (const [keys, inPane] of [
    ['Mod-Alt-s', 'New notebook'],
    ['Mod-Alt-l', 'New note'],
    ['Mod-Alt-z', 'New note'],
  ] as const) {
    await press(keys);
    await expect(app.button(inPane)).not.toBeInViewport();
    await press(keys);
    await expect(app.button(inPane)).toBeInViewport();
  }
  await press('Mod-Shift-f');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await press('Mod-k');
  await expect(page.getByRole('searchbox', { name: /^Type a title/ })).toBeFocused();

  expect([...untried]).toEqual([]);
});
