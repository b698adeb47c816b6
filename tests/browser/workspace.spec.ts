import { expect, test } from './support/fixtures';

test('notes open in tabs and beside each other, and a restart finds them as they were left', async ({
  openDevice,
}) => {
  const app = await openDevice();
  const { page } = app;
  const tab = (name: string) =>
    page.getByRole('navigation', { name: 'Open notes' }).getByRole('button', { name, exact: true });
  const open = async (title: string, how: string) => {
    await app.row(title).click({ button: 'right' });
    await app.choose(how);
  };
  await app.useLocally();
  await app.addNote('Soup', 'Leeks');
  await app.addNote('Plan', 'Pack');
  await app.addNote('Trip', `${'Line\n'.repeat(120)}Last${'\n'.repeat(6)}`);
  // Some lines above the foot, since the tabs will take room from the text.
  for (let step = 0; step < 7; step++) await page.keyboard.press('ArrowLeft');

  await app.button('Previous note visited').click();
  await expect(app.body).toHaveText('Pack');
  await open('Trip', 'Open in new tab');
  await expect(app.body.getByText('Last')).toBeInViewport();
  await tab('Plan').click();
  await expect(app.body).toHaveText('Pack');
  await tab('Trip').click();
  await expect(app.body.getByText('Last')).toBeInViewport();
  await expect(app.body).toBeFocused();
  await page.keyboard.type('!');
  await expect(app.body).toContainText('Las!t');

  await open('Soup', 'Open beside');
  await expect(app.body).toHaveText([/Las!t/, 'Leeks']);
  const divider = page.getByRole('separator', { name: 'Width of the note list' });
  await divider.dragTo(divider, {
    targetPosition: { x: -28, y: 450 },
    sourcePosition: { x: 4, y: 450 },
    force: true,
  });
  await divider.press('ArrowRight');
  await expect(divider).toHaveAttribute('aria-valuenow', '324');
  await page.keyboard.press('Control+Alt+s');
  await expect(app.button('New notebook')).not.toBeInViewport();

  // Another window reads the layout as a restart does, and this one can go on until it is stored.
  const later = await page.context().newPage();
  await expect(async () => {
    await later.goto(app.url);
    await expect(later.getByRole('textbox', { name: 'Note text' })).toHaveText([/Las!t/, 'Leeks']);
    await expect(later.getByRole('separator').first()).toHaveAttribute('aria-valuenow', '324');
  }).toPass();
  await later.close();

  await app.button('Note actions').last().click();
  await app.choose('Move to Trash');
  await expect(app.body).toHaveCount(1);
  await app.menu('Panes', 'Only the text');
  await expect(page.getByTestId('note-list')).toBeHidden();
  await app.button('Show everything again').click();
  await app.button('Close Trip').click();
  await expect(app.body).toHaveText('Pack');
  await expect(tab('Plan')).toBeHidden();
});
