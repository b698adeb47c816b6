// What the members of a shared note are shown and offered, as its text and their rights change.
import { EMAIL } from '../support/account';
import { newProfile, type ServerProcess } from '../support/command';
import type { App } from './support/app';
import { DESKTOP, expect, PHONE, test } from './support/fixtures';

const BEN = 'ben@example.org';
const PICTURE = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="40"/>';

/** Ann, who uses the command, shares a note with Ben, who opens it. */
async function shareWith(ben: App, server: ServerProcess, body: string, rights = ['--edit']) {
  const ann = newProfile();
  await Promise.all([server.addUser(BEN), ann.ok(['login', server.url, EMAIL])]);
  const id = await ann.ok(['add', 'Trip'], body);
  await Promise.all([ann.ok(['share', id, BEN, ...rights]), ben.connect(BEN)]);
  await ben.row('Trip').click();
  return { ann, id };
}

async function invite(app: App, rights: string) {
  await app.button('Share').click();
  await app.field('Email address').fill(BEN);
  await app.page.getByRole('radio', { name: rights }).click();
  await app.button('Invite').click();
  await expect(app.button(`${BEN} ${rights}`)).toBeVisible();
  await app.button('Done').click();
}

test('a picture that one attaches appears for the other, whose live words outlast their access', async ({
  server,
  openDevice,
}) => {
  await server.addUser(BEN);
  const [ann, ben] = [await openDevice(), await openDevice()];
  await Promise.all([ann.connect(), ben.connect(BEN)]);
  await ann.addNote('Trip', 'Go\n');
  await invite(ann, 'Can edit');
  await ben.row('Trip').click();
  await expect(ann.text(`Here now: ${BEN}`)).toBeVisible();

  for (const [from, to, name] of [
    [ann, ben, 'map.svg'],
    [ben, ann, 'view.svg'],
  ] as const) {
    await to.setMode('Split');
    await from.typeAtEnd('\n');
    const chooser = from.page.waitForEvent('filechooser');
    await from.button('Attachment').click();
    const file = {
      name,
      mimeType: 'image/svg+xml',
      buffer: Buffer.from(`${PICTURE}<!--${name}-->`),
    };
    await (await chooser).setFiles(file);
    await expect(to.preview.getByRole('img', { name })).toHaveJSProperty('naturalWidth', 40);
  }

  await ben.page.route('**/api/items/**', (route) => route.abort());
  await ben.typeAtEnd('\nby train');
  await expect(ann.body).toContainText('by train');
  await ann.button('Share').click();
  await ann.button(`${BEN} Can edit`).click();
  await ann.button('Revoke access').dblclick();
  await expect(ann.text(BEN)).toBeHidden();
  await expect(ann.page.getByRole('alert')).toBeHidden();
  await ann.button('Done').click();
  await expect(ann.row('Trip')).toContainText('by train');
});

for (const [ending, command, device] of [
  ['revoked', 'unshare', DESKTOP],
  ['made a reader', 'share', PHONE],
] as const) {
  test(`a member who is ${ending} while typing is told, and loses no key`, async ({
    server,
    openDevice,
  }) => {
    const ben = await openDevice(device);
    const { ann, id } = await shareWith(ben, server, 'Go');
    const notice = ben.text(/^You can no longer edit “Trip”/);
    let typed = ' by';
    await ben.typeAtEnd(typed);
    const typeWord = async () => {
      const word = ` w${typed.length}`;
      typed += word;
      await ben.page.keyboard.type(word, { delay: 10 });
    };

    const ended = ann.ok([command, id, BEN]);
    while (!(await notice.isVisible())) await typeWord();
    for (let count = 0; count < 5; count++) await typeWord();
    await ended;

    await expect(ben.body).toHaveText(`Go${typed}`);
    await expect(ben.noteState).toContainText('Synced');
    const laptop = newProfile();
    await laptop.ok(['login', server.url, BEN]);
    await laptop.ok(['sync']);
    const kept = (await laptop.list()).filter((note) => note.id !== id);
    expect(kept).toHaveLength(1);
    const keptId = kept[0]?.id ?? '';
    expect(await laptop.ok(['cat', keptId])).toBe(`Go${typed}`);

    await laptop.ok(['write', keptId], 'Stay');
    await laptop.ok(['sync']);
    await expect(ben.body).toHaveText('Stay');
  });
}

test('a member who is not typing is told too', async ({ server, openDevice }) => {
  const ben = await openDevice(PHONE);
  const { ann, id } = await shareWith(ben, server, 'Go');

  await ann.ok(['share', id, BEN]);
  await expect(ben.text('You can now only read “Trip”.')).toBeVisible();
  await ann.ok(['unshare', id, BEN]);
  await expect(ben.text('This note is not here')).toBeVisible();
  const notice = ben.text('“Trip” is no longer shared with you.');
  await expect(notice).toBeVisible();

  await ben.button('Back').click();
  await ben.button('Close').click();
  await expect(notice).toBeHidden();
});

test('a member’s links start no note, and the owner’s follow their rename', async ({
  server,
  openDevice,
}) => {
  const ben = await openDevice();
  const { ann } = await shareWith(ben, server, 'See [[Budget]]');
  const plans = await ann.ok(['add', 'Plans'], '[[Trip]]');

  await ben.field('Title').fill('Rome');
  await ben.setMode('Preview');
  await ben.preview.getByText('Budget').click();

  await expect(ben.text('No note called “Budget” is shared with you.')).toBeVisible();
  await expect(ben.row('')).toHaveText([/^Rome/]);
  await expect(ben.noteState).toContainText('Synced');
  await ann.ok(['sync']);
  expect(await ann.ok(['cat', plans])).toBe('[[Rome]]');
});

test('a reader is offered nothing that would change the note', async ({ server, openDevice }) => {
  const ben = await openDevice();
  const { ann, id } = await shareWith(ben, server, 'Go', []);
  await ann.ok(['write', id], '## Pack\n\n- [ ] Tent\n\n## Packed\n');
  await ann.ok(['sync']);
  await expect(ben.preview.getByRole('checkbox')).toBeDisabled();

  await ben.page.goto(`${ben.url}/history?id=${id}`);
  await expect(ben.page.getByText('+ Now')).toBeVisible();
  await expect(ben.button('Restore this version')).toBeHidden();

  await ben.page.goto(`${ben.url}/board?id=${id}`);
  const board = ben.page.getByTestId('board');
  await expect(board.getByRole('checkbox', { name: 'Done: Tent' })).toBeDisabled();
  await expect(board.getByRole('button')).toHaveCount(0);
  await expect(ben.button('Add column')).toBeHidden();
  await board.getByText('Tent').hover();
  await ben.page.mouse.down();
  await ben.page.mouse.move(800, 200, { steps: 8 });
  await expect(board.getByText('Tent')).toHaveCount(1);
  await ben.page.mouse.up();

  await ann.ok(['share', id, BEN, '--edit']);
  await expect(ben.button('Add card to Pack')).toBeVisible();
});

test('inviting a reader again leaves them one, and being offline is said only while it is so', async ({
  server,
  openDevice,
}) => {
  await server.addUser(BEN);
  const ann = await openDevice();
  await ann.connect();
  await ann.addNote('Trip', 'Go');
  await invite(ann, 'Can read');
  await ann.button('Share').click();
  await ann.field('Email address').fill(BEN.toUpperCase());
  await expect(ann.text('This person already has access.')).toBeVisible();

  await ann.page.context().setOffline(true);
  await ann.button('Invite').click();
  await ann.button('Create link').click();
  const offline = ann.text(/^Sharing needs a connection/);
  await expect(offline).toHaveCount(2);
  await ann.page.context().setOffline(false);
  await expect(offline).toHaveCount(0);

  await ann.button('Invite').click();
  await expect(ann.field('Email address')).toHaveValue('');
  await expect(ann.button(`${BEN} Can read`)).toBeVisible();
});

for (const [size, device] of Object.entries({ desktop: DESKTOP, phone: PHONE })) {
  test(`a ${size}’s list marks what others have changed, until it is looked at`, async ({
    server,
    openDevice,
  }) => {
    const [ann, ben] = [newProfile(), await openDevice(device)];
    await server.addUser(BEN);
    await Promise.all([ann.ok(['login', server.url, EMAIL]), ben.connect(BEN)]);
    const marks = ben.page.getByRole('img', { name: 'Changed since you last looked' });
    const [trip, menu] = [await ann.ok(['add', 'Trip'], 'Go'), await ann.ok(['add', 'Menu'])];
    const write = async (body: string) => {
      await ann.ok(['write', trip], body);
      await ann.ok(['sync']);
    };
    for (const id of [trip, menu]) await ann.ok(['share', id, BEN, '--edit']);
    await expect(marks).toHaveCount(2);

    await ben.row('Menu').click({ button: 'right' });
    await ben.choose('Mark as seen');
    await expect(marks).toHaveCount(1);

    await ben.row('Trip').click();
    await write('Go west');
    await expect(ben.body).toHaveText('Go west');
    await (device === PHONE ? ben.button('Back') : ben.row('Menu')).click();
    await expect(ben.row('Trip')).toContainText('Go west');
    await expect(marks).toHaveCount(0);

    await write('Go east');
    await expect(ben.row('Trip')).toHaveAccessibleName(/^Trip Changed since you last looked/);
    await expect(marks).toHaveCount(1);
  });
}
