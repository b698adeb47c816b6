import type { DrawingHost } from '@shn/editor/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  bridge,
  chooseFrom,
  find,
  go,
  launch,
  press,
  pressTwice,
  startLocally,
  startNote,
  tapInText,
  type,
  withCore,
} from './support/app';

const titlesIn = (kind: 'all' | 'trash') =>
  withCore(async ({ notes }) =>
    (await notes.list({ scope: { kind }, sort: 'title' })).map(({ title }) => title),
  );

function restart() {
  screen.unmount();
  launch();
}

beforeEach(async () => {
  await startLocally();
  await press(/^All notes, /);
});

test('the editor gets its steps of Undo back after History, unless the text has changed meanwhile', async () => {
  await startNote('Trip', 'Go');
  await chooseFrom('Note actions', 'History');
  await press('Back');
  await screen.findByLabelText('Note text');
  expect(await bridge().loadPast()).toMatchObject({ steps: [{ inserted: 'Go', isOwn: true }] });

  await press('Back');
  await withCore(async ({ notes }) => {
    const id = (await notes.findByTitle('Trip')) ?? '';
    await notes.saveText({ id, loaded: await notes.read(id), text: { title: 'Trip', body: 'No' } });
  });
  await press(/^Trip/);
  expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('No');
  expect(await bridge().loadPast()).toMatchObject({ steps: [] });
});

test('a merge of two titles keeps the one that is chosen, and a second press does nothing', async () => {
  await withCore(async ({ notes }) => {
    const id = await notes.create({ title: 'Trip', body: 'Go' });
    const loaded = await notes.read(id);
    for (const title of ['Oslo', 'Bergen'])
      await notes.saveText({ id, loaded, text: { title, body: 'Go' } });
  });
  await press(/^Bergen/);
  await press('Compare');
  await press('Merge');
  expect(screen.queryByText(/keeps both/)).toBeNull();
  await press('Bergen', 'radio');
  await pressTwice('Keep merged');

  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bergen'));
  expect(await titlesIn('all')).toEqual(['Bergen']);
  expect(screen.getByText(/^The copy is in Trash/)).toBeVisible();
});

describe('a new note', () => {
  const onlyId = () =>
    withCore(async ({ notes }) => (await notes.list({ scope: { kind: 'all' } }))[0]?.id ?? '');

  beforeEach(async () => {
    await press('New note');
    await screen.findByLabelText('Note text');
  });

  test('is kept if it has only a tag', async () => {
    const id = await onlyId();
    await withCore(({ tags }) => tags.add([id], 'travel'));
    await press('Back');
    await startNote('Next', '');
    await press('Back');
    await waitFor(async () => expect(await titlesIn('all')).toEqual(['', 'Next']));
  });

  test('stays open under the typing when another device deletes it', async () => {
    const id = await onlyId();
    await type('Note text', 'Oats');
    await withCore(async ({ trash }) => {
      await trash.put({ noteIds: [id] });
      await trash.deleteForever({ noteIds: [id] });
    });
    const { view } = screen.getByLabelText('Note text').props;
    await waitFor(async () => expect(await titlesIn('all')).toEqual(['']));
    expect(screen.getByLabelText('Note text').props.view).toBe(view);
  });

  test('outlasts a look at History, and goes when it is left blank', async () => {
    await chooseFrom('Note actions', 'History');
    await press('Back');
    await screen.findByLabelText('Note text');
    await press('Back');
    await screen.findByText('No notes yet');
  });

  test('keeps an unfinished drawing through a restart, until that is discarded', async () => {
    const canvas = async () =>
      (await screen.findByLabelText('Drawing page')).props.bridge as DrawingHost;
    await tapInText();
    await press('Drawing');
    (await canvas()).onDrawn('<svg>half</svg>');
    await onlyId();

    restart();
    await press(/^Untitled/);
    expect(await screen.findByLabelText('Drawing page')).toHaveDisplayValue('<svg>half</svg>');
    expect(await canvas()).toMatchObject({ options: { isUnsaved: true } });

    (await canvas()).close();
    await waitFor(() => expect(screen.queryByLabelText('Drawing page')).toBeNull());
    const id = await onlyId();
    expect(await withCore(({ notes }) => notes.unfinishedDrawing(id))).toBeNull();
  });
});

test('renaming a tag to a name in use says that it merged, and can be undone', async () => {
  await withCore(async ({ notes }) => {
    await notes.create({ title: 'Beach', tags: ['summer'] });
    await notes.create({ title: 'Skis', tags: ['winter'] });
  });
  await go('summer');
  await chooseFrom('List actions', 'Rename tag');
  await type('Name', 'Winter');
  await press('Save');
  await screen.findByText('“summer” merged into “winter”.');
  await find(/^Skis/);

  await press('Undo');
  await find('summer', 'heading');
  await waitFor(() => expect(screen.queryByText('Skis')).toBeNull());
});

test('what leaves the list leaves the selection', async () => {
  await withCore(async ({ notes }) => {
    for (const title of ['One', 'Two', 'Three']) await notes.create({ title, tags: ['errand'] });
  });
  await go('errand');
  await chooseFrom('List actions', 'Select notes');
  for (const title of ['One', 'Two'])
    fireEvent.press(await screen.findByText(title), { nativeEvent: {} });
  await waitFor(async () => expect(await find('Actions for the selection')).toBeEnabled());
  await chooseFrom('Actions for the selection', 'Edit tags');
  await find('errand', 'checkbox');
  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'errand' })).toBeChecked());
  await press('errand', 'checkbox');
  await press('Done');
  await screen.findByText('0 selected');

  fireEvent.press(await screen.findByText('Three'), { nativeEvent: {} });
  await waitFor(async () => expect(await find('Actions for the selection')).toBeEnabled());
  await chooseFrom('Actions for the selection', 'Move to Trash');
  await screen.findByText('Moved to Trash');
  expect(await titlesIn('trash')).toEqual(['Three']);
});

test('Empty Trash spares what arrives there while it asks', async () => {
  const addToTrash = (title: string) =>
    withCore(async ({ notes, trash }) => trash.put({ noteIds: [await notes.create({ title })] }));
  await addToTrash('Old');
  await go('Trash');
  await find(/^Old/);
  await chooseFrom('List actions', 'Empty Trash');
  await screen.findByText('Empty Trash?');
  await addToTrash('Slip');
  await press('Empty Trash');

  await waitFor(() => expect(screen.queryByText('Old')).toBeNull());
  expect(await titlesIn('trash')).toEqual(['Slip']);
});
