import { expect, PHONE, test } from './support/fixtures';

test('switching notes right after typing leaves every character in the right note', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.useLocally();
  await app.addNote('First', 'one');
  await app.addNote('Second', 'two');

  await app.typeAtEnd(' more');
  await app.row('First').click();
  await expect(app.body).toHaveText('one');
  await app.typeAtEnd(' again');
  await app.row('Second').click();

  await expect(app.body).toHaveText('two more');
  await expect(app.row('First')).toContainText('one again');
});

test('Back saves at once, and drops a new note that was left blank', async ({ openDevice }) => {
  const app = await openDevice(PHONE);
  await app.useLocally();
  await app.startNote('Quick', 'thought');
  await app.page.goBack();
  await expect(app.row('Quick')).toContainText('thought');

  await app.button('New note').click();
  await expect(app.body).toBeFocused();
  await app.button('Back').click();

  await expect(app.page.getByTestId('note-list').getByRole('button')).toHaveText([/^Quick/]);
});

test('text typed just before the page is reloaded is kept', async ({ openDevice }) => {
  const app = await openDevice();
  await app.useLocally();
  await app.addNote('Trip', 'Go');

  await app.typeAtEnd(' now');
  await app.page.reload();

  await expect(app.body).toHaveText('Go now');
  await expect(app.button('All notes, 1 note')).toBeVisible();

  // WebKit puts the page away for Back, and brings it out again without its locks.
  await app.typeAtEnd(' please');
  const restarted = app.page.waitForEvent('load');
  await app.page.evaluate(() => {
    for (const type of ['pagehide', 'pageshow'])
      dispatchEvent(new PageTransitionEvent(type, { persisted: true }));
  });
  await restarted;
  await expect(app.body).toHaveText('Go now please');
});

test('on a full disk the failure is shown, and the text stays until it can be saved', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.useLocally();
  await app.addNote('Other');
  await app.addNote('Trip', 'Go');
  const devtools = await app.page.context().newCDPSession(app.page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: app.url, quotaSize: 1 });

  await app.paste(` now\n\n${'a long way\n\n'.repeat(50_000)}the end`);
  await expect(app.page.getByRole('alert')).toContainText('out of storage space');
  await app.row('Other').click();
  await app.row('Trip').click();
  await expect(app.field('Title')).toHaveValue('Trip');
  await app.body.press('ControlOrMeta+Home');
  await expect(app.body).toContainText('Go now');

  await devtools.send('Storage.overrideQuotaForOrigin', { origin: app.url });
  await expect(app.row('Trip')).toContainText('Go now', { timeout: 30_000 });
  await expect(app.page.getByRole('alert')).toBeHidden();
});

test('a start that failed can be tried again in the same tab', async ({ openDevice }) => {
  const app = await openDevice();
  await app.page.context().route('**/storage-worker.js', (route) => route.abort(), { times: 1 });
  await app.page.goto(app.url);

  await app.button('Try again').click();

  await expect(app.button('Use locally')).toBeVisible();
});
