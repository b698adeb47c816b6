import { expect, type Locator, type Page } from '@playwright/test';
import { LiveDocument } from '@shn/core/live-document';
import { test } from './harness/fixture';

const YAML = `title: 'Ferry'  # working title
year: 1982

# planning
tags: [sea, "north"]
due: 2027-01-05
done: false
see: "[[Packing]]"`;
const noteWith = (yaml: string) => `---\n${yaml}\n---\nBody`;
const row = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const value = (page: Page, name: string) => row(page, name).getByLabel(name, { exact: true });

for (const [device, isByTouch, viewport] of [
  ['a phone', true, { width: 360, height: 640 }],
  ['a desktop', false, { width: 1440, height: 900 }],
] as const) {
  test.describe(`on ${device}`, () => {
    test.use({ viewport, hasTouch: isByTouch, isMobile: isByTouch });
    const press = (target: Locator) => (isByTouch ? target.tap() : target.click());

    test('each kind of field edits only its own value', async ({ note, page }) => {
      let yaml = YAML;
      const expectChange = (from: string, to: string) =>
        note.expectBody(noteWith((yaml = yaml.replace(from, to))));
      await note.open(noteWith(yaml));
      await press(value(page, 'title'));
      await note.press('End');
      await note.type(": it's #1");
      await expectChange("'Ferry'", "'Ferry: it''s #1'");
      await note.press('Enter', 'ControlOrMeta+a');
      await note.type('1983');
      await expectChange('1982', '1983');

      await press(value(page, 'tags'));
      await note.type('007\nday trip');
      await expectChange('"north"', '"north", "007", day trip');
      await press(page.getByRole('button', { name: 'Remove sea' }));
      await expectChange('sea, ', '');
      await value(page, 'due').fill('2027-03-01');
      await expectChange('01-05', '03-01');
      await press(value(page, 'done'));
      await expectChange('false', 'true');
      await note.run('undo');
      await expectChange('true', 'false');
      await expect(value(page, 'done')).not.toBeChecked();

      await value(page, 'see').fill('Packing#Food');
      await expectChange('Packing', 'Packing#Food');
      await press(page.getByRole('button', { name: 'Open link' }));
      expect(await page.evaluate(() => harness.opened)).toEqual([
        { kind: 'title', title: 'Packing', heading: 'Food' },
      ]);
      await expect(note.source).not.toContainText('---');
    });

    test('a field is started, given a kind, renamed and removed', async ({ note, page }) => {
      await note.write('Body');
      await note.run('field');
      await note.press('Escape');
      await expect(row(page, 'Fields')).toBeHidden();
      await note.run('field');
      await note.type('paid\nyes');
      await note.expectBody(noteWith('paid: "yes"'));
      await row(page, 'paid').getByLabel('Kind of field').selectOption('Checkbox');
      await note.expectBody(noteWith('paid: true'));

      await press(page.getByRole('button', { name: 'Add field' }));
      await note.type('paid\n');
      await expect(page.getByRole('alert')).toHaveText('Another field has that name.');
      await note.type(' on\n');
      await row(page, 'paid on').getByLabel('Kind of field').selectOption('Date');
      await value(page, 'paid on').fill('2027-01-06');
      await row(page, 'paid').getByLabel('Field name').fill('settled');
      await note.press('Enter');
      await note.expectBody(noteWith('settled: true\npaid on: 2027-01-06'));

      for (const name of ['settled', 'paid on']) {
        await press(row(page, name).getByLabel('Field name'));
        await press(row(page, name).getByRole('button', { name: 'Remove field' }));
      }
      await note.expectBody('Body');
      await note.press('ControlOrMeta+z');
      await expect(value(page, 'paid on')).toHaveValue('2027-01-06');
    });
  });
}

test('keys in the text never reach the front matter', async ({ note, page }) => {
  await note.open(noteWith('a: b'));
  await page.evaluate(() => harness.editor.focus());
  await note.press('1', 'ControlOrMeta+Home', 'ArrowLeft', 'Backspace', 'Alt+ArrowUp', '2');
  await note.expectBody('---\na: b\n---\n21Body');
  await note.press('ArrowUp');
  await expect(page.getByRole('button', { name: 'Add field' })).toBeFocused();
  await note.press('Escape', 'ControlOrMeta+a', 'Backspace');
  await note.expectBody('');

  await note.type('---\nc: d\n---');
  await expect(note.source).toHaveText('---c: d---');
  await note.press('Enter');
  await expect(value(page, 'c')).toHaveValue('d');
});

test('a note that is only front matter can be written in', async ({ note, page }) => {
  await note.open('---\na: b\n---');
  await value(page, 'a').press('Enter');
  await note.type('Body');
  await note.expectBody(noteWith('a: b'));
});

test('what is no field says so, and is edited as Markdown', async ({ note, page }) => {
  await note.open(noteWith('a: b\n# why\nplace:\n  city: Oslo'));
  await expect(row(page, 'place')).toContainText('This cannot be shown as a field.');
  await row(page, 'a').getByRole('button', { name: 'Remove field' }).click();
  await expect(page.getByRole('alert')).toContainText('must come first');
  await value(page, 'a').fill('x'.repeat(5000));
  await expect(page.getByRole('alert')).toContainText('no room');
  await expect(value(page, 'a')).toHaveValue('b');

  await row(page, 'place').getByRole('button', { name: 'Edit as Markdown' }).click();
  await note.type(' # north');
  await note.expectBody(noteWith('a: b\n# why\nplace: # north\n  city: Oslo'));
  await note.press('ControlOrMeta+End');
  await expect(value(page, 'a')).toBeVisible();

  await note.run('find');
  await note.type('oslo');
  await expect(note.source.locator('.cm-searchMatch')).toHaveText('Oslo');
  await note.press('Escape', 'ControlOrMeta+End');

  await note.configure({ readOnly: true });
  await expect(note.source.getByRole('definition')).toHaveText(['b', /city: Oslo/]);
  await note.configure({ readOnly: false, plainSource: true });
  await note.run('field');
  await note.type('new');
  await note.expectBody(noteWith('a: b\n# why\nplace: # north\n  city: Oslo\nnew:'));
});

test('in a live note, a field keeps its caret while someone else edits', async ({ note, page }) => {
  const theirs = LiveDocument.of(noteWith('title: Ferry'), 'salt');
  async function theirBody(): Promise<string> {
    for (const update of await page.evaluate(() => harness.liveUpdates)) theirs.apply(update);
    return theirs.body;
  }
  await page.evaluate((state) => harness.openLive(state), theirs.encode());
  await value(page, 'title').click();
  await note.press('End', 'ArrowLeft');
  await note.type('1');
  const body = (await theirBody()).replace('title: ', 'year: 1982\ntitle: Night ');
  const update = theirs.record(() => theirs.rewrite(body)) ?? undefined;
  await page.evaluate((news) => harness.editor.receive(news), { update });
  await note.type('2: ');
  await expect.poll(theirBody).toBe(noteWith('year: 1982\ntitle: "Night Ferr12: y"'));
  await expect(async () => {
    await note.press('ControlOrMeta+z');
    expect(await theirBody()).toBe(noteWith('year: 1982\ntitle: Night Ferry'));
  }).toPass();
  await expect(value(page, 'title')).toBeFocused();
});
