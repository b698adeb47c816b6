// A household's notebook, kept from a desktop and a phone.
import { EMAIL } from '../support/account';
import type { App } from './support/app';
import { expect, PHONE, test } from './support/fixtures';

const BEN = 'ben@example.org';
const CLEO = 'cleo@example.org';

/** Leaves the share screen of the notebook in view open. */
async function invite(app: App, email: string, rights = 'Can edit') {
  await app.menu('List actions', 'Share notebook');
  await app.field('Email address').fill(email);
  await app.page.getByRole('radio', { name: rights }).click();
  await app.button('Invite').click();
  await expect(app.button(`${email} ${rights}, invited`)).toBeVisible();
}

async function shareHome(ann: App, ben: App, rights?: string) {
  await invite(ann, BEN, rights);
  await ann.button('Done').click();
  await expect(ben.text(`${EMAIL} invites you to the notebook “Home”.`)).toBeVisible();
  await ben.page.context().setOffline(true);
  await ben.button('Accept').click();
  await expect(ben.text(/^Sharing needs a connection/)).toBeVisible();
  await ben.page.context().setOffline(false);
  await ben.button('Accept').dblclick();
  await ben.button('Open').click();
}

const expectLines = (app: App, lines: string[]) =>
  expect(app.body.locator('.cm-line')).toHaveText(lines);

test('two people keep a shopping list and recipes in an encrypted notebook, online and offline', async ({
  server,
  openDevice,
}) => {
  await server.addUser(BEN);
  const [ann, ben] = [await openDevice(), await openDevice({ ...PHONE, serviceWorkers: 'allow' })];
  await Promise.all([ann.connect(), ben.connect(BEN)]);
  await Promise.all([ann, ben].map((app) => app.turnOnEncryption()));
  await ann.createNotebook('Home');
  await ann.addNote('Shopping', 'Milk');
  await shareHome(ann, ben);

  await ben.menu('List actions', 'New notebook inside');
  await ben.field('Name').fill('Recipes');
  await ben.button('Create').click();
  await expect(ben.text('No notes yet')).toBeVisible();
  await ben.addNote('Soup', 'Leeks');
  await expect(ann.button('Recipes, 1 note')).toBeVisible();
  await expect(ann.button('Home, 1 note, Shared')).toBeVisible();

  await ben.go('Home');
  await ben.row('Shopping').click();
  await expect(ann.text(`Here now: ${BEN}`)).toBeVisible();
  // With sync cut off, only the live socket can carry what follows.
  await ben.page.route('**/api/items/**', (route) => route.abort());
  await ann.typeAtEnd('\nEggs');
  await expectLines(ben, ['Milk', 'Eggs']);
  await ben.typeAtEnd('\nLeeks');
  await expectLines(ann, ['Milk', 'Eggs', 'Leeks']);
  await expect(ann.body.locator('.cm-peer')).toHaveAttribute('data-name', 'ben');
  await ben.page.unrouteAll();

  await ben.page.context().setOffline(true);
  await ben.typeAtEnd('\nBread');
  await ben.button('Back').click();
  await ben.go('Recipes');
  await ben.addNote('Toast', 'Bread and butter');
  await ben.menu('List actions', 'Share notebook');
  await ben.button('Block the owner').click();
  await ben.button('Block').click();
  await expect(ben.text(/^Sharing needs a connection/)).toBeVisible();
  await ann.body.click();
  await ann.page.keyboard.press('ControlOrMeta+Home');
  await ann.page.keyboard.type('Tea\n');
  await ann.go('Recipes');
  await ann.addNote('Cake', 'Eggs and flour');
  await ben.page.context().setOffline(false);

  for (const app of [ann, ben]) {
    for (const title of ['Cake', 'Soup', 'Toast']) await expect(app.row(title)).toBeVisible();
    await app.go('All notes');
    await expect(app.row('')).toHaveCount(4);
    await app.row('Shopping').click();
    await expectLines(app, ['Tea', 'Milk', 'Eggs', 'Leeks', 'Bread']);
    await expect(app.noteState).toContainText('Synced');
  }

  await ann.button('Share').click();
  await expect(
    ann.text('This is in the shared notebook “Home”, and has its members.'),
  ).toBeVisible();
  await expect(ann.button('Create link')).toBeVisible();
  await ann.button('Notebook’s members').click();
  await expect(ann.button('Create link')).toBeHidden();
  await ann.button(`${BEN} Can edit`).click();
  await ann.page.getByRole('radio', { name: 'Can read' }).last().click();
  await expect(ben.text('You can now only read “Home”.')).toBeVisible();
  await ann.button('Revoke access').click();
  await expect(ben.text('This note is not here')).toBeVisible();
  await ben.button('Back').click();
  await expect(ben.text('“Home” is no longer shared with you.')).toBeVisible();
  await expect(ben.text('No notes yet')).toBeVisible();
});

test('a reader follows live as the members change, and as the note moves in and out', async ({
  server,
  openDevice,
}) => {
  await Promise.all([BEN, CLEO].map((email) => server.addUser(email)));
  const [ann, ben] = [await openDevice(), await openDevice(PHONE)];
  await Promise.all([ann.connect(), ben.connect(BEN)]);
  await ann.createNotebook('Home');
  await shareHome(ann, ben, 'Can read');
  await expect(ben.text('What others write in this notebook appears here.')).toBeVisible();
  await ben.page.keyboard.press('ControlOrMeta+Alt+n');
  await expect(ben.button('Notebook: No notebook')).toBeVisible();
  await ben.button('Back').click();
  await ann.go('All notes');
  await ann.startNote('Menu', 'Soup');

  await ann.menu('Notebook: No notebook', 'Home');
  await expect(ann.text(`This gives access to ${BEN}.`)).toBeVisible();
  await ann.button('Move').click();
  await ben.row('Menu').click();
  const expectLive = async (typed: string) => {
    await expect(ann.text(`Here now: ${BEN}`)).toBeVisible();
    await ann.page.route('**/api/items/**', (route) => route.abort());
    await ann.typeAtEnd(typed);
    await expect(ben.preview).toContainText(typed);
    await ann.page.unrouteAll();
    await ann.page.keyboard.press('ControlOrMeta+s');
    await expect(ann.noteState).toContainText('Synced');
  };
  await expectLive(' and bread');

  await ann.button('Share').click();
  await ann.button('Notebook’s members').click();
  await ann.field('Email address').fill(CLEO);
  await ann.button('Invite').click();
  await expect(ann.button(`${CLEO} Can edit, invited`)).toBeVisible();
  await ann.button('Done').click();
  await expectLive(' and cheese');

  await ann.menu('Notebook: Home', 'No notebook');
  await expect(ann.text(`This takes access away from ${BEN}, ${CLEO}.`)).toBeVisible();
  await ann.button('Move').click();
  await expect(ben.text('This note is not here')).toBeVisible();
  await ann.typeAtEnd(' and wine');
  await expect(ann.row('Menu')).toContainText('Soup and bread and cheese and wine');
  await expect(ann.text(/^Here now/)).toBeHidden();

  await ann.menu('Notebook: No notebook', 'Home');
  await ann.button('Move').click();
  await expect(ben.preview).toContainText('and wine');
  await expectLive(' and figs');
});

test('a member’s open note follows its copy into the notebook, and out again', async ({
  server,
  openDevice,
}) => {
  await server.addUser(BEN);
  const [ann, ben] = [await openDevice(PHONE), await openDevice()];
  await Promise.all([ann.connect(), ben.connect(BEN)]);
  await ann.createNotebook('Home');
  await shareHome(ann, ben);
  await ben.createNotebook('Garden');
  await ben.addNote('Roses', 'Prune');

  await ben.menu('List actions', 'Move to');
  await ben.choose('Home');
  await expect(ben.text(/^This gives access to .*It passes to another owner/s)).toBeVisible();
  await ben.button('Cancel').click();
  await expect(ben.button('Notebook: Garden')).toBeVisible();
  await ben.menu('List actions', 'Move to');
  await ben.choose('Home');
  await ben.button('Move').click();
  await expect(ben.button('Notebook: Home / Garden')).toBeVisible();
  await ben.typeAtEnd(' in March');
  await expect(ben.row('Roses')).toContainText('Prune in March');

  await ann.go('Garden');
  await ann.row('Roses').click();
  await expect(ben.text(`Here now: ${EMAIL}`)).toBeVisible();
  await ben.menu('Notebook: Home / Garden', 'No notebook');
  await ben.button('Move').click();
  await expect(ben.button('Notebook: No notebook')).toBeVisible();
  await ben.typeAtEnd(' and May');
  await ben.go('Unfiled');
  await expect(ben.row('Roses')).toContainText('Prune in March and May');
  await expect(ann.text('This note is in Trash.')).toBeVisible();
  await expect(ann.preview).toHaveText('Prune in March');
});
