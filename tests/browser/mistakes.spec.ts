import { App } from './support/app';
import { expect, test } from './support/fixtures';

const BEN = 'ben@example.org';

async function undo(app: App) {
  await app.body.click();
  await app.page.keyboard.press('ControlOrMeta+z');
}

test('Undo survives History and other notes, but is not applied to a restored text', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.useLocally();
  await app.addNote('Other', 'Elsewhere');
  await app.addNote('Trip', 'Take the ferry');
  await app.page.keyboard.press('ControlOrMeta+a');
  await app.page.keyboard.type('oops');
  await app.menu('Note actions', 'History');
  await expect(app.button('Restore this version')).toBeVisible();
  await app.page.goBack();
  await expect(app.body).toHaveText('oops');
  await app.row('Other').click();
  await expect(app.body).toHaveText('Elsewhere');
  await app.row('Trip').click();
  await expect(app.body).toHaveText('oops');

  await undo(app);
  await expect(app.body).toHaveText('Take the ferry');

  await app.menu('Note actions', 'History');
  await expect(app.text(/^−oops$/)).toBeVisible();
  await app.button('Restore this version').dblclick();
  await expect(app.body).toHaveText('oops');
  await undo(app);
  await app.typeAtEnd('!');
  await expect(app.body).toHaveText('oops!');
});

test("in a shared note, Undo still takes back only one's own words after History", async ({
  server,
  openDevice,
}) => {
  await server.addUser(BEN);
  const [ann, ben] = [await openDevice(), await openDevice()];
  await Promise.all([ann.connect(), ben.connect(BEN)]);
  await ann.addNote('Trip', 'Go');
  await ann.button('Share').click();
  await ann.field('Email address').fill(BEN);
  await ann.button('Invite').click();
  await expect(ann.button(`${BEN} Can edit`)).toBeVisible();
  await ann.button('Done').click();
  await ben.go('Shared with me');
  await ben.row('Trip').click();
  await expect(ann.text(`Here now: ${BEN}`)).toBeVisible();
  await ann.typeAtEnd('!');
  await expect(ben.body).toHaveText('Go!');
  await ben.typeAtEnd(' Now');
  await expect(ann.body).toHaveText('Go! Now');

  await ann.menu('Note actions', 'History');
  await expect(ann.body).toBeHidden();
  await ann.page.goBack();
  await undo(ann);

  for (const { body } of [ann, ben]) await expect(body).toHaveText('Go Now');
});

test('a blank note outlasts a reload while it is open, and goes at the next start', async ({
  openDevice,
}) => {
  const app = await openDevice();
  await app.useLocally();
  await app.button('New note').click();
  await expect(app.body).toBeVisible();
  await app.page.reload();
  await expect(app.body).toBeVisible();
  await expect(app.row('Untitled')).toBeVisible();

  await app.page.goto(app.url);
  await expect(app.text('No notes yet')).toBeVisible();
});

test('an unfinished drawing survives a closed tab and a reload', async ({ openDevice }) => {
  let app = await openDevice();
  await app.useLocally();
  await app.addNote('Sketch');
  await app.button('Drawing').click();
  const strokes = () => app.page.getByRole('img', { name: 'Drawing', exact: true }).locator('path');
  await expect(app.button('Done')).toBeVisible();
  await app.page.mouse.move(400, 300);
  await app.page.mouse.down();
  await app.page.mouse.move(700, 350, { steps: 8 });
  await app.page.mouse.up();

  const first = app.page;
  app = new App(await first.context().newPage(), app.url);
  await app.page.goto(first.url());
  await first.close();
  await expect(strokes()).toHaveCount(1);
  await app.page.reload();
  await expect(strokes()).toHaveCount(1);

  await app.button('Done').click();
  await app.setMode('Preview');
  await expect(app.preview.getByRole('img')).toBeVisible();
  await expect(app.button('Done')).toBeHidden();
});
