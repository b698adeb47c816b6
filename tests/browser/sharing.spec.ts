import { EMAIL, MASTER_PASSWORD } from '../support/account';
import { newProfile, shn } from '../support/command';
import { wordsOnDisk } from '../support/server-bytes';
import { expect, PHONE, test } from './support/fixtures';
import { inputMethodOf } from './support/input-method';

const BEN = 'ben@example.org';

test('checks 7 and 8: an encrypted note is edited together, and then revoked', async ({
  server,
  openDevice,
}) => {
  await server.addUser(BEN);
  const [ann, ben] = [
    await openDevice({ permissions: ['clipboard-read', 'clipboard-write'] }),
    await openDevice(PHONE),
  ];
  await Promise.all([ann.connect(), ben.connect(BEN)]);
  await Promise.all([ann, ben].map((app) => app.turnOnEncryption()));
  await ann.page.goto(`${ann.url}/account`);
  await ann.button('Add name').click();
  await ann.field('Your name').fill('Ann Lee');
  await ann.button('Save').click();
  await expect(ann.button('Change name')).toBeVisible();
  await ann.page.goto(ann.url);
  await ann.addNote('Trip', 'Go');

  await ann.button('Share').click();
  await ann.field('Email address').fill('nobody@example.org');
  await ann.button('Invite').click();
  await expect(ann.text(/^No account on your server has that address/)).toBeVisible();
  await ann.field('Email address').fill(BEN);
  await ann.button('Invite').click();
  await expect(ann.button(`${BEN} Can edit`)).toBeVisible();
  await ann.button('Done').click();

  await ben.go('Shared with me');
  await expect(ben.row('Trip').getByLabel('Shared')).toBeVisible();
  await ben.row('Trip').click();
  await expect(ben.text(`Shared by Ann Lee (${EMAIL}).`)).toBeVisible();
  await expect(ann.text(`Here now: ${BEN}`)).toBeVisible();

  // With sync cut off, only the live socket can carry what follows.
  await ben.page.route('**/api/items/**', (route) => route.abort());
  await ann.typeAtEnd(' west');
  await expect(ben.body).toContainText('Go west', { timeout: 2000 });
  await expect(ben.body.locator('.cm-peer')).toHaveAttribute('data-name', 'Ann Lee');
  await expect(ben.text(`Here now: Ann Lee (${EMAIL})`)).toBeVisible();
  await ben.typeAtEnd(' 😁');
  await expect(ann.body).toContainText('Go west 😁');
  await expect(ann.body.locator('.cm-peer')).toHaveAttribute('data-name', 'ben');
  await ben.page.keyboard.press('ArrowLeft');
  await ben.page.keyboard.insertText('😀');
  await expect(ann.body).toContainText('Go west 😀😁');
  await ann.page.keyboard.press('ControlOrMeta+z');
  for (const { body } of [ann, ben]) await expect(body).toHaveText('Go 😀😁');

  const input = await inputMethodOf(ben.page);
  await input.compose('に');
  await expect(ann.body).toHaveText('Go 😀に😁');
  await ann.page.keyboard.press('ControlOrMeta+Home');
  await ann.page.keyboard.type('Now ');
  await input.compose('にほん');
  await expect(ann.body).toHaveText('Now Go 😀にほん😁');
  await input.commit('日本');
  for (const { body } of [ann, ben]) await expect(body).toHaveText('Now Go 😀日本😁');
  await ben.page.unrouteAll();
  await ben.page.reload();
  await expect(ben.noteState).toContainText('Synced');

  await ann.button('Share').click();
  await ann.button(`${BEN} Can edit`).click();
  await ann.button('Revoke access').click();
  await expect(ann.text(BEN)).toBeHidden();
  await ann.button('Create link').click();
  const link = await ann.page.getByTestId('public-link').innerText();
  expect(link).toMatch(/\/s\/[\w-]{43}#[\w-]{43}$/);
  await ann.button('Copy link').click();
  await expect(ann.button('Copied')).toBeVisible();
  expect(await ann.page.evaluate(() => navigator.clipboard.readText())).toBe(link);
  await ann.button('Revoke link').click();
  await expect(ann.button('Create link')).toBeVisible();
  expect((await fetch(link)).status).toBe(404);

  await expect(ben.body).toBeHidden();
  await ben.button('Back').click();
  await expect(ben.text('Nothing is shared with you')).toBeVisible();
});

test('turning on encryption lists the shares, and a changed key must be compared', async ({
  server,
  openDevice,
}) => {
  const signUpBen = async () => {
    const ben = newProfile();
    await server.addUser(BEN);
    await ben.ok(['login', server.url, BEN]);
    await ben.ok(['encryption', 'enable']);
    return ben;
  };
  const [ann] = await Promise.all([openDevice(), signUpBen()]);
  const invite = async () => {
    await ann.button('Share').click();
    await ann.field('Email address').fill(BEN);
    await ann.button('Invite').click();
  };
  await ann.connect();
  await ann.addNote('Trip', 'Go');
  await invite();
  await expect(ann.button(`${BEN} Can edit`)).toBeVisible();
  await ann.button('Create link').click();
  await expect(ann.button('Copy link')).toBeVisible();

  await ann.turnOnEncryption(['What you share', 'Trip', `${BEN}, Public link`]);
  await ann.row('Trip').click();
  await ann.button('Share').click();
  await expect(ann.text(/^End-to-end encrypted/)).toBeVisible();
  await expect(ann.button('Create link')).toBeVisible();
  await ann.button('Done').click();

  await shn(['admin', 'delete-user', BEN, '--yes', '--data', server.dataFolder]);
  const newBen = await signUpBen();
  await invite();
  const [fingerprint = ''] =
    /(\w{4} ){7}\w{4}/.exec(await newBen.ok(['encryption', 'status'])) ?? [];
  await expect(ann.text(fingerprint)).toBeVisible();
  await ann.button('It matches').click();
  await expect(ann.button(`${BEN} Can edit`)).toBeVisible();
  await newBen.ok(['sync']);
  expect(await newBen.list()).toMatchObject([{ title: 'Trip' }]);
});

test('text that is kept from an encrypted note stays in the browser until its writer chooses', async ({
  server,
  openDevice,
}) => {
  await server.addUser(BEN);
  const [ann, ben] = [newProfile(), await openDevice()];
  await ann.ok(['login', server.url, EMAIL]);
  await ann.ok(['encryption', 'enable']);
  await ben.connect(BEN);
  await ben.turnOnEncryption();
  await expect(ben.button('Synced')).toBeVisible();
  const id = await ann.ok(['add', 'Trip'], 'Go');
  await ann.ok(['share', id, BEN, '--edit']);
  await ben.page.goto(`${ben.url}/encryption`);
  await ben.button(/^Turn off and decrypt./).click();
  await ben.page.getByRole('textbox', { name: /^Master password/ }).fill(MASTER_PASSWORD);
  await ben.button('Turn off and decrypt').click();
  await expect(ben.text('End-to-end encryption is off')).toBeVisible();
  await ben.page.goto(ben.url);
  await ben.row('Trip').click();

  await ben.page.route('**/api/items/**', (route) => route.abort());
  await ben.typeAtEnd(' to Zanzibar');
  await expect(ben.row('Trip')).toContainText('Zanzibar');
  await ann.ok(['rm', id]);
  await ann.ok(['sync']);
  await ben.page.unrouteAll();
  await ben.page.goto(ben.url);

  await expect(ben.text(/^The owner deleted “Trip”/)).toBeVisible();
  await expect(ben.button('Some text is on this device only')).toBeVisible();
  expect(wordsOnDisk(server.dataFolder, ['Zanzibar'])).toEqual([]);
  await ben.button('Sync unencrypted').click();
  await ben.page.getByRole('dialog').getByRole('button', { name: 'Sync unencrypted' }).click();
  await expect(ben.button('Synced')).toBeVisible();
  expect(wordsOnDisk(server.dataFolder, ['Zanzibar'])).toEqual(['Zanzibar']);
});

test('two people type in one grid, and Undo takes back only one’s own', async ({
  server,
  openDevice,
}) => {
  await server.addUser(BEN);
  const [ann, ben] = [await openDevice(), await openDevice(PHONE)];
  await Promise.all([ann.connect(), ben.connect(BEN)]);
  await ann.addNote('Picnic', '| Who | Brings |\n| - | - |\n| Ann |  |\n| Ben |  |\n');
  await ann.button('Share').click();
  await ann.field('Email address').fill(BEN);
  await ann.button('Invite').click();
  await expect(ann.button(`${BEN} Can edit`)).toBeVisible();
  await ann.button('Done').click();
  await ben.go('Shared with me');
  await ben.row('Picnic').click();
  await expect(ann.text(`Here now: ${BEN}`)).toBeVisible();
  const expectCells = async (...texts: string[]) => {
    for (const { body } of [ann, ben]) await expect(body.getByRole('cell')).toHaveText(texts);
  };

  await ben.body.getByRole('cell').nth(3).click();
  await ben.page.keyboard.type('fi');
  await expect(ann.body.getByRole('cell').nth(3).locator('.cm-peer')).toBeAttached();
  await ann.body.getByRole('cell').first().click();
  await ann.menu('Column', 'Add column right');
  await expectCells('Ann', '', '', 'Ben', '', 'fi');
  await ben.page.keyboard.type('gs');
  await expectCells('Ann', '', '', 'Ben', '', 'figs');
  await ann.page.keyboard.press('ControlOrMeta+z');
  await expectCells('Ann', '', 'Ben', 'figs');
});
