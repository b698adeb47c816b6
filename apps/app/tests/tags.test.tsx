import { screen, waitFor } from '@testing-library/react-native';
import { chooseFrom, find, press, startLocally, type, withCore } from './support/app';

test('a typed tag is added by Done, with or without its #, and an unused one can be reached', async () => {
  await startLocally();
  const id = await withCore(async ({ notes, tags }) => {
    await tags.add([], 'spare');
    await notes.create({ title: 'Soup', tags: ['food'] });
    return notes.create({ title: 'Trip' });
  });
  await press('Expand Unused tags');
  await find('spare, 0 notes');
  await press(/^All notes, /);
  await press(/^Trip/);

  for (const typed of ['food', '#todo']) {
    await chooseFrom('Note actions', 'Edit tags');
    await type('Find or create a tag', typed);
    await press('Done');
    await waitFor(() => expect(screen.queryAllByLabelText('Find or create a tag').length).toBe(0));
  }

  const [note] = await withCore(({ notes }) => notes.describe([id]));
  expect(note?.tags.map(({ title }) => title)).toEqual(['food', 'todo']);
});
