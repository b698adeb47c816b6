import type { App } from './support/app';
import { expect, PHONE, test } from './support/fixtures';
import { middleOf, touchScreenOf } from './support/touch';

const column = ({ page }: App, name: string) => page.getByRole('group', { name, exact: true });
const cardsIn = (app: App, name: string) => column(app, name).getByTestId('card');

async function answer(app: App, button: string, text: string) {
  await app.button(button).click();
  await app.field(button === 'Add column' ? 'Name' : 'Text').fill(text);
  await app.button('Save').click();
}

test('a mouse drags a card to another tag, and the menu moves it too', async ({ openDevice }) => {
  const app = await openDevice();
  const { mouse } = app.page;
  await app.useLocally();
  await app.button('Boards').click();
  await app.menu('New board', 'Board of a tag group');
  await app.field('Name').fill('Status');
  await app.button('Create').click();
  for (const title of ['Open', 'Shut']) await answer(app, 'Add column', title);
  for (const title of ['One', 'Two']) await answer(app, 'Add card to Open', title);
  await answer(app, 'Add card to Shut', 'Three');

  const [from, to] = [await middleOf(app.button('Two')), await middleOf(app.button('Three'))];
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(to.x, to.y - 15, { steps: 8 });
  await mouse.up();

  await expect(cardsIn(app, 'Shut')).toHaveText(['Two', 'Three']);
  await expect(app.button('Shut, 2 notes')).toBeVisible();
  await app.page.reload();
  await app.menu('Move Two', 'Move down');
  await app.menu('Move One', 'Move to Shut');
  await expect(cardsIn(app, 'Shut')).toHaveText(['Three', 'Two', 'One']);

  await app.button('Open, 0 notes').click({ button: 'right' });
  await app.choose('Merge into');
  await app.choose('Shut');
  await expect(app.page.getByRole('group')).toHaveCount(1);

  await app.button('One').click();
  await app.menu('Note actions', 'Turn into a to-do');
  await app.button('Due date').click();
  await app.button('Save').click();
  await app.menu('Note actions', 'Edit tags');
  await app.field('Find or create a tag').fill('home');
  await app.page.keyboard.press('Enter');
  await app.button('Done').click();
  await app.page.goBack();
  await expect(cardsIn(app, 'Shut').last()).toHaveText(/^One.?Due [^#]+#home$/);
});

test('a finger drags a card past the edge of a Kanban note, which scrolls', async ({
  openDevice,
}) => {
  const app = await openDevice(PHONE);
  await app.useLocally();
  const columns = '## A\n\n- [ ] One\n- [ ] Two\n\n## B\n\n## C\n\n- [ ] Three\n  with *notes*\n';
  await app.addNote('Plan', `---\n\nkanban-plugin: board\n\n---\n\n${columns}`);
  await app.row('Plan').click();
  const touch = await touchScreenOf(app.page);

  await expect(app.button('Move One')).toBeVisible();
  const grip = await middleOf(app.button('Move One'));
  await touch('touchStart', grip);
  for (const x of [310, 340, 370, 385]) await touch('touchMove', { x, y: 400 });
  await expect(column(app, 'C')).toBeInViewport({ ratio: 0.99 });
  await touch('touchEnd');

  await expect(cardsIn(app, 'C')).toHaveText([/^Three.?with notes$/, 'One']);
  await app.button('Actions for B').click();
  await app.choose('Delete');
  await expect(column(app, 'B')).toHaveCount(0);
  await app.button('Actions for A').click();
  await expect(app.page.getByRole('menuitem', { name: /^Delete.*cards out/ })).toBeDisabled();
  await app.page.goBack();
  await answer(app, 'Add column', 'D');
  await expect(column(app, 'D')).toBeInViewport({ ratio: 0.99 });
  await app.button('Edit as Markdown').click();
  await expect(app.body).toContainText(/Two.*Three.*One/);
});

test('a card held at the foot or the head of a long column scrolls it', async ({ openDevice }) => {
  const app = await openDevice(PHONE);
  await app.useLocally();
  const cards = Array.from({ length: 40 }, (_, index) => `- Card ${index}\n`).join('');
  await app.addNote('Plan', `---\nkanban-plugin: board\n---\n\n## A\n\n${cards}`);
  await app.row('Plan').click();
  const touch = await touchScreenOf(app.page);
  const hold = async (card: string, y: number, until: string) => {
    await expect(app.button(`Move ${card}`)).toBeInViewport();
    const grip = await middleOf(app.button(`Move ${card}`));
    await touch('touchStart', grip);
    for (const at of [400, y]) await touch('touchMove', { x: grip.x, y: at });
    await expect(app.button(until)).toBeInViewport({ ratio: 0.99 });
    await touch('touchEnd');
  };

  await hold('Card 0', 830, 'Card 39');
  await expect(cardsIn(app, 'A').last()).toHaveText('Card 0');
  await hold('Card 38', 60, 'Card 1');
  await expect(cardsIn(app, 'A').first()).toHaveText('Card 38');

  await app.menu('Note actions', 'Move to Trash');
  await expect(app.text('No notes yet')).toBeVisible();
});
