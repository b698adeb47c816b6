import { EMAIL } from '../support/account';
import { newProfile } from '../support/command';
import { temporaryFolder } from '../support/folders';
import { DESKTOP, expect, PHONE, test } from './support/fixtures';

for (const [size, screen] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`check 1: a local note survives a restart, offline, with no network call (${size})`, async ({
    openDevice,
  }) => {
    const profile = temporaryFolder();
    const app = await openDevice({ profile, ...screen, serviceWorkers: 'allow' });
    const calls: string[] = [];
    app.page.context().on('request', (request) => calls.push(request.url()));
    app.page.on('websocket', (socket) => calls.push(socket.url()));
    await app.useLocally();
    await app.createNotebook('Work');
    await app.addNote('Agenda', 'Budget first');
    await app.page.evaluate(() => navigator.serviceWorker.ready);
    await app.page.context().close();

    const restarted = await openDevice({
      profile,
      ...screen,
      serviceWorkers: 'allow',
      offline: true,
    });
    await restarted.page.goto(app.url);
    await restarted.go('Work');
    await restarted.row('Agenda').click();

    await expect(restarted.body).toHaveText('Budget first');
    expect(calls.filter((url) => url.includes('/api/'))).toEqual([]);
  });

  test(`check 10: a deleted note is restored to its notebook (${size})`, async ({ openDevice }) => {
    const app = await openDevice(screen);
    await app.useLocally();
    await app.createNotebook('Work');
    await app.startNote('Agenda', 'Budget first');
    await app.menu('Note actions', 'Move to Trash');
    await expect(app.text('No notes yet')).toBeVisible();

    await app.go('Trash');
    await app.row('Agenda').click();
    await app.button('Restore').click();
    await expect(app.text('Trash is empty')).toBeVisible();
    await app.go('Work');

    await expect(app.row('Agenda')).toContainText('Budget first');
  });
}

test('check 2: a heading and a table render in Preview', async ({ openDevice }) => {
  const app = await openDevice();
  await app.useLocally();
  await app.startNote('Table', '# A\n\n| x | y |\n| - | - |\n| 1 | 2 |');

  await app.setMode('Preview');

  await expect(app.preview.getByRole('heading', { level: 1 })).toHaveText('A');
  await expect(app.preview.getByRole('cell')).toHaveText(['1', '2']);
  await expect(app.body).toBeHidden();
});

test('check 3: an offline edit is pending, then synced when the network is back', async ({
  openDevice,
  server,
}) => {
  const app = await openDevice({ serviceWorkers: 'allow' });
  await app.connect();
  await app.addNote('Trip', 'Go');
  await expect(app.noteState).toContainText('Synced');

  await app.page.context().setOffline(true);
  await app.typeAtEnd(' by train');
  await expect(app.noteState).toContainText('Pending');
  await expect(app.row('Trip').getByRole('img', { name: 'Pending' })).toBeVisible();
  await expect(app.button('Offline – changes saved locally')).toBeVisible();
  await app.page.context().setOffline(false);

  await expect(app.noteState).toContainText('Synced');
  await expect(app.button('Synced')).toBeVisible();
  const script = newProfile();
  await script.ok(['login', server.url, EMAIL]);
  await script.ok(['sync']);
  expect(await script.ok(['cat', (await script.list())[0]?.id ?? ''])).toBe('Go by train');
});

test('check 4: two offline edits give one conflict copy, and neither is lost', async ({
  openDevice,
}) => {
  const [desk, laptop] = [await openDevice(), await openDevice()];
  await desk.connect();
  await desk.addNote('Trip', 'Go');
  await laptop.connect();
  await laptop.row('Trip').click();
  for (const [app, way] of [
    [desk, ' by train'],
    [laptop, ' by ferry'],
  ] as const) {
    await expect(app.body).toHaveText('Go');
    await expect(app.noteState).toContainText('Synced');
    await app.page.context().setOffline(true);
    await app.typeAtEnd(way);
    await expect(app.row('Trip')).toContainText(way);
  }

  for (const app of [desk, laptop]) {
    await app.page.context().setOffline(false);
    await expect(app.button('Synced')).toBeVisible();
  }

  for (const app of [desk, laptop]) {
    await expect(app.button('Conflicts, 1 note')).toBeVisible();
    await expect(app.body).toHaveText('Go by train');
    await app.button('Open copy').click();
    await expect(app.field('Title')).toHaveValue(/^Trip \(conflict \d{4}-\d\d-\d\d\)$/);
    await expect(app.body).toHaveText('Go by ferry');
  }

  await desk.button('Compare').click();
  await desk.button('Merge').click();
  await expect(desk.text(/^Both versions changed some of the same lines/)).toBeVisible();
  await desk.button('Keep merged').click();
  await expect(desk.body).toHaveText(['Go by train', 'Go by ferry'].join(''));
  await expect(laptop.button(/^Conflicts, /)).toBeHidden();
});
