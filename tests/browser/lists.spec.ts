import { expect, test } from './support/fixtures';

test('the welcome note gets a thumbnail, and is duplicated, archived and linked to', async ({
  openDevice,
}) => {
  const app = await openDevice({ permissions: ['clipboard-read', 'clipboard-write'] });
  await app.useLocally();
  await app.button('See what a note can do').click();
  await expect(app.row('Welcome')).toContainText('1 of 3');
  await expect(app.page.getByRole('heading', { name: 'Today' })).toBeVisible();

  await app.body.getByText('Delete this note').click();
  await app.body.evaluate(async (editor) => {
    const canvas = new OffscreenCanvas(900, 600);
    canvas.getContext('2d')?.fillRect(0, 0, 450, 600);
    const clipboardData = new DataTransfer();
    clipboardData.items.add(
      new File([await canvas.convertToBlob()], 'a.png', { type: 'image/png' }),
    );
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });
  await expect(app.row('Welcome').locator('img')).toHaveJSProperty('naturalWidth', 140);

  await app.menu('Note actions', 'Copy link to note');
  await expect
    .poll(() => app.page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^\[Welcome\]\(:\/[\w-]+\)$/);
  await app.menu('Note actions', 'Duplicate');
  await app.row('Welcome \\(copy\\)').click({ button: 'right' });
  await app.choose('Archive');
  await expect(app.button('All notes, 1 note')).toBeVisible();
  await expect(app.button('Archive, 1 note')).toBeVisible();
  await app.button('Undo').last().click();
  await expect(app.button('All notes, 2 notes')).toBeVisible();
  await expect(app.button(/^Archive, /)).toBeHidden();
});
